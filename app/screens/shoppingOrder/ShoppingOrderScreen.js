import { observer } from 'mobx-react-lite'
import { AccessibilityInfo, ScrollView } from 'react-native'
import Animated from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { Button } from '../../components/core/Button'
import { Illustration } from '../../components/core/Illustration'
import { MoveButtons } from '../../components/core/MoveButtons'
import { Screen } from '../../components/core/Screen'
import { ScreenHeader } from '../../components/core/ScreenHeader'
import { Text } from '../../components/core/Text'
import { useStore } from '../../context/StoreContext'
import { moveItem } from '../../domain/moveItem'
import { getShoppingCategoryIllustrationId } from '../../domain/recipeCover'
import { formatShoppingCategory, SHOPPING_CATEGORIES } from '../../domain/shoppingCategories'
import { useAttemptWrite } from '../../hooks/useAttemptWrite'
import { createStyles } from '../../style/createStyles'
import { ROW_TRANSITION } from '../../style/motion'
import { CONTROL_HEIGHT, SCREEN_MARGIN } from '../../style/tokens'

export const ShoppingOrderScreen = observer(function ShoppingOrderScreen() {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const { settings, shopping } = useStore()
  const attemptWrite = useAttemptWrite()
  const { categoryOrder } = shopping.checklist
  const saveOrder = shoppingCategoryOrder => attemptWrite(() => settings.update({ shoppingCategoryOrder }))

  async function moveCategory(fromIndex, toIndex) {
    if (!(await saveOrder(moveItem(categoryOrder, fromIndex, toIndex)))) return
    AccessibilityInfo.announceForAccessibility(`Moved to position ${toIndex + 1} of ${categoryOrder.length}`)
  }

  return (
    <Screen>
      <ScreenHeader title='Category order' />
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SCREEN_MARGIN }]}>
        <Text color='textMuted' style={styles.introduction}>
          Match the route you take through your shop.
        </Text>
        {categoryOrder.map((shoppingCategory, index) => {
          const name = formatShoppingCategory(shoppingCategory)
          return (
            <Animated.View key={shoppingCategory} layout={ROW_TRANSITION} style={styles.row}>
              <Illustration id={getShoppingCategoryIllustrationId(shoppingCategory)} size={24} />
              <Text maxFontSizeMultiplier={1.6} style={styles.name}>
                {name}
              </Text>
              <MoveButtons
                label={name}
                index={index}
                itemCount={categoryOrder.length}
                onMove={offset => moveCategory(index, index + offset)}
              />
            </Animated.View>
          )
        })}
        {categoryOrder.join() !== SHOPPING_CATEGORIES.join() && (
          <Button
            variant='text'
            title='Reset the order'
            style={styles.reset}
            onPress={() => saveOrder(SHOPPING_CATEGORIES)}
          />
        )}
      </ScrollView>
    </Screen>
  )
})

const useStyles = createStyles(colors => ({
  content: { paddingHorizontal: SCREEN_MARGIN },
  introduction: { paddingTop: 16, paddingBottom: 8 },
  row: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.background,
  },
  name: { flex: 1, marginLeft: 12 },
  reset: { marginTop: 8 },
}))
