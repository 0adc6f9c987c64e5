import { observer } from 'mobx-react-lite'
import { StyleSheet, View } from 'react-native'

import { Badge } from '../../components/core/Badge'
import { Illustration, useIllustrationTint } from '../../components/core/Illustration'
import { Text } from '../../components/core/Text'
import { useStore } from '../../context/StoreContext'
import { describeSeason } from '../../domain/home/ingredientSeason'
import { getIngredientIllustrationId } from '../../domain/recipeCover'
import { SCREEN_MARGIN } from '../../style/tokens'

const BADGE_ICONS = { inSeason: 'leaf', outOfSeason: 'leaf-off', allYear: 'autorenew' }

export const IngredientHero = observer(function IngredientHero({ ingredient }) {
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
        <Text variant='display' role='heading'>
          {ingredient.displayName}
        </Text>
      </View>
      <Illustration id={illustrationId} size={96} />
    </View>
  )
})

const styles = StyleSheet.create({
  hero: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingBottom: 24 },
  texts: { flex: 1, gap: 6 },
})
