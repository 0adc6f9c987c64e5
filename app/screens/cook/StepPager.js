import { observer } from 'mobx-react-lite'
import { useEffect, useMemo, useRef, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { useStore } from '../../context/StoreContext'
import { analyzeSteps } from '../../parsing/steps/analyzeSteps'
import { FinishPage } from './FinishPage'
import { StepPage } from './StepPage'

// Pages further from the current one stay empty, so that a recipe of 200 steps opens as fast as one of five.
const MAX_RENDERED_DISTANCE = 2

/** A page per step, then the finish page. It follows `pageIndex` and reports a swipe through `onSelectPage(index)`. */
export const StepPager = observer(function StepPager({ recipe, servings, pageIndex, onSelectPage }) {
  const { ingredients, services, settings } = useStore()
  const { Pager } = services
  const { byId, matchIngredient } = ingredients
  const { unitSystem } = settings.values
  const pagerRef = useRef(null)
  const nativePageIndexRef = useRef(pageIndex)
  const [initialPage] = useState(pageIndex)
  const steps = useMemo(
    () => analyzeSteps(recipe, { getIngredient: ingredientId => byId.get(ingredientId), matchIngredient }, unitSystem),
    [recipe, byId, matchIngredient, unitSystem],
  )

  // A swipe needs no command, which would interrupt the next swipe.
  useEffect(() => {
    if (nativePageIndexRef.current === pageIndex) return
    nativePageIndexRef.current = pageIndex
    pagerRef.current.setPage(pageIndex)
  }, [pageIndex])

  function handlePageSelected({ nativeEvent: { position } }) {
    nativePageIndexRef.current = position
    if (position !== pageIndex) onSelectPage(position)
  }

  const pages = [
    ...steps.map((step, index) => (
      <StepPage key={index} recipe={recipe} servings={servings} step={step} stepIndex={index} />
    )),
    <FinishPage key='finish' />,
  ]

  return (
    <Pager
      ref={pagerRef}
      initialPage={initialPage}
      testID='step-pager'
      style={styles.fill}
      onPageSelected={handlePageSelected}
    >
      {pages.map((page, index) => (
        <View key={index} collapsable={false} aria-hidden={index !== pageIndex} style={styles.fill}>
          {Math.abs(index - pageIndex) <= MAX_RENDERED_DISTANCE && page}
        </View>
      ))}
    </Pager>
  )
})

const styles = StyleSheet.create({
  fill: { flex: 1 },
})
