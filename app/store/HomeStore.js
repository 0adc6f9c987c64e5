import { computed, makeObservable } from 'mobx'

import { createHomeSections } from '../domain/home/createHomeSections'
import { getFeaturedIngredient, getSeasonalProduce } from '../domain/home/featuredIngredient'
import { getIngredientCalendar } from '../domain/home/ingredientSeason'
import { rateRecipes } from '../domain/home/rateRecipes'

/** What Home suggests today, derived from the library and the calendar. */
export class HomeStore {
  #dependencies

  constructor({ calendar, categories, ingredients, recipes, settings }) {
    this.#dependencies = { calendar, categories, ingredients, recipes, settings }
    makeObservable(this, { seasonalProduce: computed, ratedRecipes: computed, sections: computed })
  }

  get seasonalProduce() {
    const { calendar, ingredients } = this.#dependencies
    return getSeasonalProduce(ingredients.byId, calendar.seasonMonth)
  }

  get ratedRecipes() {
    const { calendar, ingredients, recipes } = this.#dependencies
    return rateRecipes(recipes.summaries, ingredients.all, calendar.seasonMonth)
  }

  /** Empty when the library is. */
  get sections() {
    const { calendar, categories, ingredients } = this.#dependencies
    const { ratedRecipes, seasonalProduce } = this
    if (ratedRecipes.length === 0) return []

    const { seasonMonth, today } = calendar
    const featuredIngredient = getFeaturedIngredient({
      ratedRecipes,
      ingredients: ingredients.all,
      seasonalProduce,
      seasonMonth,
      today,
    })
    return createHomeSections({
      ratedRecipes,
      categories: categories.all,
      featuredIngredient,
      includeVarieties: ingredients.includeVarieties,
    })
  }

  /** Returns the twelve local months of `ingredient`: see getIngredientCalendar. */
  getCalendar(ingredient) {
    const { calendar, settings } = this.#dependencies
    return getIngredientCalendar(ingredient, { month: calendar.today.month, hemisphere: settings.values.hemisphere })
  }
}
