import { useNavigation } from '@react-navigation/native'
import { StyleSheet, View } from 'react-native'

import { Button } from '../../components/core/Button'
import { SectionHeader } from '../../components/core/SectionHeader'
import { Text } from '../../components/core/Text'
import { useStore } from '../../context/StoreContext'
import { SCREEN_MARGIN } from '../../style/tokens'
import { FeaturedIngredientCard } from './FeaturedIngredientCard'
import { RecipeCardRow } from './RecipeCardRow'
import { SeasonalProduceChips } from './SeasonalProduceChips'

/** One section of createHomeSections. */
export function HomeSection({ section: { type, title, recipes, filters, ingredient } }) {
  const navigation = useNavigation()
  const { search } = useStore()
  const hasRecipes = recipes.length > 0

  function openSearch() {
    search.reset(filters)
    navigation.navigate('Search')
  }

  if (type === 'featured') {
    return (
      <View testID='Featured ingredient' style={[styles.section, styles.featuredSection]}>
        <FeaturedIngredientCard ingredient={ingredient} />
        {hasRecipes && <RecipeCardRow recipes={recipes} variant='small' />}
      </View>
    )
  }

  return (
    <View testID={title} style={styles.section}>
      <SectionHeader title={title} style={styles.inset}>
        {hasRecipes && <Button variant='link' title='See all' aria-label={`See all: ${title}`} onPress={openSearch} />}
      </SectionHeader>
      {hasRecipes ? (
        <RecipeCardRow recipes={recipes} variant={type === 'carousel' ? 'large' : 'small'} />
      ) : (
        <>
          <Text color='textMuted' style={[styles.inset, styles.message]}>
            None of your recipes is at its best this month. These ingredients are:
          </Text>
          <SeasonalProduceChips />
        </>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  section: { gap: 2, paddingBottom: 16 },
  featuredSection: { gap: 12, paddingTop: 4 },
  inset: { marginHorizontal: SCREEN_MARGIN },
  message: { marginBottom: 6 },
})
