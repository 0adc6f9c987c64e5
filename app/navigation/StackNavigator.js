import { createNativeStackNavigator } from '@react-navigation/native-stack'

import { AboutScreen } from '../screens/about/AboutScreen'
import { BackupScreen } from '../screens/backup/BackupScreen'
import { CategoriesScreen } from '../screens/categories/CategoriesScreen'
import { CookScreen } from '../screens/cook/CookScreen'
import { EditorScreen } from '../screens/editor/EditorScreen'
import { IngredientScreen } from '../screens/ingredient/IngredientScreen'
import { IngredientListScreen } from '../screens/ingredientList/IngredientListScreen'
import { IngredientPickerScreen } from '../screens/ingredientPicker/IngredientPickerScreen'
import { PasteTextScreen } from '../screens/pasteText/PasteTextScreen'
import { PhotoImportScreen } from '../screens/photoImport/PhotoImportScreen'
import { RecipeScreen } from '../screens/recipe/RecipeScreen'
import { ShoppingOrderScreen } from '../screens/shoppingOrder/ShoppingOrderScreen'
import { SourcePagesScreen } from '../screens/sourcePages/SourcePagesScreen'
import { WebImportScreen } from '../screens/webImport/WebImportScreen'
import { TabNavigator } from './TabNavigator'

const Stack = createNativeStackNavigator()

// No screen is a native modal: on iOS one would cover the sheets, dialogs and toasts.
const SCREEN_OPTIONS = { headerShown: false, headerBackButtonMenuEnabled: false }
const COOK_OPTIONS = { animation: 'slide_from_bottom', gestureEnabled: false }
// From iOS 26 a swipe anywhere goes back, which would compete with dragging a zoomed page.
const SOURCE_PAGES_OPTIONS = { fullScreenGestureEnabled: false }

export function StackNavigator() {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name='Tabs' component={TabNavigator} />
      <Stack.Screen name='Recipe' component={RecipeScreen} />
      <Stack.Screen name='Editor' component={EditorScreen} />
      <Stack.Screen name='SourcePages' component={SourcePagesScreen} options={SOURCE_PAGES_OPTIONS} />
      <Stack.Screen name='Cook' component={CookScreen} options={COOK_OPTIONS} />
      <Stack.Screen name='PhotoImport' component={PhotoImportScreen} />
      <Stack.Screen name='WebImport' component={WebImportScreen} />
      <Stack.Screen name='PasteText' component={PasteTextScreen} />
      <Stack.Screen name='Ingredient' component={IngredientScreen} />
      <Stack.Screen name='IngredientList' component={IngredientListScreen} />
      <Stack.Screen name='IngredientPicker' component={IngredientPickerScreen} />
      <Stack.Screen name='ShoppingOrder' component={ShoppingOrderScreen} />
      <Stack.Screen name='Categories' component={CategoriesScreen} />
      <Stack.Screen name='Backup' component={BackupScreen} />
      <Stack.Screen name='About' component={AboutScreen} />
    </Stack.Navigator>
  )
}
