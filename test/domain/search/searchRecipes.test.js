import fastCheck from 'fast-check'

import { RecipeIndex } from '../../../app/domain/search/RecipeIndex'
import { searchRecipes } from '../../../app/domain/search/searchRecipes'

const createSummaries = titles => titles.map((title, index) => ({ id: `recipe-${index}`, title, ingredientIds: [] }))

function findTitles(summaries, query, index = new RecipeIndex(summaries)) {
  const entries = summaries.map(({ id }) => index.getEntry(id))
  return searchRecipes(entries, query, { index, findIngredientIds: () => [] }).matches.map(({ title }) => title)
}

test('ranks exact, prefix, word prefix, substring and fuzzy matches in that order', () => {
  const expectedTitles = ['Tart', 'Tartiflette', 'Leek tart', 'Sourdough starter', 'Lamb tert']

  expect(findTitles(createSummaries([...expectedTitles].reverse()), 'tart')).toEqual(expectedTitles)
})

test.each([
  ['  LEEK   Tart ', 'Leek tart'],
  ['creme brulee', 'Crème brûlée'],
  ['boeuf', 'Bœuf bourguignon'],
  ['griessbrei', 'Grießbrei'],
  ['mums pie', 'Mum’s pie'],
  ['mac & cheese', 'Mac and cheese'],
  ['stirfry', 'Beef stirfry'],
  ['stir fry', 'Beef stir-fry'],
  ['(vegan', 'Chilli (vegan)'],
  ['борщ', 'Борщ'],
  ['豆腐', '麻婆豆腐'],
  ['rattatoulle', 'Ratatouille'],
  ['suop', 'Pea soup'],
])('"%s" finds "%s"', (query, title) => {
  expect(findTitles(createSummaries([title, 'Flan']), query)).toEqual([title])
})

test.each([
  ['pia', 'Pea soup'],
  ['rissoto', 'Risotto'],
  ['rattatoule', 'Ratatouille'],
  ['leek pie', 'Leek tart'],
  ['[xl]amb', 'Lamb shank'],
])('"%s" does not find "%s"', (query, title) => {
  expect(findTitles(createSummaries([title]), query)).toEqual([])
})

describe('against a naive implementation', () => {
  const LETTERS = ['a', 'b', 'c']

  /** Returns `text` and every string that one insertion, deletion, substitution or transposition makes of it. */
  function listEdits(text) {
    return Array.from({ length: text.length + 1 }).flatMap((_, index) => {
      const [start, end] = [text.slice(0, index), text.slice(index)]
      const changedTexts = LETTERS.flatMap(letter => [start + letter + end, start + letter + end.slice(1)])
      return [text, start + end.slice(1), start + end.slice(1, 2) + end.slice(0, 1) + end.slice(2), ...changedTexts]
    })
  }

  function listSpellings(word) {
    if (word.length < 4) return []
    return word.length < 8 ? listEdits(word) : listEdits(word).flatMap(listEdits)
  }

  function findTitlesNaively(summaries, query) {
    const wordMatchers = query.split(' ').map(word => {
      const spellings = new Set(listSpellings(word))
      return title => title.includes(word) || title.split(' ').some(titleWord => spellings.has(titleWord))
    })
    return summaries.map(({ title }) => title).filter(title => wordMatchers.every(isMatch => isMatch(title)))
  }

  const word = fastCheck.string({ unit: fastCheck.constantFrom(...LETTERS), minLength: 2, maxLength: 10 })
  const phrase = fastCheck.array(word, { minLength: 1, maxLength: 2 }).map(words => words.join(' '))
  const library = fastCheck.array(phrase, { minLength: 40, maxLength: 60 }).map(createSummaries)

  test('finds the same recipes', () => {
    fastCheck.assert(
      fastCheck.property(library, phrase, (summaries, query) => {
        expect(findTitles(summaries, query).sort()).toEqual(findTitlesNaively(summaries, query).sort())
      }),
      { numRuns: 500 },
    )
  })

  test('finds the same recipes after each title is replaced in the index', () => {
    fastCheck.assert(
      fastCheck.property(library, library, phrase, (previousSummaries, summaries, query) => {
        const index = new RecipeIndex(previousSummaries)
        for (const summary of summaries) {
          index.remove(summary.id)
          index.add(summary)
        }

        expect(findTitles(summaries, query, index).sort()).toEqual(findTitlesNaively(summaries, query).sort())
      }),
    )
  })
})
