import { observer } from 'mobx-react-lite'
import { useEffect, useRef, useState } from 'react'
import { StyleSheet } from 'react-native'

import { GroupTitle } from '../core/GroupTitle'
import { useStore } from '../../context/StoreContext'
import { SCREEN_MARGIN } from '../../style/tokens'
import { Button } from '../core/Button'
import { EmptyState } from '../core/EmptyState'
import { List } from '../core/List'
import { SearchField } from '../core/SearchField'
import { Text } from '../core/Text'
import { IngredientRow } from './IngredientRow'

function createGroupItems({ title, ingredients }, isListed) {
  const items = ingredients.map(ingredient => ({ ingredient, label: ingredient.displayName })).filter(isListed)
  return items.length > 0 ? [{ title }, ...items] : []
}

/**
 * A search field above `groups`, each `{ title, ingredients }`, or above the matches among all ingredients once there
 * is a query. `getRowProps(ingredient)` gives the props of a row. The ingredient `excludedId` is never listed.
 */
export const IngredientSearchList = observer(function IngredientSearchList({
  groups,
  getRowProps,
  excludedId,
  message,
  bottomInset = 0,
}) {
  const { ingredients } = useStore()
  const [query, setQuery] = useState('')
  const listRef = useRef(null)
  const hasQuery = query.trim() !== ''
  const isListed = ({ ingredient }) => ingredient.id !== excludedId
  const items = hasQuery
    ? ingredients.findByName(query).filter(isListed)
    : groups.flatMap(group => createGroupItems(group, isListed))

  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false })
  }, [query])

  function renderItem({ item: { title, ingredient, label } }) {
    if (ingredient) return <IngredientRow ingredient={ingredient} label={label} {...getRowProps(ingredient)} />
    return <GroupTitle style={styles.groupTitle}>{title}</GroupTitle>
  }

  return (
    <>
      <SearchField
        label='Search ingredients'
        placeholder='Search ingredients'
        value={query}
        style={styles.field}
        onChangeText={setQuery}
      />
      <List
        ref={listRef}
        data={items}
        keyExtractor={({ title, ingredient }) => title ?? ingredient.id}
        renderItem={renderItem}
        ListHeaderComponent={
          message && !hasQuery ? (
            <Text variant='caption' color='textMuted' style={styles.message}>
              {message}
            </Text>
          ) : null
        }
        ListEmptyComponent={
          <EmptyState illustrationId='basket' message='No ingredient has that name.'>
            <Button variant='secondary' title='Clear search' onPress={() => setQuery('')} />
          </EmptyState>
        }
        contentContainerStyle={{ paddingBottom: bottomInset + SCREEN_MARGIN }}
      />
    </>
  )
})

const styles = StyleSheet.create({
  field: { marginHorizontal: SCREEN_MARGIN, marginTop: 16, marginBottom: 8 },
  message: { marginHorizontal: SCREEN_MARGIN, paddingTop: 4 },
  groupTitle: { marginHorizontal: SCREEN_MARGIN, paddingTop: 16, paddingBottom: 4 },
})
