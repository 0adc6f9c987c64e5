export const PRIVACY_ITEMS = [
  {
    icon: 'wifi-off',
    title: 'Works offline',
    text: 'Everything except web import works without the internet. Photos of recipes are read on this phone.',
  },
  {
    icon: 'shield-lock-outline',
    title: 'No data collected',
    text: 'There is no account, server, advertising or tracking. Your recipes are stored only on this phone.',
  },
  {
    icon: 'cellphone-arrow-down',
    title: "Your phone's own backup",
    text: "On an iPhone, an iCloud or computer backup includes your recipes if it's switched on. On Android, Google's backup doesn't, so export one from Settings.",
  },
]

export const WEB_REQUEST_ITEMS = [
  {
    icon: 'numeric-1-circle-outline',
    title: 'The page',
    text: 'The one at the link you gave, straight from its website.',
  },
  {
    icon: 'numeric-2-circle-outline',
    title: 'Its photo',
    text: 'The one photo that the recipe names, if any. It can come from another site.',
  },
]

export const WEB_REQUEST_NOTE =
  "Those sites see your internet address, as they do in a browser. Pipkin follows their redirects, sends no cookies, and never loads a page's adverts or trackers."

export const CREDITS = [
  {
    title: 'Drawings from game-icons.net',
    subtitle: 'By its artists, recoloured. CC BY 3.0',
    url: 'https://game-icons.net',
  },
  {
    title: 'EB Garamond',
    subtitle: '© The EB Garamond Project Authors. SIL Open Font License 1.1',
    url: 'https://github.com/octaviopardo/EBGaramond12',
  },
  {
    title: 'Atkinson Hyperlegible',
    subtitle: '© Braille Institute of America. SIL Open Font License 1.1',
    url: 'https://www.brailleinstitute.org/freefont',
  },
  {
    title: 'Material Design Icons',
    subtitle: 'By Pictogrammers. Apache License 2.0',
    url: 'https://pictogrammers.com/library/mdi',
  },
]
