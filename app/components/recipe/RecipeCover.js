import { Image } from 'expo-image'
import { observer } from 'mobx-react-lite'

import { useStore } from '../../context/StoreContext'
import { useTheme } from '../../context/ThemeContext'
import { IllustratedCover } from './IllustratedCover'

const MAX_THUMBNAIL_HEIGHT = 120

/** The recipe's photo, or its illustrated cover. `style` sets the width and the corners. */
export const RecipeCover = observer(function RecipeCover({ summary, height, insets, style }) {
  const { images, recipes } = useStore()
  const { colors } = useTheme()
  const { imageUri } = summary

  if (!images.hasImage(imageUri)) {
    return <IllustratedCover {...recipes.getCover(summary)} height={height} insets={insets} style={style} />
  }
  return (
    <Image
      source={height > MAX_THUMBNAIL_HEIGHT ? images.getUri(imageUri) : images.getThumbnailUri(imageUri)}
      recyclingKey={imageUri}
      contentFit='cover'
      testID='recipe-photo'
      style={[{ height, backgroundColor: colors.surface }, style]}
    />
  )
})
