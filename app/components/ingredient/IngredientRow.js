import { observer } from 'mobx-react-lite'
import { StyleSheet } from 'react-native'

import { useStore } from '../../context/StoreContext'
import { formatCount } from '../../domain/formatCount'
import { getIngredientIllustrationId } from '../../domain/recipeCover'
import { isIngredientInSeason } from '../../domain/seasons'
import { formatShoppingCategory } from '../../domain/shoppingCategories'
import { SCREEN_MARGIN } from '../../style/tokens'
import { Icon } from '../core/Icon'
import { IllustrationTile } from '../core/IllustrationTile'
import { ListRow } from '../core/ListRow'

/** An ingredient with its category and recipe count. `label` is the name or alias by which a search found it. */
export const IngredientRow = observer(function IngredientRow({ ingredient, label, trailing, ...props }) {
  const { calendar, search } = useStore()
  const { id, displayName, shoppingCategory } = ingredient
  const recipeCount = search.countRecipesWithIngredient(id)
  const isInSeason = isIngredientInSeason(ingredient, calendar.seasonMonth)
  const details = [
    label === displayName ? formatShoppingCategory(shoppingCategory) : `Also called ${label}`,
    recipeCount > 0 && formatCount(recipeCount, 'recipe'),
  ].filter(Boolean)

  return (
    <ListRow
      title={displayName}
      subtitle={details.join(' · ')}
      aria-label={[displayName, ...details, isInSeason && 'in season'].filter(Boolean).join(', ')}
      hasDivider
      leading={<IllustrationTile id={getIngredientIllustrationId(ingredient)} />}
      trailing={
        <>
          {isInSeason && <Icon name='leaf' size={18} color='success' />}
          {trailing}
        </>
      }
      style={styles.row}
      {...props}
    />
  )
})

const styles = StyleSheet.create({
  row: { marginHorizontal: SCREEN_MARGIN },
})
