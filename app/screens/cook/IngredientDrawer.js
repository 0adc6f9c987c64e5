import { useState } from 'react'
import { View } from 'react-native'
import { Directions, Gesture, GestureDetector } from 'react-native-gesture-handler'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { Sheet } from '../../components/core/Sheet'
import { Text } from '../../components/core/Text'
import { Touchable } from '../../components/core/Touchable'
import { MAX_BAR_FONT_SCALE } from '../../components/timer/timerAppearance'
import { formatCount } from '../../domain/formatCount'
import { createStyles } from '../../style/createStyles'
import { PILL_RADIUS, SCREEN_MARGIN, SHEET_RADIUS } from '../../style/tokens'
import { IngredientChecklist } from './IngredientChecklist'

/** The bottom edge of Cook mode. A press or an upward swipe opens the checklist. */
export function IngredientDrawer({ recipe, servings, checkedRowIds }) {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const [isOpen, setIsOpen] = useState(false)
  if (recipe.ingredients.length === 0) return <View style={{ height: insets.bottom }} />

  const openDrawer = () => setIsOpen(true)
  const swipeGesture = Gesture.Fling().direction(Directions.UP).runOnJS(true).onStart(openDrawer)
  const servingsText = formatCount(servings, 'serving')
  const servingsCaption = (
    <Text variant='caption' color='textMuted' maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
      {servingsText}
    </Text>
  )

  return (
    <>
      <GestureDetector gesture={swipeGesture}>
        <View collapsable={false} style={[styles.edge, { paddingBottom: insets.bottom }]}>
          <Touchable aria-label={`Ingredients, ${servingsText}`} style={styles.button} onPress={openDrawer}>
            <View style={styles.handle} />
            <View style={styles.titles}>
              <Text variant='subheading' maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
                Ingredients
              </Text>
              {servingsCaption}
            </View>
          </Touchable>
        </View>
      </GestureDetector>
      <Sheet isOpen={isOpen} title='Ingredients' headerAction={servingsCaption} onClose={() => setIsOpen(false)}>
        <IngredientChecklist recipe={recipe} servings={servings} checkedRowIds={checkedRowIds} />
      </Sheet>
    </>
  )
}

const useStyles = createStyles(colors => ({
  edge: { borderTopLeftRadius: SHEET_RADIUS, borderTopRightRadius: SHEET_RADIUS, backgroundColor: colors.surface },
  button: { gap: 4, paddingTop: 8, paddingBottom: 10, paddingHorizontal: SCREEN_MARGIN },
  handle: {
    width: 40,
    height: 4,
    alignSelf: 'center',
    borderRadius: PILL_RADIUS,
    backgroundColor: colors.textMuted,
    opacity: 0.5,
  },
  titles: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
}))
