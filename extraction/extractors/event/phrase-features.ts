import { composePattern } from '@/domain/pattern';
import { findCitiesInName } from '@/domain/time/city-search';
import type { Entity } from '@/extraction/entities/entity';
import { measureControlShare, measureWordShare } from '@/extraction/entities/headings';
import { hasDirectLabel } from '@/extraction/entities/labels';
import type { NameEntity } from '@/extraction/entities/names';
import type { EventPlan } from '@/extraction/extractors/event/event-plan';
import { findEventWords, hasActivityWord } from '@/extraction/extractors/event/event-words';
import { getDistance, getVerticalGap, isCentered } from '@/extraction/layout/box';
import { findLineAbove, findLineBelow, findLineBeside } from '@/extraction/layout/neighbors';
import type { Paragraph, ScreenDocument } from '@/extraction/layout/screen-document';
import { STREET_TYPE, US_STATE } from '@/extraction/lexicon/address-words';
import { MONTH_NAME, WEEKDAY_NAME } from '@/extraction/lexicon/date-words';
import { COMMAND_VERBS, EVENT_WORDS } from '@/extraction/lexicon/event-words';
import { FUNCTION_WORDS } from '@/extraction/lexicon/interface-words';
import { findTerms, removeTerms, tokenizeText } from '@/extraction/lexicon/lexicon';
import type { Features } from '@/extraction/ranking/rank-candidates';

/** In units of the image width. */
const MAX_NEIGHBOR_DISTANCE = 0.1;
const APP_BAR_BOTTOM = 0.28;
const MAX_NAME_WORD_COUNT = 6;
const ROOM_NUMBER = /[a-z][ -][a-z]?\d[\do.-]{0,4}[a-z]?$/i;
/** The search for a city is costly, so only text of this form reaches it. */
const TOWN = /^[^\d ]{3,}(?: [^\d ]+)?$/;
const TOWN_AND_STATE = composePattern`^[a-z .]+, ?${US_STATE}$`;
const DATE_PART = composePattern`\b20\d\d\b|^(?:${MONTH_NAME}|${WEEKDAY_NAME}s?)$`;
const DANGLING_WORD = /^(?:at|with|by|for|to|and|of)\b|\b(?:of|the|and|with|by|for|to|y?our)$/i;
const FIELD_NAME =
  /^(?:\w+ )?(?:name|date|time|type|number|id|code|fee|size|status|details)(?:$|:)|^(?:location|venue|room|place|address)$/i;
/** Apps print these beside or under the author of a post or an email. */
const AUTHOR_CAPTION = /^\W*(?:follow|to me|to:.*|sponsored|ad)$|^@\w|^\d\d?[hdw]\b|\bago\b/i;

type Wording = Pick<NameEntity, 'text' | 'tokens'>;

function isCityName(text: string): boolean {
  const [town] = text.toLowerCase().split(',');
  if (!TOWN.test(town)) return false;
  return (
    TOWN_AND_STATE.test(text) ||
    findCitiesInName(town).some(({ name }) => name.toLowerCase() === town)
  );
}

/** True for "Elm Hall", "Elm Hall 2" and "Elm Hall, Leeds". */
export function endsWithVenueType({ text, tokens }: Wording): boolean {
  return findTerms(EVENT_WORDS, tokens).some(
    ({ categories, endIndex }) =>
      categories.includes('venueType') &&
      /^(?:\W*$|,| \w{1,3}$)/.test(text.slice(endIndex - tokens[0].index)),
  );
}

function computeWordingFeatures({ text, tokens }: Wording): Features {
  const words = findEventWords({ tokens });

  const isOneWord = tokens.filter(({ word }) => word !== 'the').length === 1;
  const isVenueName = !isOneWord && words.has('venueType') && endsWithVenueType({ text, tokens });
  return {
    hasVenueType: words.has('venueType'),
    endsWithVenueType: isVenueName,
    isOnlyVenueType: isOneWord && words.has('venueType'),
    isOnline: words.has('onlineVenue'),
    isOrganization: words.has('organization'),
    hasActivity: hasActivityWord(words) && !isVenueName,
    hasOnlyCasualActivity: hasActivityWord(words) && !words.has('activity'),
    isGeneric: words.size > 0 && removeTerms(EVENT_WORDS, tokens).length === 0,
    isBoilerplate: words.has('boilerplate') || words.has('greeting'),
    hasDetailWord: words.has('detail') && !isVenueName && !words.has('onlineVenue'),
    hasPerformerWord: words.has('performer') || words.has('presenter'),
    isCity: words.size === 0 && isCityName(text),
    isFieldName: FIELD_NAME.test(text),
    isCommand: COMMAND_VERBS.has(tokens[0].word),
    isClause: /\b(?:is|are|was|has|have|been|will)\b/i.test(text),
    isUnfinished: DANGLING_WORD.test(text),
    isSingleWord: tokens.length === 1,
    isFragment: text.length < 6 && tokens.every(({ word }) => word.length <= 3),
    startsWithThe: tokens[0].word === 'the',
    startsWithNumber: /^\d[\d,.]* /.test(text),
    isRoomAlone: tokens.length === 2 && isVenueName && ROOM_NUMBER.test(text),
    hasRoomNumber: ROOM_NUMBER.test(text),
    hasComma: text.includes(','),
    hasDatePart: DATE_PART.test(text),
    extraWordCount: Math.max(0, tokens.length - MAX_NAME_WORD_COUNT),
    functionWordCount: tokens.filter(({ word }) => word !== 'a' && FUNCTION_WORDS.has(word)).length,
    wordShare: measureWordShare(text, tokens),
    controlShare: Math.max(0, 2 * measureControlShare(tokens) - 1),
  };
}

function computeContextFeatures(document: ScreenDocument, name: NameEntity): Features {
  const { text, tokens, cues, line, paragraph, index, endIndex, isWholePhrase } = name;
  const lineBelow = findLineBelow(document, line);
  const [textAbove, textBelow, textBeside] = [
    findLineAbove(document, line),
    lineBelow,
    findLineBeside(document, line),
  ].map((neighbor) => neighbor?.text ?? '');
  const textBefore = index === 0 ? textAbove : paragraph.text.slice(0, index);

  const precedesVenueName =
    line.text.endsWith(text) &&
    !findEventWords(name).has('venueType') &&
    endsWithVenueType({ text: textBelow, tokens: tokenizeText(textBelow) });
  return {
    hasVenueLabel: hasDirectLabel(name, 'venue', 'address') && isWholePhrase,
    hasTitleLabel:
      hasDirectLabel(name, 'title') && !hasDirectLabel(name, 'person') && isWholePhrase,
    hasOtherLabel:
      hasDirectLabel(name, 'person', 'category', 'former') ||
      /^(?:to|from|cc):|^to me\b/i.test(line.text),
    followsAt: cues.includes('at') || (index === 0 && /(?:\bat(?: the)?|@)\W*$/i.test(textAbove)),
    followsIn: cues.includes('in'),
    followsChoice: cues.includes('choice'),
    followsPresents: /\bpresents?\W*$/i.test(textBefore),
    isWholePhrase,
    isInterface: line.interfaceRole !== undefined,
    isAuthor: AUTHOR_CAPTION.test(textBelow) || AUTHOR_CAPTION.test(textBeside),
    isBesidePrice: document.amounts.some((amount) => amount.line === line && !amount.isAmbiguous),
    precedesAddress: document.addresses.some((address) =>
      address.paragraph === paragraph
        ? address.index >= endIndex && address.index <= endIndex + 3
        : address.line === lineBelow && address.index === 0 && /^[^,]*\d/.test(address.text),
    ),
    precedesLocality:
      line.text === text &&
      (STREET_TYPE.test(textBelow) || textBelow.split(/, ?/).some(isCityName)),
    isInAddress: document.addresses.some(({ address }) => address.includes(text, 1)),
    precedesVenueName,
    // A fixture list prints "at" before the host team, over the name of its ground.
    isOpponent: precedesVenueName && /^(?:vs?\.?|at) /i.test(line.text),
    isStreet:
      /^\d+\w\w (?:st|ave)$/i.test(text) ||
      document.addresses.some(
        ({ address }) => address.startsWith(text) && /^[^,]*\d/.test(address),
      ),

    isUncapitalized: document.hasCapitals && tokens.length > 1 && /(?:^| )[a-z]{4}/.test(text),
  };
}

function listPlanParagraphs({ day, time, end }: EventPlan): Paragraph[] {
  return [day, time, end].flatMap((mention) => mention?.paragraph ?? []);
}

export function measureDateDistance({ line }: Entity, plan: EventPlan): number {
  return Math.min(1, ...listPlanParagraphs(plan).map((paragraph) => getDistance(line, paragraph)));
}

function computePageFeatures(
  document: ScreenDocument,
  name: NameEntity,
  plan: EventPlan,
): Features {
  const { line, paragraph } = name;
  const dates = listPlanParagraphs(plan);
  const lineAbove = findLineAbove(document, line);
  const isBesideDate = dates.some((date) => getVerticalGap(line, date) < 0);
  const previous = document.paragraphs[document.paragraphs.indexOf(paragraph) - 1];
  return {
    followsDate:
      dates.some(({ lines }) => lineAbove !== null && lines.includes(lineAbove)) ||
      (dates.includes(previous) && getDistance(line, previous) < MAX_NEIGHBOR_DISTANCE) ||
      [plan.day, plan.time].some(
        (date) => date?.paragraph === paragraph && date.index < name.index,
      ),
    isBesideDate,
    // Tabs, sponsors and a line-up are printed in such rows.
    isInGrid:
      !isBesideDate &&
      document.rows[line.rowIndex].lines.filter(({ text }) => /[a-z]{4}/i.test(text)).length > 2,
    isBesideOtherDate:
      !dates.includes(paragraph) &&
      document.dates.some(
        (date) =>
          date.paragraph === paragraph && date.date !== null && date.date !== plan.day?.date,
      ),
    distanceFromDate: measureDateDistance(name, plan),
    distanceBelowDate: Math.max(0, Math.min(1, line.top - (dates.at(0)?.top ?? Infinity))),
    isInAppBar:
      isCentered(line) &&
      line.bottom < APP_BAR_BOTTOM &&
      document.input.height > 1.7 * document.input.width,
    isBelowDate: dates.some(({ top }) => paragraph.top > top),
    smallness: Math.max(0, 0.9 - line.relativeHeight),
  };
}

function computeConversationFeatures(
  { paragraphs, messages }: ScreenDocument,
  name: NameEntity,
  plan: EventPlan,
): Features {
  const { paragraph, isWholePhrase, endIndex } = name;
  const paragraphIndex = paragraphs.indexOf(paragraph);
  return {
    isChatHeader: paragraph.top < (messages.at(0)?.paragraph.top ?? 0),
    isInPlanMessage: listPlanParagraphs(plan).includes(paragraph),
    recency: paragraphIndex / paragraphs.length,
    answersWhere:
      (name.index === 0 || name.cues.length > 0) &&
      /\bwhere\b/i.test(paragraphs[paragraphIndex - 1]?.text ?? ''),
    isCommonNoun:
      /\b(?:the|good|nice|great|an?(?: \w+)?) \w+$/i.test(paragraph.text.slice(0, endIndex)) &&
      findEventWords(name).has('venueType'),
    precedesLocation: /^ (?:in|located|on|for|at) /i.test(paragraph.text.slice(endIndex)),
    isSubject: /^ is an? /i.test(paragraph.text.slice(endIndex)),
    isProposal: isWholePhrase && paragraph.text[endIndex] === '?',
  };
}

/** Describes a phrase for both the title and the venue decision, which weigh the features differently. */
export function computePhraseFeatures(
  document: ScreenDocument,
  name: NameEntity,
  plan: EventPlan,
): Features {
  const computeSourceFeatures =
    plan.source === 'page' ? computePageFeatures : computeConversationFeatures;
  return {
    ...computeWordingFeatures(name),
    ...computeContextFeatures(document, name),
    ...computeSourceFeatures(document, name, plan),
  };
}
