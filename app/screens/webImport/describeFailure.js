import { MAX_DOWNLOAD_BYTES } from '../../domain/limits'

const MAX_DOWNLOAD_MEGABYTES = MAX_DOWNLOAD_BYTES / 2 ** 20
const INSECURE_SITE_HINT = 'If you are online, this site may not offer a secure connection.'

const FAILURES = {
  offline: {
    icon: 'wifi-off',
    message: 'No connection — web import needs the internet once; everything else works offline',
    canRetry: true,
  },
  refused: {
    icon: 'lock-outline',
    message: "This site won't let Pipkin read the page",
    hint: 'Copy the recipe in your browser and paste it as text instead.',
    canPasteText: true,
  },
  'not-found': {
    icon: 'link-variant-off',
    message: "That page doesn't exist",
    hint: 'It may have moved, or part of the link is missing.',
    canRetry: true,
  },
  'server-error': { icon: 'cloud-alert-outline', message: "This site isn't working right now", canRetry: true },
  'too-large': {
    icon: 'file-alert-outline',
    message: `This page is too large. Pipkin reads up to ${MAX_DOWNLOAD_MEGABYTES} MB.`,
    canPasteText: true,
  },
  'not-html': {
    icon: 'file-question-outline',
    message: 'This link leads to a file, not a web page',
    canPasteText: true,
  },
  'no-recipe': {
    icon: 'text-search',
    message: 'No recipe found on this page',
    hint: 'If you can see one in your browser, copy it and paste it as text.',
    canPasteText: true,
  },
  'page-text': {
    icon: 'text-box-search-outline',
    message: 'No recipe card found on this page',
    hint: 'Its text reads like a recipe, so Pipkin can start from that.',
  },
}

/** Returns `{ icon, message, hint, canRetry, canPasteText }` for the failed state of a WebImport. */
export function describeFailure({ errorCode, isUpgraded }) {
  const failure = FAILURES[errorCode]
  return errorCode === 'offline' && isUpgraded ? { ...failure, hint: INSECURE_SITE_HINT } : failure
}
