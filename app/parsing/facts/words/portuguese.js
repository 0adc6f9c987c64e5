export const PORTUGUESE = {
  days: ['dia', 'dias'],
  servingsLabels: ['porções', 'doses'],
  yieldLabels: ['rendimento', 'rende'],
  servingsNouns: ['pessoas', 'porções', 'doses'],
  prepMin: ['preparo', 'preparação', 'tempo de preparo'],
  cookMin: ['cozimento', 'tempo de cozimento'],
  totalMin: ['tempo total'],
  carbsG: ['carboidratos'],
  fatG: ['gordura', 'gorduras'],
  otherNutrients: ['gorduras saturadas', 'açúcares'],
}
