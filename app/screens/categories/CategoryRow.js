import { observer } from 'mobx-react-lite'
import { AccessibilityInfo, View } from 'react-native'
import Animated from 'react-native-reanimated'

import { IconButton } from '../../components/core/IconButton'
import { IllustrationTile } from '../../components/core/IllustrationTile'
import { MoveButtons } from '../../components/core/MoveButtons'
import { Text } from '../../components/core/Text'
import { Touchable } from '../../components/core/Touchable'
import { useStore } from '../../context/StoreContext'
import { formatCount } from '../../domain/formatCount'
import { getRecipeCover } from '../../domain/recipeCover'
import { useAttemptWrite } from '../../hooks/useAttemptWrite'
import { createStyles } from '../../style/createStyles'
import { ROW_TRANSITION } from '../../style/motion'

export const CategoryRow = observer(function CategoryRow({ category, index, isReordering, onRename, onDelete }) {
  const styles = useStyles()
  const { categories } = useStore()
  const attemptWrite = useAttemptWrite()
  const { id, name } = category
  const recipeCount = categories.recipeCountsById.get(id)
  const countText = recipeCount > 0 ? formatCount(recipeCount, 'recipe') : 'No recipes'
  const illustrationId = getRecipeCover({ title: '', categoryName: name, ingredients: [] }).mainId

  async function moveCategory(offset) {
    const isMoved = await attemptWrite(() => categories.move(id, offset))
    if (isMoved) AccessibilityInfo.announceForAccessibility(`${name} is now number ${index + offset + 1}`)
  }

  return (
    <Animated.View layout={ROW_TRANSITION} style={styles.row}>
      <Touchable
        aria-label={`${name}, ${countText}`}
        accessibilityHint='Renames it'
        style={styles.main}
        onPress={onRename}
      >
        <IllustrationTile id={illustrationId} />
        <View style={styles.texts}>
          <Text variant='rowTitle' maxFontSizeMultiplier={1.5}>
            {name}
          </Text>
          <Text variant='caption' color='textMuted' maxFontSizeMultiplier={1.5}>
            {countText}
          </Text>
        </View>
      </Touchable>
      <View style={styles.actions}>
        {isReordering ? (
          <MoveButtons label={name} index={index} itemCount={categories.all.length} onMove={moveCategory} />
        ) : (
          <>
            <IconButton icon='pencil-outline' size={20} color='textMuted' label={`Rename ${name}`} onPress={onRename} />
            <IconButton
              icon='trash-can-outline'
              size={20}
              color='textMuted'
              label={`Delete ${name}`}
              onPress={onDelete}
            />
          </>
        )}
      </View>
    </Animated.View>
  )
})

const useStyles = createStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.background,
  },
  main: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 10 },
  texts: { flex: 1 },
  actions: { flexDirection: 'row' },
}))
