import { StorageError } from '../../database/StorageError'
import { MAX_PAGE_COUNT } from '../../domain/limits'
import { SAVE_ERROR_MESSAGE } from '../attemptWrite'

/** The message for each error code of a photo job. */
export const PHOTO_ERROR_MESSAGES = {
  'no-text': 'No text found in this photo',
  'no-recipe': 'Found text, but no recipe',
  unreadable: "Couldn't read this photo",
  interrupted: 'Pipkin closed while reading this photo',
  storage: SAVE_ERROR_MESSAGE,
  'page-limit': `A recipe can have up to ${MAX_PAGE_COUNT} pages`,
}

export const getPhotoErrorCode = error => (error instanceof StorageError ? 'storage' : 'unreadable')

export const hasText = page => page.lines.some(line => line.trim() !== '')
