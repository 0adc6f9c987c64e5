import { useNavigation } from '@react-navigation/native'
import { StyleSheet, View } from 'react-native'

import { Button } from '../core/Button'
import { EmptyState } from '../core/EmptyState'
import { Screen } from '../core/Screen'
import { Spinner } from '../core/Spinner'

/** The screen for the 'loading' and 'failed' states of `useRecipe`. */
export function RecipeUnavailable({ status }) {
  const navigation = useNavigation()
  return (
    <Screen>
      <View style={styles.content}>
        {status === 'loading' ? (
          <Spinner aria-label='Opening the recipe' />
        ) : (
          <EmptyState
            illustrationId='cooking-pot'
            tint='red'
            title="Couldn't open this recipe"
            message='It may have been deleted.'
          >
            <Button title='Go back' onPress={() => navigation.goBack()} />
          </EmptyState>
        )}
      </View>
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { flex: 1, justifyContent: 'center' },
})
