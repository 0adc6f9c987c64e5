import { useNavigation } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'
import { useMemo, useState } from 'react'
import { ScrollView, useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { Button } from '../../components/core/Button'
import { Screen } from '../../components/core/Screen'
import { ScreenFooter } from '../../components/core/ScreenFooter'
import { RecipeCover } from '../../components/recipe/RecipeCover'
import { RecipeUnavailable } from '../../components/recipe/RecipeUnavailable'
import { useRecipe } from '../../hooks/useRecipe'
import { createStyles } from '../../style/createStyles'
import { SCREEN_MARGIN, SHEET_RADIUS } from '../../style/tokens'
import { AddToListSheet } from './AddToListSheet'
import { IngredientSection } from './IngredientSection'
import { NextDraftBanner } from './NextDraftBanner'
import { NotesSection, NutritionSection, SourceSection, StepSection } from './RecipeSections'
import { RecipeIntroduction } from './RecipeIntroduction'
import { RecipeToolbar } from './RecipeToolbar'

const MAX_COVER_HEIGHT = 220
const COVER_HEIGHT_RATIO = 0.565
const TOOLBAR_HEIGHT = 60
// Below this width the two footer buttons share a row only with a shorter title.
const MIN_WIDTH_FOR_FULL_TITLE = 375

export const RecipeScreen = observer(function RecipeScreen({ route }) {
  const { recipeId, isNewImport } = route.params
  const { status, recipe } = useRecipe(recipeId)
  if (status !== 'ready') return <RecipeUnavailable status={status} />

  // The key resets the chosen servings when an edit changes the recipe's own.
  return <RecipeDetail key={recipe.servings} recipe={recipe} isNewImport={isNewImport} />
})

function RecipeDetail({ recipe, isNewImport }) {
  const styles = useStyles()
  const navigation = useNavigation()
  const insets = useSafeAreaInsets()
  const { width } = useWindowDimensions()
  const coverHeight = Math.round(Math.min(MAX_COVER_HEIGHT, width * COVER_HEIGHT_RATIO))
  const [servings, setServings] = useState(recipe.servings)
  const [isCoverVisible, setIsCoverVisible] = useState(true)
  const [isChecklistOpen, setIsChecklistOpen] = useState(false)
  const summary = useMemo(
    () => ({ ...recipe, ingredientIds: [...new Set(recipe.ingredients.map(row => row.ingredientId))] }),
    [recipe],
  )

  return (
    <Screen>
      <RecipeToolbar recipe={recipe} servings={servings} isOverCover={isCoverVisible} />
      <ScrollView
        scrollEventThrottle={16}
        onScroll={event => setIsCoverVisible(event.nativeEvent.contentOffset.y < coverHeight - TOOLBAR_HEIGHT)}
      >
        <RecipeCover
          summary={summary}
          height={insets.top + coverHeight + SHEET_RADIUS}
          insets={{ top: insets.top, bottom: SHEET_RADIUS }}
        />
        <View style={styles.page}>
          {isNewImport && <NextDraftBanner />}
          <RecipeIntroduction summary={summary} />
          <IngredientSection recipe={recipe} servings={servings} onChangeServings={setServings} />
          <StepSection steps={recipe.steps} />
          <NutritionSection nutrition={recipe.nutrition} />
          <NotesSection notes={recipe.userNotes} />
          <SourceSection recipe={recipe} />
        </View>
      </ScrollView>
      <ScreenFooter>
        {recipe.ingredients.length > 0 && (
          <Button
            variant='secondary'
            title={width >= MIN_WIDTH_FOR_FULL_TITLE ? 'Add to shopping list' : 'Add to list'}
            aria-label='Add to shopping list'
            style={styles.button}
            onPress={() => setIsChecklistOpen(true)}
          />
        )}
        <Button
          title='Cook mode'
          icon='chef-hat'
          style={styles.button}
          onPress={() => navigation.navigate('Cook', { recipeId: recipe.id, servings })}
        />
      </ScreenFooter>
      <AddToListSheet
        isOpen={isChecklistOpen}
        recipe={recipe}
        servings={servings}
        onClose={() => setIsChecklistOpen(false)}
      />
    </Screen>
  )
}

const useStyles = createStyles(colors => ({
  page: {
    gap: 20,
    marginTop: -SHEET_RADIUS,
    paddingTop: 12,
    paddingBottom: 32,
    paddingHorizontal: SCREEN_MARGIN,
    borderTopLeftRadius: SHEET_RADIUS,
    borderTopRightRadius: SHEET_RADIUS,
    backgroundColor: colors.background,
  },
  button: { paddingHorizontal: 10 },
}))
