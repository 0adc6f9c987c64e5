import { observer } from 'mobx-react-lite'
import { StyleSheet, View } from 'react-native'

import { IconButton } from '../../components/core/IconButton'
import { MoveButtons } from '../../components/core/MoveButtons'

/** Move and Remove for the active item of `list`, after an optional input (`children`). */
export const ItemControls = observer(function ItemControls({ form, list, item, label, children }) {
  return (
    <View style={styles.controls}>
      <View style={styles.input}>{children}</View>
      <MoveButtons
        label={label}
        index={list.items.indexOf(item)}
        itemCount={list.items.length}
        onMove={offset => list.move(item, offset)}
      />
      <IconButton
        icon='trash-can-outline'
        size={20}
        color='error'
        label={`Remove ${label}`}
        onPress={() => form.removeItem(list, item)}
      />
    </View>
  )
})

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'flex-start', marginRight: -6 },
  input: { flex: 1 },
})
