import { composePattern, createWordPattern } from '@/domain/pattern';

/** Recognition reads a bullet or a checkbox as a symbol, or as "o" or "e" before a quantity. */
export const BULLET = /^(?:[•·*▪■◦○●▢☐□✓✔«»+©®°>-] ?|\[ ?\] ?|[oe0] (?=[\d¼-¾⅐-⅞]))/i;
export const QUANTITY = /^(?:[\d¼-¾⅐-⅞]|(?:an?|one|two|three|four|half|pinch|handful|dash) )/i;

const VOLUME_UNIT = /cups?|tbsps?|tbs|tsps?|(?:table|tea)spoons?|ml|lit(?:re|er)s?/;
const WEIGHT_UNIT = /g|gm|grams?|kg|oz|ounces?|lbs?|pounds?/;
const COUNT_UNIT =
  /(?:clove|can|tin|stick|slice|sprig|egg|onion)s?|pinch|handful|bunch|large|medium/;
const UNIT = composePattern`(?:${VOLUME_UNIT}|${WEIGHT_UNIT}|${COUNT_UNIT})\b`;
const NUTRIENT = createWordPattern(
  'protein, fats?, carb\\w+, fib(?:re|er), sugars, saturates, weight, size',
);
const NAME_BEFORE_QUANTITY = composePattern`(?:[-:]|^[a-z]+(?: [a-z]+){0,2})(?<!${NUTRIENT}:?)`;
export const MEASURED_INGREDIENT = composePattern`^\W{0,3}[\d¼-¾⅐-⅞][\d¼-¾⅐-⅞ ./-]{0,7}${UNIT}|${NAME_BEFORE_QUANTITY} [\d¼-¾/.]{1,5} ?${UNIT}$`;

export const COOKING_VERB = createWordPattern(`
  add, arrange, bake, beat, blend, blitz, boil, bring, brown, brush, chill, chop, coat, combine, cook, cover,
  cut, dice, divide, drain, drizzle, enjoy, flip, fold, fry, garnish, grate, grease, grill, grind, heat, knead,
  marinate, mash, melt, mix, peel, place, pour, preheat, put, reduce, remove, rinse, roast, roll, rub, saute,
  scatter, sear, season, serve, shake, sift, simmer, slice, soak, soften, spread, sprinkle, stir, strain, tip,
  toast, toss, transfer, wash, whisk`);

/** Captures the number of "1.", "2)", "Step 3" or "4 Stir". */
export const STEP_NUMBER =
  /^(?:step ?(\d{1,2})(?: of \d+)?\b[.:) -]*|\(?(\d{1,2})(?:[.):](?!\d) ?| (?:- )?(?=[a-z])|$))/i;

const HEADING_DETAILS =
  /(?: ?\(.{1,30}\)| for .{1,20}| \W?\d.{0,20}| (?:serves|makes) .{1,12})?\W{0,4}$/;
const INGREDIENTS_TITLE = createWordPattern(
  "ingredients?(?: list)?, (?:what )?you(?:'ll| will)? need",
);
const STEPS_TITLE = createWordPattern(`
  (?:cooking )?(?:instructions?|directions|method|steps), preparation, procedure, how to make.{0,40},
  step.by.step, what to do`);
const CLOSING_TITLE = createWordPattern(`
  (?:recipe |cook's |chef's )?(?:notes?|tips), nutrition(?:al)?(?: facts| info| information)?, reviews,
  comments, equipment, video, tags, (?:related|more|similar) recipes, you m\\w+ also like`);
export const INGREDIENTS_HEADING = composePattern`^\W{0,4}${INGREDIENTS_TITLE}${HEADING_DETAILS}`;
export const STEPS_HEADING = composePattern`^\W{0,4}(?!preparation:? \d)${STEPS_TITLE}${HEADING_DETAILS}`;
export const CLOSING_HEADING = composePattern`^\W{0,4}${CLOSING_TITLE}${HEADING_DETAILS}`;

const CONTROL = createWordPattern(`
  add (?:all )?(?:\\w+ )?to (?:\\w+ ){0,2}(?:list|cart|basket|plan), cook mode, prevent your screen,
  keep (?:the )?screen, jump to, start cooking, 1x ?2x, us customary, (?:view|see) all, add a comment,
  (?:save|print|pin|rate|share)(?: this)? recipe, original recipe, i made (?:it|this),
  did you make, tried this recipe`);
const CONTROL_LABEL = createWordPattern(
  'save, print, pin, rate, share, metric, imperial, us, next, back, previous, more, reply, \\dx',
);
const SUMMARY =
  /^\W{0,3}(?:(?:serves|servings?|yields?|(?:prep|cook|total)(?: time)?)[: -]+\d[^.]*$|(?:for |\d+ ?m\w* )?\d+ (?:servings?|likes|comments)\b|#[a-z])/;
/** Buttons and summary lines, which belong to neither list. */
export const INTERFACE_TEXT = composePattern`^\W{0,3}${CONTROL}|^(?:\W{0,3}${CONTROL_LABEL}){1,5}(?!\.$)\W{0,3}$|${SUMMARY}`;
export const SUBHEADING = /^(?:for the [a-z ]{3,25}|to (?:serve|garnish|finish)|[a-z &]{3,25}:)$/i;
