import { StyleSheet, View } from 'react-native'

import { useTheme } from '../../context/ThemeContext'
import { PILL_RADIUS, SCREEN_MARGIN } from '../../style/tokens'
import { Icon } from './Icon'
import { Illustration } from './Illustration'
import { Text } from './Text'

/** An empty or error state: a drawing (`illustrationId` or `icon`), a sentence, and the next action as `children`. */
export function EmptyState({ illustrationId, icon, tint = 'yellow', title, message, style, children }) {
  const { background, foreground } = useTheme().colors.tints[tint]
  return (
    <View style={[styles.container, style]}>
      <View style={[styles.circle, { backgroundColor: background }]}>
        {illustrationId ? (
          <Illustration id={illustrationId} size={60} color={foreground} />
        ) : (
          <Icon name={icon} size={48} style={{ color: foreground }} />
        )}
      </View>
      {title && (
        <Text variant='heading' role='heading' style={styles.text}>
          {title}
        </Text>
      )}
      {message && (
        <Text color={title ? 'textMuted' : 'text'} style={styles.text}>
          {message}
        </Text>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  )
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 32 },
  circle: {
    width: 112,
    height: 112,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: 12,
    borderRadius: PILL_RADIUS,
  },
  text: { maxWidth: 320, textAlign: 'center' },
  actions: { width: '100%', maxWidth: 320, gap: 10, marginTop: 16 },
})
