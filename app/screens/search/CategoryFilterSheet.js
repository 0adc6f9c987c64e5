import { observer } from 'mobx-react-lite'

import { Button } from '../../components/core/Button'
import { CheckMark } from '../../components/core/CheckMark'
import { ListRow } from '../../components/core/ListRow'
import { ScreenFooter } from '../../components/core/ScreenFooter'
import { Sheet } from '../../components/core/Sheet'
import { ShowResultsButton } from '../../components/recipe/ShowResultsButton'
import { useStore } from '../../context/StoreContext'

export const CategoryFilterSheet = observer(function CategoryFilterSheet({ isOpen, onClose }) {
  const { categories, search } = useStore()
  const { categoryIds } = search.filters
  return (
    <Sheet
      isOpen={isOpen}
      title='Category'
      headerAction={
        categoryIds.length > 0 && (
          <Button variant='link' title='Clear' onPress={() => search.updateFilters({ categoryIds: [] })} />
        )
      }
      footer={
        <ScreenFooter>
          <ShowResultsButton onPress={onClose} />
        </ScreenFooter>
      }
      onClose={onClose}
    >
      {categories.all.map(({ id, name }, index) => (
        <ListRow
          key={id}
          title={name}
          role='checkbox'
          aria-checked={categoryIds.includes(id)}
          hasDivider={index < categories.all.length - 1}
          trailing={<CheckMark isChecked={categoryIds.includes(id)} />}
          onPress={() => search.toggleFilterItem('categoryIds', id)}
        />
      ))}
    </Sheet>
  )
})
