import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { GroupTitle } from '../../components/core/GroupTitle'
import { Text } from '../../components/core/Text'
import { AddRecipeButtons } from '../../components/recipe/AddRecipeButtons'
import { IllustratedCover } from '../../components/recipe/IllustratedCover'
import { RADIUS, SCREEN_MARGIN } from '../../style/tokens'
import { SeasonalProduceChips } from './SeasonalProduceChips'

const ACCENT_IDS = ['leek', 'pear']
const MIN_TALL_WINDOW_HEIGHT = 740

export function EmptyLibrary() {
  // The shorter cover keeps the buttons above the tab bar on a small phone.
  const coverHeight = useWindowDimensions().height >= MIN_TALL_WINDOW_HEIGHT ? 210 : 112
  return (
    <>
      <View style={styles.content}>
        <IllustratedCover mainId='cooking-pot' accentIds={ACCENT_IDS} height={coverHeight} style={styles.cover} />
        <View style={styles.texts}>
          <Text variant='title' role='heading' style={styles.text}>
            Add your first recipe
          </Text>
          <Text color='textMuted' style={styles.text}>
            {'From a cookbook, a website or memory.\nEverything stays on this phone.'}
          </Text>
        </View>
        <AddRecipeButtons />
      </View>
      <GroupTitle style={styles.produceTitle}>In season now</GroupTitle>
      <SeasonalProduceChips />
    </>
  )
}

const styles = StyleSheet.create({
  content: { gap: 20, paddingTop: 8, paddingHorizontal: SCREEN_MARGIN },
  cover: { borderRadius: RADIUS },
  texts: { gap: 4 },
  text: { textAlign: 'center' },
  produceTitle: { marginTop: 24, marginBottom: 4, marginHorizontal: SCREEN_MARGIN },
})
