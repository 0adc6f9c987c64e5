import { useNavigation } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'
import { View } from 'react-native'

import { Icon } from '../../components/core/Icon'
import { Illustration } from '../../components/core/Illustration'
import { Text } from '../../components/core/Text'
import { Touchable } from '../../components/core/Touchable'
import { useStore } from '../../context/StoreContext'
import { useTheme } from '../../context/ThemeContext'
import { describeSeason } from '../../domain/home/ingredientSeason'
import { getIngredientIllustrationId } from '../../domain/recipeCover'
import { createStyles } from '../../style/createStyles'
import { PILL_RADIUS, RADIUS, SCREEN_MARGIN } from '../../style/tokens'

export const FeaturedIngredientCard = observer(function FeaturedIngredientCard({ ingredient }) {
  const styles = useStyles()
  const navigation = useNavigation()
  const { colors } = useTheme()
  const months = useStore().home.getCalendar(ingredient)
  const { period } = describeSeason(months)

  return (
    <Touchable
      aria-label={`Featured ingredient: ${ingredient.displayName}, in season ${period}`}
      style={styles.card}
      onPress={() => navigation.navigate('Ingredient', { ingredientId: ingredient.id })}
    >
      <View style={styles.header}>
        <Illustration id={getIngredientIllustrationId(ingredient)} size={48} color={colors.success} />
        <View style={styles.texts}>
          <Text variant='overline' color='success' maxFontSizeMultiplier={1.5}>
            Featured ingredient
          </Text>
          <View style={styles.nameLine}>
            <Text variant='heading' numberOfLines={2} style={styles.name}>
              {ingredient.displayName}
            </Text>
            <Text variant='rowTitle' color='success' maxFontSizeMultiplier={1.5} style={styles.period}>
              {period}
            </Text>
          </View>
        </View>
        <Icon name='chevron-right' color='success' style={styles.chevron} />
      </View>
      <View style={styles.months}>
        {months.map(({ name, isInSeason, isCurrent }) => (
          <View key={name} style={styles.month}>
            <View style={[styles.bar, !isInSeason && styles.outOfSeasonBar]} />
            <Text
              variant={isCurrent ? 'labelBold' : 'label'}
              color={isCurrent ? 'text' : 'success'}
              maxFontSizeMultiplier={1.4}
            >
              {name[0]}
            </Text>
          </View>
        ))}
      </View>
    </Touchable>
  )
})

const useStyles = createStyles(colors => ({
  card: {
    gap: 12,
    marginHorizontal: SCREEN_MARGIN,
    padding: 16,
    paddingBottom: 12,
    borderRadius: RADIUS,
    backgroundColor: colors.successSurface,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  chevron: { marginLeft: -12, marginRight: -6 },
  texts: { flex: 1 },
  nameLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  name: { flexShrink: 1, paddingBottom: 2 },
  period: { flexShrink: 1, fontStyle: 'italic' },
  months: { flexDirection: 'row', gap: 3 },
  month: { flex: 1, alignItems: 'center', gap: 3 },
  bar: { alignSelf: 'stretch', height: 6, borderRadius: PILL_RADIUS, backgroundColor: colors.success },
  outOfSeasonBar: { opacity: 0.22 },
}))
