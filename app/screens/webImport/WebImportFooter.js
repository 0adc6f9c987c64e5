import { useNavigation } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'

import { Button } from '../../components/core/Button'
import { ScreenFooter } from '../../components/core/ScreenFooter'
import { useAttemptWrite } from '../../hooks/useAttemptWrite'
import { createDraft } from '../../parsing/createDraft'
import { describeFailure } from './describeFailure'

/** The next actions for each state of `webImport`. `onStart(options)` imports the link in the field. */
export const WebImportFooter = observer(function WebImportFooter({ webImport, onStart }) {
  const navigation = useNavigation()
  const attemptWrite = useAttemptWrite()
  const { state } = webImport

  function getFailureButtons() {
    const { canRetry, canPasteText } = describeFailure(state)
    const editorParams = { draft: createDraft({ title: state.title }), source: 'manual', sourceUrl: state.url }
    return [
      { variant: 'secondary', title: 'Enter manually', onPress: () => navigation.replace('Editor', editorParams) },
      canRetry && { title: 'Try again', onPress: () => onStart() },
      canPasteText && { title: 'Paste text', onPress: () => navigation.replace('PasteText', { sourceUrl: state.url }) },
      state.pageTextDraft && {
        title: 'Use the page text',
        onPress: () => attemptWrite(() => webImport.acceptPageText()),
      },
    ].filter(Boolean)
  }

  function getButtons() {
    switch (state.status) {
      case 'loading':
        return [{ variant: 'secondary', title: 'Cancel', onPress: () => webImport.reset() }]
      case 'failed':
        return getFailureButtons()
      case 'duplicate':
        return [
          { variant: 'secondary', title: 'Import again', onPress: () => onStart({ allowsDuplicate: true }) },
          { title: 'Open recipe', onPress: () => navigation.replace('Recipe', { recipeId: state.recipeId }) },
        ]
      default:
        return [{ title: 'Import recipe', onPress: () => onStart() }]
    }
  }

  return (
    <ScreenFooter>
      {getButtons().map(buttonProps => (
        <Button key={buttonProps.title} {...buttonProps} />
      ))}
    </ScreenFooter>
  )
})
