import fastCheck from 'fast-check'

import { mergeReparsedItems } from '../../app/domain/mergeReparsedItems'

const LINES = ['200 g flour', '100 g white sugar', '100 g brown sugar', '2 eggs', '2 eggs', '1 tsp salt', '3 pears']

const createItem = (sourceText, confirmed = false) => ({ kind: 'ingredient', sourceText, confirmed })
const getLines = items => items.map(item => item.sourceText)

function mergeLines(currentItems, parsedLines, removedItems = []) {
  return mergeReparsedItems({ currentItems, removedItems, parsedItems: parsedLines.map(line => createItem(line)) })
}

test('replaces an unconfirmed item with its new reading', () => {
  expect(getLines(mergeLines([createItem('2O0 g fIour')], ['200 g flour']))).toEqual(['200 g flour'])
})

test('keeps the index of a confirmed item when a line appears before it', () => {
  const items = mergeLines([createItem('2 eggs', true)], ['200 g flour', '2 eggs'])

  expect(getLines(items)).toEqual(['2 eggs', '200 g flour'])
})

test('does not restore a removed item', () => {
  expect(getLines(mergeLines([], ['page 42', '2 eggs'], [createItem('page 42')]))).toEqual(['2 eggs'])
})

test('returns the same lines for an unchanged parse, whichever are confirmed', () => {
  const confirmations = fastCheck.array(fastCheck.boolean(), { minLength: LINES.length, maxLength: LINES.length })
  fastCheck.assert(
    fastCheck.property(confirmations, isConfirmed => {
      const currentItems = LINES.map((line, index) => createItem(line, isConfirmed[index]))

      expect(mergeLines(currentItems, LINES)).toEqual(currentItems)
    }),
  )
})

test('keeps every confirmed item, in order, for any parse', () => {
  const items = fastCheck.array(fastCheck.tuple(fastCheck.constantFrom(...LINES), fastCheck.boolean()))
  const getConfirmedItems = list => list.filter(item => item.confirmed)
  fastCheck.assert(
    fastCheck.property(items, fastCheck.shuffledSubarray(LINES), (entries, parsedLines) => {
      const currentItems = entries.map(entry => createItem(...entry))

      expect(getConfirmedItems(mergeLines(currentItems, parsedLines))).toEqual(getConfirmedItems(currentItems))
    }),
  )
})
