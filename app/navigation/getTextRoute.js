/** Returns the `[name, params]` of the route for a result of `classifyText` that has a draft or a link. */
export function getTextRoute({ draft, link }, sourceUrl = link) {
  return draft ? ['Editor', { draft, source: 'text', sourceUrl }] : ['WebImport', { link }]
}
