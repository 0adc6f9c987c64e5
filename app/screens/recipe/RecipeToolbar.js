import { useNavigation } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'
import { useState } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { ActionSheet } from '../../components/core/ActionSheet'
import { ConfirmDialog } from '../../components/core/ConfirmDialog'
import { IconButton } from '../../components/core/IconButton'
import { Text } from '../../components/core/Text'
import { useStore } from '../../context/StoreContext'
import { formatRecipeText } from '../../domain/formatRecipeText'
import { useAttemptWrite } from '../../hooks/useAttemptWrite'
import { useIngredientFormatter } from '../../hooks/useIngredientFormatter'
import { usePushScreen } from '../../hooks/usePushScreen'
import { createStyles } from '../../style/createStyles'
import { StatusBarScrim } from './StatusBarScrim'

/** Round buttons over the cover, which become a bar with the title once the cover has scrolled away. */
export const RecipeToolbar = observer(function RecipeToolbar({ recipe, servings, isOverCover }) {
  const styles = useStyles()
  const navigation = useNavigation()
  const pushScreen = usePushScreen()
  const insets = useSafeAreaInsets()
  const { images, recipes, services } = useStore()
  const attemptWrite = useAttemptWrite()
  const formatRow = useIngredientFormatter(servings / recipe.servings)
  const [isMenuOpen, setIsMenuOpen] = useState(false)
  const [isDeleteDialogOpen, setIsDeleteDialogOpen] = useState(false)
  const backgroundColor = isOverCover ? 'background' : undefined

  function shareRecipe() {
    services.sharing
      .shareText(formatRecipeText(recipe, { servings, formatRow }))
      .catch(() => services.showToast({ text: "Couldn't share this recipe" }))
  }

  async function deleteRecipe() {
    setIsDeleteDialogOpen(false)
    if (!(await attemptWrite(() => recipes.delete(recipe.id)))) return
    navigation.goBack()
    services.showToast({ text: 'Recipe deleted' })
  }

  return (
    <View style={[styles.toolbar, { paddingTop: insets.top + 8 }, !isOverCover && styles.solid]}>
      {isOverCover && images.hasImage(recipe.imageUri) && <StatusBarScrim />}
      <IconButton
        icon='arrow-left'
        label='Back'
        backgroundColor={backgroundColor}
        onPress={() => navigation.goBack()}
      />
      <Text variant='rowTitle' numberOfLines={1} maxFontSizeMultiplier={1.4} aria-hidden style={styles.title}>
        {isOverCover ? '' : recipe.title}
      </Text>
      <IconButton
        icon='pencil-outline'
        label='Edit'
        backgroundColor={backgroundColor}
        onPress={() => pushScreen('Editor', { recipeId: recipe.id })}
      />
      <IconButton
        icon='dots-vertical'
        label='More'
        backgroundColor={backgroundColor}
        onPress={() => setIsMenuOpen(true)}
      />
      <ActionSheet
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        actions={[
          { title: 'Share as text', icon: 'share-variant-outline', onPress: shareRecipe },
          {
            title: 'Delete',
            icon: 'trash-can-outline',
            isDestructive: true,
            onPress: () => setIsDeleteDialogOpen(true),
          },
        ]}
      />
      <ConfirmDialog
        isOpen={isDeleteDialogOpen}
        title='Delete this recipe?'
        message={`“${recipe.title}” will be gone for good. Anything already on your shopping list stays there.`}
        confirmTitle='Delete recipe'
        isDestructive
        onConfirm={deleteRecipe}
        onClose={() => setIsDeleteDialogOpen(false)}
      />
    </View>
  )
})

const useStyles = createStyles(colors => ({
  toolbar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 14,
    paddingBottom: 8,
    pointerEvents: 'box-none',
  },
  solid: { backgroundColor: colors.surface, pointerEvents: 'auto' },
  title: { flex: 1 },
}))
