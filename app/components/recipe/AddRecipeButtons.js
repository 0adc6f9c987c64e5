import { StyleSheet, View } from 'react-native'

import { usePushScreen } from '../../hooks/usePushScreen'
import { Button } from '../core/Button'
import { ButtonRow } from '../core/ButtonRow'

/** The next action of a screen whose library is empty. */
export function AddRecipeButtons() {
  const pushScreen = usePushScreen()
  return (
    <View style={styles.buttons}>
      <Button title='Photo' icon='camera-outline' onPress={() => pushScreen('PhotoImport', { source: 'camera' })} />
      <ButtonRow>
        <Button
          variant='secondary'
          title='Web'
          icon='link-variant'
          style={styles.button}
          onPress={() => pushScreen('WebImport')}
        />
        <Button
          variant='secondary'
          title='Manual'
          icon='pencil-outline'
          style={styles.button}
          onPress={() => pushScreen('Editor', {})}
        />
      </ButtonRow>
    </View>
  )
}

const styles = StyleSheet.create({
  buttons: { gap: 10 },
  // Wider than either title, so that both buttons grow from the same width.
  button: { minWidth: 128 },
})
