import { observer } from 'mobx-react-lite'
import { StyleSheet, View } from 'react-native'

import { Button } from '../../components/core/Button'
import { SectionHeader } from '../../components/core/SectionHeader'
import { useErrorAnchor } from './errorScrolling'
import { FormErrors } from './FormField'
import { IngredientRow } from './IngredientRow'
import { SectionRow } from './SectionRow'

export const IngredientFields = observer(function IngredientFields({ form }) {
  let rowNumber = 0
  const rows = []
  for (const item of form.ingredients.items) {
    if (item.kind === 'section') rows.push(<SectionRow key={item.id} form={form} item={item} />)
    else rows.push(<IngredientRow key={item.id} form={form} item={item} rowNumber={++rowNumber} />)
  }

  return (
    <View ref={useErrorAnchor('ingredients')} collapsable={false} style={styles.list}>
      <IngredientHeader form={form} />
      <FormErrors form={form} errorKeys={['ingredients']} />
      {rows}
      <View style={styles.actions}>
        <Button variant='link' icon='plus' title='Add ingredient' onPress={() => form.addIngredient()} />
        <Button variant='link' icon='format-title' title='Add section' onPress={() => form.addSection()} />
      </View>
    </View>
  )
})

const IngredientHeader = observer(function IngredientHeader({ form }) {
  return (
    <SectionHeader title='Ingredients'>
      {form.hasUnconfirmedRows && (
        <Button variant='link' title='Confirm all' onPress={() => form.ingredients.confirmAll()} />
      )}
    </SectionHeader>
  )
})

const styles = StyleSheet.create({
  list: { gap: 4 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 24 },
})
