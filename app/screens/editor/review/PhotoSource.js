import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { Chip } from '../../../components/core/Chip'
import { IconButton } from '../../../components/core/IconButton'
import { InlineMessage } from '../../../components/core/InlineMessage'
import { BusyMessage } from '../../../components/import/BusyMessage'
import { PhotoSourceSheet } from '../../../components/recipe/PhotoSourceSheet'
import { useStore } from '../../../context/StoreContext'
import { canAddPage } from '../../../store/imports/DraftPages'
import { PHOTO_ERROR_MESSAGES } from '../../../store/imports/photoErrors'
import { SourceCard } from './SourceCard'

const ADDITIONAL_RECIPE_MESSAGE = 'This page holds another recipe. Photograph it on its own to add it too.'

export function PhotoSource({ job, onDraft }) {
  const navigation = useNavigation()
  const { pages } = useStore().imports
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  // `{ tone, text }` of the last change to the pages. The tone is 'busy' while it runs.
  const [message, setMessage] = useState(null)
  const isBusy = message?.tone === 'busy'
  const { pageUris } = job

  const showError = errorCode => setMessage({ tone: 'error', text: PHOTO_ERROR_MESSAGES[errorCode] })

  async function changePages(change, busyText, successText) {
    setMessage({ tone: 'busy', text: busyText })
    const { draft, errorCode } = await change
    if (errorCode) return showError(errorCode)
    onDraft(draft)
    setMessage({ tone: 'success', text: successText })
  }

  const addPage = uri =>
    changePages(pages.addPage(job, uri), 'Reading the new page…', `Page ${pageUris.length + 1} added`)
  const readAgain = () =>
    changePages(pages.readAgain(job), 'Reading again…', 'Read again. Your edits and ticks are kept.')
  const removeLastPage = () =>
    changePages(pages.removeLastPage(job), 'Removing the page…', `Page ${pageUris.length} removed`)

  return (
    <View style={styles.source}>
      <SourceCard
        job={job}
        title={pageUris.length > 1 ? `Read from ${pageUris.length} photos` : 'Read from your photo'}
        subtitle='Tap to compare'
        onPress={() => navigation.navigate('SourcePages', { pageUris })}
      >
        <View style={styles.actions}>
          <Chip
            icon='plus'
            label='Page'
            aria-label='Add page'
            disabled={isBusy}
            onPress={() => (canAddPage(job) ? setIsSheetOpen(true) : showError('page-limit'))}
          />
          <IconButton icon='refresh' size={22} label='Read again' disabled={isBusy} onPress={readAgain} />
        </View>
      </SourceCard>
      {isBusy && <BusyMessage>{message.text}</BusyMessage>}
      {message && !isBusy && <InlineMessage tone={message.tone}>{message.text}</InlineMessage>}
      {job.draft.hasAdditionalRecipe && <InlineMessage tone='warning'>{ADDITIONAL_RECIPE_MESSAGE}</InlineMessage>}
      <PhotoSourceSheet
        isOpen={isSheetOpen}
        title='Add the next page'
        extraActions={[
          pageUris.length > 1 && {
            title: `Remove page ${pageUris.length}`,
            icon: 'trash-can-outline',
            isDestructive: true,
            onPress: removeLastPage,
          },
        ]}
        onPick={addPage}
        onClose={() => setIsSheetOpen(false)}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  source: { gap: 8 },
  actions: { flexDirection: 'row', alignItems: 'center', marginRight: -10 },
})
