import { StyleSheet, View } from 'react-native'

import { SectionHeader } from '../../components/core/SectionHeader'
import { Text } from '../../components/core/Text'
import { FormErrors, FormField } from './FormField'
import { PhotoField } from './PhotoField'

const NUTRIENT_LABELS = { kcal: 'kcal', proteinG: 'Protein g', carbsG: 'Carbs g', fatG: 'Fat g' }

export function DetailFields({ editor }) {
  const { form } = editor
  return (
    <>
      <View style={styles.fields}>
        <SectionHeader title='About this recipe' />
        <PhotoField editor={editor} />
        <FormField
          form={form}
          name='description'
          label='Description'
          placeholder='A line or two about the dish'
          multiline
        />
        <FormField
          form={form}
          name='userNotes'
          label='Notes'
          placeholder='Swaps, tips, what to do next time'
          multiline
        />
      </View>
      <View style={styles.fields}>
        <SectionHeader title='Nutrition'>
          <Text variant='caption' color='textMuted'>
            Per serving
          </Text>
        </SectionHeader>
        <View style={styles.row}>
          {Object.entries(NUTRIENT_LABELS).map(([name, label]) => (
            <FormField
              key={name}
              form={form}
              name={name}
              label={label}
              keyboardType='decimal-pad'
              style={styles.field}
            />
          ))}
        </View>
        <FormErrors form={form} errorKeys={Object.keys(NUTRIENT_LABELS)} />
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  fields: { gap: 8 },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: 8 },
  field: { flex: 1 },
})
