import { useNavigation } from '@react-navigation/native'
import { StyleSheet, View } from 'react-native'

import { Icon } from '../../components/core/Icon'
import { Text } from '../../components/core/Text'
import { Touchable } from '../../components/core/Touchable'
import { RecipeCover } from '../../components/recipe/RecipeCover'
import { SeasonBadge } from '../../components/recipe/SeasonBadge'
import { formatMinutes } from '../../domain/recipeTime'
import { RADIUS } from '../../style/tokens'

export const CARD_WIDTHS = { large: 264, small: 140 }
const COVER_HEIGHTS = { large: 172, small: 112, horizontal: 84 }

const formatRating = ({ inSeasonCount, seasonalCount }) =>
  seasonalCount === 1 ? 'In season' : `${inSeasonCount} of ${seasonalCount} in season`

/** Opens a recipe of rateRecipes. `variant` is a key of COVER_HEIGHTS; 'horizontal' has its cover beside the text. */
export function RecipeCard({ recipe: { summary, season }, variant, style }) {
  const navigation = useNavigation()
  const isLarge = variant === 'large'
  const isHorizontal = variant === 'horizontal'
  const isAllYear = season.status === 'allYear'
  const time = summary.totalMin === null ? null : formatMinutes(summary.totalMin)
  const rating = isLarge ? formatRating(season) : null

  return (
    <Touchable
      aria-label={[summary.title, time, rating, isAllYear && 'all year'].filter(Boolean).join(', ')}
      style={[styles.card, isHorizontal && styles.horizontalCard, style]}
      onPress={() => navigation.navigate('Recipe', { recipeId: summary.id })}
    >
      <RecipeCover
        summary={summary}
        height={COVER_HEIGHTS[variant]}
        style={[styles.cover, isHorizontal && styles.horizontalCover]}
      />
      <View style={[styles.texts, isHorizontal && styles.horizontalTexts]}>
        <Text variant={isLarge ? 'subheading' : 'rowTitle'} numberOfLines={2} maxFontSizeMultiplier={1.5}>
          {summary.title}
        </Text>
        <View style={styles.details}>
          {time && <Detail icon={variant === 'small' ? null : 'clock-outline'} color='textMuted' text={time} />}
          {rating && <Detail icon='leaf' color='success' text={rating} />}
          {isAllYear && <SeasonBadge status='allYear' />}
        </View>
      </View>
    </Touchable>
  )
}

function Detail({ icon, color, text }) {
  return (
    <View style={styles.detail}>
      {icon && <Icon name={icon} size={15} color={color} />}
      <Text variant='caption' color={color} style={styles.detailText}>
        {text}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  card: { gap: 8 },
  horizontalCard: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  cover: { borderRadius: RADIUS },
  horizontalCover: { width: COVER_HEIGHTS.horizontal },
  texts: { gap: 4 },
  horizontalTexts: { flex: 1 },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 10, rowGap: 4 },
  detail: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 4 },
  detailText: { flexShrink: 1 },
})
