import { StyleSheet } from 'react-native'

import { Button } from '../../components/core/Button'
import { ProgressBar } from '../../components/core/ProgressBar'
import { Text } from '../../components/core/Text'
import { formatCount } from '../../domain/formatCount'
import { BackupLayout } from './BackupLayout'

const EXPORT_DRAWING = { illustrationId: 'mason-jar', tint: 'green' }
const IMPORT_DRAWING = { illustrationId: 'basket', tint: 'yellow' }

// An operation has two phases, which share one bar: each fills it from `startRatio` to `endRatio`.
const PHASES = {
  exporting: { ...EXPORT_DRAWING, title: 'Packing your recipes', startRatio: 0, endRatio: 0.7, hasRecipeCount: true },
  finishing: { ...EXPORT_DRAWING, title: 'Finishing the backup', startRatio: 0.7, endRatio: 1 },
  checking: { ...IMPORT_DRAWING, title: 'Checking the file', startRatio: 0, endRatio: 0.15 },
  importing: {
    ...IMPORT_DRAWING,
    title: 'Importing your recipes',
    startRatio: 0.15,
    endRatio: 1,
    hasRecipeCount: true,
  },
}

export function BackupProgress({ progress, isCancelling, onCancel }) {
  const { completedCount, totalCount } = progress
  const { illustrationId, tint, title, startRatio, endRatio, hasRecipeCount } = PHASES[progress.phase]
  const ratio = startRatio + ((endRatio - startRatio) * completedCount) / totalCount
  return (
    <BackupLayout
      illustrationId={illustrationId}
      tint={tint}
      title={title}
      message='Keep Pipkin open until this is done.'
      buttons={
        <Button
          variant='secondary'
          title={isCancelling ? 'Cancelling…' : 'Cancel'}
          isBusy={isCancelling}
          onPress={onCancel}
        />
      }
    >
      <ProgressBar label={title} progress={ratio} />
      <Text variant='caption' color='textMuted' style={styles.count}>
        {hasRecipeCount
          ? `${completedCount.toLocaleString('en-US')} of ${formatCount(totalCount, 'recipe')}`
          : `${Math.round(ratio * 100)}%`}
      </Text>
    </BackupLayout>
  )
}

const styles = StyleSheet.create({
  count: { textAlign: 'center' },
})
