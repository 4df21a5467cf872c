import { createLexicon } from '@/extraction/lexicon/lexicon';

const INGREDIENTS_TITLES = `ingredient(s), ingredient(s)/shopping list, shopping, you/you'll need, you will need,
  what you/you'll need, what you will need, what i used, in your box, zutaten, ingredientes, ingredienti, ingredienten`;
const STEPS_TITLES = `instruction(s), directions, method, steps, cooking instructions/directions/method/steps,
  preparation, procedure, step by step, what to do, how to, how to cook/prepare/make, how to make it, to make, process,
  recipe steps/instructions, zubereitung, etapes, preparacion, instrucciones,
  elaboracion, preparazione, procedimento, modo de preparo, bereiding, bereidingswijze`;
const CLOSING_TITLES = `note(s), tip(s), recipe/cook's/chef's/cooking/private/my note(s)/tip(s), nutrition, reviews, comments,
  comments questions and tips,
  nutrition(al) facts/info/information, equipment, video, tags, storage, variations, substitutions,
  related/more/similar recipes, you may/might also like`;

const UNITS = `cup(s), tbsp(s), tbs, tsp(s), tablespoon(s), teaspoon(s), ml, litre(s), liter(s), g, gm(s), gram(s),
  kg, oz, el, tl, ounce(s), lb(s), pound(s), can(s), tin(s), stick(s), slice(s), sprig(s), pinch, handful, bunch,
  large, medium, small, c, t, nos, piece(s), pcs, unit(s), sachet(s), packet(s), wedge(s), spoon(s), dash,
  clove(s), stalk(s), head, knob, jar(s), tub, bottle, bag, pack, punnet, splash`;

export const QUANTITY_WORDS = createLexicon({
  quantity: `${UNITS}, to taste, as needed, min(s), kcal`,
});

export const RECIPE_WORDS = createLexicon({
  ingredients: INGREDIENTS_TITLES,
  steps: STEPS_TITLES,
  notes: CLOSING_TITLES,
  measure: `${UNITS}, roast, egg(s), onion(s)`.replace(/(?<=^|,)\s*/g, '# '),
  /** A step starts with one of these. */
  action: `add, arrange, bake, beat, blend, blitz, boil, bring, brush, chill, chop, coat, combine, cook, cover,
    crack, cut, dice, dissolve, divide, drain, drizzle, enjoy, fill, flip, fold, fry, garnish, grate, grease,
    grill, grind, heat, knead, leave, let, line, marinate, mash, melt, mix, peel, place, pour, preheat, press,
    put, reduce, refrigerate, remove, rinse, roast, roll, rub, saute, scatter, sear, season, serve, shake, shape,
    sift, simmer, slice, smash, soak, soften, spread, sprinkle, steam, stir, strain, tip, toast, top, toss, transfer,
    wash, whip, whisk, allow, crush, dip, lay, pat, prepare, return, set, take, tear, turn, wrap,
    in a/an, meanwhile, first, then, once, when, while, using, # slice/roast the`,
  /** The last word of a heading over a group of ingredients. */
  component: `pastry, dough, crust, base, batter, filling, stuffing, topping(s), glaze, icing, frosting, ganache,
    sauce, gravy, dressing, vinaigrette, marinade, coating, crumble, sponge, cake(s), layer, custard, caramel,
    compote, syrup, salad, slaw, salsa, dip, garnish(es), tempering, ingredients, mixture, stir fry, optional,
    buttercream, brine, rub, streusel, mousse, meringue, assembly, meatballs, cookies, muffins`,
  /** Bought ingredients that are often listed without a quantity. */
  staple: `soy/hot/fish/oyster/worcestershire/chilli/chili sauce, maple/golden syrup, puff/filo pastry, salt,
    black/white pepper, olive/vegetable/cooking/sesame/sunflower oil,
    water, spray, ice, chopped, grated, to taste, for frying/greasing/dusting/serving/garnish`,
  /** A row that starts with one of these belongs to neither list. */
  control: `add to list/cart/basket/plan/shopping/grocery/meal/my, add all/ingredients to, get/shop ingredients,
    cook mode, prevent your screen, keep screen, keep the screen, jump to, start cooking, us customary, mark as,
    view/see all, add a comment, save/print/pin/rate/share recipe/this, original recipe, i made it/this,
    did you make, tried this recipe, serves/makes/serving(s)/yield(s)/calories/rating/prep/total #, allergens,
    prep/cook/total time, # serving(s)/portion(s)/people/items/likes/comments, for # servings/people, # x # x,
    protein/fat/carbs/carbohydrate(s)/fibre/fiber/sugars/saturates/weight/size #`,
  advertisement: 'advertisement, sponsored, ad',
  button: `save, print, pin, rate, share, metric, imperial, us, next, back, previous, more, reply, edit, delete,
    home, source, youtube, featured, favorites, favourites, search, recipes, profile, settings, ix, # x, prep, cook,
    makes, serves, servings, total, time, difficulty, calories`,
});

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
