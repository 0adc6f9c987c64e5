import { observer } from 'mobx-react-lite'
import { useWindowDimensions, View } from 'react-native'

import { GroupTitle } from '../../components/core/GroupTitle'
import { Icon } from '../../components/core/Icon'
import { SectionHeader } from '../../components/core/SectionHeader'
import { Text } from '../../components/core/Text'
import { Touchable } from '../../components/core/Touchable'
import { useStore } from '../../context/StoreContext'
import { groupIngredientSections } from '../../domain/ingredientSections'
import { isIngredientInSeason } from '../../domain/seasons'
import { useIngredientFormatter } from '../../hooks/useIngredientFormatter'
import { usePushScreen } from '../../hooks/usePushScreen'
import { createStyles } from '../../style/createStyles'
import { MIN_TOUCH_SIZE } from '../../style/tokens'
import { ServingsStepper } from './ServingsStepper'

const AMOUNT_COLUMN_WIDTH = 76

export const IngredientSection = observer(function IngredientSection({ recipe, servings, onChangeServings }) {
  const styles = useStyles()
  const formatRow = useIngredientFormatter(servings / recipe.servings)
  if (recipe.ingredients.length === 0) return null

  const hasAmounts = recipe.ingredients.some(row => row.quantity !== null || row.unit !== null)
  return (
    <View>
      <SectionHeader title='Ingredients'>
        <ServingsStepper servings={servings} onChange={onChangeServings} />
      </SectionHeader>
      {groupIngredientSections(recipe.ingredients).map(({ title, rows }, sectionIndex) => (
        <View key={sectionIndex} style={styles.section}>
          {title ? <GroupTitle style={styles.sectionTitle}>{title}</GroupTitle> : null}
          {rows.map((row, rowIndex) => (
            <IngredientRow
              key={rowIndex}
              ingredientId={row.ingredientId}
              hasAmountColumn={hasAmounts}
              {...formatRow(row)}
            />
          ))}
        </View>
      ))}
    </View>
  )
})

const IngredientRow = observer(function IngredientRow({ ingredientId, hasAmountColumn, amount, name, note, text }) {
  const styles = useStyles()
  const pushScreen = usePushScreen()
  const { fontScale } = useWindowDimensions()
  const { calendar, ingredients } = useStore()
  const ingredient = ingredients.getById(ingredientId)
  const isInSeason = Boolean(ingredient) && isIngredientInSeason(ingredient, calendar.seasonMonth)

  return (
    <Touchable
      aria-label={[text, note].filter(Boolean).join(', ')}
      accessibilityHint={isInSeason ? 'In season. Opens the ingredient.' : 'Opens the ingredient.'}
      style={styles.row}
      onPress={() => pushScreen('Ingredient', { ingredientId })}
    >
      {hasAmountColumn && (
        <Text
          variant='bodyBold'
          color='primary'
          style={[styles.amount, { minWidth: AMOUNT_COLUMN_WIDTH * Math.min(fontScale, 1.4) }]}
        >
          {amount}
        </Text>
      )}
      <Text style={styles.name}>
        {name}
        {note ? <Text color='textMuted'>, {note}</Text> : null}
      </Text>
      {isInSeason && <Icon name='leaf' size={16} color='success' style={styles.leaf} />}
    </Touchable>
  )
})

const useStyles = createStyles(colors => ({
  section: { marginTop: 4 },
  sectionTitle: { marginTop: 12 },
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    gap: 8,
    paddingVertical: 11,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  amount: { maxWidth: '45%' },
  name: { flex: 1 },
  leaf: { marginTop: 3 },
}))
