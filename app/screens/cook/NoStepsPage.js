import { useNavigation } from '@react-navigation/native'
import { ScrollView, StyleSheet } from 'react-native'

import { Button } from '../../components/core/Button'
import { EmptyState } from '../../components/core/EmptyState'

export function NoStepsPage({ recipeId }) {
  const navigation = useNavigation()
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState
        icon='format-list-numbered'
        title='No steps yet'
        message='Add the method to follow it here, or tick off the ingredients below.'
      >
        <Button title='Add steps' icon='pencil-outline' onPress={() => navigation.push('Editor', { recipeId })} />
      </EmptyState>
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
})
