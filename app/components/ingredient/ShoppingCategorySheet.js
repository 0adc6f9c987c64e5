import { getShoppingCategoryIllustrationId } from '../../domain/recipeCover'
import { formatShoppingCategory, SHOPPING_CATEGORIES } from '../../domain/shoppingCategories'
import { Illustration } from '../core/Illustration'
import { OptionSheet } from '../core/OptionSheet'

const OPTIONS = SHOPPING_CATEGORIES.map(shoppingCategory => ({
  value: shoppingCategory,
  title: formatShoppingCategory(shoppingCategory),
  leading: <Illustration id={getShoppingCategoryIllustrationId(shoppingCategory)} size={24} />,
}))

export function ShoppingCategorySheet(props) {
  return <OptionSheet title='Shopping category' options={OPTIONS} {...props} />
}
