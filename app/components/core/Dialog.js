import { ScrollView } from 'react-native'
import { useKeyboardState } from 'react-native-keyboard-controller'
import { Modal, Portal } from 'react-native-paper'

import { createStyles } from '../../style/createStyles'
import { SCREEN_MARGIN, SHEET_RADIUS } from '../../style/tokens'
import { useModal } from './ModalBackground'
import { Text } from './Text'

/** A centred card that stays above the keyboard. Back and the backdrop call `onClose`. */
export function Dialog({ isOpen, ...props }) {
  return isOpen ? <OpenDialog {...props} /> : null
}

function OpenDialog({ onClose, title, message, children }) {
  const styles = useStyles()
  useModal(true, onClose)
  const keyboardHeight = useKeyboardState(state => (state.isVisible ? state.height : 0))
  return (
    <Portal>
      <Modal
        visible
        onDismiss={onClose}
        overlayAccessibilityLabel='Close dialog'
        style={[styles.wrapper, { paddingBottom: keyboardHeight + SCREEN_MARGIN }]}
        contentContainerStyle={styles.card}
      >
        <ScrollView bounces={false} keyboardShouldPersistTaps='handled' contentContainerStyle={styles.content}>
          <Text variant='heading' role='heading'>
            {title}
          </Text>
          {message ? <Text color='textMuted'>{message}</Text> : null}
          {children}
        </ScrollView>
      </Modal>
    </Portal>
  )
}

const useStyles = createStyles(colors => ({
  wrapper: { padding: SCREEN_MARGIN },
  card: {
    width: '100%',
    maxWidth: 380,
    maxHeight: '100%',
    alignSelf: 'center',
    borderRadius: SHEET_RADIUS,
    backgroundColor: colors.background,
  },
  content: { gap: 12, padding: SCREEN_MARGIN },
}))
