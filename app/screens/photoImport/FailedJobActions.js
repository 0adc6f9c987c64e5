import { useNavigation } from '@react-navigation/native'
import { StyleSheet, View } from 'react-native'

import { Chip } from '../../components/core/Chip'
import { useStore } from '../../context/StoreContext'
import { useAttemptWrite } from '../../hooks/useAttemptWrite'
import { createDraft } from '../../parsing/createDraft'

/** `title` tells screen readers which photo a button acts on. */
export function FailedJobActions({ job, title }) {
  const navigation = useNavigation()
  const { imports } = useStore()
  const attemptWrite = useAttemptWrite()

  function enterManually() {
    navigation.navigate('Editor', {
      draft: createDraft({}),
      source: 'manual',
      userNotes: job.recognizedPages.flatMap(page => page.lines).join('\n'),
      sourceImageUris: job.pageUris,
    })
  }

  return (
    <View style={styles.actions}>
      {job.error === 'no-recipe' && (
        <Chip label='Start from its text' aria-label={`Start from its text, ${title}`} onPress={enterManually} />
      )}
      <View style={styles.pair}>
        <Chip
          label='Retry'
          aria-label={`Retry ${title}`}
          onPress={() => attemptWrite(() => imports.photos.retryJob(job.id))}
        />
        <Chip
          label='Discard'
          aria-label={`Discard ${title}`}
          style={styles.discard}
          onPress={() => attemptWrite(() => imports.discardJob(job.id))}
        />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  actions: { alignItems: 'flex-start', gap: 8, paddingVertical: 4 },
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  discard: { backgroundColor: 'transparent' },
})
