import { BREAKFASTS } from './recipes/breakfasts'
import { DESSERTS } from './recipes/desserts'
import { DRINKS } from './recipes/drinks'
import { MAINS } from './recipes/mains'
import { SIDES } from './recipes/sides'
import { STARTERS } from './recipes/starters'
import { STRESS_RECIPES } from './recipes/stress'

const DEMO_RECIPES = [...DRINKS, ...BREAKFASTS, ...SIDES, ...DESSERTS, ...STARTERS, ...MAINS]

// Keyed by the preview's `library` option. Recipes are saved in this order, so the last is the most recent.
export const LIBRARIES = {
  empty: [],
  demo: DEMO_RECIPES,
  stress: [...DEMO_RECIPES, ...STRESS_RECIPES],
  shopping: DEMO_RECIPES,
}
