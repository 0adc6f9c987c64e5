import { ListRow } from './ListRow'
import { Sheet } from './Sheet'

/** A menu. Each action is `{ title, icon, subtitle, isDestructive, onPress }`; falsy entries are skipped. */
export function ActionSheet({ actions, onClose, ...props }) {
  return (
    <Sheet onClose={onClose} {...props}>
      {actions.filter(Boolean).map(({ isDestructive, onPress, ...rowProps }, index) => (
        <ListRow
          key={index}
          {...rowProps}
          color={isDestructive ? 'error' : undefined}
          onPress={() => {
            onClose()
            onPress()
          }}
        />
      ))}
    </Sheet>
  )
}
