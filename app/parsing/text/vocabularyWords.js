// Words that tell the parts of a recipe apart: one table per language, lowercase and without accents.
// verbs: start an instruction. finalVerbs: end one.
// generalVerbs: start an instruction too, but are as common outside the kitchen.
// leadIns: start an instruction before its verb. kitchenWords and methodWords: occur in instructions.
// narrativeWords and firstPersonWords: occur in introductions.
// connectives: cannot end a line. remarks: follow an ingredient's name.
// foods: dishes and ingredients that the bundled catalogue lacks. staples: need no amount.
export const VOCABULARY_WORDS = {
  english: {
    verbs: `add adjust allow arrange assemble bake baste beat blanch blend blitz boil braise break bring broil brush
      carve char chill chop churn clean coat combine cook cool core cover crack crumble crush cut decorate
      deglaze defrost dice dip discard dissolve divide dollop drain dredge drizzle drop dry dump dust empty
      fill finish flatten flip fluff fold form freeze fry garnish grate grease grill grind halve heat
      increase insert knead ladle lay layer lift line lower marinate mash massage measure melt
      microwave mince mix move open pat peel pick pile pipe place poach pop position pound pour preheat prepare press prick
      process pulse punch puree push put reduce refrigerate reheat remove repeat reserve rest return rinse roast roll
      rub run saute scatter scoop score scrape scrub seal sear season separate serve set shake shape shred sieve sift
      simmer skim slice slide smear soak soften spoon spray spread sprinkle squeeze stack steam steep stir store
      strain stuff sweat taste tear thread throw tie tip toast top toss transfer trim tuck turn uncover wait
      warm wash whip whisk whizz wipe wrap`,
    generalVerbs: 'check continue enjoy get give keep leave let make start take use work',
    leadIns: `meanwhile when once while whilst after then next now finally first using in on if carefully gently
      gradually slowly immediately lightly working`,
    kitchenWords: `until minute minutes min mins hour hours seconds oven pan saucepan skillet bowl pot tray dish lid
      heat mixture together aside degrees stirring`,
    methodWords: 'the it them into then',
    firstPersonWords: 'i we my our ours me',
    narrativeWords: `recipe recipes favourite favorite delicious classic family love loves easy perfect
      was were had she he said best traditional this these`,
    connectives: 'a an the and or of for to with plus in into on at as from about such if until then but by over',
    remarks: `chopped diced sliced minced grated peeled crushed drained rinsed melted softened beaten divided halved
      quartered trimmed cut cubed shredded packed sifted optional finely roughly thinly coarsely lightly preferably
      taste serving garnish seeded deseeded toasted thawed removed pieces`,
    foods: `soup stew salad curry pie tart cake cookie biscuit muffin loaf pancake waffle risotto lasagna lasagne pizza
      casserole roast gratin quiche omelette fritter pudding crumble brownie scone dip dressing sauce seasoning toast
      sandwich burger taco smoothie jam chutney granola porridge dumpling stir-fry bolognese tagine spritz cocktail
      meat fish vegetable veggie fruit herb spice nut juice zest stock broth dough pastry water ice salt pepper oil`,
    staples: 'salt pepper oil water ice spray seasoning taste serve serving garnish needed optional greasing frying',
  },
  french: {
    verbs: `ajoutez ajouter battez battre ciselez coupez couper couvrez cuire cuisez degustez deposez disposez egouttez
      egoutter emincez emincer enfournez enfourner epluchez eplucher etalez faire faites fouettez goutez hachez
      incorporez incorporer laissez laisser lavez laver melangez melanger mettez mettre mixez parsemez pelez placez
      portez porter prechauffez prechauffer pressez rapez remuez reservez retirez rincez saisissez salez saler
      saupoudrez servez servir versez verser`,
    leadIns: 'dans pendant puis ensuite quand lorsque enfin',
    kitchenWords: 'four poele casserole sauteuse saladier bol feu cuisson',
    firstPersonWords: 'je nous notre',
    narrativeWords: 'recette',
    connectives: 'le la les un une de du des et ou au aux avec pour dans sur',
    remarks: 'hache hachee hachees emince rape fondu facultatif gout',
    foods: `ail beurre boeuf carotte champignon chocolat citron courgette creme eau farine fromage gateau huile lait
      lardon legume oeuf oignon persil poireau poire pois poisson poivre pomme porc poulet riz salade saumon sel soupe
      sucre tajine tarte tomate`,
    staples: 'sel poivre huile eau gout',
  },
  german: {
    verbs: 'gib erhitze koche mische schale schneide verruhre wasche',
    finalVerbs: `abschmecken anbraten backen braten erhitzen geben hacken kochen lassen mischen purieren ruhren schalen
      schneiden servieren unterheben verruhren vorheizen waschen wurfeln wurzen zugeben`,
    leadIns: 'dann danach anschliessend inzwischen zuerst den die das alles',
    kitchenWords: 'minuten ofen backofen pfanne topf schussel lassen',
    firstPersonWords: 'ich wir',
    narrativeWords: 'rezept lecker',
    connectives: 'und oder mit der dem zum zur fur',
    remarks: 'gehackt gewurfelt gerieben geschmack',
    foods: `apfel ei eier hahnchen kartoffel kartoffeln kase knoblauch kuchen mehl milch ol pfeffer sahne salat salz
      suppe tomaten wasser zucker zwiebel zwiebeln`,
    staples: 'salz pfeffer ol wasser',
  },
  spanish: {
    verbs: `agrega agregar anade anadir bate batir calienta calentar cocina cocinar corta cortar deja dejar freir hornea
      hornear mezcla mezclar pela pelar pica picar pon poner precalienta precalentar sirve`,
    leadIns: 'luego despues cuando mientras',
    kitchenWords: 'minutos horno sarten olla fuego hasta',
    narrativeWords: 'receta',
    connectives: 'y o con el los las para en del',
    remarks: 'picado picada rallado gusto',
    foods: 'aceite agua ajo arroz azucar cebolla ensalada harina huevo leche patata pimienta pollo queso sal sopa',
    staples: 'sal pimienta aceite agua gusto',
  },
  italian: {
    verbs: `aggiungere aggiungete cuocere cuocete fate infornare lasciare mescolare mescolate mettere mettete scaldare
      scolare scolate servire servite tagliare tagliate tritare unire unite versare versate`,
    leadIns: 'poi quindi intanto infine',
    kitchenWords: 'minuti forno padella pentola ciotola fuoco',
    narrativeWords: 'ricetta',
    connectives: 'e di il per della',
    remarks: 'tritato grattugiato',
    foods: 'acqua aglio burro cipolla farina formaggio latte olio pepe pomodori riso sale torta uova uovo zucchero',
    staples: 'sale pepe olio acqua',
  },
  dutch: {
    verbs: 'bak breng doe giet klop kook laat meng roer schil serveer snijd snipper verhit verwarm voeg',
    leadIns: 'daarna ondertussen',
    kitchenWords: 'kom vuur',
    firstPersonWords: 'ik',
    narrativeWords: 'recept',
    connectives: 'het een met van voor',
    remarks: 'gesneden geraspt smaak',
    foods: 'aardappelen bloem boter eieren kaas kip knoflook melk olie peper soep suiker taart ui uien zout',
    staples: 'zout peper olie',
  },
  portuguese: {
    verbs: 'acrescente adicione aqueca asse bata coloque corte cozinhe deixe despeje junte leve misture refogue sirva',
    leadIns: 'depois em numa',
    kitchenWords: 'panela tigela fogo',
    narrativeWords: 'receita',
    connectives: 'com da',
    remarks: 'ralado gosto',
    foods: 'acucar alho azeite bolo cebola farinha frango leite manteiga oleo ovo pimenta queijo',
    staples: 'pimenta azeite oleo gosto',
  },
}
