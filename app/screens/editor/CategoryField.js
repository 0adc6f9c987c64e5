import { observer } from 'mobx-react-lite'
import { useState } from 'react'
import { View } from 'react-native'

import { Icon } from '../../components/core/Icon'
import { OptionSheet } from '../../components/core/OptionSheet'
import { Text } from '../../components/core/Text'
import { FieldLabel } from '../../components/core/TextField'
import { Touchable } from '../../components/core/Touchable'
import { useStore } from '../../context/StoreContext'
import { createStyles } from '../../style/createStyles'
import { RADIUS } from '../../style/tokens'

export const CategoryField = observer(function CategoryField({ form, style }) {
  const styles = useStyles()
  const { categories } = useStore()
  const [isOpen, setIsOpen] = useState(false)
  const categoryName = categories.getById(form.fields.categoryId)?.name

  return (
    <View style={[styles.field, style]}>
      <FieldLabel>Category</FieldLabel>
      <Touchable aria-label={`Category, ${categoryName}`} style={styles.box} onPress={() => setIsOpen(true)}>
        <Text numberOfLines={1} style={styles.name}>
          {categoryName}
        </Text>
        <Icon name='menu-down' />
      </Touchable>
      <OptionSheet
        isOpen={isOpen}
        title='Category'
        options={categories.all.map(({ id, name }) => ({ value: id, title: name }))}
        selectedValue={form.fields.categoryId}
        onSelect={categoryId => form.setField('categoryId', categoryId)}
        onClose={() => setIsOpen(false)}
      />
    </View>
  )
})

const useStyles = createStyles(colors => ({
  field: { gap: 4 },
  box: {
    minHeight: 49,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
    paddingRight: 8,
    paddingVertical: 6,
    borderRadius: RADIUS,
    backgroundColor: colors.surface,
  },
  name: { flex: 1 },
}))
