import { composePattern } from '@/domain/pattern';
import type { DateValue } from '@/domain/time/date-value';
import { createEntity } from '@/extraction/entities/entity';
import { HEADING_PRIORS, listHeadings, type Heading } from '@/extraction/entities/headings';
import { hasDirectLabel } from '@/extraction/entities/labels';
import type { NameEntity } from '@/extraction/entities/names';
import type { EventPlan } from '@/extraction/extractors/event/event-plan';
import {
  findEventWords,
  hasActivityWord,
  removeOtherCommitments,
} from '@/extraction/extractors/event/event-words';
import { getDistance } from '@/extraction/layout/box';
import { findContactName, isConversational } from '@/extraction/layout/chat';
import { findLineAbove } from '@/extraction/layout/neighbors';
import { joinText } from '@/extraction/layout/rows';
import type { Paragraph, ScreenDocument } from '@/extraction/layout/screen-document';
import { formatTitle, hasHeadingSize } from '@/extraction/layout/title';
import { ACTIVITY, ANY_ACTIVITY } from '@/extraction/lexicon/conversation-words';
import {
  ACTIVITY_QUALIFIER,
  ANNOUNCEMENT_VERB,
  SUBJECT_PREFIX_WORD,
} from '@/extraction/lexicon/event-words';
import { FUNCTION_WORDS } from '@/extraction/lexicon/interface-words';
import { tokenizeText } from '@/extraction/lexicon/lexicon';
import { isCalendarForm } from '@/extraction/parsers/dates/date-phrase';
import { getTextAfter } from '@/extraction/parsers/dates/date-token';
import { MASK, maskSpans } from '@/extraction/parsers/dates/token-mask';
import { rankCandidates, type Ranking } from '@/extraction/ranking/rank-candidates';
import type { FieldCandidate } from '@/extraction/ranking/review-hints';
import weights from '@/extraction/weights/event/title.generated.json';

const MEALS_BY_START_TIME = [
  { from: '16:30', name: 'Dinner' },
  { from: '11:30', name: 'Lunch' },
  { from: '00:00', name: 'Breakfast' },
];
const FULL_WORDS: Record<string, string> = { bbq: 'BBQ', appt: 'appointment', bday: 'birthday' };

const MIN_ACCOUNT_LENGTH = 10;

const SUBJECT_PREFIX = composePattern`^(?:${SUBJECT_PREFIX_WORD}: ?)+`;
const TRAILING_PREPOSITION = / (?:on|at|@|for|from|is)$/i;
const DANGLING_WORD = /^(?:at|with|by|for|to|and|of)\b|\b(?:of|the|and|with|by|for|to)$/i;
const VERB_AFTER_SUBJECT = composePattern`^\W? ${ANNOUNCEMENT_VERB}`;
const POSSESSIVE =
  /\b(?!(?:let|it|that|what|how|t?here|who|time)'s)[a-z]+'s(?: \d\d?(?:st|nd|rd|th))?/;
const ACTIVITY_PHRASE = composePattern`(?:(?:${POSSESSIVE}|${ACTIVITY_QUALIFIER}) )?${ACTIVITY}(?: ${ACTIVITY}| night\b)?(?! of \d)`;

const TITLE_DECISION = {
  name: 'event/title',
  fieldName: 'title',
  weights,
  priors: {
    ...HEADING_PRIORS,
    hasActivity: 1.2,
    isBoilerplate: -3.5,
    hasDetailWord: -1,
    startsWithNumber: -1.5,
    hasPerformerWord: -0.7,
    hasVenueType: -0.7,
    isVenue: -3,
    endsWithPresents: -2.5,
    followsPresents: 1,
    isCaption: 1,
    isPhrase: 4,
    isSubject: 3,
    namesActivity: 2,
    isLargest: 1.5,
    isUnfinished: -1,
    hasTitleLabel: 4,
    hasOtherLabel: -2.5,
    functionWordShare: -1.5,
    precedesDate: 0.7,
    distanceBelowDate: -1.5,
    isStatedName: 7,
    isDescription: 4.5,
    describesBooking: 2.5,
    describesPlainText: 2,
  },
};

interface TitleParts {
  plan: EventPlan;
  names: NameEntity[];
  venue: string | null;
  start: DateValue | null;
}

function findActivity(document: ScreenDocument, { plan, start, venue }: TitleParts): string | null {
  const text = removeOtherCommitments(
    [plan.day?.paragraph.text, plan.time?.paragraph.text, document.text]
      .join('\n')
      .replaceAll(venue ?? '', ''),
  );
  const words = findEventWords(...document.paragraphs);
  const meal = MEALS_BY_START_TIME.find(({ from }) => (start?.time ?? '') >= from)?.name;
  return (
    ACTIVITY_PHRASE.exec(text)?.[0] ??
    (words.has('tableBooking') ? meal : null) ??
    (words.has('casualActivity') ? ANY_ACTIVITY.exec(text)?.[0] : null) ??
    null
  );
}

/** Returns a title such as "Dinner at Lupa", for an event without a printed name. */
function describeEvent(document: ScreenDocument, parts: TitleParts): string {
  const { venue } = parts;
  const activity = findActivity(document, parts);
  const contactName = findContactName(document);
  const name = (activity ?? 'event')
    .toLowerCase()
    .replace(/\b(?:bbq|appt|bday)\b/, (word) => FULL_WORDS[word]);
  const title = name.charAt(0).toUpperCase() + name.slice(1);
  if (venue !== null) {
    const isOnline = findEventWords({ tokens: tokenizeText(venue) }).has('onlineVenue');
    return `${title} ${isOnline ? 'on' : 'at'} ${venue.split(',')[0]}`;
  }
  return contactName === null ? title : `${activity ? title : 'Plans'} with ${contactName}`;
}

/** Returns the longest part of a heading between its dates, without a prefix such as "Reminder:". */
function removeDates({ dates }: ScreenDocument, { value, paragraphs }: Heading): string {
  const spans = dates.filter(
    ({ paragraph, time, dateForm }) =>
      paragraph === paragraphs[0] && (time !== null || isCalendarForm(dateForm)),
  );
  const parts =
    spans.length === 0 ? [value] : maskSpans(joinText(paragraphs, ' '), spans).split(MASK);
  const text = parts.map(formatTitle).find((part) => /[a-z]{3}/i.test(part)) ?? '';
  return text.replace(SUBJECT_PREFIX, '').replace(TRAILING_PREPOSITION, '');
}

/** Returns the first sentence of a post's caption, which starts with the account's name. */
function readCaption({ lines }: ScreenDocument, { value }: Heading): string | null {
  const [firstWord, ...words] = value.split(' ');
  const isAccount = lines.some(
    ({ text, interfaceRole }) =>
      (interfaceRole === 'account' || !text.includes(' ')) && text.split(' ')[0] === firstWord,
  );
  return isAccount && firstWord.length >= MIN_ACCOUNT_LENGTH && words.join('').length > 3
    ? words.join(' ').split('. ')[0]
    : null;
}

function createHeadingCandidate(
  document: ScreenDocument,
  heading: Heading,
  { plan, venue }: TitleParts,
): FieldCandidate<string> {
  const caption = readCaption(document, heading);
  const value = caption ?? removeDates(document, heading);
  const tokens = tokenizeText(value);
  const words = findEventWords({ tokens });
  const [first] = heading.paragraphs;
  const entity = createEntity(document, first, {
    index: Math.max(0, first.text.indexOf(value)),
    endIndex: first.text.length,
  });
  const isPresenter = (line: { text: string } | null): boolean =>
    /\bpresents?\W*$/i.test(line?.text ?? '');
  const distanceBelowDate = first.top - (plan.day?.paragraph.top ?? Infinity);
  const last = heading.paragraphs[heading.paragraphs.length - 1];
  const features = {
    ...heading.features,
    hasActivity: hasActivityWord(words),
    isBoilerplate:
      words.has('boilerplate') || words.has('greeting') || /^(?:to|from):|^to me\b/i.test(value),
    hasDetailWord: words.has('detail'),
    startsWithNumber: /^\d[\d,.]* /.test(value),
    hasPerformerWord: words.has('performer'),
    hasVenueType: words.has('venueType'),
    isVenue: venue !== null && (venue.includes(value) || value.startsWith(venue)),
    isCaption: caption !== null,
    isLargest: heading.features.sizeOfLargest === 1 && Number(heading.features.sizeOverBody) > 0.2,
    endsWithPresents: isPresenter(last),
    isUnfinished: DANGLING_WORD.test(value),
    followsPresents: isPresenter(findLineAbove(document, first.lines[0])),
    hasTitleLabel: hasDirectLabel(entity, 'title'),
    hasOtherLabel: hasDirectLabel(entity, 'person', 'category', 'venue', 'address'),
    functionWordShare:
      tokens.filter(({ word }) => FUNCTION_WORDS.has(word)).length / (tokens.length || 1),
    precedesDate:
      plan.day !== null && distanceBelowDate <= 0 && getDistance(last, plan.day.paragraph) < 0.15,
    distanceBelowDate: Math.max(0, Math.min(1, distanceBelowDate)),
  };
  return { value, features };
}

/** Finds the event's name within a sentence: "Your tickets for …", or "… returns on Friday". */
function listPhraseCandidates(
  name: NameEntity,
  { plan, venue }: TitleParts,
): FieldCandidate<string>[] {
  const { text, tokens, cues, paragraph, isWholePhrase } = name;
  if (text === venue || /^(?:\d|the \w+$)/i.test(text)) return [];
  if (cues.includes('title')) return [{ value: text, features: { isStatedName: true } }];
  if (isWholePhrase || tokens.length < 2 || plan.source === 'conversation') return [];
  const isSubject = VERB_AFTER_SUBJECT.test(getTextAfter(paragraph.text, name));
  const namesActivity = findEventWords(name).has('activity');
  return isSubject || namesActivity
    ? [{ value: text, features: { isPhrase: true, isSubject, namesActivity } }]
    : [];
}

/** A forwarded announcement has its name on the line over its date. */
function listAnnouncementHeadings(
  document: ScreenDocument,
  { plan: { day } }: TitleParts,
): Heading[] {
  if (day?.index !== 0 || !isCalendarForm(day.dateForm)) return [];
  const lineAbove = findLineAbove(document, day.line);
  const isName = ({ lines, tokens, text }: Paragraph): boolean =>
    lines[0] === lineAbove &&
    tokens.length > 1 &&
    !isConversational({ text }) &&
    !tokens.some(({ word }) => FUNCTION_WORDS.has(word));
  return listHeadings(document).filter(({ paragraphs }) => paragraphs.every(isName));
}

/** Ranks the printed headings, the names in sentences, and a description. */
export function rankTitles(
  document: ScreenDocument,
  parts: TitleParts,
): Ranking<FieldCandidate<string>> {
  const headings =
    parts.plan.source === 'page'
      ? listHeadings(document)
      : listAnnouncementHeadings(document, parts);
  const words = findEventWords(...document.paragraphs);
  const describesBooking =
    parts.venue !== null && (words.has('tableBooking') || document.words.has('appointment'));
  const describesPlainText =
    parts.plan.day !== null &&
    parts.plan.day.index > 0 &&
    !document.paragraphs.some(hasHeadingSize);
  return rankCandidates(document, TITLE_DECISION, [
    ...headings
      .map((heading) => createHeadingCandidate(document, heading, parts))
      .filter(({ value }) => value !== ''),
    ...parts.names.flatMap((name) => listPhraseCandidates(name, parts)),
    {
      value: describeEvent(document, parts),
      features: { isDescription: true, describesBooking, describesPlainText },
    },
  ]);
}
