import { MAX_INGREDIENT_COUNT, MAX_STEP_COUNT } from '../../domain/limits'
import { getHeaderKind, parseSectionTitle } from '../../parsing/text/headers'
import { parseIngredientList } from '../../parsing/text/parseIngredientList'
import { parseStepList } from '../../parsing/text/parseStepList'
import { prependStepTitle } from '../../parsing/web/stepLines'

/** Groups `lines` into `[{ title, texts }]`. `title` is empty before the first heading. */
function splitSections(lines) {
  const sections = [{ title: '', texts: [] }]
  for (const { text, isHeading } of lines) {
    if (isHeading) sections.push({ title: text.replace(/\s*:$/, ''), texts: [] })
    else sections.at(-1).texts.push(text)
  }
  return sections
}

/** Returns `{ rows, omittedTexts }`: the lines that are neither a row nor the heading of one are omitted. */
export function readIngredientRows(lines) {
  const markedLines = lines
    .filter(line => getHeaderKind(line.text) !== 'ingredients')
    .map(line => ({ ...line, isHeading: line.isHeading || parseSectionTitle(line.text) !== null }))
  const rows = []
  const omittedTexts = []
  for (const { title, texts } of splitSections(markedLines)) {
    const sectionRows = parseIngredientList(texts)
    const sectionTitle = parseSectionTitle(`${title}:`) ?? (title || null)
    if (sectionTitle && sectionRows.length === 0) omittedTexts.push(sectionTitle)
    rows.push(...sectionRows.map(row => ({ ...row, sectionTitle })))
  }

  // A line such as "2 cups" has no name of its own.
  const nameRow = row =>
    row.name?.trim() ? row : { sourceText: row.sourceText, name: row.sourceText, sectionTitle: row.sectionTitle }
  return {
    rows: rows.slice(0, MAX_INGREDIENT_COUNT).map(nameRow),
    omittedTexts: [...omittedTexts, ...rows.slice(MAX_INGREDIENT_COUNT).map(row => row.sourceText)],
  }
}

/** Returns the steps, each heading in front of the step after it. The last step takes any beyond the limit. */
export function readSteps(lines) {
  const steps = splitSections(lines).flatMap(({ title, texts }) => {
    if (texts.length === 0) return parseStepList([title])
    return parseStepList(getHeaderKind(title) === 'steps' ? texts : prependStepTitle(title, texts))
  })
  if (steps.length <= MAX_STEP_COUNT) return steps

  const remainingTexts = steps.slice(MAX_STEP_COUNT - 1).map(step => step.text)
  return [...steps.slice(0, MAX_STEP_COUNT - 1), { text: remainingTexts.join('\n') }]
}
