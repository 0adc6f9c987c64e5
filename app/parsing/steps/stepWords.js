// English words that decide how a step refers to an ingredient. All are lowercase and accent-free; nouns are singular.
import { createWordSet } from '../../domain/createWordSet'

/** The last word of a name that the cook can leave out: "vanilla" for vanilla extract, "chicken" for chicken thighs. */
export const OMISSIBLE_NOUNS = createWordSet(`
  bean breast cheese chop crumb cutlet drumstick essence extract flake leaf leg lettuce loin meat mince mushroom noodle
  nut pasta pepper pod rib rice root seed shoulder squash steak tenderloin thigh vinegar wing
`)

/** A word that does not identify an ingredient without the rest of its name. */
export const GENERIC_WORDS = createWordSet(`
  back baking black brown chip cold cooked cooking crust dough fat flake green heat hot juice leaf liquid meal mince mix
  mixture pan paste pot powder puree purpose red sauce season seasoning seed serving side skin sweet top topping water
  white yellow
`)

/** After an ingredient's name, these denote something else: "the butter mixture", "pasta water", "a bread knife". */
export const COMPOUND_NOUNS = createWordSet(`
  base batter board bowl broth brush cake cooker cooking crust cup cutter dish dough dressing fat filling flavor flavour
  frosting glaze knife layer liquid marinade masher mix mixture pan paper peeler pie pot press salad sauce skillet soup
  sponge stew taste thermometer tin topping tray water
`)

/** Ingredient names that are also verbs: "butter a dish". */
export const INGREDIENT_VERBS = createWordSet('butter cream flour ice juice oil pepper roll salt sugar toast wrap zest')

/** Words that follow a verb but not an ingredient's name. */
export const VERB_COMPLEMENTS = createWordSet('a an both each it out the them two up your')

/** Words before a name that ask for a part of the listed amount. */
export const PORTION_WORDS = createWordSet(`
  bit half leftover little most other part portion quarter remainder remaining reserved rest some third two-third
`)

/** Words before a name that ask for an amount besides the listed one. */
export const SUPPLEMENT_WORDS = createWordSet('additional another enough excess extra more splash')

/** Words that can stand between a portion or an amount and the name: "half of the remaining sugar". */
export const LINKING_WORDS = createWordSet('each of your')

/** Words that join two names, or a verb and a name, so that they never form a longer name. */
export const FUNCTION_WORDS = createWordSet(`
  a add and are as at for from has if in into is mix of on or over stir the then to until with your
`)

/** Shortly before "water", these mean tap water that the recipe does not list. */
export const TAP_WATER_WORDS = createWordSet('cover drain fill pot rinse salted soak under wash')

/** Staples that a recipe can add anew in several steps. Other foods are the same pieces in every step. */
export const STAPLE_NOUNS = createWordSet('broth butter buttermilk flour milk oil pepper salt stock sugar water')

const LETTER_PATTERN = /^\p{L}/u

/** Returns whether the text of a token is a word, and not a number or a symbol. */
export const isWord = text => LETTER_PATTERN.test(text)
