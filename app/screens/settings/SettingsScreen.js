import { observer } from 'mobx-react-lite'
import { ScrollView, StyleSheet, View } from 'react-native'

import { Icon } from '../../components/core/Icon'
import { TabScreen, TabTitle } from '../../components/core/TabScreen'
import { Text } from '../../components/core/Text'
import { useStore } from '../../context/StoreContext'
import { useTabBarInset } from '../../hooks/useTabBarInset'
import { SCREEN_MARGIN } from '../../style/tokens'
import { PreferenceRow } from './PreferenceRow'
import { SettingsGroup, SettingsRow } from './SettingsGroup'

export const SettingsScreen = observer(function SettingsScreen({ navigation }) {
  const { categories, ingredients } = useStore()
  const paddingBottom = useTabBarInset()

  return (
    <TabScreen>
      <ScrollView contentContainerStyle={{ paddingBottom }}>
        <TabTitle title='Settings' />
        <SettingsGroup title='Kitchen'>
          <PreferenceRow name='unitSystem' />
          <PreferenceRow name='hemisphere' />
          <SettingsRow
            icon='tag-outline'
            title='Categories'
            value={categories.all.length}
            onPress={() => navigation.navigate('Categories')}
          />
          <SettingsRow
            icon='carrot'
            title='Ingredients'
            value={ingredients.byId.size.toLocaleString('en-US')}
            onPress={() => navigation.navigate('IngredientList')}
          />
        </SettingsGroup>
        <SettingsGroup title='Your recipes'>
          <SettingsRow
            icon='export-variant'
            title='Export a backup'
            onPress={() => navigation.navigate('Backup', { operation: 'export' })}
          />
          <SettingsRow
            icon='tray-arrow-down'
            title='Import a backup'
            subtitle='From Pipkin, Paprika or Mela'
            onPress={() => navigation.navigate('Backup', { operation: 'import' })}
          />
        </SettingsGroup>
        <SettingsGroup title='App'>
          <PreferenceRow name='appearance' />
          <SettingsRow icon='information-outline' title='About Pipkin' onPress={() => navigation.navigate('About')} />
        </SettingsGroup>
        <View style={styles.privacyNote}>
          <Icon name='shield-lock-outline' size={16} color='textMuted' />
          <Text variant='caption' color='textMuted' style={styles.privacyText}>
            No account. No tracking. Works offline.
          </Text>
        </View>
      </ScrollView>
    </TabScreen>
  )
})

const styles = StyleSheet.create({
  privacyNote: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    marginTop: 10,
    marginHorizontal: SCREEN_MARGIN,
  },
  privacyText: { flexShrink: 1 },
})
