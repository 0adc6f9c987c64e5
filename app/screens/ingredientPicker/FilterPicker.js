import { useNavigation } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'
import { KeyboardStickyView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { CheckMark } from '../../components/core/CheckMark'
import { ScreenFooter } from '../../components/core/ScreenFooter'
import { ScreenHeader } from '../../components/core/ScreenHeader'
import { IngredientSearchList } from '../../components/ingredient/IngredientSearchList'
import { ShowResultsButton } from '../../components/recipe/ShowResultsButton'
import { useStore } from '../../context/StoreContext'

/** Chooses the ingredients of Search's filter. Each choice applies at once. */
export const FilterPicker = observer(function FilterPicker() {
  const navigation = useNavigation()
  const insets = useSafeAreaInsets()
  const { search } = useStore()
  const { ingredientIds } = search.filters

  const getRowProps = ({ id }) => ({
    role: 'checkbox',
    'aria-checked': ingredientIds.includes(id),
    trailing: <CheckMark isChecked={ingredientIds.includes(id)} />,
    onPress: () => search.toggleFilterItem('ingredientIds', id),
  })

  return (
    <>
      <ScreenHeader title='Cook with' />
      <IngredientSearchList
        groups={search.ingredientGroups}
        getRowProps={getRowProps}
        message='Find recipes that use everything you tick.'
      />
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <ScreenFooter>
          <ShowResultsButton onPress={() => navigation.goBack()} />
        </ScreenFooter>
      </KeyboardStickyView>
    </>
  )
})
