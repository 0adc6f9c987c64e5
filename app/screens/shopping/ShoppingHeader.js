import { useNavigation } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { ActionSheet } from '../../components/core/ActionSheet'
import { IconButton } from '../../components/core/IconButton'
import { ProgressBar } from '../../components/core/ProgressBar'
import { TabTitle } from '../../components/core/TabScreen'
import { Text } from '../../components/core/Text'
import { useStore } from '../../context/StoreContext'
import { formatCount } from '../../domain/formatCount'
import { formatListText } from '../../domain/shopping/formatRow'
import { SCREEN_MARGIN } from '../../style/tokens'
import { useRemoveRows } from './useRemoveRows'

/** The title, the actions on the whole list, and the progress. */
export const ShoppingHeader = observer(function ShoppingHeader() {
  const navigation = useNavigation()
  const { services, shopping } = useStore()
  const removeRows = useRemoveRows()
  const [isMenuOpen, setIsMenuOpen] = useState(false)
  const { checklist } = shopping
  const { rows, uncheckedCount } = checklist
  const checkedCount = rows.length - uncheckedCount

  function shareList() {
    services.sharing
      .shareText(formatListText(checklist.getUncheckedGroups()))
      .catch(() => services.showToast({ text: "Couldn't share the list" }))
  }

  const actions = [
    { title: 'Reorder categories', icon: 'swap-vertical', onPress: () => navigation.navigate('ShoppingOrder') },
    checkedCount > 0 && {
      title: 'Clear checked',
      value: formatCount(checkedCount, 'item'),
      icon: 'playlist-check',
      onPress: () => removeRows(rows.filter(row => checklist.isChecked(row))),
    },
    rows.length > 0 && {
      title: 'Clear all',
      value: formatCount(rows.length, 'item'),
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: () => removeRows(rows),
    },
  ]

  return (
    <View>
      <TabTitle title='Shopping'>
        {rows.length > 0 && (
          <IconButton
            icon='share-variant-outline'
            label='Share list'
            disabled={uncheckedCount === 0}
            onPress={shareList}
          />
        )}
        <IconButton icon='dots-vertical' label='List options' onPress={() => setIsMenuOpen(true)} />
      </TabTitle>
      {rows.length > 0 && (
        <View style={styles.progress}>
          <ProgressBar progress={checkedCount / rows.length} label='In the basket' color='success' style={styles.bar} />
          <Text variant='caption' color='textMuted'>
            {checkedCount} of {rows.length}
          </Text>
        </View>
      )}
      <ActionSheet isOpen={isMenuOpen} onClose={() => setIsMenuOpen(false)} actions={actions} />
    </View>
  )
})

const styles = StyleSheet.create({
  progress: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    marginTop: -4,
    marginBottom: 8,
    paddingHorizontal: SCREEN_MARGIN,
  },
  bar: { flex: 1 },
})
