import { ScrollView, StyleSheet } from 'react-native'

import { Button } from '../../components/core/Button'
import { EmptyState } from '../../components/core/EmptyState'
import { usePushScreen } from '../../hooks/usePushScreen'

export function NoStepsPage({ recipeId }) {
  const pushScreen = usePushScreen()
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState
        icon='format-list-numbered'
        title='No steps yet'
        message='Add the method to follow it here, or tick off the ingredients below.'
      >
        <Button title='Add steps' icon='pencil-outline' onPress={() => pushScreen('Editor', { recipeId })} />
      </EmptyState>
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
})
