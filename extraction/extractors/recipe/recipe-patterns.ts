import { composePattern } from '@/domain/pattern';
import { createPhrasePattern } from '@/extraction/lexicon/lexicon';
import * as words from '@/extraction/lexicon/recipe-words';

/** Recognition reads a bullet or a checkbox as some symbol, or as "o" or "e" before a quantity. */
export const BULLET = /^(?:\[ ?\] ?|[^\w\s("'$£€#★☆¼-¾⅐-⅞À-ɏ]{1,3} ?|[oe0] (?=[\d¼-¾⅐-⅞]))/iu;
export const QUANTITY = /^(?:[\d¼-¾⅐-⅞]|(?:an?|l|one|two|three|four|half|pinch|handful|dash) )/i;

/** A unit can touch its number: "200g". */
const UNIT = new RegExp(createPhrasePattern(words.UNITS).source.replace('\\b', ''));
const NAME_BEFORE_QUANTITY = composePattern`(?:[-:]|^[a-z]+(?: [a-z]+){0,2})(?<!${words.NUTRIENT}:?)`;
export const MEASURED_INGREDIENT = composePattern`^\W{0,3}[\d¼-¾⅐-⅞][\d¼-¾⅐-⅞ ./-]{0,7}${UNIT}|${NAME_BEFORE_QUANTITY} [\d¼-¾/.]{1,5} ?${UNIT}$`;

/** "1.", "2)", "#3", "Step 4" or "5 Stir", but not a wrapped "5 minutes" or "10 to 12". */
export const STEP_NUMBER = composePattern`^(?:step ?\d\d?(?: of \d+|/\d+)?\b[.:) -]*|[(#]?[01]?\d(?:[.):](?![\d.]) ?| (?:- )?(?!${words.STEP_UNIT}|(?!slice|pinch)${UNIT})(?=[a-z])|$))`;
export const INLINE_STEP_NUMBER = /(?<=[a-z]{3}[.!]) \d[.)] (?=[a-z])/i;
export const FIRST_STEP = /^(?:step ?\d|1[.)] (?:[a-z]+,? ){4})/i;
export const LIST_ITEM = composePattern`(?:${BULLET}|${QUANTITY}).*[a-z]{3}`;
export const LIST_MARKER = composePattern`${BULLET}|^\d[.)] `;
export const SENTENCE_END = /[.!?][)"]?$/;
export const UNFINISHED_PHRASE =
  /(?:[,&/-]|\([^)]{0,80}|\b(?:and|or|of|for|to|into|in|with|plus|about|[a-z]{3,9}ly))$/i;
export const TRAILING_PHRASE = composePattern`^(?:\(|${words.PREPARATION}|\w{3,}ed$)`;
export const SHORT_NAME = /^[a-zà-ÿ][a-zà-ÿ-]+(?: [a-zà-ÿ&]+){0,3}(?: \([a-z ]+\))?[^\w.,]{0,4}$/i;
export const GROUP_NAME = composePattern`${words.COMPONENT}(?: \(.*\))?\W*$`;
export const ADVERTISEMENT = /^(?:advertisement|sponsored|ad)$/i;
export const INLINE_HEADING = /^(ingredients|method|directions|instructions): (.{8,})$/i;
export const INSTRUCTION = composePattern`^(?=(?:\S+ ){3}|.*\.$)(?:${words.STEP_OPENING}|(?!brown )${words.COOKING_VERB} (?!of\b)|[a-z ]+, ${words.COOKING_VERB}.*${words.COOKING_VERB})`;

const HEADING_DETAILS =
  /(?: ?\(.{1,30}\)| (?:for|fur|pour|para|per|voor) .{1,20}| \W?\d.{0,20}| (?:serves|makes) .{1,12})?[^\w.]{0,4}$/;
export const INGREDIENTS_HEADING = composePattern`^\W{0,4}${words.INGREDIENTS_TITLE}${HEADING_DETAILS}`;
export const STEPS_HEADING = composePattern`^\W{0,4}(?!preparation:? \d)(?:${words.STEPS_TITLE}|how to make.{0,40})${HEADING_DETAILS}`;
export const CLOSING_HEADING = composePattern`^\W{0,4}${words.CLOSING_TITLE}${HEADING_DETAILS}`;

const SUMMARY =
  /^\W{0,3}(?:(?:serves|makes|servings?|yields?|calories|rating|time|(?:prep|cook|total)(?: time)?)[: -]+\d[^.]*$|(?:for |\d+ ?m\w* )?\d+ (?:servings?|portions?|people|items|likes|comments)\b|[#@][a-z])/;
/** Buttons and summary lines, which belong to neither list. */
export const INTERFACE_TEXT = composePattern`^\W{0,3}${words.RECIPE_CONTROL}(?! (?:a|the) )|^(?:\W{0,3}(?:${words.RECIPE_BUTTON}|[\d./]{1,3}x)){1,5}(?!\.$)\W{0,3}$|${SUMMARY}|${ADVERTISEMENT}`;
export const SUBHEADING =
  /^\W{0,3}(?:for (?!frying|greasing|dusting|brushing)[a-z &-]{3,30}|garnish(?:es)?|toppings?|to (?:serve|garnish|finish|decorate|assemble)|(?:to )?make the \w+(?: \w+)?|[a-z][a-z &()-]{2,30}:)[^\w.]{0,3}$/i;
export const NON_TITLE_TEXT = composePattern`${INGREDIENTS_HEADING}|^${words.STEPS_TITLE}$|${CLOSING_HEADING}|${INTERFACE_TEXT}|${MEASURED_INGREDIENT}|^\d+[.)]|\buntil\b|${INSTRUCTION}(?:the|an?) `;
