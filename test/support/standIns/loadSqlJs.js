import { createRequire } from 'node:module'
import path from 'node:path'
import { TextDecoder as NodeTextDecoder } from 'node:util'

const require = createRequire(path.resolve('package.json'))

// node --jitless has no WebAssembly, so it takes the slower asm.js build. sql.js deprecates that build after 1.14.
const initSqlJs = globalThis.WebAssembly ? require('sql.js') : require('sql.js/dist/sql-asm-memory-growth.js')

/** Resolves to the sql.js module. It captures Node's TextDecoder, because jest-expo installs a slow polyfill. */
export function loadSqlJs() {
  const { TextDecoder } = globalThis
  globalThis.TextDecoder = NodeTextDecoder
  const loading = initSqlJs()
  globalThis.TextDecoder = TextDecoder
  return loading
}
