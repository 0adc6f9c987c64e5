/** Returns the set of stored image names that a recipe or an import job refers to. */
export async function selectReferencedImageNames(connection) {
  const [{ names }] = await connection.selectAll(`
    SELECT json_group_array(name) AS names FROM (
      SELECT imageUri AS name FROM recipe
      UNION ALL SELECT value FROM recipe, json_each(sourceImageUris)
      UNION ALL SELECT imageUri FROM importJob
      UNION ALL SELECT value FROM importJob, json_each(pageUris)
    ) WHERE name IS NOT NULL`)
  return new Set(JSON.parse(names))
}
