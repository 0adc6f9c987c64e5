import { useIsFocused } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'
import { useRef, useState } from 'react'
import { ScrollView, StyleSheet } from 'react-native'

import { Button } from '../../components/core/Button'
import { IconButton } from '../../components/core/IconButton'
import { NameDialog } from '../../components/core/NameDialog'
import { Screen } from '../../components/core/Screen'
import { ScreenFooter } from '../../components/core/ScreenFooter'
import { ScreenHeader } from '../../components/core/ScreenHeader'
import { Text } from '../../components/core/Text'
import { useStore } from '../../context/StoreContext'
import { useBackHandler } from '../../hooks/useBackHandler'
import { SCREEN_MARGIN } from '../../style/tokens'
import { CategoryRow } from './CategoryRow'
import { DeleteCategoryDialog } from './DeleteCategoryDialog'

export const CategoriesScreen = observer(function CategoriesScreen() {
  const { categories } = useStore()
  const isFocused = useIsFocused()
  const scrollRef = useRef(null)
  const [isReordering, setIsReordering] = useState(false)
  // `{ kind, category }`, where `kind` is 'add', 'rename' or 'delete'.
  const [dialog, setDialog] = useState(null)
  const closeDialog = () => setDialog(null)
  useBackHandler(isReordering && isFocused, () => setIsReordering(false))

  async function addCategory(name) {
    await categories.add(name)
    requestAnimationFrame(() => scrollRef.current?.scrollToEnd())
  }

  return (
    <Screen>
      <ScreenHeader title='Categories'>
        {!isReordering && categories.all.length > 1 && (
          <IconButton icon='swap-vertical' label='Reorder' onPress={() => setIsReordering(true)} />
        )}
      </ScreenHeader>
      <ScrollView ref={scrollRef} contentContainerStyle={styles.content}>
        <Text color='textMuted' style={styles.introduction}>
          Home shows them in this order.
        </Text>
        {categories.all.map((category, index) => (
          <CategoryRow
            key={category.id}
            category={category}
            index={index}
            isReordering={isReordering}
            onRename={() => setDialog({ kind: 'rename', category })}
            onDelete={() => setDialog({ kind: 'delete', category })}
          />
        ))}
      </ScrollView>
      <ScreenFooter>
        {isReordering ? (
          <Button title='Done' onPress={() => setIsReordering(false)} />
        ) : (
          <Button title='Add a category' icon='plus' onPress={() => setDialog({ kind: 'add' })} />
        )}
      </ScreenFooter>

      {dialog?.kind === 'add' && (
        <NameDialog
          title='New category'
          placeholder='Soup, baking, weeknight…'
          confirmTitle='Add'
          getError={name => categories.validateName(name)}
          onSave={addCategory}
          onClose={closeDialog}
        />
      )}
      {dialog?.kind === 'rename' && (
        <NameDialog
          title='Rename category'
          initialName={dialog.category.name}
          getError={name => categories.validateName(name, dialog.category.id)}
          onSave={name => categories.rename(dialog.category.id, name)}
          onClose={closeDialog}
        />
      )}
      {dialog?.kind === 'delete' && <DeleteCategoryDialog category={dialog.category} onClose={closeDialog} />}
    </Screen>
  )
})

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SCREEN_MARGIN },
  introduction: { paddingTop: 16, paddingBottom: 6 },
})
