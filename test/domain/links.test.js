import fc from 'fast-check'
import { findLink, getLinkHost, getLinkKey, resolveLink } from '../../app/domain/links'

const LINK = 'https://recipes.example/soup'

describe('findLink', () => {
  test.each([
    `  ${LINK}\n`,
    'recipes.example/soup',
    'HTTPS://Recipes.Example/soup',
    `Try this: ${LINK}, it is lovely`,
    `Leek soup (${LINK}).`,
    `“${LINK}”`,
    `<${LINK}>`,
    `[Soup](${LINK})`,
    `\u200b${LINK}\u200e`,
    'Have a look at recipes.example/soup!',
  ])('finds the link in %j', text => {
    expect(findLink(text)).toBe(LINK)
  })

  test('keeps brackets that belong to the link', () => {
    expect(findLink(`(see ${LINK}_(cold))`)).toBe(`${LINK}_(cold)`)
  })

  test('keeps the http scheme', () => {
    expect(findLink('http://recipes.example/')).toBe('http://recipes.example/')
  })

  test('accepts a host name alone', () => {
    expect(findLink('recipes.example')).toBe('https://recipes.example/')
  })

  test.each([
    '',
    'leek soup',
    'Stir well.Serve hot',
    'Add 1.5 cups water.Stir in salt/pepper',
    '2.5',
    'cook@recipes.example',
    'mailto:cook@recipes.example',
    'ftp://recipes.example/soup',
    'javascript:alert(1)',
    'https://',
  ])('returns null for %j', text => {
    expect(findLink(text)).toBeNull()
  })

  test('returns null or an http(s) URL for any text', () => {
    fc.assert(
      fc.property(fc.string(), fc.constantFrom('', 'https://', ' www.'), fc.string(), (...parts) => {
        expect(String(findLink(parts.join('')))).toMatch(/^(null$|https?:\/\/)/)
      }),
    )
  })
})

describe('getLinkKey', () => {
  test.each([
    'http://www.recipes.example/soup/',
    `${LINK}#recipe`,
    `${LINK}?utm_source=mail&fbclid=1&gclid=2&msclkid=3&srsltid=4`,
  ])('treats %s as the same link', url => {
    expect(getLinkKey(url)).toBe(getLinkKey(LINK))
  })

  test('distinguishes links by their other parameters', () => {
    expect(getLinkKey(`${LINK}?id=1`)).not.toBe(getLinkKey(`${LINK}?id=2`))
  })

  test('ignores the order of parameters', () => {
    expect(getLinkKey(`${LINK}?a=1&b=2`)).toBe(getLinkKey(`${LINK}?b=2&a=1`))
  })

  test('returns text that is not a URL unchanged', () => {
    expect(getLinkKey("Gran's notebook")).toBe("Gran's notebook")
  })
})

describe('getLinkHost', () => {
  test('returns the host without www', () => {
    expect(getLinkHost('https://www.recipes.example:8443/soup')).toBe('recipes.example')
  })

  test('returns text that is not a URL unchanged', () => {
    expect(getLinkHost("Gran's notebook")).toBe("Gran's notebook")
  })
})

test('resolveLink resolves a relative reference', () => {
  expect(resolveLink('/soup', 'https://recipes.example/index')).toBe(LINK)
})
