import { View } from 'react-native'

import { Icon } from '../components/core/Icon'
import { Text } from '../components/core/Text'
import { Touchable } from '../components/core/Touchable'
import { createStyles } from '../style/createStyles'
import { PILL_RADIUS, RADIUS } from '../style/tokens'

const MAX_BADGE_COUNT = 99

export function TabButton({ label, icon, badgeCount, isSelected, onPress }) {
  const styles = useStyles()
  const color = isSelected ? 'primary' : 'textMuted'
  return (
    <Touchable
      role='tab'
      aria-selected={isSelected}
      aria-label={badgeCount > 0 ? `${label}, ${badgeCount} to buy` : label}
      style={[styles.tab, isSelected && styles.selected]}
      onPress={onPress}
    >
      <View style={styles.icon}>
        <Icon name={icon} size={24} color={color} />
        {badgeCount > 0 && (
          <View style={styles.badge}>
            <Text variant='labelBold' color='onPrimary' maxFontSizeMultiplier={1} numberOfLines={1}>
              {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
            </Text>
          </View>
        )}
      </View>
      <Text variant={isSelected ? 'labelBold' : 'label'} color={color} maxFontSizeMultiplier={1} numberOfLines={1}>
        {label}
      </Text>
    </Touchable>
  )
}

const useStyles = createStyles(colors => ({
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 1, borderRadius: RADIUS },
  selected: { backgroundColor: colors.surface },
  // In a column, Yoga would limit the absolute badge to the icon's width and truncate its count.
  icon: { flexDirection: 'row' },
  badge: {
    position: 'absolute',
    top: -4,
    left: 15,
    minWidth: 17,
    alignItems: 'center',
    paddingHorizontal: 4,
    borderRadius: PILL_RADIUS,
    backgroundColor: colors.primary,
  },
}))
