import { useNavigation } from '@react-navigation/native'
import { StyleSheet, View } from 'react-native'

import { Button } from '../../components/core/Button'
import { SCREEN_MARGIN } from '../../style/tokens'

/** The page after the last of `stepCount` steps is the finish page. */
export function StepButtons({ pageIndex, stepCount, onSelectPage }) {
  const navigation = useNavigation()
  const isLastStep = pageIndex === stepCount - 1

  return (
    <View style={styles.row}>
      <Button
        variant='secondary'
        title='Previous'
        icon='chevron-left'
        disabled={pageIndex === 0}
        style={styles.button}
        onPress={() => onSelectPage(pageIndex - 1)}
      />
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
  // The halves are equal, unless large text makes a title wider than its half.
  button: { flexGrow: 1, flexShrink: 1, minWidth: '38%', minHeight: 56, gap: 4, paddingHorizontal: 6 },
})
