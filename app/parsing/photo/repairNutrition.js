const KCAL_PER_GRAM = { proteinG: 4, carbsG: 4, fatG: 9 }
// Printed figures are rounded, and some are inconsistent.
const ENERGY_TOLERANCE = 1.5

/** The unit of "36g" is often read as a 9. Drops that digit where the nutrient alone would exceed the energy. */
export function repairNutrition(nutrition) {
  const repairedNutrition = { ...nutrition }
  for (const [key, kcalPerGram] of Object.entries(KCAL_PER_GRAM)) {
    const exceedsEnergy = nutrition.kcal !== null && nutrition[key] * kcalPerGram > nutrition.kcal * ENERGY_TOLERANCE
    if (exceedsEnergy && nutrition[key] % 10 === 9) repairedNutrition[key] = Math.floor(nutrition[key] / 10)
  }
  return repairedNutrition
}
