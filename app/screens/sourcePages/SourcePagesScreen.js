import { useRef, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { EmptyState } from '../../components/core/EmptyState'
import { IconButton } from '../../components/core/IconButton'
import { Screen } from '../../components/core/Screen'
import { ScreenHeader } from '../../components/core/ScreenHeader'
import { Text } from '../../components/core/Text'
import { useStore } from '../../context/StoreContext'
import { MIN_TOUCH_SIZE, SCREEN_MARGIN } from '../../style/tokens'
import { ZoomableImage } from './ZoomableImage'

/** Shows the photographed pages whose stored names are in the route param `pageUris`. */
export function SourcePagesScreen({ route }) {
  const { pageUris } = route.params
  const { images } = useStore()
  const insets = useSafeAreaInsets()
  const imageRef = useRef(null)
  const [pageIndex, setPageIndex] = useState(0)
  const pageUri = pageUris[pageIndex]
  const hasImage = images.hasImage(pageUri)
  const hasSeveralPages = pageUris.length > 1

  const renderPageButton = (icon, label, targetIndex) =>
    hasSeveralPages && (
      <IconButton
        icon={icon}
        label={label}
        backgroundColor='surface'
        disabled={!pageUris[targetIndex]}
        onPress={() => setPageIndex(targetIndex)}
      />
    )

  return (
    <Screen>
      <ScreenHeader
        title={hasSeveralPages ? `Page ${pageIndex + 1} of ${pageUris.length}` : 'Original page'}
        isClosable
      >
        {hasImage && (
          <IconButton
            icon='magnify-plus-outline'
            label='Zoom in or out'
            onPress={() => imageRef.current.toggleZoom()}
          />
        )}
      </ScreenHeader>
      {hasImage ? (
        <ZoomableImage
          key={pageUri}
          ref={imageRef}
          uri={images.getUri(pageUri)}
          label={`Photo of page ${pageIndex + 1}`}
        />
      ) : (
        <EmptyState icon='image-off-outline' message='This photo is no longer on this phone.' style={styles.missing} />
      )}
      <View style={[styles.footer, { marginBottom: insets.bottom }]}>
        {renderPageButton('chevron-left', 'Previous page', pageIndex - 1)}
        <Text variant='caption' color='textMuted' style={styles.hint}>
          {hasImage && 'Pinch or double-tap to zoom'}
        </Text>
        {renderPageButton('chevron-right', 'Next page', pageIndex + 1)}
      </View>
    </Screen>
  )
}

const styles = StyleSheet.create({
  missing: { flex: 1, justifyContent: 'center' },
  footer: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingVertical: 12,
    paddingHorizontal: SCREEN_MARGIN,
  },
  hint: { flex: 1, textAlign: 'center' },
})
