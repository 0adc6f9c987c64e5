import { IconButton } from './IconButton'

/** The up and down arrows of the item `label` at `index` of `itemCount`. `onMove` receives the offset, -1 or 1. */
export function MoveButtons({ label, index, itemCount, onMove }) {
  return [
    { direction: 'up', offset: -1, isAtEnd: index === 0 },
    { direction: 'down', offset: 1, isAtEnd: index === itemCount - 1 },
  ].map(({ direction, offset, isAtEnd }) => (
    <IconButton
      key={direction}
      icon={`arrow-${direction}`}
      size={20}
      label={`Move ${label} ${direction}`}
      disabled={isAtEnd}
      onPress={() => onMove(offset)}
    />
  ))
}
