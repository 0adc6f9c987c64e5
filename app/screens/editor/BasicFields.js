import { observer } from 'mobx-react-lite'
import { StyleSheet, View } from 'react-native'

import { InlineMessage } from '../../components/core/InlineMessage'
import { CategoryField } from './CategoryField'
import { FormErrors, FormField } from './FormField'

const TIME_LABELS = { prepMin: 'Prep min', cookMin: 'Cook min', restMin: 'Rest min' }

export const BasicFields = observer(function BasicFields({ editor }) {
  const { form } = editor
  const shouldCheckServings = editor.isServingsMissing && !form.editedFieldNames.has('servings')
  return (
    <View style={styles.fields}>
      <FormField
        form={form}
        name='title'
        label='Title'
        variant='subheading'
        placeholder='Name your recipe'
        multiline
        submitBehavior='blurAndSubmit'
        returnKeyType='done'
      />
      <FormErrors form={form} errorKeys={['title']} />
      <View style={styles.row}>
        <CategoryField form={form} style={styles.wideField} />
        <FormField
          form={form}
          name='servings'
          label='Servings'
          keyboardType='number-pad'
          selectTextOnFocus
          tone={shouldCheckServings ? 'warning' : undefined}
          style={styles.field}
        />
      </View>
      {shouldCheckServings && (
        <InlineMessage tone='warning'>No servings were given. Check how many it feeds.</InlineMessage>
      )}
      <FormErrors form={form} errorKeys={['servings']} />
      <View style={styles.row}>
        {Object.entries(TIME_LABELS).map(([name, label]) => (
          <FormField key={name} form={form} name={name} label={label} keyboardType='number-pad' style={styles.field} />
        ))}
      </View>
      <FormErrors form={form} errorKeys={Object.keys(TIME_LABELS)} />
    </View>
  )
})

const styles = StyleSheet.create({
  fields: { gap: 8 },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: 8 },
  field: { flex: 1 },
  // Spans two of the three columns below it, and the gap between them.
  wideField: { flexGrow: 2, flexBasis: 8 },
})
