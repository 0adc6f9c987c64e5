import { useFocusEffect } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'
import { useCallback } from 'react'
import { StyleSheet, useWindowDimensions } from 'react-native'

import { Screen } from '../../components/core/Screen'
import { RecipeUnavailable } from '../../components/recipe/RecipeUnavailable'
import { TimerBar } from '../../components/timer/TimerBar'
import { useServices, useStore } from '../../context/StoreContext'
import { useRecipe } from '../../hooks/useRecipe'
import { SCREEN_MARGIN } from '../../style/tokens'
import { CookHeader } from './CookHeader'
import { IngredientDrawer } from './IngredientDrawer'
import { NoStepsPage } from './NoStepsPage'
import { StepButtons } from './StepButtons'
import { StepPager } from './StepPager'
import { StepProgress } from './StepProgress'
import { useCookingProgress } from './useCookingProgress'

// On a shorter window, or with larger text, a second timer row would leave too little room for the step.
const MIN_HEIGHT_FOR_TWO_TIMERS = 720

export function CookScreen({ route }) {
  const { recipeId, servings } = route.params
  const { device } = useServices()

  useFocusEffect(
    useCallback(() => {
      device.setKeepAwake(true)
      return () => device.setKeepAwake(false)
    }, [device]),
  )

  // A timer of another recipe replaces the parameters of this screen.
  return <CookView key={recipeId} recipeId={recipeId} servings={servings} />
}

const CookView = observer(function CookView({ recipeId, servings }) {
  const { cooking } = useStore()
  const { height, fontScale } = useWindowDimensions()
  const progress = useCookingProgress(recipeId, servings)
  const { status, recipe } = useRecipe(recipeId)
  if (status !== 'ready') return <RecipeUnavailable status={status} />

  const stepCount = recipe.steps.length
  // An edit can have removed the stored step.
  const pageIndex = progress.isFinished ? stepCount : Math.min(progress.stepIndex, stepCount - 1)
  const selectPage = index => cooking.update(recipeId, { stepIndex: index, isFinished: index === stepCount })

  return (
    <Screen>
      <CookHeader
        title={recipe.title}
        canRestart={stepCount > 0 && (pageIndex > 0 || progress.checkedRowIds.length > 0)}
        onRestart={() => cooking.reset(recipeId)}
      />
      {stepCount > 0 && <StepProgress stepNumber={Math.min(pageIndex + 1, stepCount)} stepCount={stepCount} />}
      <TimerBar maxRowCount={height / fontScale >= MIN_HEIGHT_FOR_TWO_TIMERS ? 2 : 1} style={styles.timers} />
      {stepCount > 0 ? (
        <>
          <StepPager
            key={stepCount}
            recipe={recipe}
            servings={servings}
            pageIndex={pageIndex}
            onSelectPage={selectPage}
          />
          <StepButtons pageIndex={pageIndex} stepCount={stepCount} onSelectPage={selectPage} />
        </>
      ) : (
        <NoStepsPage recipeId={recipeId} />
      )}
      <IngredientDrawer recipe={recipe} servings={servings} checkedRowIds={progress.checkedRowIds} />
    </Screen>
  )
})

const styles = StyleSheet.create({
  timers: { marginTop: 4, marginBottom: 6, marginHorizontal: SCREEN_MARGIN },
})
