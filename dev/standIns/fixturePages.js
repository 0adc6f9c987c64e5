export const SAMPLE_LINKS = {
  jsonLd: 'https://example.com/recipes/tomato-galette',
  microdata: 'https://example.com/recipes/red-lentil-dal',
  textOnly: 'https://example.com/blog/oat-flapjacks',
  article: 'https://example.com/blog/caring-for-cast-iron',
  forbidden: 'https://example.com/members/honey-cake',
  notFound: 'https://example.com/recipes/missing',
  unresponsive: 'https://example.com/recipes/slow',
}

// Each fileName is a file in test/fixtures/pages.
export const FIXTURE_PAGES = {
  [SAMPLE_LINKS.jsonLd]: { fileName: 'jsonLd.html' },
  [SAMPLE_LINKS.microdata]: { fileName: 'microdata.html' },
  [SAMPLE_LINKS.textOnly]: { fileName: 'textOnly.html' },
  [SAMPLE_LINKS.article]: { fileName: 'article.html' },
  [SAMPLE_LINKS.forbidden]: { fileName: 'forbidden.html', status: 403 },
  [SAMPLE_LINKS.notFound]: { fileName: 'notFound.html', status: 404 },
  [SAMPLE_LINKS.unresponsive]: { isUnresponsive: true },
  'https://example.com/images/tomato-galette.jpg': {
    fileName: 'tomatoGalette.jpg',
    headers: { 'content-type': 'image/jpeg' },
  },
}
