const createWordSet = words => new Set(words.split(/\s+/))

/** What the cook does to an ingredient. A product's own treatment (dried, smoked, ground) is part of its name. */
export const PREPARATION_WORDS = createWordSet(`
  beaten blanched boned broken bruised chilled chopped cleaned cooled cored cracked crumbled crushed cubed cut
  de-seeded debearded deboned defrosted deseeded destemmed deveined diced dissolved divided drained flaked grated
  grilled halved hulled husked juiced julienned mashed melted minced packed peeled picked pitted pounded pressed
  pureed quartered rinsed scrubbed seeded separated shaved shelled shredded shucked sieved sifted skinned sliced
  slivered smashed snipped soaked softened squeezed stemmed stoned strained thawed toasted torn trimmed warmed washed
  whisked zested room-temperature`)

/** Words that qualify a preparation or a size: "very finely chopped", "extra large". */
export const DEGREE_WORDS = createWordSet(`
  coarsely diagonally finely firmly freshly gently lightly loosely roughly slightly thickly thinly tightly very well
  extra fine thin thick rough`)

/** Adjectives that a comma can follow without ending the name: "skinless, boneless chicken". */
export const LISTED_ADJECTIVES = createWordSet(`
  boneless skinless bone-in skin-on fresh ripe firm raw cooked uncooked unsalted salted roasted dried frozen sweet
  cold hot warm plain whole lean organic free-range unsweetened unbleached natural soft crisp dry mild good
  good-quality unpeeled seedless low-sodium full-fat low-fat young tender tart thick thin flaky creamy smooth`)

/** Words that stand for a number: "a few sprigs". */
export const VAGUE_QUANTITY_WORDS = createWordSet('few several some couple little quelques einige etwas')

/** Words that can stand between a number and its unit: "2 thick slices", "1 packed cup". */
export const UNIT_MODIFIERS = createWordSet(`
  thin thick long short fat good whole full packed loosely lightly firmly tightly very extra fresh healthy hearty
  plump nice standard regular us imperial metric wide`)

/** Meal kits write these where a count has no unit: "2 units fennel". */
export const PLACEHOLDER_UNITS = createWordSet('unit units each ea unidad unidades unidade')

/** Parts that a line names before the amount of the whole: "juice of 1 lemon". */
export const PART_WORDS = createWordSet(`
  juice zest rind peel seeds leaves kernels flesh pulp yolk yolks white whites jus zeste saft abrieb schale zumo jugo
  ralladura succo scorza sap rasp suco sumo raspas`)

/** A size or preparation word that starts the name of a product, which is bought and matched as such. */
export const PRODUCT_PHRASES = new Set(
  `minced beef, minced pork, minced lamb, minced meat, minced chicken, minced turkey, crushed red, crushed tomatoes,
  little gem, cracked wheat, cracked black, shredded wheat, flaked almonds, medium curry`.split(/,\s+/),
)
