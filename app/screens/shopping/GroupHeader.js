import { observer } from 'mobx-react-lite'
import { StyleSheet, View } from 'react-native'

import { Illustration } from '../../components/core/Illustration'
import { Text } from '../../components/core/Text'
import { useStore } from '../../context/StoreContext'
import { getShoppingCategoryIllustrationId } from '../../domain/recipeCover'
import { formatShoppingCategory } from '../../domain/shoppingCategories'
import { SCREEN_MARGIN } from '../../style/tokens'

export const GroupHeader = observer(function GroupHeader({ group }) {
  const { checklist } = useStore().shopping
  const uncheckedCount = checklist.getUncheckedRows(group.rows).length
  return (
    <View style={styles.header}>
      <Illustration id={getShoppingCategoryIllustrationId(group.shoppingCategory)} size={22} />
      <Text variant='subheading' role='heading' maxFontSizeMultiplier={1.5} style={styles.title}>
        {formatShoppingCategory(group.shoppingCategory)}
      </Text>
      <Text variant='caption' color={uncheckedCount > 0 ? 'textMuted' : 'success'} maxFontSizeMultiplier={1.5}>
        {uncheckedCount > 0 ? `${uncheckedCount} left` : 'Done'}
      </Text>
    </View>
  )
})

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingTop: 12,
    paddingBottom: 3,
    paddingHorizontal: SCREEN_MARGIN,
  },
  title: { flex: 1 },
})
