import { Image } from 'expo-image'
import { View } from 'react-native'

import { useStore } from '../../context/StoreContext'
import { createStyles } from '../../style/createStyles'
import { Icon } from '../core/Icon'

const PAGE_ASPECT_RATIO = 0.78

/** The first page of a photo job, or the downloaded photo of a web job. */
export function JobThumbnail({ job, height }) {
  const styles = useStyles()
  const { images } = useStore()
  const imageName = job.kind === 'photo' ? job.inputUri : job.imageUri
  return (
    <View aria-hidden style={[styles.frame, { height, width: Math.round(height * PAGE_ASPECT_RATIO) }]}>
      {images.hasImage(imageName) ? (
        <Image source={images.getThumbnailUri(imageName)} contentFit='cover' style={styles.image} />
      ) : (
        <Icon name={job.kind === 'photo' ? 'image-outline' : 'link-variant'} color='textMuted' />
      )}
    </View>
  )
}

const useStyles = createStyles(colors => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: 6,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  image: { width: '100%', height: '100%' },
}))
