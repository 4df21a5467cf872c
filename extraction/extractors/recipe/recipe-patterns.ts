import { composePattern } from '@/domain/pattern';
import { createPhrasePattern } from '@/extraction/lexicon/lexicon';
import {
  CLOSING_TITLE,
  COOKING_VERB,
  INGREDIENTS_TITLE,
  NUTRIENT,
  RECIPE_BUTTON,
  RECIPE_CONTROL,
  STEP_OPENING,
  STEPS_TITLE,
  UNITS,
} from '@/extraction/lexicon/recipe-words';

/** Recognition reads a bullet or a checkbox as any symbol, or as "o" or "e" before a quantity. */
export const BULLET = /^(?:\[ ?\] ?|[^\w\s("'$£€#★☆¼-¾⅐-⅞À-ɏ]{1,3} ?|[oe0] (?=[\d¼-¾⅐-⅞]))/iu;
export const QUANTITY = /^(?:[\d¼-¾⅐-⅞]|(?:an?|one|two|three|four|half|pinch|handful|dash) )/i;

/** A unit can touch its number: "200g". */
const UNIT = new RegExp(createPhrasePattern(UNITS).source.replace('\\b', ''));
const NAME_BEFORE_QUANTITY = composePattern`(?:[-:]|^[a-z]+(?: [a-z]+){0,2})(?<!${NUTRIENT}:?)`;
export const MEASURED_INGREDIENT = composePattern`^\W{0,3}[\d¼-¾⅐-⅞][\d¼-¾⅐-⅞ ./-]{0,7}${UNIT}|${NAME_BEFORE_QUANTITY} [\d¼-¾/.]{1,5} ?${UNIT}$`;

/** Captures the number of "1.", "2)", "Step 3" or "4 Stir". */
export const STEP_NUMBER =
  /^(?:step ?(\d{1,2})(?: of \d+|\/\d+)?\b[.:) -]*|\(?(\d{1,2})(?:[.):](?!\d) ?| (?:- )?(?=[a-z])|$))/i;
export const INSTRUCTION = composePattern`^(?=(?:\S+ ){3}|.*\.$)(?:${STEP_OPENING}|(?!brown )${COOKING_VERB} (?!of\b)|[a-z ]+, ${COOKING_VERB}.*${COOKING_VERB})`;

const HEADING_DETAILS =
  /(?: ?\(.{1,30}\)| (?:for|fur|pour|para|per|voor) .{1,20}| \W?\d.{0,20}| (?:serves|makes) .{1,12})?\W{0,4}$/;
export const INGREDIENTS_HEADING = composePattern`^\W{0,4}${INGREDIENTS_TITLE}${HEADING_DETAILS}`;
export const STEPS_HEADING = composePattern`^\W{0,4}(?!preparation:? \d)(?:${STEPS_TITLE}|how to make.{0,40})${HEADING_DETAILS}`;
export const CLOSING_HEADING = composePattern`^\W{0,4}${CLOSING_TITLE}${HEADING_DETAILS}`;

const SUMMARY =
  /^\W{0,3}(?:(?:serves|makes|servings?|yields?|(?:prep|cook|total)(?: time)?)[: -]+\d[^.]*$|(?:for |\d+ ?m\w* )?\d+ (?:servings?|people|items|likes|comments)\b|[#@][a-z])/;
/** Buttons and summary lines, which belong to neither list. */
export const INTERFACE_TEXT = composePattern`^\W{0,3}${RECIPE_CONTROL}(?! (?:a|the) )|^(?:\W{0,3}(?:${RECIPE_BUTTON}|[\d./]{1,3}x)){1,5}(?!\.$)\W{0,3}$|${SUMMARY}`;
export const SUBHEADING =
  /^\W{0,3}(?:for (?!frying|greasing|dusting|brushing)[a-z &-]{3,30}|garnish(?:es)?|toppings?|to (?:serve|garnish|finish|decorate|assemble)|(?:to )?make the \w+(?: \w+)?|[a-z][a-z &()-]{2,30}:)[^\w.]{0,3}$/i;
export const NON_TITLE_TEXT = composePattern`${INGREDIENTS_HEADING}|^${STEPS_TITLE}$|${CLOSING_HEADING}|${INTERFACE_TEXT}|${MEASURED_INGREDIENT}|^\d+[.)]|\buntil\b|${INSTRUCTION}(?:the|an?) `;
