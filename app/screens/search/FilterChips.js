import { useNavigation } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'
import { useEffect, useRef, useState } from 'react'
import { StyleSheet } from 'react-native'

import { Chip } from '../../components/core/Chip'
import { ChipRow } from '../../components/core/ChipRow'
import { OptionSheet } from '../../components/core/OptionSheet'
import { useStore } from '../../context/StoreContext'
import { MAX_MINUTES_OPTIONS } from '../../domain/search/filterRecipes'
import { sortByKey } from '../../domain/search/sortByKey'
import { CategoryFilterSheet } from './CategoryFilterSheet'

const formatTimeLimit = maxMinutes => `Up to ${maxMinutes} min`

const TIME_OPTIONS = [
  { value: null, title: 'Any time' },
  ...MAX_MINUTES_OPTIONS.map(maxMinutes => ({ value: maxMinutes, title: formatTimeLimit(maxMinutes) })),
]

export const FilterChips = observer(function FilterChips() {
  const navigation = useNavigation()
  const { categories, ingredients, search } = useStore()
  const { filters, selectedFilters } = search
  const [openSheetName, setOpenSheetName] = useState(null)
  const closeSheet = () => setOpenSheetName(null)
  const rowRef = useRef(null)

  // Selected chips come first, so the start of the row shows every active filter.
  useEffect(() => {
    rowRef.current.scrollTo({ x: 0 })
  }, [selectedFilters])

  const createToggleChip = (key, label, icon) => ({
    key,
    label,
    icon,
    role: 'checkbox',
    'aria-checked': filters[key],
    isSelected: filters[key],
    onPress: () => search.updateFilters({ [key]: !filters[key] }),
  })
  const createSheetChip = (name, value) => ({
    key: name,
    label: value || name,
    'aria-label': value ? `${name}: ${value}` : name,
    trailingIcon: 'menu-down',
    isSelected: Boolean(value),
    onPress: () => setOpenSheetName(name),
  })
  const createIngredientChip = ({ id, displayName }) => ({
    key: id,
    label: displayName,
    'aria-label': `Remove filter: ${displayName}`,
    trailingIcon: 'close',
    isSelected: true,
    onPress: () => search.toggleFilterItem('ingredientIds', id),
  })

  const chips = [
    createToggleChip('isInSeason', 'In season', 'leaf'),
    ...ingredients.getByIds(filters.ingredientIds).map(createIngredientChip),
    {
      key: 'ingredientIds',
      label: 'Ingredients',
      icon: 'plus',
      onPress: () => navigation.navigate('IngredientPicker'),
    },
    createSheetChip('Time', filters.maxMinutes && formatTimeLimit(filters.maxMinutes)),
    createSheetChip('Category', filters.categoryIds.map(id => categories.getById(id).name).join(', ')),
    createToggleChip('isFavorite', 'Favourites', 'heart-outline'),
  ]

  return (
    <>
      <ChipRow ref={rowRef}>
        {sortByKey(chips, chip => (chip.isSelected ? 0 : 1)).map(({ key, ...chipProps }) => (
          <Chip key={key} style={styles.chip} {...chipProps} />
        ))}
      </ChipRow>
      <OptionSheet
        isOpen={openSheetName === 'Time'}
        title='Total time'
        options={TIME_OPTIONS}
        selectedValue={filters.maxMinutes}
        onSelect={maxMinutes => search.updateFilters({ maxMinutes })}
        onClose={closeSheet}
      />
      <CategoryFilterSheet isOpen={openSheetName === 'Category'} onClose={closeSheet} />
    </>
  )
})

const styles = StyleSheet.create({
  chip: { maxWidth: 260 },
})
