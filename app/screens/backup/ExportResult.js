import { Button } from '../../components/core/Button'
import { FactPanel } from '../../components/core/FactPanel'
import { Icon } from '../../components/core/Icon'
import { ListRow } from '../../components/core/ListRow'
import { BackupLayout } from './BackupLayout'
import { formatByteCount } from './backupMessages'

/** Never says "saved": the share sheet reports neither where the file went nor whether it was dismissed. */
export function ExportResult({ result, onShare, onDone }) {
  const { files, recipeCount, imageCount, notices } = result
  const isSplit = files.length > 1
  const byteCount = files.reduce((total, file) => total + file.byteCount, 0)
  return (
    <BackupLayout
      icon='export-variant'
      tint='green'
      title='Ready to share'
      message={
        isSplit
          ? `Your library needs ${files.length} files. Share each one, and check that all have arrived.`
          : "Pipkin can't see where the file goes, so check that it has arrived."
      }
      notices={notices}
      buttons={[
        <Button key='done' variant='secondary' title='Done' onPress={onDone} />,
        !isSplit && <Button key='share' title='Share again' icon='export-variant' onPress={() => onShare(files[0])} />,
      ]}
    >
      <FactPanel
        facts={[
          { label: recipeCount === 1 ? 'Recipe' : 'Recipes', value: recipeCount },
          { label: imageCount === 1 ? 'Photo' : 'Photos', value: imageCount },
          { label: 'Size', value: formatByteCount(byteCount) },
        ]}
      />
      {isSplit &&
        files.map((file, index) => (
          <ListRow
            key={file.name}
            icon='file-outline'
            title={`Share part ${index + 1}`}
            subtitle={file.name}
            trailing={<Icon name='export-variant' color='primary' />}
            hasDivider
            onPress={() => onShare(file)}
          />
        ))}
    </BackupLayout>
  )
}
