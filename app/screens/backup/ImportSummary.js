import { Button } from '../../components/core/Button'
import { FactPanel } from '../../components/core/FactPanel'
import { formatCount } from '../../domain/formatCount'
import { BackupLayout } from './BackupLayout'
import { NOTICES } from './backupMessages'

const isSkipped = notice => Boolean(NOTICES[notice.code].isSkipped)

function describeSummary(summary, skippedCount) {
  const recipeCount = summary.addedCount + summary.updatedCount
  const otherChanges = [
    summary.categoryCount > 0 && formatCount(summary.categoryCount, 'category', 'categories'),
    summary.ingredientEditCount > 0 && formatCount(summary.ingredientEditCount, 'ingredient edit'),
    summary.shoppingItemCount > 0 && formatCount(summary.shoppingItemCount, 'shopping item'),
  ].filter(Boolean)
  const message = otherChanges.length > 0 ? `Also added: ${otherChanges.join(', ')}.` : undefined
  const success = { icon: 'check', tint: 'green' }

  if (recipeCount > 0) return { ...success, title: `${formatCount(recipeCount, 'recipe')} imported`, message }
  if (summary.unchangedCount > 0) {
    return { ...success, title: 'No new recipes', message: message ?? 'Your library already has these.' }
  }
  if (skippedCount > 0) return { icon: 'file-alert-outline', tint: 'red', title: 'No recipes imported' }
  return { ...success, title: 'This backup has no recipes', message }
}

export function ImportSummary({ summary, onImportAnother, onDone }) {
  const skippedNotices = summary.notices.filter(isSkipped)
  const counts = [
    { label: 'Added', value: summary.addedCount },
    { label: 'Updated', value: summary.updatedCount },
    { label: 'Unchanged', value: summary.unchangedCount },
    skippedNotices.length > 0 && { label: 'Skipped', value: skippedNotices.length },
  ]
  return (
    <BackupLayout
      {...describeSummary(summary, skippedNotices.length)}
      notices={[...skippedNotices, ...summary.notices.filter(notice => !isSkipped(notice))]}
      buttons={[
        <Button key='another' variant='secondary' title='Import another' onPress={onImportAnother} />,
        <Button key='done' title='Done' onPress={onDone} />,
      ]}
    >
      <FactPanel facts={counts.filter(Boolean)} />
    </BackupLayout>
  )
}
