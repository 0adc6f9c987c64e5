/** Groups consecutive `rows` that share a `sectionTitle` into `[{ title, rows }]`. */
export function groupIngredientSections(rows) {
  const sections = []
  for (const row of rows) {
    const title = row.sectionTitle ?? null
    if (sections.at(-1)?.title !== title) sections.push({ title, rows: [] })
    sections.at(-1).rows.push(row)
  }
  return sections
}
