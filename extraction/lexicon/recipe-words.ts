import { createLexicon, createPhrasePattern } from '@/extraction/lexicon/lexicon';

const INGREDIENTS_TITLES = `ingredient(s), ingredient(s)/shopping list, shopping, you/you'll need, you will need,
  what you/you'll need, what you will need, what i used, zutaten, ingredientes, ingredienti, ingredienten`;
const STEPS_TITLES = `instruction(s), directions, method, steps, cooking instructions/directions/method/steps,
  preparation, procedure, step by step, what to do, how to, how to cook/prepare, to make, process,
  recipe steps/instructions, zubereitung, etapes, preparacion, instrucciones,
  elaboracion, preparazione, procedimento, modo de preparo, bereiding, bereidingswijze`;
const CLOSING_TITLES = `note(s), tip(s), recipe/cook's/chef's note(s)/tip(s), nutrition, reviews, comments,
  nutrition(al) facts/info/information, equipment, video, tags, storage, variations, substitutions,
  related/more/similar recipes, you may/might also like`;

export const INGREDIENTS_TITLE = createPhrasePattern(INGREDIENTS_TITLES);
export const STEPS_TITLE = createPhrasePattern(STEPS_TITLES);
export const CLOSING_TITLE = createPhrasePattern(CLOSING_TITLES);

export const UNITS = `cup(s), tbsp(s), tbs, tsp(s), tablespoon(s), teaspoon(s), ml, litre(s), liter(s), g, gm,
  gram(s), kg, oz, ounce(s), lb(s), pound(s), clove(s), can(s), tin(s), stick(s), slice(s), sprig(s), egg(s),
  onion(s), pinch, handful, bunch, large, medium, c, t, gms, nos, piece(s)`;
/** After a number at the start of a line, these show that a sentence has wrapped. */
export const STEP_UNIT = createPhrasePattern(
  'min(s), minute(s), sec(s), seconds, hour(s), hr(s), day(s), to, or, more, cm, mm, inch(es), times, equal, x',
);
export const NUTRIENT = createPhrasePattern(
  'protein, fat(s), carb(s), carbohydrate(s), fibre, fiber, sugars, saturates, weight, size',
);

export const COOKING_VERB = createPhrasePattern(`
  add, arrange, bake, beat, blend, blitz, boil, bring, brown, brush, chill, chop, coat, combine, cook, cover,
  crack, cut, dice, dissolve, divide, drain, drizzle, enjoy, fill, flip, fold, fry, garnish, grate, grease,
  grill, grind, heat, knead, leave, let, line, marinate, mash, melt, mix, peel, place, pour, preheat, press,
  put, reduce, refrigerate, remove, rinse, roast, roll, rub, saute, scatter, sear, season, serve, shake, shape,
  sift, simmer, slice, soak, soften, spread, sprinkle, steam, stir, strain, tip, toast, top, toss, transfer,
  wash, whip, whisk`);
export const STEP_OPENING = createPhrasePattern(
  'in a/an, meanwhile, first, then, once, when, while, using',
);

/** A wrapped line that starts with one of these continues its ingredient. */
export const PREPARATION = createPhrasePattern(
  'and, or, for, to, into, plus, chopped, sliced, diced, drained, pieces, optional',
);

/** The last word of a heading over a group of ingredients. */
export const COMPONENT = createPhrasePattern(`
  pastry, dough, crust, base, batter, filling, stuffing, topping(s), glaze, icing, frosting, buttercream, ganache,
  sauce, gravy, dressing, vinaigrette, marinade, brine, rub, coating, crumble, streusel, sponge, cake(s), layer,
  custard, caramel, compote, mousse, meringue, syrup, salad, slaw, salsa, dip, garnish(es), tempering, assembly, ingredients, mixture,
  stir fry, meatballs, cookies, muffins, optional`);
/** Bought ingredients that are often listed without a quantity. */
export const STAPLE = createPhrasePattern(`
  soy/hot/fish/oyster/worcestershire/chilli/chili sauce, maple/golden syrup, puff/filo pastry, salt, black/white pepper,
  olive/vegetable/cooking/sesame/sunflower/coconut oil, water, spray, ice, chopped, grated, to taste/serve, for serving/garnish/frying/greasing/dusting`);

export const RECIPE_CONTROL = createPhrasePattern(`
  add to list/cart/basket/plan, add to shopping/grocery/meal/my, add all/ingredients to, add all ingredients to list/cart,
  cook mode, prevent your screen, keep screen, keep the screen, jump to, start cooking, us customary,
  view/see all, add a comment, save/print/pin/rate/share recipe, save/print/pin/rate/share this recipe,
  original recipe, i made it/this, did you make, tried this recipe`);
export const RECIPE_BUTTON = createPhrasePattern(`
  save, print, pin, rate, share, metric, imperial, us, next, back, previous, more, reply, edit, delete, home,
  source, youtube, featured, favorites, favourites, search, recipes, profile, settings`);

export const RECIPE_TITLE_WORDS = createLexicon({
  name: `soup, stew, curry, chilli, chili, salad, pasta, spaghetti, lasagna, lasagne, noodles, ramen, risotto, rice,
    biryani, dal, masala, paneer, pizza, pie, tart, cake, cheesecake, bread, cookies, brownies, muffins, pancakes,
    waffles, pudding, smoothie, taco(s), burger(s), sandwich, toast, omelette, casserole, bowl, chicken, beef,
    pork, lamb, steak, fish, salmon, shrimp, prawns, tofu, egg(s), potato(es), tomato, mushroom(s), chocolate,
    lemon, garlic, banana, apple, creamy, crispy, spicy, roast(ed), baked, grilled, fried, homemade, classic,
    vegan, breakfast`,
  nonName: `${INGREDIENTS_TITLES}, ${STEPS_TITLES}, ${CLOSING_TITLES}, recipes, recipe page/detail(s)/app,
    prep/cook/total time, serves, serving(s), calories, kcal, step #, difficulty, jump to, start cooking, you, your`,
  caption: `${INGREDIENTS_TITLES}, prep, cook/total time, serves, serving(s), # min(s), ratings, reviews,
    recipe by, difficulty, calories, kcal`,
});
