import { StyleSheet } from 'react-native'

import { Button } from '../../components/core/Button'
import { IconButton } from '../../components/core/IconButton'
import { TextField } from '../../components/core/TextField'

export function LinkField({ value, isLocked, onChangeText, onPaste, ...props }) {
  const action = value ? (
    <IconButton icon='close-circle' size={20} color='textMuted' label='Clear link' onPress={() => onChangeText('')} />
  ) : (
    <Button variant='link' title='Paste' style={styles.paste} onPress={onPaste} />
  )
  return (
    <TextField
      {...props}
      label='Recipe link'
      isLabelHidden
      icon='link-variant'
      placeholder='example.com/recipe'
      inputMode='url'
      autoCapitalize='none'
      autoCorrect={false}
      enterKeyHint='go'
      readOnly={isLocked}
      value={value}
      trailing={!isLocked && action}
      onChangeText={onChangeText}
    />
  )
}

const styles = StyleSheet.create({
  paste: { marginRight: 12 },
})
