import { createWordSet } from './createWordSet'

// ISO 3166 regions whose population lives mostly south of the equator.
const SOUTHERN_REGION_CODES = createWordSet(`
  AO AQ AR AS AU BI BO BR BW CC CD CG CK CL CX EC FJ FK ID KE KM LS MG MU MW MZ NA NC NF NR NU NZ PE PF PG PN PY RE
  RW SB SC SH SZ TK TL TO TV TZ UY VU WF WS YT ZA ZM ZW
`)

export const getHemisphere = regionCode => (SOUTHERN_REGION_CODES.has(regionCode) ? 'southern' : 'northern')
