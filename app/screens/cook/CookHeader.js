import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { ConfirmDialog } from '../../components/core/ConfirmDialog'
import { IconButton } from '../../components/core/IconButton'
import { Text } from '../../components/core/Text'
import { MIN_TOUCH_SIZE, SCREEN_MARGIN } from '../../style/tokens'

export function CookHeader({ title, canRestart, onRestart }) {
  const navigation = useNavigation()
  const insets = useSafeAreaInsets()
  const [isDialogOpen, setIsDialogOpen] = useState(false)

  function confirmRestart() {
    setIsDialogOpen(false)
    onRestart()
  }

  return (
    <View style={[styles.header, { paddingTop: insets.top + 6 }]}>
      <IconButton icon='close' label='Close Cook mode' backgroundColor='surface' onPress={() => navigation.goBack()} />
      <Text
        variant='rowTitle'
        color='textMuted'
        role='heading'
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
        style={styles.title}
      >
        {title}
      </Text>
      <View style={styles.action}>
        {canRestart && (
          <IconButton icon='restart' label='Start again' color='textMuted' onPress={() => setIsDialogOpen(true)} />
        )}
      </View>
      <ConfirmDialog
        isOpen={isDialogOpen}
        title='Start again?'
        message='This goes back to step 1 and unticks the ingredients. Timers keep running.'
        confirmTitle='Back to step 1'
        onConfirm={confirmRestart}
        onClose={() => setIsDialogOpen(false)}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingBottom: 12 },
  title: { flex: 1, textAlign: 'center' },
  action: { width: MIN_TOUCH_SIZE },
})
