import fastCheck from 'fast-check'

import { UNIT_IDS } from '../../app/domain/quantities/units'
import { createDraft } from '../../app/parsing/createDraft'
import { parseIngredientList } from '../../app/parsing/text/parseIngredientList'
import { EditorStore } from '../../app/store/editor/EditorStore'
import { openTestStore } from '../support/openTestStore'

let store

beforeAll(async () => {
  store = await openTestStore()
})

const createTestDraft = ({ lines = ['1 leek'], ...fields }) =>
  createDraft({ title: 'Soup', servings: 2, ingredients: parseIngredientList(lines), ...fields })

const openReview = fields => new EditorStore(store, { draft: createTestDraft(fields), source: 'text' })

const getNames = editor => editor.form.getContent().ingredients.map(row => row.name)

test('starts imported rows unconfirmed', () => {
  expect(openReview({}).form.ingredients.items).toMatchObject([{ confirmed: false }])
})

test('confirms only the row that is edited', () => {
  const { form } = openReview({ lines: ['1 leek', '1 onion'] })

  form.updateIngredient(form.ingredients.items[1], { quantity: '2' })

  expect(form.ingredients.items.map(item => item.confirmed)).toEqual([false, true])
})

test('shows an invalid imported value with its error instead of cutting it', () => {
  const { form } = openReview({ servings: 120 })

  expect([form.fields.servings, form.errors.has('servings')]).toEqual(['120', true])
})

test('flags servings that the source lacks', () => {
  expect(openReview({ servings: null }).isServingsMissing).toBe(true)
})

test('keeps a corrected row in position, without a duplicate, after reading again', () => {
  const editor = openReview({ lines: ['200 g rice', '2 scalions', '1 tbsp miso'] })
  editor.form.updateIngredient(editor.form.ingredients.items[1], { name: 'spring onions' })

  editor.mergeDraft(createTestDraft({ lines: ['200 g rice', '2 scallions', '1 tbsp miso', '1 lime'] }))

  expect(getNames(editor)).toEqual(['rice', 'spring onions', 'miso', 'lime'])
})

test('keeps an edited field and updates the others after reading again', () => {
  const editor = openReview({})
  editor.form.setField('title', 'My soup')

  editor.mergeDraft(createTestDraft({ title: 'Broth', servings: 6 }))

  expect(editor.form.fields).toMatchObject({ title: 'My soup', servings: '6' })
})

test('keeps an edited step after reading again', () => {
  const editor = openReview({ steps: [{ text: 'Chop the leak.' }] })
  editor.form.updateStep(editor.form.steps.items[0], 'Slice the leek.')

  editor.mergeDraft(createTestDraft({ steps: [{ text: 'Chop the leak.' }, { text: 'Simmer.' }] }))

  expect(editor.form.getContent().steps.map(step => step.text)).toEqual(['Slice the leek.', 'Simmer.'])
})

test('splits a method pasted into an empty step', () => {
  const { form } = new EditorStore(store, {})

  form.updateStep(form.steps.items[0], '1. Chop.\r\n\r\n2. Simmer.')

  expect(form.getContent().steps.map(step => step.text)).toEqual(['Chop.', 'Simmer.'])
})

test('splits a whole line typed into the quantity input', () => {
  const { form } = new EditorStore(store, {})
  form.updateIngredient(form.ingredients.items[0], { quantity: '200g', name: 'flour' })

  form.validate()

  expect(form.getContent().ingredients).toMatchObject([{ quantity: 200, unit: 'g', name: 'flour' }])
})

test('returns any amount unchanged when its row is not edited', () => {
  const quantity = fastCheck.integer({ min: 1, max: 5_000_000 }).map(thousandths => thousandths / 1000)
  fastCheck.assert(
    fastCheck.property(quantity, fastCheck.constantFrom(null, ...UNIT_IDS), (quantity, unit) => {
      const { form } = openReview({ ingredients: [{ quantity, unit, name: 'rice' }], nutrition: { fatG: quantity } })

      const { ingredients, nutrition } = form.getContent()

      expect(ingredients).toMatchObject([{ quantity: expect.closeTo(quantity, 9), unit }])
      expect(nutrition.fatG).toBe(quantity)
    }),
    { numRuns: 300 },
  )
})
