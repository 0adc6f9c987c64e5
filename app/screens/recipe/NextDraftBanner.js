import { useNavigation, useNavigationState } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'
import { StyleSheet } from 'react-native'

import { ImportCard } from '../../components/import/ImportCard'
import { useStore } from '../../context/StoreContext'
import { getDraftTitle } from '../../domain/describeImports'

/** Offers the next ready draft in place of the current screen. */
export const NextDraftBanner = observer(function NextDraftBanner() {
  const navigation = useNavigation()
  const routes = useNavigationState(state => state.routes)
  // A share can start an import above an open Review, whose draft must not be opened twice.
  const jobs = useStore().imports.readyJobs.filter(job => !routes.some(route => route.params?.importJobId === job.id))
  if (jobs.length === 0) return null

  const [job] = jobs
  return (
    <ImportCard
      job={job}
      title={jobs.length === 1 ? 'Review next' : `Review next · ${jobs.length} left`}
      subtitle={getDraftTitle(job.draft)}
      style={styles.card}
      onPress={() => navigation.replace('Editor', { importJobId: job.id })}
    />
  )
})

const styles = StyleSheet.create({
  card: { marginTop: 8 },
})
