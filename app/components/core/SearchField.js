import { MAX_TITLE_LENGTH } from '../../domain/limits'
import { IconButton } from './IconButton'
import { TextField } from './TextField'

/** A text field for a query, with a button that clears it. */
export function SearchField({ value, onChangeText, ...props }) {
  return (
    <TextField
      isLabelHidden
      icon='magnify'
      value={value}
      maxLength={MAX_TITLE_LENGTH}
      autoCapitalize='none'
      autoComplete='off'
      autoCorrect={false}
      returnKeyType='search'
      trailing={
        value !== '' && (
          <IconButton
            icon='close-circle'
            label='Clear text'
            color='textMuted'
            size={20}
            onPress={() => onChangeText('')}
          />
        )
      }
      onChangeText={onChangeText}
      {...props}
    />
  )
}
