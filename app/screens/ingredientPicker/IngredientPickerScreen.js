import { Screen } from '../../components/core/Screen'
import { FilterPicker } from './FilterPicker'
import { MergePicker } from './MergePicker'

/** With the param `mergeSourceId` it picks the target of a merge, and otherwise the ingredients of Search's filter. */
export function IngredientPickerScreen({ route }) {
  const sourceId = route.params?.mergeSourceId
  return <Screen>{sourceId ? <MergePicker sourceId={sourceId} /> : <FilterPicker />}</Screen>
}
