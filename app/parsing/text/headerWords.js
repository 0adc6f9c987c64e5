// One table per language, in normalized form: lowercase and without accents.
// `components` are sub-headings that need no colon; `sectionPrefixes` start one, as in "For the sauce".
const splitList = text => text.split(/,\s*/)

export const HEADER_WORDS = {
  english: {
    ingredients: splitList(`ingredients, ingredient, ingredient list, ingredients list, list of ingredients,
      the ingredients, recipe ingredients, ingredients needed, required, you will need, you'll need, you need, what you need,
      what you'll need, what you will need, shopping list, what we send, in your box, gather`),
    steps: splitList(`method, the method, directions, direction, instructions, instruction, preparation, steps,
      procedure, process, cooking instructions, cooking directions, cooking method, cooking steps, recipe instructions,
      preparation steps, preparation method, step by step, step-by-step instructions, how to make it, how to make,
      how to cook it, how to cook, how to, how to prepare, what to do, what you do, here's how, make it, let's cook, to prepare`),
    nutrition: splitList(`nutrition, nutrition facts, nutrition information, nutrition info, nutritional information,
      nutritional info, nutritional facts, nutritional values, nutritional value, nutritional analysis, nutrients,
      typical values, macros, per serving, per portion, each serving,
      each serving contains, each serving provides, amount per serving`),
    notes:
      splitList(`notes, note, tips, tip, top tip, top tips, pro tip, quick tip, cook's tip, cook's tips, cook's note,
      cook's notes, chef's tip, chef's tips, chef's note, chef's notes, recipe notes, recipe tips, kitchen tip,
      kitchen notes, hint, hints, variation, variations, substitutions,
      storage, make ahead, get ahead, serving suggestion, serving suggestions, did you know, equipment,
      special equipment, utensils, tools, cooking tools, wine pairing, to drink, prepare ahead, allergens, comments, do ahead, good to know, to store,
      to freeze, leftovers, private notes, my notes, reviews, faq, faqs, frequently asked questions, leave a reply,
      leave a comment, you may also like, you might also like, more recipes, chapters, ps, test kitchen tip,
      make-ahead and storage, storage tips, cooking notes, ratings`),
    sectionPrefixes: splitList('for the, for, to serve, to garnish, to finish, to decorate, to make the, to assemble'),
    components: splitList(`sauce, topping, toppings, filling, dough, pastry, crust, base, batter, dressing, marinade,
      glaze, frosting, icing, garnish, garnishes, crumble, streusel, ganache, drizzle, buttercream, cake, sponge, salad, assembly, decoration,
      coating, stuffing, rub, brine, dry ingredients, wet ingredients, optional, optional toppings, pantry items,
      from your pantry, what you need at home`),
  },
  french: {
    ingredients: splitList('ingredients, les ingredients, liste des ingredients, il vous faut, dans votre box'),
    steps: splitList(
      'preparation, etapes de la recette, etapes, les etapes, instructions, realisation, methode, la recette',
    ),
    nutrition: splitList('valeurs nutritionnelles, informations nutritionnelles, apports nutritionnels, par portion'),
    notes:
      splitList(`astuce, astuces, l'astuce du chef, astuce du chef, conseil, conseils, le conseil du chef, remarque, suggestion,
      variante, ustensiles, mes ustensiles, materiel, allergenes, le saviez-vous`),
    sectionPrefixes: splitList("pour le, pour la, pour les, pour l', pour servir"),
    components: splitList(
      'pate, garniture, glacage, farce, a ajouter vous-meme, dans votre cuisine, dans votre placard',
    ),
  },
  german: {
    ingredients: splitList('zutaten, die zutaten, zutatenliste, du brauchst, sie brauchen, einkaufsliste'),
    steps: splitList(
      "zubereitung, die zubereitung, anleitung, anweisungen, arbeitsschritte, so geht's, so wird's gemacht",
    ),
    nutrition: splitList('nahrwerte, nahrwertangaben, nahrwert, pro portion'),
    notes: splitList('tipp, tipps, hinweis, hinweise, notizen, anmerkungen, utensilien'),
    sectionPrefixes: splitList('fur den, fur die, fur das, zum servieren, zum garnieren'),
    components: splitList('teig, belag, fullung, sosse, guss, ausserdem'),
  },
  spanish: {
    ingredients: splitList('ingredientes, los ingredientes, necesitas'),
    steps: splitList('preparacion, elaboracion, instrucciones, pasos, procedimiento, modo de preparacion, paso a paso'),
    nutrition: splitList('informacion nutricional, valores nutricionales, nutricion, por racion, por porcion'),
    notes: splitList('notas, nota, consejo, consejos, truco, trucos, utensilios'),
    sectionPrefixes: splitList('para el, para la, para los, para las, para servir, para decorar'),
    components: splitList('masa, relleno, cobertura'),
  },
  italian: {
    ingredients: splitList('ingredienti, gli ingredienti'),
    steps: splitList('preparazione, procedimento, istruzioni, esecuzione'),
    nutrition: splitList('valori nutrizionali, informazioni nutrizionali, per porzione'),
    notes: splitList('consiglio, consigli, conservazione, suggerimenti'),
    sectionPrefixes: splitList("per il, per la, per lo, per le, per i, per gli, per l', per servire, per guarnire"),
    components: splitList('impasto, ripieno, farcitura'),
  },
  dutch: {
    ingredients: splitList('ingredienten, dit heb je nodig, wat heb je nodig, benodigdheden'),
    steps: splitList('bereiding, bereidingswijze, werkwijze, instructies, stappen, aan de slag, zo maak je het'),
    nutrition: splitList('voedingswaarden, voedingswaarde, per portie'),
    notes: splitList('notities, opmerkingen, variatietip, bewaartip, keukenspullen'),
    sectionPrefixes: splitList('voor de, voor het'),
    components: splitList('deeg, vulling, saus'),
  },
  portuguese: {
    ingredients: splitList('ingredientes, os ingredientes'),
    steps: splitList(
      'modo de preparo, modo de preparacao, modo de fazer, preparo, preparacao, instrucoes, passo a passo',
    ),
    nutrition: splitList('informacao nutricional, informacoes nutricionais, valor nutricional, por porcao'),
    notes: splitList('dica, dicas, observacoes, sugestao'),
    sectionPrefixes: splitList('para o, para a, para os, para as, para servir'),
    components: splitList('massa, recheio, molho, calda'),
  },
}
