import { observer } from 'mobx-react-lite'
import { View } from 'react-native'

import { Input } from '../../components/core/Input'
import { createStyles } from '../../style/createStyles'
import { MIN_TOUCH_SIZE } from '../../style/tokens'
import { ItemControls } from './ItemControls'

export const SectionRow = observer(function SectionRow({ form, item }) {
  const styles = useStyles()
  return (
    <View style={styles.row}>
      <Input
        label='Section title'
        variant='bodyBold'
        placeholder='Like “For the sauce”'
        value={item.text}
        autoFocus={form.autoFocusId === item.id}
        returnKeyType='done'
        style={styles.input}
        onChangeText={text => form.ingredients.update(item, { text })}
        onFocus={() => form.setActiveItem(item)}
      />
      {form.activeIds.has(item.id) && <ItemControls form={form} list={form.ingredients} item={item} label='section' />}
    </View>
  )
})

const useStyles = createStyles(colors => ({
  row: { marginBottom: 2 },
  input: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 2, borderBottomWidth: 1, borderBottomColor: colors.border },
}))
