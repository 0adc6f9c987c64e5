import { observer } from 'mobx-react-lite'
import { StyleSheet } from 'react-native'

import { Button } from '../../components/core/Button'
import { ConfirmDialog } from '../../components/core/ConfirmDialog'
import { Dialog } from '../../components/core/Dialog'
import { useStore } from '../../context/StoreContext'
import { formatCount } from '../../domain/formatCount'
import { useAttemptWrite } from '../../hooks/useAttemptWrite'

function describeRestriction(restriction, recipeCount) {
  if (restriction === 'last') return 'Every recipe needs a category. Add another one first.'
  const [verb, pronoun] = recipeCount === 1 ? ['uses', 'it'] : ['use', 'them']
  return `${formatCount(recipeCount, 'recipe')} ${verb} this category. Move ${pronoun} to another one first.`
}

/** Asks before deleting `category`, or explains why it has to stay. */
export const DeleteCategoryDialog = observer(function DeleteCategoryDialog({ category, onClose }) {
  const { categories } = useStore()
  const attemptWrite = useAttemptWrite()
  const restriction = categories.getDeletionRestriction(category.id)

  function deleteCategory() {
    onClose()
    attemptWrite(() => categories.delete(category.id))
  }

  if (restriction) {
    const message = describeRestriction(restriction, categories.recipeCountsById.get(category.id))
    return (
      <Dialog isOpen title={`Can't delete “${category.name}”`} message={message} onClose={onClose}>
        <Button variant='secondary' title='OK' style={styles.button} onPress={onClose} />
      </Dialog>
    )
  }
  return (
    <ConfirmDialog
      isOpen
      title={`Delete “${category.name}”?`}
      message='No recipes use this category.'
      confirmTitle='Delete'
      isDestructive
      onConfirm={deleteCategory}
      onClose={onClose}
    />
  )
})

const styles = StyleSheet.create({
  button: { marginTop: 8 },
})
