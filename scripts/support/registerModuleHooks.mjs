import { register } from 'node:module'

register('./moduleHooks.mjs', import.meta.url)
