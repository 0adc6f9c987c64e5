import { useNavigation, useScrollToTop } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'
import { useRef } from 'react'
import { StyleSheet } from 'react-native'
import Animated from 'react-native-reanimated'

import { Button } from '../../components/core/Button'
import { EmptyState } from '../../components/core/EmptyState'
import { Text } from '../../components/core/Text'
import { useStore } from '../../context/StoreContext'
import { useTabBarInset } from '../../hooks/useTabBarInset'
import { ROW_TRANSITION } from '../../style/motion'
import { SCREEN_MARGIN } from '../../style/tokens'
import { GroupHeader } from './GroupHeader'
import { ShoppingRow } from './ShoppingRow'

const INITIAL_ENTRY_COUNT = 14
const RENDERED_VIEWPORT_COUNT = 7

const getEntryKey = entry => entry.id ?? entry.shoppingCategory

export const ShoppingList = observer(function ShoppingList({ extraBottomInset, onEditRow }) {
  const { checklist } = useStore().shopping
  const bottomInset = useTabBarInset()
  const listRef = useRef(null)
  useScrollToTop(listRef)

  return (
    <Animated.FlatList
      ref={listRef}
      testID='shopping-list'
      data={checklist.groups.flatMap(group => [group, ...group.rows])}
      keyExtractor={getEntryKey}
      renderItem={({ item }) =>
        item.rows ? <GroupHeader group={item} /> : <ShoppingRow row={item} onEdit={onEditRow} />
      }
      itemLayoutAnimation={ROW_TRANSITION}
      initialNumToRender={INITIAL_ENTRY_COUNT}
      windowSize={RENDERED_VIEWPORT_COUNT}
      // Android would detach a row that animates out of the viewport.
      removeClippedSubviews={false}
      keyboardDismissMode='on-drag'
      keyboardShouldPersistTaps='handled'
      contentContainerStyle={{ paddingBottom: bottomInset + (checklist.isEmpty ? 0 : extraBottomInset) }}
      ListEmptyComponent={EmptyList}
      ListFooterComponent={checklist.isEmpty ? null : GestureHint}
    />
  )
})

function EmptyList() {
  const navigation = useNavigation()
  return (
    <EmptyState illustrationId='basket' title='Your list is empty — add ingredients from a recipe' style={styles.empty}>
      <Button variant='secondary' icon='magnify' title='Find a recipe' onPress={() => navigation.navigate('Search')} />
    </EmptyState>
  )
}

function GestureHint() {
  return (
    <Text variant='caption' color='textMuted' aria-hidden style={styles.hint}>
      Hold an item to edit it. Swipe left to remove it.
    </Text>
  )
}

const styles = StyleSheet.create({
  empty: { marginTop: 24 },
  hint: { paddingTop: 20, paddingHorizontal: SCREEN_MARGIN, textAlign: 'center' },
})
