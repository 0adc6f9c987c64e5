import { useEffect, useRef } from 'react'

import { useStore } from '../../context/StoreContext'
import { useAttemptWrite } from '../../hooks/useAttemptWrite'

/** Opens the recipe's progress and stores each change. Call it in an observer. The first render can get undefined. */
export function useCookingProgress(recipeId, servings) {
  const { cooking } = useStore()
  const attemptWrite = useAttemptWrite()
  const canSaveRef = useRef(true)
  const progress = cooking.getProgress(recipeId)

  useEffect(() => {
    cooking.open(recipeId, servings)
  }, [cooking, recipeId, servings])

  // Saving stops after a failure, because a toast on every page would cover the buttons.
  useEffect(() => {
    if (!progress || !canSaveRef.current) return
    attemptWrite(() => cooking.save()).then(isSaved => (canSaveRef.current = isSaved))
  }, [attemptWrite, cooking, progress])

  return progress
}
