import { useNavigation } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'
import { StyleSheet } from 'react-native'

import { ImportCard } from '../../components/import/ImportCard'
import { useStore } from '../../context/StoreContext'
import { formatFailedCount, formatReadingProgress, formatReadyCount, getDraftTitle } from '../../domain/describeImports'
import { SCREEN_MARGIN } from '../../style/tokens'

function describeQueue({ photos: { progress }, queuedJobs, readyJobs, failedJobs }) {
  if (progress) {
    return {
      job: queuedJobs.find(job => job.state === 'processing') ?? queuedJobs.at(-1),
      title: formatReadingProgress(progress),
      subtitle: readyJobs.length > 0 ? formatReadyCount(readyJobs.length) : 'On this phone',
      isBusy: true,
    }
  }
  if (readyJobs.length > 0) {
    const titles = readyJobs.map(job => getDraftTitle(job.draft)).join(', ')
    const subtitle = failedJobs.length > 0 ? formatFailedCount(failedJobs.length) : titles
    return { job: readyJobs[0], title: formatReadyCount(readyJobs.length), subtitle }
  }
  if (failedJobs.length === 0) return null
  return { job: failedJobs[0], title: formatFailedCount(failedJobs.length), subtitle: 'Retry or discard' }
}

export const ImportBanner = observer(function ImportBanner() {
  const navigation = useNavigation()
  const cardProps = describeQueue(useStore().imports)
  return (
    cardProps && <ImportCard {...cardProps} style={styles.card} onPress={() => navigation.navigate('PhotoImport')} />
  )
})

const styles = StyleSheet.create({
  card: { marginHorizontal: SCREEN_MARGIN, marginTop: 4, marginBottom: 12 },
})
