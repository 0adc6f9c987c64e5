import { useNavigation } from '@react-navigation/native'
import { View } from 'react-native'

import { Button } from '../components/core/Button'
import { Icon } from '../components/core/Icon'
import { Sheet } from '../components/core/Sheet'
import { Text } from '../components/core/Text'
import { Touchable } from '../components/core/Touchable'
import { MAX_BATCH_PHOTO_COUNT } from '../domain/limits'
import { createStyles } from '../style/createStyles'
import { RADIUS } from '../style/tokens'

// Above this scale a one-word title breaks inside its tile on a narrow phone.
const MAX_TITLE_FONT_SCALE = 1.7

const TILES = [
  {
    title: 'Photo',
    hint: 'Snap a printed page',
    icon: 'camera-outline',
    route: 'PhotoImport',
    params: { source: 'camera' },
  },
  {
    title: 'Photos',
    hint: `Up to ${MAX_BATCH_PHOTO_COUNT} at once`,
    icon: 'image-multiple-outline',
    route: 'PhotoImport',
    params: { source: 'gallery' },
  },
  { title: 'Web URL', hint: 'From a recipe site', icon: 'link-variant', route: 'WebImport' },
  { title: 'Manual', hint: 'Type it yourself', icon: 'pencil-outline', route: 'Editor' },
]

export function AddSheet({ isOpen, onClose }) {
  const styles = useStyles()
  const navigation = useNavigation()

  function openRoute(route, params) {
    onClose()
    navigation.navigate(route, params)
  }

  return (
    <Sheet isOpen={isOpen} title='Add a recipe' onClose={onClose}>
      <View style={styles.tiles}>
        {TILES.map(({ title, hint, icon, route, params }) => (
          <Touchable
            key={title}
            aria-label={title}
            accessibilityHint={hint}
            style={styles.tile}
            onPress={() => openRoute(route, params)}
          >
            <Icon name={icon} size={28} color='primary' style={styles.icon} />
            <Text variant='bodyBold' maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}>
              {title}
            </Text>
            <Text variant='caption' color='textMuted'>
              {hint}
            </Text>
          </Touchable>
        ))}
      </View>
      <Button
        variant='text'
        icon='clipboard-outline'
        title='Paste recipe text'
        onPress={() => openRoute('PasteText')}
      />
    </Sheet>
  )
}

const useStyles = createStyles(colors => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 12, marginTop: 4, marginBottom: 8 },
  tile: { flexBasis: '40%', flexGrow: 1, padding: 16, borderRadius: RADIUS, backgroundColor: colors.surface },
  icon: { marginBottom: 8 },
}))
