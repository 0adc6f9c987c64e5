import { StyleSheet } from 'react-native'

import { Button } from './Button'
import { ButtonRow } from './ButtonRow'

/** The cancel and confirm buttons at the end of a Dialog. */
export function ConfirmButtons({ confirmTitle = 'Save', cancelTitle = 'Cancel', isDestructive, onConfirm, onCancel }) {
  return (
    <ButtonRow style={styles.buttons}>
      <Button variant='secondary' title={cancelTitle} onPress={onCancel} />
      <Button variant={isDestructive ? 'danger' : 'primary'} title={confirmTitle} onPress={onConfirm} />
    </ButtonRow>
  )
}

const styles = StyleSheet.create({
  buttons: { marginTop: 8 },
})
