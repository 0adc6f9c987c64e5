export const getRecipeImageNames = ({ imageUri, sourceImageUris }) => [imageUri, ...sourceImageUris].filter(Boolean)

/** Returns those of the stored image `names` that no recipe, import job or interrupted editor refers to. */
export async function selectUnreferencedImageNames(connection, names) {
  const rows = await connection.selectAll(
    `WITH editor AS (SELECT value AS parameters FROM setting WHERE key = 'interruptedEditor')
     SELECT value AS name FROM json_each(?)
     EXCEPT SELECT imageUri FROM recipe
     EXCEPT SELECT value FROM recipe, json_each(sourceImageUris)
     EXCEPT SELECT imageUri FROM importJob
     EXCEPT SELECT value FROM importJob, json_each(pageUris)
     EXCEPT SELECT parameters ->> '$.formState.fields.imageUri' FROM editor
     EXCEPT SELECT value FROM editor, json_each(parameters, '$.sourceImageUris')`,
    [JSON.stringify(names)],
  )
  return rows.map(row => row.name)
}
