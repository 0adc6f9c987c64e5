/** Returns what an export and a merge need to know of every recipe before loading any, oldest first. */
export async function selectRecipeHeaders(connection) {
  const rows = await connection.selectAll(
    'SELECT id, title, updatedAt, isFavorite, imageUri, sourceImageUris FROM recipe ORDER BY createdAt, rowid',
  )
  return rows.map(row => ({
    ...row,
    isFavorite: row.isFavorite === 1,
    sourceImageUris: JSON.parse(row.sourceImageUris),
  }))
}
