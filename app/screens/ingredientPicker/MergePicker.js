import { useNavigation } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'
import { useState } from 'react'
import { Keyboard } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { ConfirmDialog } from '../../components/core/ConfirmDialog'
import { ScreenHeader } from '../../components/core/ScreenHeader'
import { IngredientSearchList } from '../../components/ingredient/IngredientSearchList'
import { useStore } from '../../context/StoreContext'
import { useAttemptWrite } from '../../hooks/useAttemptWrite'

/** Chooses the ingredient that replaces `sourceId`, then shows it in place of the source's screen. */
export const MergePicker = observer(function MergePicker({ sourceId }) {
  const navigation = useNavigation()
  const insets = useSafeAreaInsets()
  const attemptWrite = useAttemptWrite()
  const { ingredients, search } = useStore()
  // The merge deletes the source while this screen is still visible.
  const [sourceName] = useState(() => ingredients.getById(sourceId).displayName)
  const [target, setTarget] = useState(null)

  function selectTarget(ingredient) {
    Keyboard.dismiss()
    setTarget(ingredient)
  }

  async function mergeIngredients() {
    setTarget(null)
    const isMerged = await attemptWrite(() => ingredients.merge(sourceId, target.id))
    if (isMerged) navigation.popTo('Ingredient', { ingredientId: target.id })
  }

  return (
    <>
      <ScreenHeader title='Merge into' />
      <IngredientSearchList
        groups={search.ingredientGroups}
        getRowProps={ingredient => ({ onPress: () => selectTarget(ingredient) })}
        excludedId={sourceId}
        message={`Choose the ingredient that “${sourceName}” is another name for.`}
        bottomInset={insets.bottom}
      />
      {target && (
        <ConfirmDialog
          isOpen
          title={`Merge into ${target.displayName}?`}
          message={`Recipes and shopping items with “${sourceName}” will count as ${target.displayName}, now and in future imports. This can't be undone.`}
          confirmTitle='Merge'
          onConfirm={mergeIngredients}
          onClose={() => setTarget(null)}
        />
      )}
    </>
  )
})
