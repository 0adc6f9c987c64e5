import { useEffect, useState } from 'react'
import { Keyboard, View } from 'react-native'
import { useKeyboardState } from 'react-native-keyboard-controller'

import { Button } from '../../components/core/Button'
import { DiscardPrompt } from '../../components/core/DiscardPrompt'
import { InlineMessage } from '../../components/core/InlineMessage'
import { Input } from '../../components/core/Input'
import { KeyboardScreen } from '../../components/core/KeyboardScreen'
import { ScreenFooter } from '../../components/core/ScreenFooter'
import { ScreenHeader } from '../../components/core/ScreenHeader'
import { Text } from '../../components/core/Text'
import { usePaste } from '../../hooks/usePaste'
import { getTextRoute } from '../../navigation/getTextRoute'
import { createDraft } from '../../parsing/createDraft'
import { classifyText, isTextTooLong, TEXT_ERROR_MESSAGES } from '../../store/imports/classifyText'
import { createStyles } from '../../style/createStyles'
import { RADIUS, SCREEN_MARGIN } from '../../style/tokens'

const EXAMPLE_TEXT = 'Leek soup\nServes 4\n\n2 leeks\n30 g butter\n\nSoften the leeks in the butter…'

/** The optional route params are the initial `text` with its `errorCode`, and the `sourceUrl` that it is copied from. */
export function PasteTextScreen({ navigation, route: { params = {} } }) {
  const styles = useStyles()
  const isKeyboardVisible = useKeyboardState(keyboard => keyboard.isVisible)
  const [text, setText] = useState(params.text ?? '')
  const [errorCode, setErrorCode] = useState(params.errorCode)
  const [nextRoute, setNextRoute] = useState(null)
  const hasText = text.trim() !== ''
  const pasteText = usePaste(changeText)

  // An effect, so that the discard prompt is disarmed before the screen is removed.
  useEffect(() => {
    if (nextRoute) navigation.replace(...nextRoute)
  }, [navigation, nextRoute])

  function changeText(nextText) {
    const isTooLong = isTextTooLong(nextText)
    setErrorCode(isTooLong ? 'too-long' : null)
    if (!isTooLong) setText(nextText)
  }

  function readRecipe() {
    Keyboard.dismiss()
    const result = classifyText(text)
    if (result.errorCode) setErrorCode(result.errorCode)
    else setNextRoute(getTextRoute(result, params.sourceUrl))
  }

  function enterManually() {
    const { sourceUrl = null } = params
    setNextRoute(['Editor', { draft: createDraft({}), source: 'manual', sourceUrl, userNotes: text.trim() }])
  }

  return (
    <KeyboardScreen>
      <ScreenHeader title='Paste text'>
        {hasText && <Button variant='link' title='Clear' style={styles.clear} onPress={() => changeText('')} />}
      </ScreenHeader>
      <View style={styles.content}>
        {!isKeyboardVisible && !errorCode && (
          <Text color='textMuted'>Paste a recipe from a message, a note or a website.</Text>
        )}
        <Input
          label='Recipe text'
          multiline
          placeholder={EXAMPLE_TEXT}
          value={text}
          style={styles.input}
          onChangeText={changeText}
        />
      </View>
      <ScreenFooter message={errorCode && <InlineMessage tone='error'>{TEXT_ERROR_MESSAGES[errorCode]}</InlineMessage>}>
        {errorCode === 'no-recipe' && <Button variant='secondary' title='Enter manually' onPress={enterManually} />}
        {hasText ? (
          <Button title='Read recipe' onPress={readRecipe} />
        ) : (
          <Button icon='clipboard-outline' title='Paste' onPress={pasteText} />
        )}
      </ScreenFooter>
      <DiscardPrompt hasUnsavedChanges={hasText && !nextRoute} />
    </KeyboardScreen>
  )
}

const useStyles = createStyles(colors => ({
  clear: { marginRight: 12 },
  content: { flex: 1, gap: 16, padding: SCREEN_MARGIN },
  input: {
    flex: 1,
    paddingHorizontal: 14,
    paddingTop: 14,
    paddingBottom: 14,
    borderRadius: RADIUS,
    backgroundColor: colors.surface,
  },
}))
