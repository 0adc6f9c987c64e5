import { useNavigation } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'

import { Chip } from '../../components/core/Chip'
import { ChipRow } from '../../components/core/ChipRow'
import { Illustration } from '../../components/core/Illustration'
import { useStore } from '../../context/StoreContext'
import { getIngredientIllustrationId } from '../../domain/recipeCover'

export const SeasonalProduceChips = observer(function SeasonalProduceChips() {
  const navigation = useNavigation()
  const { home } = useStore()
  return (
    <ChipRow>
      {home.seasonalProduce.map(ingredient => (
        <Chip
          key={ingredient.id}
          label={ingredient.displayName}
          leading={<Illustration id={getIngredientIllustrationId(ingredient)} size={18} />}
          onPress={() => navigation.navigate('Ingredient', { ingredientId: ingredient.id })}
        />
      ))}
    </ChipRow>
  )
})
