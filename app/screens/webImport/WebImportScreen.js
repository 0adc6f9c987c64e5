import { useIsFocused } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'
import { useEffect, useRef, useState } from 'react'
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native'

import { KeyboardScreen } from '../../components/core/KeyboardScreen'
import { ScreenHeader } from '../../components/core/ScreenHeader'
import { Text } from '../../components/core/Text'
import { useStore } from '../../context/StoreContext'
import { findShortLink } from '../../domain/importLinks'
import { useAttemptWrite } from '../../hooks/useAttemptWrite'
import { usePaste } from '../../hooks/usePaste'
import { SCREEN_MARGIN } from '../../style/tokens'
import { LinkField } from './LinkField'
import { WebImportFooter } from './WebImportFooter'
import { WebImportStatus } from './WebImportStatus'

const INVALID_LINK_MESSAGE = 'Enter a web link, like example.com/leek-tart'

/** The optional route param `link` is imported at once. Without it, the field is filled from the clipboard. */
export const WebImportScreen = observer(function WebImportScreen({ navigation, route }) {
  const initialLink = route.params?.link
  const isFocused = useIsFocused()
  const { imports, services } = useStore()
  const attemptWrite = useAttemptWrite()
  const [webImport] = useState(() => imports.createWebImport())
  const [typedText, setTypedText] = useState(initialLink ?? null)
  const [clipboardLink, setClipboardLink] = useState(null)
  const scrollViewRef = useRef(null)
  const text = typedText ?? clipboardLink ?? ''
  const { status, jobId } = webImport.state
  const pasteLink = usePaste(pastedText => changeText(findShortLink(pastedText) ?? pastedText))

  useEffect(() => {
    if (initialLink) attemptWrite(() => webImport.start(initialLink))
    else
      services.clipboard
        .readLinkCandidate()
        .then(findShortLink)
        .then(setClipboardLink, () => {})
    return () => webImport.reset()
  }, [attemptWrite, initialLink, services, webImport])

  useEffect(() => {
    // `replace` acts on the top of the stack, which can be another screen after a share.
    if (jobId && isFocused) navigation.replace('Editor', { importJobId: jobId })
  }, [isFocused, jobId, navigation])

  function changeText(nextText) {
    setTypedText(nextText)
    webImport.reset()
  }

  function startImport(options) {
    Keyboard.dismiss()
    attemptWrite(() => webImport.start(text, options))
  }

  return (
    <KeyboardScreen>
      <ScreenHeader title='Web import' />
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps='handled'
        contentContainerStyle={styles.content}
        // On a small screen or with large text, the reason for a failure starts below the fold.
        onContentSizeChange={() => status === 'failed' && scrollViewRef.current.scrollToEnd()}
      >
        <View style={styles.form}>
          <Text color='textMuted' style={styles.introduction}>
            Paste a link. Pipkin fetches that page once and keeps only the recipe.
          </Text>
          <LinkField
            value={text}
            error={status === 'invalid' && INVALID_LINK_MESSAGE}
            isLocked={status === 'loading'}
            onChangeText={changeText}
            onPaste={pasteLink}
            onSubmitEditing={() => startImport()}
          />
          {text === clipboardLink && (
            <Text variant='caption' color='textMuted'>
              From your clipboard
            </Text>
          )}
        </View>
        <WebImportStatus state={webImport.state} onOpenRecipe={() => webImport.reset()} />
      </ScrollView>
      <WebImportFooter webImport={webImport} onStart={startImport} />
    </KeyboardScreen>
  )
})

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingVertical: 20 },
  form: { gap: 8, paddingHorizontal: SCREEN_MARGIN },
  introduction: { marginBottom: 8 },
})
