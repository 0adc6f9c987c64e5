import { useEffect, useState } from 'react'

import { useStore } from '../context/StoreContext'

/**
 * Loads a complete recipe, and loads it again after each change. Call it in an observer. `status` is 'loading',
 * 'ready' or 'failed'; a deleted recipe keeps its last value, so that its screen can animate out.
 */
export function useRecipe(recipeId) {
  const { recipes } = useStore()
  const summary = recipes.getSummary(recipeId)
  const [state, setState] = useState({ status: 'loading', recipe: null })

  useEffect(() => {
    let isCurrent = true
    recipes
      .loadRecipe(recipeId)
      .catch(() => null)
      .then(recipe => {
        if (!isCurrent) return
        setState(previous => {
          if (recipe) return { status: 'ready', recipe }
          return previous.recipe ? previous : { status: 'failed', recipe: null }
        })
      })
    return () => {
      isCurrent = false
    }
  }, [recipes, recipeId, summary])

  return state
}
