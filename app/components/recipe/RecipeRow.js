import { observer } from 'mobx-react-lite'
import { View } from 'react-native'

import { useStore } from '../../context/StoreContext'
import { formatMinutes } from '../../domain/recipeTime'
import { usePushScreen } from '../../hooks/usePushScreen'
import { createStyles } from '../../style/createStyles'
import { RADIUS, SCREEN_MARGIN } from '../../style/tokens'
import { Icon } from '../core/Icon'
import { Text } from '../core/Text'
import { Touchable } from '../core/Touchable'
import { RecipeCover } from './RecipeCover'

const THUMBNAIL_SIZE = 68

/** A list row that opens its recipe. `note` is an extra line; `onOpen` is called before navigating. */
export const RecipeRow = observer(function RecipeRow({ summary, note, onOpen }) {
  const styles = useStyles()
  const pushScreen = usePushScreen()
  const { categories, recipes } = useStore()
  const time = summary.totalMin === null ? null : formatMinutes(summary.totalMin)
  const details = [time, categories.getById(summary.categoryId)?.name].filter(Boolean)
  const isInSeason = recipes.getSeason(summary).status === 'inSeason'

  function openRecipe() {
    onOpen?.()
    pushScreen('Recipe', { recipeId: summary.id })
  }

  return (
    <Touchable
      aria-label={[summary.title, ...details, note, isInSeason && 'in season'].filter(Boolean).join(', ')}
      style={styles.row}
      onPress={openRecipe}
    >
      <RecipeCover summary={summary} height={THUMBNAIL_SIZE} style={styles.thumbnail} />
      <View style={styles.texts}>
        <Text variant='rowTitle' numberOfLines={2}>
          {summary.title}
        </Text>
        <View style={styles.details}>
          {time && <Icon name='clock-outline' size={15} color='textMuted' />}
          <Text variant='caption' color='textMuted' numberOfLines={1} style={styles.detailText}>
            {details.join(' · ')}
          </Text>
        </View>
        {note ? (
          <Text variant='caption' color='primary' numberOfLines={1}>
            {note}
          </Text>
        ) : null}
      </View>
      {isInSeason && <Icon name='leaf' size={18} color='success' />}
    </Touchable>
  )
})

const useStyles = createStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    marginHorizontal: SCREEN_MARGIN,
    paddingVertical: 10,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  thumbnail: { width: THUMBNAIL_SIZE, borderRadius: RADIUS },
  texts: { flex: 1, gap: 2 },
  details: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  detailText: { flexShrink: 1 },
}))
