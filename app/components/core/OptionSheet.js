import { Icon } from './Icon'
import { ListRow } from './ListRow'
import { Sheet } from './Sheet'

/** A single choice. Each option is `{ value, title, subtitle, icon, leading }`. */
export function OptionSheet({ options, selectedValue, onSelect, onClose, ...props }) {
  return (
    <Sheet onClose={onClose} {...props}>
      {options.map(({ value, ...rowProps }, index) => (
        <ListRow
          key={String(value)}
          {...rowProps}
          role='radio'
          aria-checked={value === selectedValue}
          hasDivider={index < options.length - 1}
          trailing={value === selectedValue && <Icon name='check' color='primary' />}
          onPress={() => {
            onClose()
            onSelect(value)
          }}
        />
      ))}
    </Sheet>
  )
}
