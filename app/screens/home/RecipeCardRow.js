import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native'

import { SCREEN_MARGIN } from '../../style/tokens'
import { CARD_WIDTHS, RecipeCard } from './RecipeCard'

const CARD_GAP = 12
const INITIAL_CARD_COUNT = 4
// Keeps the edge of the next card in view.
const MAX_CARD_WIDTH_RATIO = 0.74
// Rows with no more cards than this would leave a gap at their end, so their cards fill the width instead.
const MAX_STATIC_CARD_COUNTS = { large: 1, small: 2 }

/** A horizontal row of `recipes`. `variant` is 'large' or 'small'. */
export function RecipeCardRow({ recipes, variant }) {
  const { width: windowWidth, fontScale } = useWindowDimensions()
  const cardWidth = Math.min(CARD_WIDTHS[variant] * Math.max(fontScale, 1), windowWidth * MAX_CARD_WIDTH_RATIO)

  if (recipes.length <= MAX_STATIC_CARD_COUNTS[variant]) {
    const cardVariant = variant === 'small' && recipes.length === 1 ? 'horizontal' : variant
    return (
      <View style={[styles.content, styles.staticRow]}>
        {recipes.map(recipe => (
          <RecipeCard key={recipe.summary.id} recipe={recipe} variant={cardVariant} style={styles.staticCard} />
        ))}
      </View>
    )
  }

  return (
    <FlatList
      horizontal
      data={recipes}
      keyExtractor={recipe => recipe.summary.id}
      renderItem={({ item }) => <RecipeCard recipe={item} variant={variant} style={{ width: cardWidth }} />}
      initialNumToRender={INITIAL_CARD_COUNT}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      snapToInterval={cardWidth + CARD_GAP}
      decelerationRate='fast'
      contentContainerStyle={styles.content}
    />
  )
}

const styles = StyleSheet.create({
  content: { gap: CARD_GAP, paddingHorizontal: SCREEN_MARGIN },
  staticRow: { flexDirection: 'row' },
  staticCard: { flex: 1 },
})
