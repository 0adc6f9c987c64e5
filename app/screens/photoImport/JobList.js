import { useNavigation } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { ConfirmDialog } from '../../components/core/ConfirmDialog'
import { useStore } from '../../context/StoreContext'
import { getDraftTitle } from '../../domain/describeImports'
import { useAttemptWrite } from '../../hooks/useAttemptWrite'
import { SCREEN_MARGIN } from '../../style/tokens'
import { FailedJobActions } from './FailedJobActions'
import { JobRow } from './JobRow'
import { QueueStatus } from './QueueStatus'

export const JobList = observer(function JobList({ onReview }) {
  const navigation = useNavigation()
  const { imports, recipes } = useStore()
  const attemptWrite = useAttemptWrite()
  const [isEditing, setIsEditing] = useState(false)
  const [jobToDiscard, setJobToDiscard] = useState(null)
  const jobs = imports.queuedJobs
  const photoJobs = jobs.filter(job => job.kind === 'photo')

  function getRowProps(job) {
    if (job.state === 'saved') {
      const { title } = recipes.getSummary(job.recipeId)
      return { title, onPress: () => navigation.navigate('Recipe', { recipeId: job.recipeId }) }
    }
    if (job.state === 'ready') {
      const title = getDraftTitle(job.draft)
      return isEditing && !imports.photos.progress
        ? { title, onDiscard: () => setJobToDiscard(job) }
        : { title, onPress: () => onReview(job) }
    }
    const title = `Photo ${photoJobs.indexOf(job) + 1}`
    return { title, actions: job.state === 'failed' && <FailedJobActions job={job} title={title} /> }
  }

  function discardDraft() {
    setJobToDiscard(null)
    attemptWrite(() => imports.discardJob(jobToDiscard.id))
  }

  return (
    <View style={styles.list}>
      <QueueStatus isEditing={isEditing} onToggleEditing={() => setIsEditing(!isEditing)} />
      {jobs.map(job => (
        <JobRow key={job.id} job={job} {...getRowProps(job)} />
      ))}
      <ConfirmDialog
        isOpen={jobToDiscard !== null}
        isDestructive
        title='Discard this recipe?'
        message={jobToDiscard && `“${getDraftTitle(jobToDiscard.draft)}” isn't saved yet.`}
        cancelTitle='Keep'
        confirmTitle='Discard'
        onConfirm={discardDraft}
        onClose={() => setJobToDiscard(null)}
      />
    </View>
  )
})

const styles = StyleSheet.create({
  list: { paddingHorizontal: SCREEN_MARGIN },
})
