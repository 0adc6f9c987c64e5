import { Button } from '../../components/core/Button'
import { InfoCard } from '../../components/core/InfoCard'
import { BackupLayout } from './BackupLayout'

const EXPORT_ITEMS = [
  {
    icon: 'book-open-page-variant-outline',
    title: 'Everything in one file',
    text: 'Recipes, photos, source pages, categories, ingredients, your shopping list and settings.',
  },
  {
    icon: 'cloud-upload-outline',
    title: 'Keep it off this phone',
    text: 'Save it to a cloud drive or send it to a computer. Anyone who has the file can read it.',
  },
]

const IMPORT_ITEMS = [
  { icon: 'pot-steam-outline', title: 'Pipkin', text: 'Choose the backup file that you exported.' },
  {
    icon: 'chili-mild',
    title: 'Paprika',
    text: 'Export your recipes in Paprika Recipe Format, then choose the .paprikarecipes file.',
  },
  { icon: 'food-apple-outline', title: 'Mela', text: 'Export your recipes, then choose the .melarecipes file.' },
]

export function ExportIntroduction({ isBusy, onStart }) {
  return (
    <BackupLayout
      illustrationId='mason-jar'
      tint='green'
      title='Keep your recipes safe'
      message='They live only on this phone. A backup brings them to your next one.'
      buttons={<Button title='Create backup' icon='export-variant' isBusy={isBusy} onPress={onStart} />}
    >
      <InfoCard items={EXPORT_ITEMS} />
    </BackupLayout>
  )
}

export function ImportIntroduction({ isBusy, onStart }) {
  return (
    <BackupLayout
      illustrationId='basket'
      tint='yellow'
      title='Bring your recipes in'
      message='Nothing is deleted. If a backup has a recipe that you have too, the newer one stays.'
      buttons={<Button title='Choose a file' icon='file-search-outline' isBusy={isBusy} onPress={onStart} />}
    >
      <InfoCard items={IMPORT_ITEMS} />
    </BackupLayout>
  )
}
