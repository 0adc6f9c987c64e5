import { groupIngredientSections } from './ingredientSections'
import { formatMinutes } from './recipeTime'

const joinParts = (parts, separator) => parts.filter(Boolean).join(separator)

const formatBlock = (heading, lines) => lines.length > 0 && [heading, ...lines].join('\n')

/** Returns a recipe as plain text for sharing, in a form that `parseRecipeText` reads back. */
export function formatRecipeText(recipe, { servings, formatRow }) {
  const times = Object.entries({ Prep: recipe.prepMin, Cook: recipe.cookMin, Rest: recipe.restMin })
  const facts = [
    `Serves ${servings}`,
    ...times.map(([label, minutes]) => minutes && `${label} ${formatMinutes(minutes)}`),
  ]

  const ingredientLines = groupIngredientSections(recipe.ingredients).flatMap(({ title, rows }) => [
    ...(title ? [`${title}:`] : []),
    ...rows.map(formatRow).map(({ text, note }) => `- ${joinParts([text, note], ', ')}`),
  ])
  const stepLines = recipe.steps.map((step, index) => `${index + 1}. ${step.text}`)

  return joinParts(
    [
      recipe.title,
      recipe.description,
      joinParts(facts, ' · '),
      formatBlock('Ingredients', ingredientLines),
      formatBlock('Method', stepLines),
      formatBlock('Notes', [recipe.userNotes, recipe.sourceUrl].filter(Boolean)),
    ],
    '\n\n',
  )
}
