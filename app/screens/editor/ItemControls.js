import { observer } from 'mobx-react-lite'
import { StyleSheet, View } from 'react-native'

import { IconButton } from '../../components/core/IconButton'

/** Move and Remove for the active item of `list`, after an optional input (`children`). */
export const ItemControls = observer(function ItemControls({ form, list, item, label, children }) {
  const index = list.items.indexOf(item)
  return (
    <View style={styles.controls}>
      <View style={styles.input}>{children}</View>
      <IconButton
        icon='arrow-up'
        size={20}
        label={`Move ${label} up`}
        disabled={index === 0}
        onPress={() => list.move(item, -1)}
      />
      <IconButton
        icon='arrow-down'
        size={20}
        label={`Move ${label} down`}
        disabled={index === list.items.length - 1}
        onPress={() => list.move(item, 1)}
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
