import { observer } from 'mobx-react-lite'

import { useStore } from '../../context/StoreContext'
import { formatCount } from '../../domain/formatCount'
import { Button } from '../core/Button'

/** Ends the choice of a filter, and says how many recipes Search now lists. */
export const ShowResultsButton = observer(function ShowResultsButton({ onPress }) {
  const { search } = useStore()
  const matchCount = search.findRecipes(search.query).matches.length
  return (
    <Button
      title={matchCount > 0 ? `Show ${formatCount(matchCount, 'recipe')}` : 'No recipes match'}
      onPress={onPress}
    />
  )
})
