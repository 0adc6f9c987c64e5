import { observer } from 'mobx-react-lite'
import { useState } from 'react'
import { View } from 'react-native'
import { useKeyboardState } from 'react-native-keyboard-controller'

import { Icon } from '../components/core/Icon'
import { Touchable } from '../components/core/Touchable'
import { useStore } from '../context/StoreContext'
import { ADD_BUTTON_OVERHANG, TAB_BAR_HEIGHT, useTabBarOffset } from '../hooks/useTabBarInset'
import { createStyles } from '../style/createStyles'
import { MAX_CONTENT_WIDTH, PILL_RADIUS } from '../style/tokens'
import { AddSheet } from './AddSheet'
import { TabButton } from './TabButton'

const ADD_BUTTON_SIZE = 60
const TAB_ICONS = {
  Home: 'home-variant-outline',
  Search: 'magnify',
  Shopping: 'basket-outline',
  Settings: 'cog-outline',
}

export const TabBar = observer(function TabBar({ state, navigation }) {
  const styles = useStyles()
  const { shopping } = useStore()
  const bottom = useTabBarOffset()
  const isKeyboardVisible = useKeyboardState(keyboard => keyboard.isVisible)
  const [isAddSheetOpen, setIsAddSheetOpen] = useState(false)

  function selectTab(route) {
    // A focused tab's list listens for this event to scroll to its top.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true })
    navigation.navigate(route.name)
  }

  const tabs = state.routes.map((route, index) => (
    <TabButton
      key={route.key}
      label={route.name}
      icon={TAB_ICONS[route.name]}
      badgeCount={route.name === 'Shopping' ? shopping.uncheckedCount : 0}
      isSelected={index === state.index}
      onPress={() => selectTab(route)}
    />
  ))

  return (
    <>
      {!isKeyboardVisible && (
        // The container includes the Add button's overhang, because Android ignores touches outside a parent.
        <View style={[styles.container, { bottom }]}>
          <View role='tablist' style={styles.bar}>
            {tabs.slice(0, 2)}
            <View style={styles.addButtonGap} />
            {tabs.slice(2)}
          </View>
          <View style={styles.addButtonRing}>
            <Touchable aria-label='Add a recipe' style={styles.addButton} onPress={() => setIsAddSheetOpen(true)}>
              <Icon name='plus' size={30} color='onAccent' />
            </Touchable>
          </View>
        </View>
      )}
      <AddSheet isOpen={isAddSheetOpen} onClose={() => setIsAddSheetOpen(false)} />
    </>
  )
})

const useStyles = createStyles(colors => ({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
    paddingTop: ADD_BUTTON_OVERHANG,
    paddingHorizontal: '3.5%',
    pointerEvents: 'box-none',
  },
  bar: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH - 160,
    height: TAB_BAR_HEIGHT,
    flexDirection: 'row',
    padding: 5,
    borderRadius: 16,
    backgroundColor: colors.surfaceRaised,
    boxShadow: `0 4px 18px ${colors.shadow}`,
  },
  addButtonGap: { width: '15%' },
  addButtonRing: {
    position: 'absolute',
    top: 0,
    width: ADD_BUTTON_SIZE,
    height: ADD_BUTTON_SIZE,
    padding: 4,
    borderRadius: PILL_RADIUS,
    backgroundColor: colors.surfaceRaised,
  },
  addButton: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: PILL_RADIUS,
    backgroundColor: colors.accent,
  },
}))
