export const SWEDISH = {
  days: ['dagar', 'dygn'],
  hours: ['tim', 'timme', 'timmar'],
  minutes: ['minut', 'minuter'],
  seconds: ['sekunder'],
  conjunctions: ['och'],
  servingsLabels: ['portioner'],
  servingsNouns: ['portioner', 'personer'],
  cookMin: ['tillagningstid'],
  carbsG: ['kolhydrater'],
}
