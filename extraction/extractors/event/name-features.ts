import { composePattern } from '@/domain/pattern';
import { findCitiesInName } from '@/domain/time/city-search';
import { isOverlapping, type Entity } from '@/extraction/entities/entity';
import { hasDirectLabel } from '@/extraction/entities/labels';
import type { NameEntity } from '@/extraction/entities/names';
import { computeWordingFeatures } from '@/extraction/entities/wording';
import type { EventPlan } from '@/extraction/extractors/event/event-plan';
import { findEventWords } from '@/extraction/extractors/event/event-words';
import { getDistance, getVerticalGap } from '@/extraction/layout/box';
import { findLineAbove, findLineBelow } from '@/extraction/layout/neighbors';
import { locateOffset } from '@/extraction/layout/paragraphs';
import type { Paragraph, ScreenDocument, TextLine } from '@/extraction/layout/screen-document';
import { hasHeadingSize } from '@/extraction/layout/title';
import { STREET_TYPE } from '@/extraction/lexicon/address-words';
import { MONTH_NAME, WEEKDAY_NAME } from '@/extraction/lexicon/date-words';
import {
  ANNOUNCEMENT_VERB,
  COMMAND_VERBS,
  NAME_OPENINGS,
  NAME_QUALIFIERS,
  NAME_TYPES,
  VENUE_SUFFIX,
} from '@/extraction/lexicon/event-words';
import { FUNCTION_WORDS } from '@/extraction/lexicon/interface-words';
import { LABELS } from '@/extraction/lexicon/labels';
import { removeTerms, tokenizeText } from '@/extraction/lexicon/lexicon';
import type { Features } from '@/extraction/ranking/rank-candidates';

const MAX_LABEL_WORD_COUNT = 3;

const DATE_PART = composePattern`\b20\d\d\b|^(?:${MONTH_NAME}|${WEEKDAY_NAME}s?)$`;
const BRANCH_NAME = /^(?:[a-z]{3}:|[a-z' ]{3,30} -) [a-z, ]{3,30}$/i;
/** A booking prints its seating area after this: "Party of 4 · Terrace". */
const PARTY_SIZE = /(?:(?:party of|table for) \d+|\d (?:people|guests))\W+$/i;
const LOWER_CASE_WORD = /(?:^| )(?!with|from)[a-z]{4}/;
const ROOM_NUMBER = /[a-z][ -][a-z]?\d[\do.-]{0,4}[a-z]?$/i;
/** The search for a city is costly, so only text of this form reaches it. */
const TOWN = /^[^\d ]{3,}(?: [^\d ]+)?$/;
export const CREDIT_LINE = /^(?:with|by|at|to|feat\w*)\b|^w\/|\bpresents?(?:\W*$| an? )|@/i;

function isCityName(text: string): boolean {
  const [town] = text.toLowerCase().split(',');
  return TOWN.test(town) && findCitiesInName(town).some(({ name }) => name.toLowerCase() === town);
}

function hasVenueType(text: string): boolean {
  return findEventWords({ tokens: tokenizeText(text) }).has('venueType');
}

/** True for a short first cell beside a number, as in a table of a date, a price and a reference. */
export function isLabelCell({ rows }: ScreenDocument, paragraph: Paragraph): boolean {
  const { tokens, lines } = paragraph;
  const [line] = lines;
  const [firstCell, secondCell] = rows[line.rowIndex].lines;
  return (
    firstCell === line &&
    tokens.length <= MAX_LABEL_WORD_COUNT &&
    !/\d/.test(line.text) &&
    /\d/.test(secondCell?.text ?? '') &&
    !hasHeadingSize(paragraph)
  );
}

/** True when a street follows `name`: in its line, in the line below, or within an address that names a building. */
function precedesAddress(
  { addresses }: ScreenDocument,
  name: NameEntity,
  lineBelow: TextLine | null,
): boolean {
  return addresses.some(({ address, paragraph, line, index, text }) => {
    if (/^, \d+ [a-z]/i.test(address.split(name.text)[1] ?? '') && !/\d/.test(name.text))
      return true;
    if (paragraph === name.paragraph) return index >= name.endIndex && index <= name.endIndex + 3;
    return line === lineBelow && name.level !== 'run' && index === 0 && /^[^,]*\d/.test(text);
  });
}

function listPlanParagraphs({ day, time, end }: EventPlan): Paragraph[] {
  return [day, time, end].flatMap((mention) => mention?.paragraph ?? []);
}

export function measureDateDistance({ line }: Entity, plan: EventPlan): number {
  return Math.min(1, ...listPlanParagraphs(plan).map((paragraph) => getDistance(line, paragraph)));
}

function computeFormFeatures(document: ScreenDocument, name: NameEntity): Features {
  const { text, tokens, level } = name;
  const words = findEventWords(name);
  const otherWords = removeTerms(NAME_TYPES, tokens)
    .map(({ word }) => word)
    .filter((word) => !NAME_QUALIFIERS.has(word) && !(words.has('activity') && /^\d/.test(word)));
  return {
    isClause: level === 'clause',
    // "Elm Clinic - Midtown" and "Rex: City Mall" name a chain and its branch.
    isBranch: level === 'clause' && words.has('venueType') && BRANCH_NAME.test(text),
    hasDate: level === 'clause' && document.dates.some((date) => isOverlapping(date, name)),
    isRun: level === 'run',
    isPartOfLine: level !== 'run' && name.paragraph.tokens.length > tokens.length,
    hasVenueType: words.has('venueType'),
    hasVenueSuffix: tokens.some(({ word }) => VENUE_SUFFIX.test(word)),
    hasActivity: words.has('activity'),
    isOnline: words.has('onlineVenue'),
    isBoilerplate: words.has('boilerplate'),
    hasDetailWord: words.has('detail'),
    hasPerformerWord: words.has('performer'),
    isCommand: COMMAND_VERBS.has(tokens[0].word),
    // Two types of venue make a name, as in "Palace Theatre".
    isGeneric: otherWords.length === 0 && (tokens.length === 1 || !words.has('venueType')),
    // In a sentence, "the bar" is no name. On a line of its own, "The Warehouse" is one.
    isCommonNoun: otherWords.join() === 'the' && level === 'run',
    isLabelAlone: removeTerms(LABELS, tokens).length === 0,
    hasVerb: /\b(?:is|are|was|has|have|been|will)\b/i.test(text),
    isCity:
      words.size === 0 &&
      isCityName(level === 'run' && name.line.text.endsWith(`, ${text}`) ? name.line.text : text),
    isCredit: CREDIT_LINE.test(text),
    hasRoomNumber: ROOM_NUMBER.test(text) && !DATE_PART.test(text),
    hasDatePart: DATE_PART.test(text),
    startsWithThe: tokens[0].word === 'the',
    hasVersus: /\w (?:vs?\.?) \w/i.test(text),
    hasComma: text.includes(','),
    startsWithFunctionWord:
      FUNCTION_WORDS.has(tokens[0].word) && !NAME_OPENINGS.has(tokens[0].word),
    isUncapitalized: document.hasCapitals && tokens.length > 1 && LOWER_CASE_WORD.test(text),
  };
}

/** Describes the text that is printed before, after, over and under `name`. */
function computeContextFeatures(document: ScreenDocument, name: NameEntity): Features {
  const { text, cues, line, paragraph, index, endIndex, level } = name;
  const lineBelow = findLineBelow(document, locateOffset(paragraph, endIndex).line);
  const textBefore = paragraph.text.slice(0, index) || (findLineAbove(document, line)?.text ?? '');
  const textAfter = paragraph.text.slice(endIndex) || (lineBelow?.text ?? '');
  return {
    hasVenueLabel: hasDirectLabel(name, 'venue', 'address') && level !== 'run',
    hasTitleLabel:
      hasDirectLabel(name, 'title') && !hasDirectLabel(name, 'person') && level !== 'run',
    hasOtherLabel:
      hasDirectLabel(name, 'person', 'category', 'former') ||
      /^(?:to|from|cc):|^to me\b/i.test(line.text),
    followsAt: cues.includes('at') || (index === 0 && /(?:\bat(?: the)?|^@)\W*$/i.test(textBefore)),
    followsAtInLowerCase:
      cues.includes('at') && document.hasCapitals && text === text.toLowerCase(),
    followsOtherCue: cues.includes('other'),
    followsChoice: cues.includes('choice'),
    followsTitleCue: cues.includes('title'),
    followsPresents: /\bpresents?\W*$/i.test(textBefore),
    isLabelCell: isLabelCell(document, paragraph),
    followsPartySize: PARTY_SIZE.test(paragraph.text.slice(0, index)),
    isParenthesized: textBefore.endsWith('('),
    isQuoted: /["']$/.test(textBefore) && /^[.!?]?["']/.test(textAfter),
    isSubject: textAfter.replace(/^\W+/, '').search(ANNOUNCEMENT_VERB) === 0,
    // A fixture list prints "vs" or "at" before the other team, over the name of the ground.
    isOpponent:
      /^(?:vs?\.?|at) /i.test(line.text) && !hasVenueType(text) && hasVenueType(textAfter),
    precedesAddress: precedesAddress(document, name, lineBelow),
    precedesLocality:
      paragraph.text === text &&
      (STREET_TYPE.test(textAfter) || textAfter.split(/, ?/).some(isCityName)),
    isStreet: document.addresses.some(
      ({ address }) => address.startsWith(text) && /\d/.test(address.split(',')[0] + text),
    ),
  };
}

/** Describes where `name` is, as seen from the event's date. */
function computePositionFeatures(
  document: ScreenDocument,
  name: NameEntity,
  plan: EventPlan,
): Features {
  const { line, paragraph } = name;
  const dates = listPlanParagraphs(plan);
  const lineAbove = findLineAbove(document, line);
  const isBesideDate = dates.some((date) => getVerticalGap(line, date) < 0);
  return {
    followsDate:
      dates.some(({ lines }) => lineAbove !== null && lines.includes(lineAbove)) ||
      [plan.day, plan.time].some(
        (date) => date?.paragraph === paragraph && date.index < name.index,
      ),
    isBesideDate,
    isBelowDate: dates.some(({ top }) => paragraph.top > top),
    distanceFromDate: measureDateDistance(name, plan),
    // Tabs, sponsors and a line-up are printed in such rows.
    isInGrid:
      !isBesideDate &&
      document.rows[line.rowIndex].lines.filter(({ text }) => /[a-z]{4}/i.test(text)).length > 2,
  };
}

function computeConversationFeatures(
  { paragraphs, messages }: ScreenDocument,
  name: NameEntity,
): Features {
  const { paragraph, level, endIndex } = name;
  const paragraphIndex = paragraphs.indexOf(paragraph);
  return {
    isInConversation: true,
    hasNoCue: name.cues.length === 0,
    isRemark: name.tokens.some(({ word }) => FUNCTION_WORDS.has(word)),
    isChatHeader: paragraph.top < (messages.at(0)?.paragraph.top ?? 0),
    answersWhere:
      (name.index === 0 || name.cues.length > 0) &&
      /\bwhere\b/i.test(paragraphs[paragraphIndex - 1]?.text ?? ''),
    precedesLocation: /^ (?:in|located) /i.test(paragraph.text.slice(endIndex)),
    isProposal: level === 'phrase' && paragraph.text[endIndex] === '?',
  };
}

/** Describes a name for both the title and the venue decision, which weigh the features differently. */
export function computeNameFeatures(
  document: ScreenDocument,
  name: NameEntity,
  plan: EventPlan,
): Features {
  return {
    ...computeWordingFeatures(name.text, name.tokens),
    ...computeFormFeatures(document, name),
    ...computeContextFeatures(document, name),
    ...computePositionFeatures(document, name, plan),
    ...(plan.source === 'conversation' && computeConversationFeatures(document, name)),
  };
}
