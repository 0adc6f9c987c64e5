import { useNavigation } from '@react-navigation/native'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { createStyles } from '../../style/createStyles'
import { IconButton } from './IconButton'
import { Text } from './Text'

/** The bar of a stacked screen. `isClosable` shows a cross instead of the arrow; `children` are its actions. */
export function ScreenHeader({ title, isClosable = false, children }) {
  const styles = useStyles()
  const navigation = useNavigation()
  const insets = useSafeAreaInsets()
  return (
    <View style={[styles.header, { paddingTop: insets.top + 6 }]}>
      <IconButton
        icon={isClosable ? 'close' : 'arrow-left'}
        label={isClosable ? 'Close' : 'Back'}
        onPress={() => navigation.goBack()}
      />
      <Text variant='heading' role='heading' numberOfLines={1} style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  )
}

const useStyles = createStyles(colors => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 8,
    paddingBottom: 6,
    backgroundColor: colors.surface,
  },
  title: { flex: 1, marginLeft: 8 },
}))
