import { ScrollView } from 'react-native'
import { useKeyboardState } from 'react-native-keyboard-controller'
import { Modal, Portal } from 'react-native-paper'
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context'

import { useTheme } from '../../context/ThemeContext'
import { createStyles } from '../../style/createStyles'
import { SCREEN_MARGIN, SHEET_RADIUS } from '../../style/tokens'
import { useModal } from './ModalBackground'
import { Text } from './Text'

const MAX_CARD_WIDTH = 380

/**
 * A centred card that stays above the keyboard. Back and the backdrop call `onClose`. The state of a text input must
 * belong to a component among `children`: Portal passes props on one commit late, and until then a controlled native
 * input reverts the keystroke, which moves the cursor.
 */
export function Dialog({ isOpen, ...props }) {
  return isOpen ? <OpenDialog {...props} /> : null
}

function OpenDialog({ onClose, title, message, children }) {
  const styles = useStyles()
  useModal(true, onClose)
  const { colors } = useTheme()
  const frame = useSafeAreaFrame()
  const insets = useSafeAreaInsets()
  const keyboardHeight = useKeyboardState(state => (state.isVisible ? state.height : 0))
  // Modal already keeps clear of the bottom inset, which `keyboardHeight` includes.
  const keyboardOverlap = Math.max(keyboardHeight - insets.bottom, 0)
  // In points, because on iOS Modal puts `width` on an outer view and the maximum sizes on an inner one.
  const cardSize = {
    width: Math.min(frame.width - 2 * SCREEN_MARGIN, MAX_CARD_WIDTH),
    maxHeight: frame.height - insets.top - insets.bottom - keyboardOverlap - 2 * SCREEN_MARGIN,
  }
  return (
    <Portal>
      <Modal
        visible
        theme={{ colors: { backdrop: colors.scrim } }}
        onDismiss={onClose}
        overlayAccessibilityLabel='Close dialog'
        style={{ paddingBottom: keyboardOverlap }}
        contentContainerStyle={[styles.card, cardSize]}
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
  card: { alignSelf: 'center', borderRadius: SHEET_RADIUS, backgroundColor: colors.background },
  content: { gap: 12, padding: SCREEN_MARGIN },
}))
