import { useState } from 'react'
import { View } from 'react-native'

import { Icon } from '../../components/core/Icon'
import { ListRow } from '../../components/core/ListRow'
import { NameDialog } from '../../components/core/NameDialog'
import { ShoppingCategorySheet } from '../../components/ingredient/ShoppingCategorySheet'
import { useStore } from '../../context/StoreContext'
import { formatShoppingCategory } from '../../domain/shoppingCategories'
import { useAttemptWrite } from '../../hooks/useAttemptWrite'
import { usePushScreen } from '../../hooks/usePushScreen'

/** The shopping category, and for a user-created ingredient the rename and merge actions. */
export function IngredientOptions({ ingredient }) {
  const pushScreen = usePushScreen()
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
            onPress={() => pushScreen('IngredientPicker', { mergeSourceId: ingredient.id })}
          />
        </>
      )}
      <ShoppingCategorySheet
        isOpen={isCategorySheetOpen}
        selectedValue={ingredient.shoppingCategory}
        onSelect={shoppingCategory => attemptWrite(() => ingredients.update(ingredient.id, { shoppingCategory }))}
        onClose={() => setIsCategorySheetOpen(false)}
      />
      {isRenaming && (
        <NameDialog
          title='Rename ingredient'
          initialName={ingredient.displayName}
          getError={name => ingredients.getNameError(ingredient.id, name)}
          onSave={name => ingredients.rename(ingredient.id, name)}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </View>
  )
}

function OptionRow(props) {
  return <ListRow hasDivider trailing={<Icon name='chevron-right' color='textMuted' />} {...props} />
}
