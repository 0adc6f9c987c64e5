import { observer } from 'mobx-react-lite'
import { Keyboard } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { Icon } from '../../components/core/Icon'
import { Screen } from '../../components/core/Screen'
import { ScreenHeader } from '../../components/core/ScreenHeader'
import { IngredientSearchList } from '../../components/ingredient/IngredientSearchList'
import { useStore } from '../../context/StoreContext'
import { usePushScreen } from '../../hooks/usePushScreen'

export const IngredientListScreen = observer(function IngredientListScreen() {
  const pushScreen = usePushScreen()
  const { search } = useStore()
  const insets = useSafeAreaInsets()

  function openIngredient({ id }) {
    Keyboard.dismiss()
    pushScreen('Ingredient', { ingredientId: id })
  }

  return (
    <Screen>
      <ScreenHeader title='Ingredients' />
      <IngredientSearchList
        groups={search.ingredientGroups}
        getRowProps={ingredient => ({
          trailing: <Icon name='chevron-right' color='textMuted' />,
          onPress: () => openIngredient(ingredient),
        })}
        bottomInset={insets.bottom}
      />
    </Screen>
  )
})
