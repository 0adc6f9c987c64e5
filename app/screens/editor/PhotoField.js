import { Image } from 'expo-image'
import { observer } from 'mobx-react-lite'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { Badge } from '../../components/core/Badge'
import { Icon } from '../../components/core/Icon'
import { Spinner } from '../../components/core/Spinner'
import { Text } from '../../components/core/Text'
import { Touchable } from '../../components/core/Touchable'
import { PhotoSourceSheet } from '../../components/recipe/PhotoSourceSheet'
import { useStore } from '../../context/StoreContext'
import { useAttemptWrite } from '../../hooks/useAttemptWrite'
import { createStyles } from '../../style/createStyles'
import { RADIUS } from '../../style/tokens'

export const PhotoField = observer(function PhotoField({ editor }) {
  const styles = useStyles()
  const { images, services } = useStore()
  const attemptWrite = useAttemptWrite()
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const { imageUri } = editor.form.fields
  const hasPhoto = images.hasImage(imageUri)

  const storePhoto = uri =>
    attemptWrite(() => editor.setPhoto(uri)).catch(() => services.showToast({ text: "Couldn't open that photo" }))

  const removeAction = {
    title: 'Remove photo',
    icon: 'trash-can-outline',
    isDestructive: true,
    onPress: () => editor.form.setField('imageUri', null),
  }

  return (
    <>
      <Touchable
        aria-label={hasPhoto ? 'Change photo' : 'Add a photo'}
        style={[styles.box, hasPhoto ? styles.filled : styles.empty]}
        onPress={() => setIsSheetOpen(true)}
      >
        {hasPhoto ? (
          <>
            <Image source={images.getUri(imageUri)} contentFit='cover' style={StyleSheet.absoluteFill} />
            <View style={styles.badge}>
              <Badge label='Change photo' icon='camera-outline' color='text' backgroundColor='background' />
            </View>
          </>
        ) : (
          <>
            <Icon name='camera-plus-outline' size={26} color='primary' />
            <Text variant='captionBold' color='primary'>
              Add a photo
            </Text>
          </>
        )}
        {editor.isStoringPhoto && <Spinner style={styles.spinner} />}
      </Touchable>
      <PhotoSourceSheet
        isOpen={isSheetOpen}
        title='Photo of the dish'
        extraActions={[hasPhoto && removeAction]}
        onPick={storePhoto}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  )
})

const useStyles = createStyles(colors => ({
  box: { alignItems: 'center', justifyContent: 'center', gap: 4, borderRadius: RADIUS, overflow: 'hidden' },
  empty: { minHeight: 96, borderWidth: 1.5, borderStyle: 'dashed', borderColor: colors.border },
  filled: { height: 180, backgroundColor: colors.surface },
  badge: { position: 'absolute', right: 10, bottom: 10 },
  spinner: { ...StyleSheet.absoluteFill, backgroundColor: colors.surface },
}))
