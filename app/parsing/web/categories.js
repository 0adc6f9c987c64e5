import { createLazyValue } from '../../domain/createLazyValue'
import { normalizeText } from '../../domain/normalizeText'
import { createWordSource } from '../facts/patterns'

// Normalized words, by language. Each also matches with a plural "s".
// "Entrée" is absent: it is a starter in French and a main dish in American English.
const CATEGORY_WORDS = {
  english: {
    Starter: ['starter', 'appetizer', 'appetiser', "hors d'oeuvre", 'canape', 'first course'],
    Main: ['main', 'dinner', 'lunch', 'supper'],
    Dessert: ['dessert', 'cake', 'cookie', 'brownie', 'pudding', 'ice cream', 'candy', 'sweets', 'sweet treat'],
    Side: ['side', 'accompaniment'],
    Breakfast: ['breakfast', 'brunch'],
    Drink: ['drink', 'beverage', 'cocktail', 'mocktail', 'smoothie'],
  },
  french: {
    Starter: ['aperitif', 'amuse-bouche'],
    Main: ['plat principal', 'plats principaux', 'plat', 'diner'],
    Dessert: ['gateau', 'gateaux', 'patisserie'],
    Side: ['accompagnement'],
    Breakfast: ['petit dejeuner', 'petit-dejeuner'],
    Drink: ['boisson'],
  },
  german: {
    Starter: ['vorspeise', 'vorspeisen'],
    Main: ['hauptgericht', 'hauptgerichte', 'hauptspeise', 'hauptspeisen', 'hauptgang', 'mittagessen', 'abendessen'],
    Dessert: ['nachspeise', 'nachtisch', 'kuchen', 'torte', 'torten'],
    Side: ['beilage', 'beilagen'],
    Breakfast: ['fruhstuck'],
    Drink: ['getrank', 'getranke'],
  },
  spanish: {
    Starter: ['entrante', 'entrada', 'aperitivo'],
    Main: ['plato principal', 'plato fuerte', 'cena', 'almuerzo'],
    Dessert: ['postre'],
    Side: ['guarnicion', 'guarniciones'],
    Breakfast: ['desayuno'],
    Drink: ['bebida'],
  },
  italian: {
    Starter: ['antipasto', 'antipasti'],
    Main: ['primi', 'primo', 'secondi', 'secondo', 'piatto unico', 'piatti unici'],
    Dessert: ['dolce', 'dolci'],
    Side: ['contorno', 'contorni'],
    Breakfast: ['colazione'],
    Drink: ['bevanda', 'bevande'],
  },
  portuguese: {
    Main: ['prato principal', 'pratos principais', 'jantar', 'almoco'],
    Dessert: ['sobremesa', 'bolo', 'doces'],
    Side: ['acompanhamento'],
    Breakfast: ['cafe da manha', 'pequeno-almoco'],
  },
  dutch: {
    Starter: ['voorgerecht', 'voorgerechten'],
    Main: ['hoofdgerecht', 'hoofdgerechten'],
    Dessert: ['nagerecht', 'nagerechten', 'toetje', 'gebak'],
    Side: ['bijgerecht', 'bijgerechten'],
    Breakfast: ['ontbijt'],
    Drink: ['drankje', 'dranken'],
  },
  swedish: {
    Starter: ['forratt'],
    Main: ['huvudratt', 'varmratt', 'middag'],
    Dessert: ['efterratt'],
    Side: ['tillbehor'],
    Breakfast: ['frukost'],
    Drink: ['dryck'],
  },
}

const getCategoryByWord = createLazyValue(
  () =>
    new Map(
      Object.values(CATEGORY_WORDS)
        .flatMap(Object.entries)
        .flatMap(([categoryName, words]) =>
          words.flatMap(word => [word, `${word}s`]).map(word => [word, categoryName]),
        ),
    ),
)
const getCategoryPattern = createLazyValue(() => new RegExp(`\\b${createWordSource(getCategoryByWord().keys())}`))

/** Returns the default category that the free-text `labels` of a page name first, or null. */
export function suggestCategoryName(labels) {
  const match = getCategoryPattern().exec(normalizeText(labels.join(', ')))
  return match ? getCategoryByWord().get(match[0]) : null
}
