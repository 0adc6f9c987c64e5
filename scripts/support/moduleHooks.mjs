// Node module hooks that load the app's source by Metro's conventions: optional extensions and plain JSON imports.
import { readFileSync, statSync } from 'node:fs'

const isSourceUrl = url => url?.startsWith('file:') && !url.includes('/node_modules/')
const isFile = url => statSync(url, { throwIfNoEntry: false })?.isFile()

export function resolve(specifier, context, nextResolve) {
  if (!specifier.startsWith('.') || !isSourceUrl(context.parentURL)) return nextResolve(specifier, context)

  const candidates = [specifier, `${specifier}.js`, `${specifier}/index.js`]
  return nextResolve(candidates.find(candidate => isFile(new URL(candidate, context.parentURL))) ?? specifier, context)
}

export function load(url, context, nextLoad) {
  if (!isSourceUrl(url)) return nextLoad(url, context)

  const text = readFileSync(new URL(url), 'utf8')
  return { format: 'module', source: url.endsWith('.json') ? `export default ${text}` : text, shortCircuit: true }
}
