import { observer } from 'mobx-react-lite'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { Badge } from '../../components/core/Badge'
import { Illustration, useIllustrationTint } from '../../components/core/Illustration'
import { Text } from '../../components/core/Text'
import { useStore } from '../../context/StoreContext'
import { describeSeason } from '../../domain/home/ingredientSeason'
import { getIngredientIllustrationId } from '../../domain/recipeCover'
import { SCREEN_MARGIN } from '../../style/tokens'

const MAX_DISPLAY_NAME_LENGTH = 12
// With larger text, the name needs the whole width.
const MAX_ILLUSTRATED_FONT_SCALE = 1.25
const BADGE_ICONS = { inSeason: 'leaf', outOfSeason: 'leaf-off', allYear: 'autorenew' }

export const IngredientHero = observer(function IngredientHero({ ingredient }) {
  const { fontScale } = useWindowDimensions()
  const illustrationId = getIngredientIllustrationId(ingredient)
  const { background } = useIllustrationTint(illustrationId)
  const { status, period } = describeSeason(useStore().home.getCalendar(ingredient))

  return (
    <View style={[styles.hero, { backgroundColor: background }]}>
      <View style={styles.texts}>
        <Badge
          label={status === 'allYear' ? 'All year' : `In season ${period}`}
          icon={BADGE_ICONS[status]}
          color={status === 'inSeason' ? 'success' : 'textMuted'}
          backgroundColor='background'
        />
        <Text variant={ingredient.displayName.length > MAX_DISPLAY_NAME_LENGTH ? 'title' : 'display'} role='heading'>
          {ingredient.displayName}
        </Text>
      </View>
      {fontScale <= MAX_ILLUSTRATED_FONT_SCALE && <Illustration id={illustrationId} size={96} />}
    </View>
  )
})

const styles = StyleSheet.create({
  hero: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingBottom: 24 },
  texts: { flex: 1, gap: 6 },
})
