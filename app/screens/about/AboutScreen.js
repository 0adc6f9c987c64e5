import { Image } from 'expo-image'
import { ScrollView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import appIcon from '../../../assets/icon.png'
import { Icon } from '../../components/core/Icon'
import { InfoCard } from '../../components/core/InfoCard'
import { ListRow } from '../../components/core/ListRow'
import { Screen } from '../../components/core/Screen'
import { ScreenHeader } from '../../components/core/ScreenHeader'
import { SectionHeader } from '../../components/core/SectionHeader'
import { Text } from '../../components/core/Text'
import { useServices } from '../../context/StoreContext'
import { useOpenLink } from '../../hooks/useOpenLink'
import { SCREEN_MARGIN, SHEET_RADIUS } from '../../style/tokens'
import { CREDITS, PRIVACY_ITEMS, WEB_REQUEST_ITEMS, WEB_REQUEST_NOTE } from './aboutContent'

export function AboutScreen() {
  const insets = useSafeAreaInsets()
  const { device } = useServices()
  const openLink = useOpenLink()

  return (
    <Screen>
      <ScreenHeader title='About' />
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SCREEN_MARGIN }]}>
        <View style={styles.identity}>
          <Image source={appIcon} aria-hidden style={styles.appIcon} />
          <Text variant='title' role='heading'>
            Pipkin
          </Text>
          <Text variant='caption' color='textMuted'>{`Version ${device.appVersion}`}</Text>
        </View>
        <InfoCard items={PRIVACY_ITEMS} />

        <View style={styles.section}>
          <SectionHeader title='What web import requests' />
          <Text color='textMuted'>At most two things for each link you import.</Text>
          <InfoCard items={WEB_REQUEST_ITEMS} style={styles.requests} />
          <Text variant='caption' color='textMuted'>
            {WEB_REQUEST_NOTE}
          </Text>
        </View>

        <View style={styles.section}>
          <SectionHeader title='Credits' />
          {CREDITS.map(({ url, ...texts }, index) => (
            <ListRow
              key={url}
              {...texts}
              role='link'
              hasDivider={index < CREDITS.length - 1}
              trailing={<Icon name='open-in-new' size={18} color='textMuted' />}
              onPress={() => openLink(url)}
            />
          ))}
        </View>
      </ScrollView>
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN },
  identity: { alignItems: 'center', paddingTop: 28, paddingBottom: 24 },
  appIcon: { width: 88, height: 88, marginBottom: 12, borderRadius: SHEET_RADIUS },
  section: { marginTop: 20 },
  requests: { marginVertical: 12 },
})
