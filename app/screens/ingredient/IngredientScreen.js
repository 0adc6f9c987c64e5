import { observer } from 'mobx-react-lite'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { Button } from '../../components/core/Button'
import { EmptyState } from '../../components/core/EmptyState'
import { IconButton } from '../../components/core/IconButton'
import { useIllustrationTint } from '../../components/core/Illustration'
import { List } from '../../components/core/List'
import { Screen } from '../../components/core/Screen'
import { ScreenHeader } from '../../components/core/ScreenHeader'
import { SectionHeader } from '../../components/core/SectionHeader'
import { Text } from '../../components/core/Text'
import { AddRecipeButtons } from '../../components/recipe/AddRecipeButtons'
import { RecipeRow } from '../../components/recipe/RecipeRow'
import { useStore } from '../../context/StoreContext'
import { formatCount } from '../../domain/formatCount'
import { getIngredientIllustrationId } from '../../domain/recipeCover'
import { SCREEN_MARGIN } from '../../style/tokens'
import { IngredientHero } from './IngredientHero'
import { IngredientOptions } from './IngredientOptions'
import { SeasonCalendar } from './SeasonCalendar'

export const IngredientScreen = observer(function IngredientScreen({ navigation, route }) {
  const ingredient = useStore().ingredients.getById(route.params.ingredientId)
  const goBack = () => navigation.goBack()
  if (ingredient) return <IngredientDetail ingredient={ingredient} onBack={goBack} />

  // The same ingredient can be open twice in the stack, and be merged from the upper screen.
  return (
    <Screen>
      <ScreenHeader title='Ingredient' />
      <EmptyState icon='call-merge' message='This ingredient has been merged into another.'>
        <Button variant='secondary' title='Go back' onPress={goBack} />
      </EmptyState>
    </Screen>
  )
})

const IngredientDetail = observer(function IngredientDetail({ ingredient, onBack }) {
  const insets = useSafeAreaInsets()
  const summaries = useStore().search.findRecipesWithIngredient(ingredient.id)
  const { background } = useIllustrationTint(getIngredientIllustrationId(ingredient))

  return (
    <Screen>
      <View style={[styles.bar, { paddingTop: insets.top + 6, backgroundColor: background }]}>
        <IconButton icon='arrow-left' label='Back' onPress={onBack} />
      </View>
      <List
        data={summaries}
        keyExtractor={summary => summary.id}
        renderItem={({ item }) => <RecipeRow summary={item} />}
        ListHeaderComponent={
          <>
            <IngredientHero ingredient={ingredient} />
            <View style={styles.details}>
              <IngredientOptions ingredient={ingredient} />
              <SeasonCalendar ingredient={ingredient} />
              <SectionHeader
                style={styles.recipeHeader}
                title={summaries.length > 0 ? `In ${formatCount(summaries.length, 'recipe')}` : 'No recipes yet'}
              />
            </View>
          </>
        }
        ListEmptyComponent={
          <View style={styles.noRecipes}>
            <Text color='textMuted'>Add a recipe that uses it, and it appears here.</Text>
            <AddRecipeButtons />
          </View>
        }
        contentContainerStyle={{ paddingBottom: insets.bottom + SCREEN_MARGIN }}
      />
    </Screen>
  )
})

const styles = StyleSheet.create({
  bar: { paddingHorizontal: 8, paddingBottom: 2 },
  details: { gap: 12, paddingTop: 8, paddingHorizontal: SCREEN_MARGIN },
  recipeHeader: { alignContent: 'flex-end', paddingBottom: 2 },
  noRecipes: { gap: 16, paddingHorizontal: SCREEN_MARGIN },
})
