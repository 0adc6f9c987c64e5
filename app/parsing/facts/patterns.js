import { normalizeText } from '../../domain/normalizeText'

// Regular expression sources for text that has passed through foldText.
export const WORD_START = '(?<![a-z])'
export const WORD_END = '(?![a-z])'
export const DASH = '[-‐‑‒–—−~]'

const NON_ASCII_PATTERN = /[^ -~]/g
const SYNTAX_CHARACTER_PATTERN = /[.*+?^${}()|[\]\\]/g

function foldCharacter(character) {
  if (character.trim() === '') return ' '
  const foldedCharacter = normalizeText(character)
  return foldedCharacter.length === 1 ? foldedCharacter : character
}

/** Like normalizeText, but keeps every index valid for `text`, and turns each whitespace character into a space. */
export const foldText = text => text.replace(NON_ASCII_PATTERN, foldCharacter).toLowerCase()

/** Returns a non-capturing group that matches the longest of `words` that ends at a word boundary. */
export function createWordSource(words) {
  const alternatives = [...words]
    .sort((first, second) => second.length - first.length)
    .map(word => word.replace(SYNTAX_CHARACTER_PATTERN, '\\$&'))
  return `(?:(?:${alternatives.join('|')})${WORD_END})`
}
