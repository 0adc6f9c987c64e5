import { observer } from 'mobx-react-lite'
import { ScrollView, StyleSheet } from 'react-native'

import { EmptyState } from '../../components/core/EmptyState'
import { useStore } from '../../context/StoreContext'

export const FinishPage = observer(function FinishPage() {
  const hasTimers = useStore().timers.all.length > 0
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState
        illustrationId='cooking-pot'
        tint='green'
        title={hasTimers ? 'Nearly there' : 'Enjoy!'}
        message={hasTimers ? 'That was the last step. Timers stay on when you leave.' : 'That was the last step.'}
      />
    </ScrollView>
  )
})

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
})
