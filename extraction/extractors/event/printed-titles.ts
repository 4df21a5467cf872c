import { MAX_TITLE_LENGTH } from '@/domain/leaves/draft';
import { composePattern } from '@/domain/pattern';
import { createEntity } from '@/extraction/entities/entity';
import { HEADING_PRIORS, listHeadings, type Heading } from '@/extraction/entities/headings';
import type { NameEntity } from '@/extraction/entities/names';
import type { EventPlan } from '@/extraction/extractors/event/event-plan';
import { findEventWords } from '@/extraction/extractors/event/event-words';
import {
  computePhraseFeatures,
  endsWithVenueType,
} from '@/extraction/extractors/event/phrase-features';
import { getCenterX } from '@/extraction/layout/box';
import { findLineBelow } from '@/extraction/layout/neighbors';
import { joinText } from '@/extraction/layout/rows';
import type { Paragraph, ScreenDocument } from '@/extraction/layout/screen-document';
import { formatTitle, hasHeadingSize } from '@/extraction/layout/title';
import { ACTIVITY } from '@/extraction/lexicon/conversation-words';
import { ANNOUNCEMENT_VERB, SUBJECT_PREFIX_WORD } from '@/extraction/lexicon/event-words';
import { tokenizeText } from '@/extraction/lexicon/lexicon';
import { isCalendarForm } from '@/extraction/parsers/dates/date-phrase';
import { getTextAfter } from '@/extraction/parsers/dates/date-token';
import { MASK, maskSpans } from '@/extraction/parsers/dates/token-mask';
import { scoreFeatures, type Features } from '@/extraction/ranking/rank-candidates';

const HEADING_DECISION = {
  name: 'heading',
  fieldName: 'title',
  priors: HEADING_PRIORS,
  weights: {},
};
const MAX_HEADING_COUNT = 12;
const MIN_ACCOUNT_LENGTH = 10;
/** As the natural logarithm of the size relative to body text. */
const MIN_DISPLAY_SIZE = 0.5;

/** In units of the image width. */
const MAX_NEIGHBOR_GAP = 0.13;

const SUBJECT_PREFIX = composePattern`^(?:${SUBJECT_PREFIX_WORD} ?: ?)+`;
const TRAILING_PREPOSITION = / (?:on|at|@|for|from|is)$/i;
const PREDICATE = composePattern`\W? ${ANNOUNCEMENT_VERB}`;
const QUOTATION = /(?<=\w,? ["'])[^"']{6,60}(?=["'](?!\w))/;
const LIST_SEPARATOR = /[·•|/]| - /;
const CREDIT_LINE = /^(?:with|by|at|to|feat\w*)\b|\bpresents?(?:\W*$| an? )|@/i;
/** A line with one of these features is not part of the name beside it. */
const NON_NAME_FEATURES =
  `isBoilerplate hasDetailWord hasPerformerWord hasOtherLabel isCommand isSentence
  isInterface isOrganization endsWithVenueType isAddress isFragment dateShare extraWordCount isUnfinished
  hasComma isControl isLink hasStraySymbol`.split(/\s+/);

export interface PrintedTitle {
  value: string;
  paragraphs: Paragraph[];
  features: Features;
}

/** A presenter, a venue or an instruction is often set in the same type as the name next to it. */
function canStack(paragraph: Paragraph): boolean {
  const isVenue = paragraph.tokens.length > 2 && endsWithVenueType(paragraph);
  return (
    !isVenue && !CREDIT_LINE.test(paragraph.text) && !findEventWords(paragraph).has('boilerplate')
  );
}

/** The features of a phrase are costly, so the priors that all headings share select a few first. */
function listLikelyHeadings(document: ScreenDocument): Heading[] {
  const headings = listHeadings(document, canStack);
  const scores = headings.map(({ features }) => scoreFeatures(HEADING_DECISION, features));
  const minScore =
    [...scores].sort((first, second) => second - first)[MAX_HEADING_COUNT - 1] ?? -Infinity;
  return headings.filter((_, index) => scores[index] >= minScore);
}

/** Returns the first part of a heading between its dates, without "Reminder:" or "is back". */
function removeDates({ dates }: ScreenDocument, { paragraphs }: Heading): string {
  const spans = dates.filter(
    ({ paragraph, time, dateForm }) =>
      paragraph === paragraphs[0] && (time !== null || isCalendarForm(dateForm)),
  );
  const parts = maskSpans(joinText(paragraphs, ' '), spans).split(MASK);
  const text = parts.map(formatTitle).find((part) => /[a-z]{3}/i.test(part)) ?? '';
  const [subject] = text.split(PREDICATE);
  const isName = ACTIVITY.test(subject) && !/^(?:this|your)\b|: your\b/i.test(subject);
  return (isName ? subject : text).replace(SUBJECT_PREFIX, '').replace(TRAILING_PREPOSITION, '');
}

/** Returns the first sentence of a post's caption, which starts with the account's name. */
function readCaption({ lines }: ScreenDocument, text: string): string | null {
  const [firstWord, ...words] = text.split(' ');
  if (firstWord.length < MIN_ACCOUNT_LENGTH || words.length === 0) return null;
  const isAccount = lines.some(
    (line) =>
      line.text === firstWord ||
      (line.interfaceRole === 'account' && line.text.startsWith(firstWord)),
  );
  return isAccount ? words.join(' ').split('. ')[0] : null;
}

function createHeadingTitle(
  document: ScreenDocument,
  heading: Heading,
  plan: EventPlan,
): PrintedTitle[] {
  const { paragraphs } = heading;
  const text = removeDates(document, heading);
  const caption =
    paragraphs.length === 1 && paragraphs[0].lines[0].text.includes(' ')
      ? readCaption(document, text)
      : null;
  const value = caption ?? text;
  const tokens = tokenizeText(value);
  if (tokens.length === 0 || (value.endsWith('…') && !hasHeadingSize(paragraphs[0]))) return [];
  const index = Math.max(0, paragraphs[0].text.indexOf(value));
  const entity = createEntity(document, paragraphs[0], { index, endIndex: index + value.length });
  const name = { ...entity, text: value, tokens, cues: [], isWholePhrase: true };
  const { sizeOverBody, sizeOfLargest, wordShare } = heading.features;
  const isDisplayType =
    Number(sizeOverBody) >= MIN_DISPLAY_SIZE &&
    Number(sizeOfLargest) > 0.7 &&
    Number(wordShare) > 0.85;
  const features = {
    ...heading.features,
    ...computePhraseFeatures(document, name, plan),
    isInterface: heading.features.isInterface,
    isLargest: sizeOfLargest === 1 && Number(sizeOverBody) > 0.2,
    isDisplayType,
    isDisplayWord: isDisplayType && tokens.length === 1 && value.length > 5,
    isCredit: CREDIT_LINE.test(value),
  };
  return [{ value, paragraphs, features }];
}

/** Adds the line under a display heading when one of them is a name and the other a type of event. */
function addSubject(document: ScreenDocument, title: PrintedTitle, titles: PrintedTitle[]): string {
  const { value, paragraphs, features } = title;
  if (Number(features.sizeOverBody) < MIN_DISPLAY_SIZE || features.isPartOfStack) return value;
  const { lines } = paragraphs[paragraphs.length - 1];
  const lineBelow = findLineBelow(document, lines[lines.length - 1]);
  const subject = titles.find((other) => other.paragraphs[0].lines[0] === lineBelow);
  if (
    !subject ||
    LIST_SEPARATOR.test(subject.value) ||
    NON_NAME_FEATURES.some((name) => subject.features[name])
  )
    return value;
  const isComplement =
    features.isGeneric || (!features.hasActivity && subject.features.hasActivity);
  const joinedValue = `${value}${subject.features.isGeneric || /\W$/.test(value) ? '' : ':'} ${subject.value}`;
  return isComplement && joinedValue.length <= MAX_TITLE_LENGTH ? joinedValue : value;
}

/** Finds the event's name within a sentence: "Your tickets for …", or "… returns on Friday". */
function createPhraseTitle(
  document: ScreenDocument,
  name: NameEntity,
  plan: EventPlan,
): PrintedTitle[] {
  const { text, tokens, cues, paragraph } = name;
  const value = readCaption(document, text) ?? text;
  if (/^(?:\d|the \w+$)/i.test(value)) return [];
  const paragraphs = [paragraph];
  if (cues.includes('title')) return [{ value, paragraphs, features: { isStatedName: true } }];
  if (tokens.length < 2 || tokens.length === paragraph.tokens.length || plan.source !== 'page')
    return [];
  const isSubject = getTextAfter(paragraph.text, name).search(PREDICATE) === 0;
  if (!isSubject && !findEventWords(name).has('activity')) return [];
  const features = { ...computePhraseFeatures(document, name, plan), isPhrase: true, isSubject };
  return [{ value, paragraphs, features }];
}

function createQuotedTitle(paragraph: Paragraph): PrintedTitle[] {
  const [value] = QUOTATION.exec(paragraph.text) ?? [];
  return value
    ? [{ value: formatTitle(value), paragraphs: [paragraph], features: { isQuoted: true } }]
    : [];
}

/** A match has its teams on either side of a lone "vs". */
function createMatchupTitle({ lines }: ScreenDocument, titles: PrintedTitle[]): PrintedTitle[] {
  const versus = lines.find(({ text }) => /^vs\.?$/i.test(text));
  if (versus === undefined) return [];
  const [home, away] = [-1, 1].map((direction) =>
    titles.find(
      ({ paragraphs: [team] }) =>
        direction * (getCenterX(team) - getCenterX(versus)) > MAX_NEIGHBOR_GAP &&
        team.bottom > versus.top &&
        team.top - versus.bottom < MAX_NEIGHBOR_GAP,
    ),
  );
  if (!home || !away) return [];
  const paragraphs = [...home.paragraphs, ...away.paragraphs];
  return [{ value: `${home.value} vs ${away.value}`, paragraphs, features: { isMatchup: true } }];
}

/** A forwarded announcement has its name on the line over its date. */
function isAnnouncementName({ features }: PrintedTitle): boolean {
  return Boolean(
    !features.isBelowDate &&
    Number(features.distanceFromDate) < MAX_NEIGHBOR_GAP &&
    !features.isSingleWord &&
    !features.functionWordCount &&
    !NON_NAME_FEATURES.some((name) => features[name]),
  );
}

/** Returns the headings, and the names within sentences. */
export function listPrintedTitles(
  document: ScreenDocument,
  plan: EventPlan,
  names: NameEntity[],
): PrintedTitle[] {
  const phraseTitles = names.flatMap((name) => createPhraseTitle(document, name, plan));
  const { day } = plan;
  const isAnnouncement =
    day !== null &&
    (day.index === 0 ? isCalendarForm(day.dateForm) : /^(?:when|date):/i.test(day.line.text));
  if (plan.source !== 'page' && !isAnnouncement) return phraseTitles;
  const headingTitles = listLikelyHeadings(document).flatMap((heading) =>
    createHeadingTitle(document, heading, { ...plan, source: 'page' }),
  );
  return [
    ...headingTitles
      .filter((title) => plan.source === 'page' || isAnnouncementName(title))
      .map((title) => ({ ...title, value: addSubject(document, title, headingTitles) })),
    ...createMatchupTitle(document, headingTitles),
    ...phraseTitles,
    ...document.paragraphs.flatMap(createQuotedTitle),
  ];
}
