import fc from 'fast-check'

import { indexJsonFile, readJsonValue } from '../../app/backup/json/indexJsonFile'

const tracker = { report() {} }

/** Returns a file whose sequential reads end after `chunkLength` bytes, so that a boundary falls everywhere. */
function createFile(text, chunkLength = Infinity) {
  const bytes = new TextEncoder().encode(text)
  const readBytes = (offset, length) => bytes.slice(offset, offset + (length > bytes.length + 3 ? chunkLength : length))
  return { size: bytes.length, readBytes }
}

async function readThroughIndex(file) {
  const readRange = range => readJsonValue(file, range)
  function readSection({ range, elements, members }) {
    if (range) return readRange(range)
    return elements?.map(readRange) ?? Object.fromEntries([...members].map(([key, value]) => [key, readRange(value)]))
  }
  const index = await indexJsonFile(file, tracker)
  return Object.fromEntries([...index].map(([key, section]) => [key, readSection(section)]))
}

const stringUnit = fc.constantFrom(...'"\\{}[],: aé🍅\n')
const objects = fc.dictionary(fc.string({ unit: stringUnit }), fc.jsonValue({ stringUnit, maxDepth: 3 }))

test('reads any JSON object as JSON.parse does, at any indentation and chunk length', async () => {
  const indents = fc.constantFrom('', '  ', '\t', '\r')
  const property = fc.asyncProperty(
    objects,
    indents,
    fc.integer({ min: 1, max: 9 }),
    async (object, indent, length) => {
      const text = JSON.stringify(object, null, indent)

      expect(await readThroughIndex(createFile(text, length))).toEqual(JSON.parse(text))
    },
  )

  await fc.assert(property, { numRuns: 300 })
})

test('accepts a text with one changed character only as JSON.parse does', async () => {
  const characters = fc.constantFrom('', '1', ...'"\\{}[],: ')
  const property = fc.asyncProperty(objects, fc.nat(), characters, async (object, position, character) => {
    const textCharacters = [...JSON.stringify(object)]
    textCharacters[position % textCharacters.length] = character
    const text = textCharacters.join('')

    const [actual, expected] = await Promise.allSettled([
      readThroughIndex(createFile(text)),
      Promise.resolve(text).then(JSON.parse),
    ])

    expect(actual.value).toEqual(expected.value)
  })

  await fc.assert(property, { numRuns: 1000 })
})

test('reports every proper prefix of an object as truncated', async () => {
  const text = '{"a": [1, {"b": "x\\"]"}], "c": {"d": null}, "e": 12}'

  for (let length = 1; length < text.length; length++) {
    await expect(indexJsonFile(createFile(text.slice(0, length)), tracker)).rejects.toMatchObject({ code: 'truncated' })
  }
})

test.each(['{"a": [1,]}', '{"a": 1,}', '{"a": 1 "b": 2}', '{"a": [1}', '{a: 1}', '{1: 1}', '{"a": 1} {"a": 2}'])(
  'reports %s as damaged',
  async text => {
    await expect(readThroughIndex(createFile(text))).rejects.toMatchObject({ code: 'damaged' })
  },
)
