import { useNavigation } from '@react-navigation/native'

import { useStore } from '../../context/StoreContext'
import { useAttemptWrite } from '../../hooks/useAttemptWrite'

/** Returns the handlers of one timer's controls. `openStep` is null once the timer's recipe has been deleted. */
export function useTimerActions(timer) {
  const navigation = useNavigation()
  const { cooking, recipes, timers } = useStore()
  const attemptWrite = useAttemptWrite()
  const { id, recipeId, stepIndex } = timer

  function openStep() {
    const { servings } = cooking.getProgress(recipeId) ?? recipes.getSummary(recipeId)
    cooking.update(recipeId, { servings, stepIndex, isFinished: false })
    navigation.navigate('Cook', { recipeId, servings })
  }

  return {
    openStep: recipeId === null ? null : openStep,
    pause: () => attemptWrite(() => timers.pause(id)),
    resume: () => attemptWrite(() => timers.resume(id)),
    addMinute: () => attemptWrite(() => timers.addMinute(id)),
    remove: () => attemptWrite(() => timers.remove(id)),
  }
}
