import { useNavigation } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'
import { View } from 'react-native'

import { FactPanel } from '../../components/core/FactPanel'
import { Icon } from '../../components/core/Icon'
import { ListRow } from '../../components/core/ListRow'
import { SectionHeader } from '../../components/core/SectionHeader'
import { Text } from '../../components/core/Text'
import { useStore } from '../../context/StoreContext'
import { formatCount } from '../../domain/formatCount'
import { findLink, getLinkHost } from '../../domain/links'
import { addTemperatureEquivalents } from '../../domain/quantities/temperatures'
import { useOpenLink } from '../../hooks/useOpenLink'
import { createStyles } from '../../style/createStyles'
import { RADIUS } from '../../style/tokens'

const NUTRIENTS = [
  { key: 'kcal', label: 'Energy', unit: 'kcal', decimalCount: 0 },
  { key: 'proteinG', label: 'Protein', unit: 'g' },
  { key: 'carbsG', label: 'Carbs', unit: 'g' },
  { key: 'fatG', label: 'Fat', unit: 'g' },
]

export const StepSection = observer(function StepSection({ steps }) {
  const styles = useStyles()
  const { unitSystem } = useStore().settings.values
  if (steps.length === 0) return null
  return (
    <View>
      <SectionHeader title='Method' />
      {steps.map((step, index) => (
        <View key={index} style={styles.step}>
          <Text variant='heading' color='primary' aria-label={`Step ${index + 1}`} style={styles.stepNumber}>
            {index + 1}
          </Text>
          <Text selectable style={styles.stepText}>
            {addTemperatureEquivalents(step.text, unitSystem)}
          </Text>
        </View>
      ))}
    </View>
  )
})

export function NutritionSection({ nutrition }) {
  const facts = NUTRIENTS.filter(({ key }) => nutrition[key] !== null).map(
    ({ key, label, unit, decimalCount = 1 }) => ({
      label,
      value: `${Number(nutrition[key].toFixed(decimalCount))} ${unit}`,
    }),
  )
  if (facts.length === 0) return null
  return (
    <View>
      <SectionHeader title='Nutrition'>
        <Text variant='caption' color='textMuted'>
          Per serving
        </Text>
      </SectionHeader>
      <FactPanel facts={facts} />
    </View>
  )
}

export function NotesSection({ notes }) {
  const styles = useStyles()
  if (!notes) return null
  return (
    <View>
      <SectionHeader title='Notes' />
      <View style={styles.notes}>
        <Text selectable>{notes}</Text>
      </View>
    </View>
  )
}

export function SourceSection({ recipe }) {
  const navigation = useNavigation()
  const { images } = useStore()
  const openLink = useOpenLink()
  // A restored backup can hold any text here, so only a web link becomes a button.
  const link = findLink(recipe.sourceUrl ?? '')
  const pageUris = recipe.sourceImageUris.filter(name => images.hasImage(name))
  if (!link && pageUris.length === 0) return null

  return (
    <View>
      <SectionHeader title='Source' />
      {link && (
        <ListRow
          role='link'
          icon='link-variant'
          title={getLinkHost(link)}
          trailing={<Icon name='open-in-new' size={18} color='textMuted' />}
          onPress={() => openLink(link)}
        />
      )}
      {pageUris.length > 0 && (
        <ListRow
          icon='book-open-page-variant-outline'
          title='See the original'
          value={formatCount(pageUris.length, 'page')}
          trailing={<Icon name='chevron-right' color='textMuted' />}
          onPress={() => navigation.navigate('SourcePages', { pageUris })}
        />
      )}
    </View>
  )
}

const useStyles = createStyles(colors => ({
  step: { flexDirection: 'row', gap: 8, paddingVertical: 7 },
  stepNumber: { minWidth: 24, marginTop: -4 },
  stepText: { flex: 1, lineHeight: 24 },
  notes: { padding: 14, borderRadius: RADIUS, backgroundColor: colors.surface },
}))
