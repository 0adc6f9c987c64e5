import { useNavigation } from '@react-navigation/native'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { Button } from '../../components/core/Button'
import { IconButton } from '../../components/core/IconButton'
import { RADIUS, SCREEN_MARGIN } from '../../style/tokens'

// At the default text size, the word "Previous" fits half of a window this wide.
const MIN_WIDTH_FOR_TITLE = 280
const BUTTON_HEIGHT = 56

/** The page after the last of `stepCount` steps is the finish page. */
export function StepButtons({ pageIndex, stepCount, onSelectPage }) {
  const navigation = useNavigation()
  const { width, fontScale } = useWindowDimensions()
  const isLastStep = pageIndex === stepCount - 1
  const previousProps = { icon: 'chevron-left', disabled: pageIndex === 0, onPress: () => onSelectPage(pageIndex - 1) }

  return (
    <View style={styles.row}>
      {width / fontScale >= MIN_WIDTH_FOR_TITLE ? (
        <Button variant='secondary' title='Previous' style={styles.button} {...previousProps} />
      ) : (
        <IconButton label='Previous' backgroundColor='surface' size={32} style={styles.iconButton} {...previousProps} />
      )}
      {pageIndex === stepCount ? (
        <Button title='Done' style={styles.button} onPress={() => navigation.goBack()} />
      ) : (
        <Button
          title={isLastStep ? 'Finish' : 'Next'}
          trailingIcon={isLastStep ? 'check' : 'chevron-right'}
          style={styles.button}
          onPress={() => onSelectPage(pageIndex + 1)}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 10, paddingTop: 10, paddingBottom: 14, paddingHorizontal: SCREEN_MARGIN },
  button: { flex: 1, minHeight: BUTTON_HEIGHT, paddingHorizontal: 6 },
  iconButton: { width: 80, height: BUTTON_HEIGHT, borderRadius: RADIUS },
})
