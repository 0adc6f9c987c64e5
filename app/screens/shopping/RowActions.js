import { useNavigation } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'

import { Icon } from '../../components/core/Icon'
import { ListRow } from '../../components/core/ListRow'
import { Sheet } from '../../components/core/Sheet'
import { ShoppingCategorySheet } from '../../components/ingredient/ShoppingCategorySheet'
import { useStore } from '../../context/StoreContext'
import { formatRow } from '../../domain/shopping/formatRow'
import { formatShoppingCategory } from '../../domain/shoppingCategories'
import { useAttemptWrite } from '../../hooks/useAttemptWrite'
import { AmountDialog } from './AmountDialog'
import { useRemoveRows } from './useRemoveRows'

/** The menu of one row and its editors. `view` is 'menu', 'amount', 'category', or null while they are closed. */
export const RowActions = observer(function RowActions({ row: pressedRow, view, onChangeView }) {
  const navigation = useNavigation()
  const { recipes, shopping } = useStore()
  const attemptWrite = useAttemptWrite()
  const removeRows = useRemoveRows()
  // A row that was just unchecked can merge with an equal row while the menu is open.
  const currentRow = shopping.checklist.rows.find(({ id }) => id === pressedRow.id)
  const row = currentRow ?? pressedRow
  const openView = currentRow ? view : null
  const closeView = () => onChangeView(null)

  const sourceRecipes = row.sourceRecipeIds.flatMap(recipeId => recipes.getSummary(recipeId) ?? [])

  function openRecipe(recipeId) {
    closeView()
    navigation.navigate('Recipe', { recipeId })
  }

  function removeRow() {
    closeView()
    removeRows([row])
  }

  return (
    <>
      <Sheet isOpen={openView === 'menu'} title={formatRow(row).text} onClose={closeView}>
        <ListRow icon='scale-balance' title='Change amount' onPress={() => onChangeView('amount')} />
        <ListRow
          icon='storefront-outline'
          title='Change category'
          value={formatShoppingCategory(row.shoppingCategory)}
          onPress={() => onChangeView('category')}
        />
        {sourceRecipes.map(({ id, title }) => (
          <ListRow
            key={id}
            icon='book-open-variant-outline'
            title={title}
            aria-label={`Open ${title}`}
            trailing={<Icon name='chevron-right' color='textMuted' />}
            onPress={() => openRecipe(id)}
          />
        ))}
        <ListRow icon='trash-can-outline' title='Remove' color='error' onPress={removeRow} />
      </Sheet>
      <ShoppingCategorySheet
        isOpen={openView === 'category'}
        selectedValue={row.shoppingCategory}
        onSelect={shoppingCategory => attemptWrite(() => shopping.setCategory(row, shoppingCategory))}
        onClose={closeView}
      />
      {openView === 'amount' && <AmountDialog row={row} onClose={closeView} />}
    </>
  )
})
