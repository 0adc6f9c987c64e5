import { observer } from 'mobx-react-lite'
import { StyleSheet, View } from 'react-native'

import { Button } from '../../components/core/Button'
import { SectionHeader } from '../../components/core/SectionHeader'
import { Text } from '../../components/core/Text'
import { useErrorAnchor } from './errorScrolling'
import { FormErrors } from './FormField'
import { ItemControls } from './ItemControls'
import { RowInput } from './RowInput'

export const StepFields = observer(function StepFields({ form }) {
  return (
    <View ref={useErrorAnchor('steps')} collapsable={false} style={styles.list}>
      <SectionHeader title='Method' />
      <FormErrors form={form} errorKeys={['steps']} />
      {form.steps.items.map((item, index) => (
        <StepRow key={item.id} form={form} item={item} stepNumber={index + 1} />
      ))}
      <Button variant='link' icon='plus' title='Add step' style={styles.addButton} onPress={() => form.addStep()} />
    </View>
  )
})

const StepRow = observer(function StepRow({ form, item, stepNumber }) {
  return (
    <View>
      <View style={styles.line}>
        <Text variant='heading' color='primary' aria-hidden style={styles.number}>
          {stepNumber}
        </Text>
        <RowInput
          label={`Step ${stepNumber}`}
          placeholder={stepNumber === 1 ? 'What do you do first?' : 'And then?'}
          value={item.text}
          multiline
          autoCapitalize='sentences'
          returnKeyType='default'
          submitBehavior='newline'
          autoFocus={form.autoFocusId === item.id}
          style={styles.input}
          onChangeText={text => form.updateStep(item, text)}
          onFocus={() => form.setActiveItem(item)}
        />
      </View>
      {form.activeIds.has(item.id) && (
        <ItemControls form={form} list={form.steps} item={item} label={`step ${stepNumber}`} />
      )}
    </View>
  )
})

const styles = StyleSheet.create({
  list: { gap: 8 },
  line: { flexDirection: 'row', gap: 6 },
  number: { minWidth: 22, marginTop: 6 },
  input: { flex: 1 },
  addButton: { alignSelf: 'flex-start' },
})
