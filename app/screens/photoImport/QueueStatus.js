import { observer } from 'mobx-react-lite'
import { StyleSheet, View } from 'react-native'

import { Button } from '../../components/core/Button'
import { HeaderRow } from '../../components/core/HeaderRow'
import { InlineMessage } from '../../components/core/InlineMessage'
import { ProgressBar } from '../../components/core/ProgressBar'
import { Text } from '../../components/core/Text'
import { useStore } from '../../context/StoreContext'
import { formatFailedCount, formatReadingProgress, formatReadyCount } from '../../domain/describeImports'

// The photo being read counts as half done, so that the bar of a single photo is not empty.
const getProgressRatio = ({ finishedCount, totalCount }) => (finishedCount + 0.5) / totalCount

function describeResult({ readyJobs, failedJobs }) {
  if (readyJobs.length > 0) return formatReadyCount(readyJobs.length)
  return failedJobs.length > 0 ? formatFailedCount(failedJobs.length) : 'All saved'
}

/** The progress of the batch, or its result with the switch for discarding drafts. */
export const QueueStatus = observer(function QueueStatus({ isEditing, onToggleEditing }) {
  const { imports } = useStore()
  const { progress } = imports.photos
  return (
    <View style={styles.status}>
      <HeaderRow style={styles.line}>
        <Text variant='bodyBold' accessibilityLiveRegion='polite' style={styles.title}>
          {progress ? formatReadingProgress(progress) : describeResult(imports)}
        </Text>
        {progress && (
          <InlineMessage tone='textMuted' icon='cellphone-lock'>
            On this phone
          </InlineMessage>
        )}
        {!progress && imports.readyJobs.length > 0 && (
          <Button
            variant='link'
            title={isEditing ? 'Done' : 'Edit'}
            style={styles.editButton}
            onPress={onToggleEditing}
          />
        )}
      </HeaderRow>
      {progress && <ProgressBar label='Photos read' progress={getProgressRatio(progress)} style={styles.bar} />}
    </View>
  )
})

const styles = StyleSheet.create({
  status: { paddingTop: 8 },
  line: { columnGap: 4 },
  title: { flexShrink: 1 },
  editButton: { justifyContent: 'flex-end' },
  bar: { marginTop: 4, marginBottom: 8 },
})
