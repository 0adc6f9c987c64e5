import { observer } from 'mobx-react-lite'
import { StyleSheet, View } from 'react-native'

import { FactPanel } from '../../components/core/FactPanel'
import { IconButton } from '../../components/core/IconButton'
import { Text } from '../../components/core/Text'
import { SeasonBadge } from '../../components/recipe/SeasonBadge'
import { useStore } from '../../context/StoreContext'
import { formatMinutes, getTotalMinutes } from '../../domain/recipeTime'
import { useAttemptWrite } from '../../hooks/useAttemptWrite'
import { Description } from './Description'

const MAX_FACT_COUNT = 4

/** A single time shows as the total alone. Energy fills a free column; the nutrition panel always has it. */
function getFacts(recipe) {
  const parts = Object.entries({ Prep: recipe.prepMin, Cook: recipe.cookMin, Rest: recipe.restMin }).filter(
    ([, minutes]) => minutes > 0,
  )
  const times = [...(parts.length > 1 ? parts : []), ['Total', getTotalMinutes(recipe)]]
  const facts = times
    .filter(([, minutes]) => minutes !== null)
    .map(([label, minutes]) => ({ label, value: formatMinutes(minutes) }))

  const { kcal } = recipe.nutrition
  if (kcal !== null && facts.length < MAX_FACT_COUNT) facts.push({ label: 'kcal', value: String(Math.round(kcal)) })
  return facts
}

export const RecipeIntroduction = observer(function RecipeIntroduction({ summary }) {
  const { categories, recipes, services } = useStore()
  const attemptWrite = useAttemptWrite()
  const { isFavorite } = summary

  function toggleFavorite() {
    services.haptics.playSelection()
    attemptWrite(() => recipes.setFavorite(summary.id, !isFavorite))
  }

  return (
    <View>
      <View style={styles.topLine}>
        <View style={styles.labels}>
          <SeasonBadge status={recipes.getSeason(summary).status} />
          <Text variant='overline' color='textMuted'>
            {categories.getById(summary.categoryId)?.name}
          </Text>
        </View>
        <IconButton
          role='checkbox'
          aria-checked={isFavorite}
          label='Favourite'
          icon={isFavorite ? 'heart' : 'heart-outline'}
          color={isFavorite ? 'accent' : 'textMuted'}
          onPress={toggleFavorite}
        />
      </View>
      <Text variant='title' role='heading'>
        {summary.title}
      </Text>
      {summary.description ? <Description text={summary.description} /> : null}
      <FactPanel facts={getFacts(summary)} style={styles.facts} />
    </View>
  )
})

const styles = StyleSheet.create({
  topLine: { flexDirection: 'row', alignItems: 'center', marginRight: -10 },
  labels: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
  facts: { marginTop: 14 },
})
