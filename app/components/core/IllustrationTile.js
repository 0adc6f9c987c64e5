import { StyleSheet, View } from 'react-native'

import { RADIUS } from '../../style/tokens'
import { Illustration, useIllustrationTint } from './Illustration'

/** A drawing on a square of its tint, at the start of a row. */
export function IllustrationTile({ id }) {
  const { background } = useIllustrationTint(id)

  return (
    <View style={[styles.tile, { backgroundColor: background }]}>
      <Illustration id={id} size={26} />
    </View>
  )
}

const styles = StyleSheet.create({
  tile: { width: 44, height: 44, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS },
})
