import { StyleSheet } from 'react-native'

import { Button } from '../../components/core/Button'
import { ProgressBar } from '../../components/core/ProgressBar'
import { Text } from '../../components/core/Text'
import { formatCount } from '../../domain/formatCount'
import { BackupLayout } from './BackupLayout'

const EXPORT_ICON = { icon: 'archive-arrow-up-outline', tint: 'green' }
const IMPORT_ICON = { icon: 'archive-arrow-down-outline', tint: 'yellow' }

// An operation has two phases, which share one bar: each fills it from `startRatio` to `endRatio`.
const PHASES = {
  exporting: { ...EXPORT_ICON, title: 'Packing your recipes', startRatio: 0, endRatio: 0.7, hasRecipeCount: true },
  finishing: { ...EXPORT_ICON, title: 'Finishing the backup', startRatio: 0.7, endRatio: 1 },
  checking: { ...IMPORT_ICON, title: 'Checking the file', startRatio: 0, endRatio: 0.15 },
  importing: { ...IMPORT_ICON, title: 'Importing your recipes', startRatio: 0.15, endRatio: 1, hasRecipeCount: true },
}

export function BackupProgress({ progress, isCancelling, onCancel }) {
  const { completedCount, totalCount } = progress
  const { icon, tint, title, startRatio, endRatio, hasRecipeCount } = PHASES[progress.phase]
  return (
    <BackupLayout
      icon={icon}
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
      <ProgressBar label={title} progress={startRatio + ((endRatio - startRatio) * completedCount) / totalCount} />
      {hasRecipeCount && (
        <Text variant='caption' color='textMuted' style={styles.count}>
          {`${completedCount.toLocaleString('en-US')} of ${formatCount(totalCount, 'recipe')}`}
        </Text>
      )}
    </BackupLayout>
  )
}

const styles = StyleSheet.create({
  count: { textAlign: 'center' },
})
