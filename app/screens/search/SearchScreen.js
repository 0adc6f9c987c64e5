import { useFocusEffect } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'
import { useCallback, useDeferredValue, useState } from 'react'
import { Keyboard, StyleSheet, View } from 'react-native'

import { Button } from '../../components/core/Button'
import { SearchField } from '../../components/core/SearchField'
import { TabScreen, TabTitle } from '../../components/core/TabScreen'
import { useStore } from '../../context/StoreContext'
import { useAttemptWrite } from '../../hooks/useAttemptWrite'
import { useBackHandler } from '../../hooks/useBackHandler'
import { SCREEN_MARGIN } from '../../style/tokens'
import { FilterChips } from './FilterChips'
import { SearchResults } from './SearchResults'
import { SearchSuggestions } from './SearchSuggestions'
import { SortButton } from './SortButton'

export const SearchScreen = observer(function SearchScreen() {
  const { recipes, search } = useStore()
  const attemptWrite = useAttemptWrite()
  // Editing outlasts the field's focus, so that the suggestions stay when only the keyboard is dismissed.
  const [isEditing, setIsEditing] = useState(false)
  // The field renders each keystroke at once. The results follow at a lower priority.
  const deferredQuery = useDeferredValue(search.query)
  const hasRecipes = recipes.summaries.length > 0
  const isSuggesting = isEditing && hasRecipes && search.query === ''

  const stopEditing = useCallback(() => {
    Keyboard.dismiss()
    setIsEditing(false)
  }, [])

  const submitQuery = useCallback(() => {
    stopEditing()
    attemptWrite(() => search.history.add(search.query))
  }, [attemptWrite, search, stopEditing])

  function selectQuery(query) {
    search.setQuery(query)
    submitQuery()
  }

  useFocusEffect(useCallback(() => stopEditing, [stopEditing]))
  useBackHandler(isSuggesting, stopEditing)

  return (
    <TabScreen>
      <TabTitle title='Search'>{hasRecipes && !isSuggesting && <SortButton />}</TabTitle>
      <View style={styles.fieldRow}>
        <SearchField
          label='Search recipes'
          placeholder='Recipe or ingredient'
          value={search.query}
          style={styles.field}
          onChangeText={query => search.setQuery(query)}
          onFocus={() => setIsEditing(true)}
          onSubmitEditing={submitQuery}
        />
        {isSuggesting && <Button variant='link' title='Cancel' onPress={stopEditing} />}
      </View>
      {isSuggesting ? (
        <SearchSuggestions onSelectQuery={selectQuery} />
      ) : (
        <>
          {hasRecipes && <FilterChips />}
          <SearchResults query={deferredQuery} onOpenRecipe={submitQuery} />
        </>
      )}
    </TabScreen>
  )
})

const styles = StyleSheet.create({
  fieldRow: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingHorizontal: SCREEN_MARGIN, paddingBottom: 8 },
  field: { flex: 1 },
})
