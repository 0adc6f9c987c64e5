import { observer } from 'mobx-react-lite'
import { View } from 'react-native'

import { SectionHeader } from '../../components/core/SectionHeader'
import { Text } from '../../components/core/Text'
import { Touchable } from '../../components/core/Touchable'
import { useStore } from '../../context/StoreContext'
import { useAttemptWrite } from '../../hooks/useAttemptWrite'
import { createStyles } from '../../style/createStyles'
import { MIN_TOUCH_SIZE, RADIUS } from '../../style/tokens'

const MONTHS_PER_ROW = 6
const RING_WIDTH = 1.5
const CELL_PADDING = 1.5

/** Twelve toggles for the local months in which `ingredient` is in season. */
export const SeasonCalendar = observer(function SeasonCalendar({ ingredient }) {
  const styles = useStyles()
  const attemptWrite = useAttemptWrite()
  const { home, ingredients } = useStore()
  const months = home.getCalendar(ingredient)

  const renderMonth = ({ name, seasonMonth, isInSeason, isCurrent }) => (
    <Touchable
      key={name}
      role='checkbox'
      aria-label={isCurrent ? `${name}, this month` : name}
      aria-checked={isInSeason}
      style={[styles.cell, isCurrent && styles.currentCell]}
      onPress={() => attemptWrite(() => ingredients.toggleSeasonMonth(ingredient.id, seasonMonth))}
    >
      <View style={[styles.tile, isInSeason && styles.inSeasonTile]}>
        <Text
          variant={isInSeason ? 'captionBold' : 'caption'}
          color={isInSeason ? 'background' : 'textMuted'}
          maxFontSizeMultiplier={1.3}
        >
          {name.slice(0, 3)}
        </Text>
      </View>
    </Touchable>
  )

  return (
    <View>
      <SectionHeader title='Season'>
        <Text variant='caption' color='textMuted' maxFontSizeMultiplier={1.5}>
          Tap a month to change it
        </Text>
      </SectionHeader>
      <View style={styles.row}>{months.slice(0, MONTHS_PER_ROW).map(renderMonth)}</View>
      <View style={styles.row}>{months.slice(MONTHS_PER_ROW).map(renderMonth)}</View>
      {ingredient.seasonMonths.length === 0 && (
        <Text variant='caption' color='textMuted' style={styles.note}>
          With no month chosen, it counts as available all year.
        </Text>
      )}
    </View>
  )
})

const useStyles = createStyles(colors => ({
  row: { flexDirection: 'row', marginHorizontal: -(RING_WIDTH + CELL_PADDING) },
  cell: {
    flex: 1,
    padding: CELL_PADDING,
    borderWidth: RING_WIDTH,
    borderColor: colors.background,
    borderRadius: RADIUS + RING_WIDTH + CELL_PADDING,
  },
  currentCell: { borderColor: colors.accent },
  tile: {
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS,
    backgroundColor: colors.surface,
  },
  inSeasonTile: { backgroundColor: colors.success },
  note: { marginTop: 8 },
}))
