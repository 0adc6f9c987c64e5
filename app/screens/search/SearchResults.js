import { useScrollToTop } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'
import { useEffect, useRef } from 'react'
import { StyleSheet } from 'react-native'

import { HeaderRow } from '../../components/core/HeaderRow'
import { Button } from '../../components/core/Button'
import { EmptyState } from '../../components/core/EmptyState'
import { List } from '../../components/core/List'
import { Text } from '../../components/core/Text'
import { AddRecipeButtons } from '../../components/recipe/AddRecipeButtons'
import { RecipeRow } from '../../components/recipe/RecipeRow'
import { useStore } from '../../context/StoreContext'
import { formatCount } from '../../domain/formatCount'
import { useTabBarInset } from '../../hooks/useTabBarInset'
import { SCREEN_MARGIN } from '../../style/tokens'
import { SORT_TITLES } from './SortButton'

export const SearchResults = observer(function SearchResults({ query, onOpenRecipe }) {
  const { ingredients, search } = useStore()
  const { selectedFilters, sortOrder, hasFilters } = search
  const { matches, getMatchedIngredientIds } = search.findRecipes(query)
  const paddingBottom = useTabBarInset()
  const listRef = useRef(null)
  useScrollToTop(listRef)

  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false })
  }, [query, selectedFilters, sortOrder])

  function renderRow({ item: summary }) {
    const names = ingredients.getByIds(getMatchedIngredientIds(summary)).map(({ displayName }) => displayName)
    const note = names.length > 0 ? `Uses ${names.join(' and ').toLowerCase()}` : null
    return <RecipeRow summary={summary} note={note} onOpen={onOpenRecipe} />
  }

  const header = (
    <HeaderRow style={styles.header}>
      <Text
        variant='caption'
        color='textMuted'
        accessibilityLiveRegion='polite'
        maxFontSizeMultiplier={1.4}
        style={styles.count}
      >
        {formatCount(matches.length, 'recipe')} · {query.trim() ? 'Best match first' : SORT_TITLES[sortOrder]}
      </Text>
      {hasFilters && <Button variant='link' title='Clear filters' onPress={() => search.clearFilters()} />}
    </HeaderRow>
  )

  return (
    <List
      ref={listRef}
      testID='search-results'
      data={matches}
      keyExtractor={summary => summary.id}
      renderItem={renderRow}
      ListHeaderComponent={matches.length > 0 ? header : null}
      ListEmptyComponent={<NoResults />}
      contentContainerStyle={{ paddingBottom }}
    />
  )
})

const NoResults = observer(function NoResults() {
  const { recipes, search } = useStore()
  if (recipes.summaries.length === 0) {
    return (
      <EmptyState
        illustrationId='cooking-pot'
        tint='red'
        message='Add a recipe, and find it here by name, ingredient or season.'
      >
        <AddRecipeButtons />
      </EmptyState>
    )
  }

  return (
    <EmptyState icon='magnify' message='No recipes match — clear filters'>
      {search.hasFilters ? (
        <Button variant='secondary' title='Clear filters' onPress={() => search.clearFilters()} />
      ) : (
        <Button variant='secondary' title='Clear search' onPress={() => search.setQuery('')} />
      )}
    </EmptyState>
  )
})

const styles = StyleSheet.create({
  header: { paddingHorizontal: SCREEN_MARGIN },
  count: { flexShrink: 1 },
})
