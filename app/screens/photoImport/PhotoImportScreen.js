import { useIsFocused } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'
import { useEffect, useEffectEvent, useState } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { IconButton } from '../../components/core/IconButton'
import { Screen } from '../../components/core/Screen'
import { ScreenHeader } from '../../components/core/ScreenHeader'
import { useStore } from '../../context/StoreContext'
import { JobList } from './JobList'
import { CameraDeniedState, EmptyQueueState } from './QueueStates'
import { QueueFooter } from './QueueFooter'
import { usePhotoIntake } from './usePhotoIntake'

/** The import queue. The optional route params `{ source }` or `{ sharedUris }` add photos as the screen opens. */
export const PhotoImportScreen = observer(function PhotoImportScreen({ navigation, route: { params } }) {
  const { imports } = useStore()
  const insets = useSafeAreaInsets()
  const isFocused = useIsFocused()
  const intake = usePhotoIntake(params ? 'picking' : null)
  const [singleJobId, setSingleJobId] = useState(null)

  const jobs = imports.queuedJobs
  const hasJobs = jobs.length > 0 || imports.photos.progress !== null
  const isSingleJobReady = imports.getJob(singleJobId)?.state === 'ready'

  const addInitialPhotos = useEffectEvent(async request => {
    const { status, jobIds } = await intake.addPhotos(request)
    if (status === 'cancelled' && navigation.isFocused()) navigation.goBack()
    setSingleJobId(jobIds.length === 1 ? jobIds[0] : null)
  })

  useEffect(() => {
    if (params) addInitialPhotos(params)
  }, [params])

  useEffect(() => {
    // `replace` acts on the top of the stack, which can be another screen after a share.
    if (isSingleJobReady && isFocused) navigation.replace('Editor', { importJobId: singleJobId })
  }, [isSingleJobReady, isFocused, navigation, singleJobId])

  async function addPhotos(source) {
    setSingleJobId(null)
    const { jobIds } = await intake.addPhotos({ source })
    if (!hasJobs && jobIds.length === 1) setSingleJobId(jobIds[0])
  }

  function reviewJob(job) {
    setSingleJobId(null)
    navigation.navigate('Editor', { importJobId: job.id })
  }

  return (
    <Screen>
      <ScreenHeader title={jobs.some(job => job.kind === 'web') ? 'Imports' : 'Photo import'}>
        <IconButton icon='camera-plus-outline' label='Photograph another recipe' onPress={() => addPhotos('camera')} />
      </ScreenHeader>
      <ScrollView
        // The notice sits above the list, so the list starts again at its top.
        key={String(intake.status === 'denied')}
        contentContainerStyle={hasJobs ? styles.list : [styles.state, { paddingBottom: insets.bottom }]}
      >
        {intake.status === 'denied' && <CameraDeniedState onAddPhotos={addPhotos} />}
        {hasJobs && <JobList onReview={reviewJob} />}
        {!hasJobs && !['denied', 'picking'].includes(intake.status) && <EmptyQueueState onAddPhotos={addPhotos} />}
      </ScrollView>
      {hasJobs && <QueueFooter onReview={reviewJob} />}
    </Screen>
  )
})

const styles = StyleSheet.create({
  list: { paddingBottom: 12 },
  state: { flexGrow: 1, justifyContent: 'center' },
})
