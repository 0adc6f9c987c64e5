// The drawings are from game-icons.net, under CC BY 3.0. Each has its own import, so only these are bundled.
import algae from '@iconify-icons/game-icons/algae'
import almond from '@iconify-icons/game-icons/almond'
import asparagus from '@iconify-icons/game-icons/asparagus'
import aubergine from '@iconify-icons/game-icons/aubergine'
import avocado from '@iconify-icons/game-icons/avocado'
import bacon from '@iconify-icons/game-icons/bacon'
import banana from '@iconify-icons/game-icons/banana'
import basket from '@iconify-icons/game-icons/basket'
import beerStein from '@iconify-icons/game-icons/beer-stein'
import beet from '@iconify-icons/game-icons/beet'
import bellPepper from '@iconify-icons/game-icons/bell-pepper'
import berriesBowl from '@iconify-icons/game-icons/berries-bowl'
import bowlOfRice from '@iconify-icons/game-icons/bowl-of-rice'
import bread from '@iconify-icons/game-icons/bread'
import broccoli from '@iconify-icons/game-icons/broccoli'
import butter from '@iconify-icons/game-icons/butter'
import cabbage from '@iconify-icons/game-icons/cabbage'
import cakeSlice from '@iconify-icons/game-icons/cake-slice'
import cannedFish from '@iconify-icons/game-icons/canned-fish'
import carrot from '@iconify-icons/game-icons/carrot'
import cheeseWedge from '@iconify-icons/game-icons/cheese-wedge'
import cherry from '@iconify-icons/game-icons/cherry'
import chickenLeg from '@iconify-icons/game-icons/chicken-leg'
import chiliPepper from '@iconify-icons/game-icons/chili-pepper'
import chocolateBar from '@iconify-icons/game-icons/chocolate-bar'
import coconuts from '@iconify-icons/game-icons/coconuts'
import coffeeBeans from '@iconify-icons/game-icons/coffee-beans'
import cookie from '@iconify-icons/game-icons/cookie'
import cookingPot from '@iconify-icons/game-icons/cooking-pot'
import corn from '@iconify-icons/game-icons/corn'
import crab from '@iconify-icons/game-icons/crab'
import croissant from '@iconify-icons/game-icons/croissant'
import cupcake from '@iconify-icons/game-icons/cupcake'
import cutLemon from '@iconify-icons/game-icons/cut-lemon'
import doubleFish from '@iconify-icons/game-icons/double-fish'
import dumpling from '@iconify-icons/game-icons/dumpling'
import elderberry from '@iconify-icons/game-icons/elderberry'
import flatfish from '@iconify-icons/game-icons/flatfish'
import flour from '@iconify-icons/game-icons/flour'
import friedEggs from '@iconify-icons/game-icons/fried-eggs'
import fullPizza from '@iconify-icons/game-icons/full-pizza'
import garlic from '@iconify-icons/game-icons/garlic'
import grapes from '@iconify-icons/game-icons/grapes'
import hamShank from '@iconify-icons/game-icons/ham-shank'
import herbsBundle from '@iconify-icons/game-icons/herbs-bundle'
import honeyJar from '@iconify-icons/game-icons/honey-jar'
import hotMeal from '@iconify-icons/game-icons/hot-meal'
import iceCreamCone from '@iconify-icons/game-icons/ice-cream-cone'
import jellyBeans from '@iconify-icons/game-icons/jelly-beans'
import kiwiFruit from '@iconify-icons/game-icons/kiwi-fruit'
import leek from '@iconify-icons/game-icons/leek'
import lemon from '@iconify-icons/game-icons/lemon'
import martini from '@iconify-icons/game-icons/martini'
import masonJar from '@iconify-icons/game-icons/mason-jar'
import meat from '@iconify-icons/game-icons/meat'
import milkCarton from '@iconify-icons/game-icons/milk-carton'
import mushrooms from '@iconify-icons/game-icons/mushrooms'
import mussel from '@iconify-icons/game-icons/mussel'
import noodles from '@iconify-icons/game-icons/noodles'
import oat from '@iconify-icons/game-icons/oat'
import octopus from '@iconify-icons/game-icons/octopus'
import olive from '@iconify-icons/game-icons/olive'
import orange from '@iconify-icons/game-icons/orange'
import oyster from '@iconify-icons/game-icons/oyster'
import peach from '@iconify-icons/game-icons/peach'
import peanut from '@iconify-icons/game-icons/peanut'
import pear from '@iconify-icons/game-icons/pear'
import peas from '@iconify-icons/game-icons/peas'
import pickle from '@iconify-icons/game-icons/pickle'
import pieSlice from '@iconify-icons/game-icons/pie-slice'
import pineapple from '@iconify-icons/game-icons/pineapple'
import potato from '@iconify-icons/game-icons/potato'
import pumpkin from '@iconify-icons/game-icons/pumpkin'
import raspberry from '@iconify-icons/game-icons/raspberry'
import roastChicken from '@iconify-icons/game-icons/roast-chicken'
import salmon from '@iconify-icons/game-icons/salmon'
import saltShaker from '@iconify-icons/game-icons/salt-shaker'
import sausage from '@iconify-icons/game-icons/sausage'
import scallop from '@iconify-icons/game-icons/scallop'
import shinyApple from '@iconify-icons/game-icons/shiny-apple'
import shrimp from '@iconify-icons/game-icons/shrimp'
import slicedBread from '@iconify-icons/game-icons/sliced-bread'
import slicedMushroom from '@iconify-icons/game-icons/sliced-mushroom'
import slicedSausage from '@iconify-icons/game-icons/sliced-sausage'
import snowflake2 from '@iconify-icons/game-icons/snowflake-2'
import squid from '@iconify-icons/game-icons/squid'
import steak from '@iconify-icons/game-icons/steak'
import strawberry from '@iconify-icons/game-icons/strawberry'
import tacos from '@iconify-icons/game-icons/tacos'
import teapotLeaves from '@iconify-icons/game-icons/teapot-leaves'
import tomato from '@iconify-icons/game-icons/tomato'
import watermelon from '@iconify-icons/game-icons/watermelon'
import wheat from '@iconify-icons/game-icons/wheat'
import wineBottle from '@iconify-icons/game-icons/wine-bottle'

/** The Iconify data and the tint of each drawing, by illustrationId. */
export const ILLUSTRATIONS = {
  algae: { icon: algae, tint: 'green' },
  almond: { icon: almond, tint: 'yellow' },
  asparagus: { icon: asparagus, tint: 'green' },
  aubergine: { icon: aubergine, tint: 'purple' },
  avocado: { icon: avocado, tint: 'green' },
  bacon: { icon: bacon, tint: 'red' },
  banana: { icon: banana, tint: 'yellow' },
  basket: { icon: basket, tint: 'green' },
  'beer-stein': { icon: beerStein, tint: 'yellow' },
  beet: { icon: beet, tint: 'purple' },
  'bell-pepper': { icon: bellPepper, tint: 'red' },
  'berries-bowl': { icon: berriesBowl, tint: 'purple' },
  'bowl-of-rice': { icon: bowlOfRice, tint: 'yellow' },
  bread: { icon: bread, tint: 'yellow' },
  broccoli: { icon: broccoli, tint: 'green' },
  butter: { icon: butter, tint: 'yellow' },
  cabbage: { icon: cabbage, tint: 'green' },
  'cake-slice': { icon: cakeSlice, tint: 'purple' },
  'canned-fish': { icon: cannedFish, tint: 'green' },
  carrot: { icon: carrot, tint: 'red' },
  'cheese-wedge': { icon: cheeseWedge, tint: 'yellow' },
  cherry: { icon: cherry, tint: 'red' },
  'chicken-leg': { icon: chickenLeg, tint: 'yellow' },
  'chili-pepper': { icon: chiliPepper, tint: 'red' },
  'chocolate-bar': { icon: chocolateBar, tint: 'red' },
  coconuts: { icon: coconuts, tint: 'yellow' },
  'coffee-beans': { icon: coffeeBeans, tint: 'red' },
  cookie: { icon: cookie, tint: 'yellow' },
  'cooking-pot': { icon: cookingPot, tint: 'red' },
  corn: { icon: corn, tint: 'yellow' },
  crab: { icon: crab, tint: 'red' },
  croissant: { icon: croissant, tint: 'yellow' },
  cupcake: { icon: cupcake, tint: 'purple' },
  'cut-lemon': { icon: cutLemon, tint: 'green' },
  'double-fish': { icon: doubleFish, tint: 'green' },
  dumpling: { icon: dumpling, tint: 'yellow' },
  elderberry: { icon: elderberry, tint: 'purple' },
  flatfish: { icon: flatfish, tint: 'green' },
  flour: { icon: flour, tint: 'red' },
  'fried-eggs': { icon: friedEggs, tint: 'yellow' },
  'full-pizza': { icon: fullPizza, tint: 'red' },
  garlic: { icon: garlic, tint: 'purple' },
  grapes: { icon: grapes, tint: 'purple' },
  'ham-shank': { icon: hamShank, tint: 'red' },
  'herbs-bundle': { icon: herbsBundle, tint: 'green' },
  'honey-jar': { icon: honeyJar, tint: 'yellow' },
  'hot-meal': { icon: hotMeal, tint: 'green' },
  'ice-cream-cone': { icon: iceCreamCone, tint: 'purple' },
  'jelly-beans': { icon: jellyBeans, tint: 'red' },
  'kiwi-fruit': { icon: kiwiFruit, tint: 'green' },
  leek: { icon: leek, tint: 'green' },
  lemon: { icon: lemon, tint: 'yellow' },
  martini: { icon: martini, tint: 'red' },
  'mason-jar': { icon: masonJar, tint: 'purple' },
  meat: { icon: meat, tint: 'red' },
  'milk-carton': { icon: milkCarton, tint: 'yellow' },
  mushrooms: { icon: mushrooms, tint: 'yellow' },
  mussel: { icon: mussel, tint: 'purple' },
  noodles: { icon: noodles, tint: 'yellow' },
  oat: { icon: oat, tint: 'yellow' },
  octopus: { icon: octopus, tint: 'purple' },
  olive: { icon: olive, tint: 'green' },
  orange: { icon: orange, tint: 'red' },
  oyster: { icon: oyster, tint: 'purple' },
  peach: { icon: peach, tint: 'red' },
  peanut: { icon: peanut, tint: 'yellow' },
  pear: { icon: pear, tint: 'green' },
  peas: { icon: peas, tint: 'green' },
  pickle: { icon: pickle, tint: 'green' },
  'pie-slice': { icon: pieSlice, tint: 'yellow' },
  pineapple: { icon: pineapple, tint: 'yellow' },
  potato: { icon: potato, tint: 'yellow' },
  pumpkin: { icon: pumpkin, tint: 'red' },
  raspberry: { icon: raspberry, tint: 'red' },
  'roast-chicken': { icon: roastChicken, tint: 'yellow' },
  salmon: { icon: salmon, tint: 'red' },
  'salt-shaker': { icon: saltShaker, tint: 'red' },
  sausage: { icon: sausage, tint: 'red' },
  scallop: { icon: scallop, tint: 'red' },
  'shiny-apple': { icon: shinyApple, tint: 'red' },
  shrimp: { icon: shrimp, tint: 'red' },
  'sliced-bread': { icon: slicedBread, tint: 'yellow' },
  'sliced-mushroom': { icon: slicedMushroom, tint: 'yellow' },
  'sliced-sausage': { icon: slicedSausage, tint: 'red' },
  'snowflake-2': { icon: snowflake2, tint: 'green' },
  squid: { icon: squid, tint: 'purple' },
  steak: { icon: steak, tint: 'red' },
  strawberry: { icon: strawberry, tint: 'red' },
  tacos: { icon: tacos, tint: 'red' },
  'teapot-leaves': { icon: teapotLeaves, tint: 'green' },
  tomato: { icon: tomato, tint: 'red' },
  watermelon: { icon: watermelon, tint: 'red' },
  wheat: { icon: wheat, tint: 'yellow' },
  'wine-bottle': { icon: wineBottle, tint: 'purple' },
}
