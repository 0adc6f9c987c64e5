import { useNavigation } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'
import { useEffect, useState } from 'react'
import { Keyboard, StyleSheet, View } from 'react-native'
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller'

import { Button } from '../../components/core/Button'
import { DiscardPrompt } from '../../components/core/DiscardPrompt'
import { InlineMessage } from '../../components/core/InlineMessage'
import { Screen } from '../../components/core/Screen'
import { ScreenFooter } from '../../components/core/ScreenFooter'
import { ScreenHeader } from '../../components/core/ScreenHeader'
import { RecipeUnavailable } from '../../components/recipe/RecipeUnavailable'
import { useStore } from '../../context/StoreContext'
import { useRecipe } from '../../hooks/useRecipe'
import { SAVE_ERROR_MESSAGE } from '../../store/attemptWrite'
import { EditorStore } from '../../store/editor/EditorStore'
import { SCREEN_MARGIN } from '../../style/tokens'
import { BasicFields } from './BasicFields'
import { DetailFields } from './DetailFields'
import { ErrorAnchorContext, useErrorScrolling } from './errorScrolling'
import { IngredientFields } from './IngredientFields'
import { ImportSource } from './review/ImportSource'
import { StepFields } from './StepFields'
import { useInterruptionRecovery } from './useInterruptionRecovery'

// The height below a focused ingredient input that its suggestions, note and controls need above the keyboard.
const KEYBOARD_CLEARANCE = 136

export function EditorScreen({ route }) {
  const { recipeId, ...parameters } = route.params ?? {}
  return recipeId ? (
    <SavedRecipeEditor recipeId={recipeId} parameters={parameters} />
  ) : (
    <Editor parameters={parameters} />
  )
}

const SavedRecipeEditor = observer(function SavedRecipeEditor({ recipeId, parameters }) {
  const { status, recipe } = useRecipe(recipeId)
  return status === 'ready' ? <Editor parameters={{ ...parameters, recipe }} /> : <RecipeUnavailable status={status} />
})

function getScreenTitle({ isEdit, isReview }) {
  if (isEdit) return 'Edit recipe'
  return isReview ? 'Review' : 'New recipe'
}

const Editor = observer(function Editor({ parameters }) {
  const store = useStore()
  const navigation = useNavigation()
  const [editor] = useState(() => new EditorStore(store, parameters))
  const { anchors, scrollViewRef, contentRef, scrollToFirstError } = useErrorScrolling()
  const { form, job, status } = editor
  useInterruptionRecovery(editor)

  useEffect(() => () => editor.close(), [editor])

  // An effect, so that the discard prompt is disarmed before the screen is removed.
  useEffect(() => {
    if (status !== 'saved') return
    if (editor.isEdit) navigation.goBack()
    else navigation.replace('Recipe', { recipeId: editor.savedRecipeId, isNewImport: Boolean(parameters.importJobId) })
  }, [editor, navigation, parameters.importJobId, status])

  function saveRecipe() {
    Keyboard.dismiss()
    form.setActiveItem(null)
    if (form.validate()) editor.save()
    else scrollToFirstError([...form.errors.keys()])
  }

  return (
    <Screen>
      <ScreenHeader title={getScreenTitle(editor)} isClosable />
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        testID='editor-form'
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps='handled'
        keyboardDismissMode='interactive'
      >
        <ErrorAnchorContext value={anchors}>
          <View ref={contentRef} collapsable={false} style={styles.content}>
            {job && <ImportSource job={job} onDraft={draft => editor.mergeDraft(draft)} />}
            <BasicFields editor={editor} />
            <IngredientFields form={form} />
            <StepFields form={form} />
            <DetailFields editor={editor} />
          </View>
        </ErrorAnchorContext>
      </KeyboardAwareScrollView>
      <ScreenFooter message={status === 'failed' && <InlineMessage tone='error'>{SAVE_ERROR_MESSAGE}</InlineMessage>}>
        <Button title='Save recipe' isBusy={status === 'saving'} onPress={saveRecipe} />
      </ScreenFooter>
      <EditorDiscardPrompt editor={editor} />
    </Screen>
  )
})

// A separate observer, so that the first change does not render the whole form again.
const EditorDiscardPrompt = observer(function EditorDiscardPrompt({ editor }) {
  return <DiscardPrompt hasUnsavedChanges={editor.hasUnsavedChanges} isSaving={editor.status === 'saving'} />
})

const styles = StyleSheet.create({
  content: { gap: 16, paddingTop: 14, paddingBottom: 32, paddingHorizontal: SCREEN_MARGIN },
})
