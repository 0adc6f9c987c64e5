import { ScrollView, StyleSheet } from 'react-native'

import { Button } from '../../components/core/Button'
import { EmptyState } from '../../components/core/EmptyState'
import { Screen } from '../../components/core/Screen'

const FAILURES = {
  unreadableDatabase: {
    title: "Couldn't open your recipes",
    message: 'Nothing has been changed or deleted. If the phone is full, free up some space and try again.',
  },
  newerDatabase: {
    title: 'Update Pipkin to continue',
    message: 'Your recipes were saved by a newer version of Pipkin. They are untouched and will open after the update.',
  },
  renderError: {
    title: 'Something went wrong',
    message: 'Your saved recipes are safe.',
  },
}

/** Replaces the whole app. `reason` is a key of FAILURES. */
export function FailureScreen({ reason, onRetry }) {
  return (
    <Screen>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState illustrationId='cooking-pot' tint='red' {...FAILURES[reason]}>
          <Button title='Try again' onPress={onRetry} />
        </EmptyState>
      </ScrollView>
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', paddingVertical: 48 },
})
