import { FlatList } from 'react-native'

const INITIAL_ROW_COUNT = 12
// The visible viewport and two on either side. A larger window makes each change of `data` mount more rows.
const RENDERED_VIEWPORT_COUNT = 5

/**
 * A virtualized list. FlashList 2 is not used here: it throws when a row reports its layout after `data` has shrunk,
 * which typing in a search field provokes.
 */
export function List(props) {
  return (
    <FlatList
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={RENDERED_VIEWPORT_COUNT}
      keyboardDismissMode='on-drag'
      keyboardShouldPersistTaps='handled'
      {...props}
    />
  )
}
