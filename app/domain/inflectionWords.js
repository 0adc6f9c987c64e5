import { createWordSet } from './createWordSet'

/** Plurals that the suffix rules do not produce or do not reverse, by singular. */
export const IRREGULAR_PLURALS = new Map([
  ['bayleaf', 'bayleaves'],
  ['cactus', 'cacti'],
  ['calf', 'calves'],
  ['chili', 'chilies'],
  ['chilli', 'chillies'],
  ['foot', 'feet'],
  ['glass', 'glasses'],
  ['goose', 'geese'],
  ['half', 'halves'],
  ['knife', 'knives'],
  ['leaf', 'leaves'],
  ['loaf', 'loaves'],
  ['mango', 'mangoes'],
  ['octopus', 'octopuses'],
  ['potato', 'potatoes'],
  ['tomato', 'tomatoes'],
])

/** Singulars that end in "e" although their plural looks like "berries", "peaches" or "potatoes". */
export const SINGULARS_ENDING_IN_E = createWordSet(`
  aloe blondie brie brioche brownie calorie cookie ganache hoagie mousse pie potpie quiche roe sloe smoothie tie
  veggie
`)

/** Words that end in "s" and have no other form in a recipe. Words in "ss" and "ous" need no entry. */
export const INVARIANT_WORDS = createWordSet(`
  ananas anis asparagus bitters breadcrumbs brussels calvados cassis chablis citrus cornflakes coulis crumbs flakes
  frais giblets gras greens grits haggis hibiscus hummus humus jus lotus mais maïs manis molasses oats octopus pastis
  pois radis schnapps sprinkles
`)

/** Measures without a unit identifier. They open the name and take its plural: "2 blocks tofu". */
export const INFORMAL_MEASURES = createWordSet(`
  block dessertspoon dollop ladle ladleful mug mugful portion pouch roll serving shot slab spoon spoonful teacup thumb
  tube wheel
`)

/** English nouns that a recipe counts and that end no name in the catalogue. */
export const COUNT_NOUNS = createWordSet(`
  ancho bag ball bap bar beet blossom boule brownie bulb burger candy cane capsicum caramel cheek chile chili cob cookie
  cornichon crepe crumpet cutlet dog doughnut dumpling eggplant endive escalope farl filet flower gingersnap guajillo
  half hamburger hen joint link loaf meatball medallion meringue oreo pancake patty pickle piece pita pizza quarter ring
  roast root rose round rutabaga satsuma scallion scone section serrano sirloin slice sprig square stalk stem strip tail
  tangerine teabag tenderloin tostada waffle wedge wrap
`)

/** Nouns that take no plural ending after a count. */
export const MASS_NOUNS = createWordSet(`
  allspice anise arugula bacon barley basil beef bran brandy bread broccoli broccolini broth bulgur butter buttermilk
  calamari cardamom caviar cayenne celeriac celery chard cheddar cheese chervil chicory choi chocolate chorizo choy
  cilantro cinnamon cocoa cod coffee coriander corn cornflour cornmeal cornstarch crabmeat cream cumin custard daikon
  dill dough edamame extract farro fat fennel feta fish flour fraiche fraîche fruit fusilli galangal garlic gelatin
  gelatine ghee gin ginger gnocchi granola gravy grouse haddock hake halibut halloumi honey horseradish ice jam juice
  kale ketchup kimchi kohlrabi lamb lard lasagne lavender linguine macaroni mace mackerel mangetout margarine marjoram
  marmalade marzipan masala mascarpone mayonnaise meat milk millet mince mint miso monkfish mozzarella mustard mutton
  nori nutmeg oatmeal oil okra oregano orzo pancetta panko paprika parmesan parsley pasta paste pastry peel penne
  pepperoni pesto plaice polenta porcini pork powder prosciutto puree purée quail quinoa radicchio ravioli rhubarb
  rice ricotta rigatoni rind rocket rosemary rum saffron sage salami salmon salsa salt samphire sauce sauerkraut
  scampi seafood seasoning seaweed semolina shellfish sherry shortening shrimp soda sorrel spaghetti spinach squash
  squid starch stock suet sugar sumac sweetcorn swordfish syrup tagliatelle tahini tarragon tea tempeh thyme tofu
  tortellini treacle trout tuna turmeric vanilla veal venison vinegar vodka water wheat whisky wine yeast yoghurt
  yogurt zest zucchini
`)
