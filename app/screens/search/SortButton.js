import { observer } from 'mobx-react-lite'
import { useState } from 'react'

import { IconButton } from '../../components/core/IconButton'
import { OptionSheet } from '../../components/core/OptionSheet'
import { useStore } from '../../context/StoreContext'

export const SORT_TITLES = { newest: 'Newest first', name: 'A to Z', time: 'Quickest first' }

const SORT_OPTIONS = Object.entries(SORT_TITLES).map(([value, title]) => ({ value, title }))

export const SortButton = observer(function SortButton() {
  const { search } = useStore()
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  return (
    <>
      <IconButton icon='swap-vertical' label='Sort recipes' onPress={() => setIsSheetOpen(true)} />
      <OptionSheet
        isOpen={isSheetOpen}
        title='Sort recipes'
        options={SORT_OPTIONS}
        selectedValue={search.sortOrder}
        onSelect={sortOrder => search.setSortOrder(sortOrder)}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  )
})
