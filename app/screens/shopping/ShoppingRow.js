import { observer } from 'mobx-react-lite'
import { useRef } from 'react'
import { View } from 'react-native'
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable'

import { Icon } from '../../components/core/Icon'
import { Text } from '../../components/core/Text'
import { ChecklistRow } from '../../components/ingredient/ChecklistRow'
import { useStore } from '../../context/StoreContext'
import { formatRow } from '../../domain/shopping/formatRow'
import { useAttemptWrite } from '../../hooks/useAttemptWrite'
import { createStyles } from '../../style/createStyles'
import { SCREEN_MARGIN } from '../../style/tokens'
import { useRemoveRows } from './useRemoveRows'

// The no-break space keeps the dot from starting a line.
const CAPTION_SEPARATOR = '\u00a0· '
const REMOVE_THRESHOLD = 110
// A thumb that slides a little while tapping still checks the row.
const SWIPE_START_OFFSET = 20
const ACCESSIBILITY_ACTIONS = [
  { name: 'edit', label: 'Edit' },
  { name: 'remove', label: 'Remove' },
]

const renderRemoveAction = () => <RemoveAction />

export const ShoppingRow = observer(function ShoppingRow({ row, onEdit }) {
  const styles = useStyles()
  const { recipes, services, shopping } = useStore()
  const attemptWrite = useAttemptWrite()
  const removeRows = useRemoveRows()
  const swipeableRef = useRef(null)
  const isSwipingRef = useRef(false)
  const { checklist } = shopping
  const isChecked = checklist.isChecked(row)
  const { amount, name, neededText } = formatRow(row)
  const recipeTitles = row.sourceRecipeIds.map(recipeId => recipes.getSummary(recipeId)?.title)
  const caption = [neededText, ...recipeTitles].filter(Boolean).join(CAPTION_SEPARATOR)

  function startTouch() {
    isSwipingRef.current = false
    checklist.postponeReorder()
  }

  function toggleRow() {
    if (isSwipingRef.current) return
    const isLastRow = !checklist.isChecked(row) && checklist.uncheckedCount === 1
    if (isLastRow) services.haptics.playSuccess()
    else services.haptics.playSelection()
    attemptWrite(() => checklist.toggle(row))
  }

  async function removeRow() {
    if (!(await removeRows([row]))) swipeableRef.current?.close()
    isSwipingRef.current = false
  }

  return (
    <Swipeable
      ref={swipeableRef}
      rightThreshold={REMOVE_THRESHOLD}
      dragOffsetFromLeftEdge={SWIPE_START_OFFSET}
      dragOffsetFromRightEdge={SWIPE_START_OFFSET}
      renderRightActions={renderRemoveAction}
      childrenContainerStyle={styles.foreground}
      onSwipeableOpenStartDrag={() => (isSwipingRef.current = true)}
      onSwipeableClose={() => (isSwipingRef.current = false)}
      onSwipeableWillOpen={removeRow}
    >
      <ChecklistRow
        amount={amount}
        name={name}
        caption={caption}
        captionLineCount={row.sourceRecipeIds.length > 1 ? 2 : 1}
        isChecked={isChecked}
        isDimmed={isChecked}
        isStruckThrough={isChecked}
        accessibilityHint={caption}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        style={styles.row}
        onAccessibilityAction={event => (event.nativeEvent.actionName === 'remove' ? removeRow() : onEdit(row))}
        onPressIn={startTouch}
        onPress={toggleRow}
        onLongPress={() => onEdit(row)}
      />
    </Swipeable>
  )
})

function RemoveAction() {
  const styles = useStyles()
  return (
    <View aria-hidden style={styles.removeAction}>
      <Text variant='captionBold' color='onPrimary' maxFontSizeMultiplier={1.3}>
        Remove
      </Text>
      <Icon name='trash-can-outline' color='onPrimary' />
    </View>
  )
}

const useStyles = createStyles(colors => ({
  foreground: { backgroundColor: colors.background },
  row: { paddingHorizontal: SCREEN_MARGIN },
  removeAction: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 6,
    paddingHorizontal: SCREEN_MARGIN,
    backgroundColor: colors.error,
  },
}))
