import { StyleSheet } from 'react-native'

import { Button } from './Button'
import { ButtonRow } from './ButtonRow'
import { Dialog } from './Dialog'

/** A Dialog with a cancel and a confirm button below its `children`. `onConfirm` decides whether to close it. */
export function ConfirmDialog({ confirmTitle, cancelTitle = 'Cancel', isDestructive, onConfirm, children, ...props }) {
  return (
    <Dialog {...props}>
      {children}
      <ButtonRow style={styles.buttons}>
        <Button variant='secondary' title={cancelTitle} onPress={props.onClose} />
        <Button variant={isDestructive ? 'danger' : 'primary'} title={confirmTitle} onPress={onConfirm} />
      </ButtonRow>
    </Dialog>
  )
}

const styles = StyleSheet.create({
  buttons: { marginTop: 8 },
})
