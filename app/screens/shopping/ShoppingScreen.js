import { useCallback, useState } from 'react'

import { TabScreen } from '../../components/core/TabScreen'
import { AllDoneCard } from './AllDoneCard'
import { ItemField } from './ItemField'
import { RowActions } from './RowActions'
import { ShoppingHeader } from './ShoppingHeader'
import { ShoppingList } from './ShoppingList'

export function ShoppingScreen() {
  const [editing, setEditing] = useState(null)
  // It stays after the card disappears, because a shorter list would change the scroll position.
  const [cardHeight, setCardHeight] = useState(0)
  const editRow = useCallback(row => setEditing({ row, view: 'menu' }), [])

  return (
    <TabScreen>
      <ShoppingHeader />
      <ItemField />
      <ShoppingList extraBottomInset={cardHeight} onEditRow={editRow} />
      <AllDoneCard onChangeHeight={setCardHeight} />
      {editing && <RowActions {...editing} onChangeView={view => setEditing({ row: editing.row, view })} />}
    </TabScreen>
  )
}
