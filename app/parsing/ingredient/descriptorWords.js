import { createWordSet } from '../../domain/createWordSet'

/**
 * What the cook does to an ingredient. A product's own treatment (dried, smoked) is part of its name, and so is
 * "cooked": 2 cups of cooked rice are not 2 cups of rice, cooked.
 */
export const PREPARATION_WORDS = createWordSet(`
  beaten blanched boned broken bruised chilled chopped cleaned cooled cored cracked crumbled crushed cubed cut
  de-seeded debearded deboned defrosted deseeded destemmed deveined diced dissolved divided drained flaked grated
  grilled halved hard-boiled hard-cooked hulled husked juiced julienned leveled lukewarm mashed melted minced packed
  peeled picked pitted pounded pressed pureed quartered riced rinsed room-temperature scalded scrubbed seeded
  separated shaved shelled shredded shucked sieved sifted skinned sliced slivered smashed snipped soaked soft-boiled
  softened spooned squeezed stemmed stoned strained thawed toasted torn trimmed warmed washed whisked zested`)

/** A preparation only after a degree word: "freshly ground pepper" is pepper, but "ground ginger" is not ginger. */
export const GRINDING_WORDS = createWordSet('ground milled')

/** In a can or a jar these name the product: "1 can chopped tomatoes". */
export const PRESERVED_FORM_WORDS = createWordSet('chopped crushed diced minced peeled pitted pureed sliced')

/** Words that qualify a preparation or a size: "very finely chopped", "extra large". */
export const DEGREE_WORDS = createWordSet(`
  coarse coarsely diagonally extra fine finely firmly freshly gently lightly loosely rough roughly slightly thick
  thickly thin thinly tightly very well`)

/** Adjectives that a comma can follow without ending the name: "skinless, boneless chicken", "bone in, skin on". */
export const LISTED_ADJECTIVES = createWordSet(`
  active all-purpose black bone bone-in boneless bubbly canned cold cooked creamy crisp dark dried dry fat-free firm
  flaky free-range fresh frozen full-fat good good-quality hot in lean low-fat low-sodium mild natural on organic
  plain raw red reduced-fat reduced-sodium ripe roasted salted seedless skin skin-on skinless smooth soft strong
  sweet tart tender thick thin unbleached uncooked unpeeled unsalted unsweetened unwaxed warm white whole young`)

/** A size or preparation word that starts the name of a product, which is bought and matched as such. */
export const PRODUCT_PHRASES = new Set(
  `blanched almonds, cracked wheat, crushed chilli, crushed chillies, crushed red, crushed tomatoes, flaked almonds,
  flaked coconut, little gem, mashed potato, mashed potatoes, medium curry, minced beef, minced chicken, minced lamb,
  minced meat, minced pork, minced turkey, pressed tofu, shredded coconut, shredded wheat, toasted sesame`.split(
    /,\s+/,
  ),
)

/** Words that stand for a number: "a few sprigs", "a drizzle of oil". */
export const VAGUE_QUANTITY_WORDS = createWordSet(`
  bit couple dollop drizzle dusting few glug grating grinding little several some sprinkle sprinkling squeeze touch
  einige etwas quelques peu poco beetje pouco`)

/** Words that can stand between a number and its unit: "2 thick slices", "1 whole clove". */
export const UNIT_MODIFIERS = createWordSet(`
  fat fresh full good healthy hearty imperial long metric nice plump regular short standard unpeeled us whole wide`)

/** After these, a unit word is the start of a cut of meat: "rib eye", "fillet steak". */
export const MEAT_CUT_WORDS = createWordSet('chop chops eye eyes loin mignon mignons roast steak steaks')

/** Forms in which a weighed product is sold, other than the package units: "200 g block of feta". */
export const CONTAINER_WORDS = createWordSet('block blocks brick pouch slab tube')

/** Meal kits write these where a count has no unit: "2 units fennel". */
export const PLACEHOLDER_UNITS = createWordSet('unit units each ea nos unid unidad unidades unidade ks')

/** Parts that a line names before the amount of the whole: "juice of 1 lemon". */
export const PART_WORDS = createWordSet(`
  flesh juice kernels leaves peel pulp rind seeds white whites yolk yolks zest
  jus zeste saft abrieb schale zumo jugo ralladura succo scorza sap rasp suco sumo raspas`)

/** Before a colon, these open a label that says what the ingredient is for: "To serve: rice". */
export const LABEL_WORDS = createWordSet('for to optional garnish topping toppings pour fur zum para per voor')

/** Before "with", "from", "in" or "up", these start a comment: "cornflour mixed with water". */
export const COMBINING_WORDS = createWordSet('blended combined diluted made mixed slaked')
