import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { View } from 'react-native'

import { Icon } from '../../components/core/Icon'
import { ListRow } from '../../components/core/ListRow'
import { ShoppingCategorySheet } from '../../components/ingredient/ShoppingCategorySheet'
import { useStore } from '../../context/StoreContext'
import { formatShoppingCategory } from '../../domain/shoppingCategories'
import { useAttemptWrite } from '../../hooks/useAttemptWrite'
import { RenameDialog } from './RenameDialog'

/** The shopping category, and for a user-created ingredient the rename and merge actions. */
export function IngredientOptions({ ingredient }) {
  const navigation = useNavigation()
  const attemptWrite = useAttemptWrite()
  const { ingredients } = useStore()
  const [isCategorySheetOpen, setIsCategorySheetOpen] = useState(false)
  const [isRenaming, setIsRenaming] = useState(false)
  const categoryName = formatShoppingCategory(ingredient.shoppingCategory)

  return (
    <View>
      <OptionRow
        title='Shopping category'
        value={categoryName}
        aria-label={`Shopping category: ${categoryName}`}
        onPress={() => setIsCategorySheetOpen(true)}
      />
      {ingredient.isUserCreated && (
        <>
          <OptionRow title='Rename' onPress={() => setIsRenaming(true)} />
          <OptionRow
            title='Merge into another ingredient'
            onPress={() => navigation.push('IngredientPicker', { mergeSourceId: ingredient.id })}
          />
        </>
      )}
      <ShoppingCategorySheet
        isOpen={isCategorySheetOpen}
        selectedValue={ingredient.shoppingCategory}
        onSelect={shoppingCategory => attemptWrite(() => ingredients.update(ingredient.id, { shoppingCategory }))}
        onClose={() => setIsCategorySheetOpen(false)}
      />
      {isRenaming && <RenameDialog ingredient={ingredient} onClose={() => setIsRenaming(false)} />}
    </View>
  )
}

function OptionRow(props) {
  return <ListRow hasDivider trailing={<Icon name='chevron-right' color='textMuted' />} {...props} />
}
