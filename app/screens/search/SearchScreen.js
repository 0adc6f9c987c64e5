import { FlashList } from '@shopify/flash-list'
import { observer } from 'mobx-react-lite'

import { TabScreen, TabTitle } from '../../components/core/TabScreen'
import { RecipeRow } from '../../components/recipe/RecipeRow'
import { useStore } from '../../context/StoreContext'
import { useTabBarInset } from '../../hooks/useTabBarInset'

export const SearchScreen = observer(function SearchScreen() {
  const { recipes } = useStore()
  const bottomInset = useTabBarInset()
  return (
    <TabScreen>
      <TabTitle title='Search' />
      <FlashList
        data={recipes.summaries}
        keyExtractor={summary => summary.id}
        renderItem={({ item }) => <RecipeRow summary={item} />}
        contentContainerStyle={{ paddingBottom: bottomInset }}
      />
    </TabScreen>
  )
})
