import { composePattern } from '@/domain/pattern';
import type { DateValue } from '@/domain/time/date-value';
import { HEADING_PRIORS, type Heading } from '@/extraction/entities/headings';
import type { EventPlan } from '@/extraction/extractors/event/event-plan';
import { findEventWords, removeOtherCommitments } from '@/extraction/extractors/event/event-words';
import { rankNames } from '@/extraction/extractors/event/name-ranking';
import { getCenterX } from '@/extraction/layout/box';
import { findContactName } from '@/extraction/layout/chat';
import type { ScreenDocument } from '@/extraction/layout/screen-document';
import { hasHeadingSize } from '@/extraction/layout/title';
import {
  ACTIVITIES,
  ACTIVITY_QUALIFIER,
  CASUAL_ACTIVITIES,
} from '@/extraction/lexicon/event-words';
import { createLexicon, findTerms, tokenizeText, type Lexicon } from '@/extraction/lexicon/lexicon';
import { getTextAfter, getTextBefore, getTextBetween } from '@/extraction/parsers/dates/date-token';
import { rankCandidates, type Ranking } from '@/extraction/ranking/rank-candidates';
import type { FieldCandidate } from '@/extraction/ranking/review-hints';
import weights from '@/extraction/weights/event/title.generated.json';

/** In units of the image width. */
const MAX_TEAM_GAP = 0.13;
const MEALS_BY_START_TIME = [
  { from: '16:30', name: 'Dinner' },
  { from: '11:30', name: 'Lunch' },
  { from: '00:00', name: 'Breakfast' },
];
const FULL_WORDS: Record<string, string> = { bbq: 'BBQ', appt: 'appointment', bday: 'birthday' };

const ACTIVITY_WORDS = createLexicon({ activity: ACTIVITIES });
const CASUAL_ACTIVITY_WORDS = createLexicon({ activity: CASUAL_ACTIVITIES });
const POSSESSIVE =
  /\b(?!(?:let|it|that|what|how|t?here|who|time)'s)[a-z]+'s(?: \d\d?(?:st|nd|rd|th))?/;
const QUALIFIER_BEFORE = composePattern`(?:${POSSESSIVE}|${ACTIVITY_QUALIFIER}) $`;

const TITLE_DECISION = {
  name: 'event/title',
  fieldName: 'title',
  weights,
  priors: {
    ...HEADING_PRIORS,
    sizeOverBody: 1,
    eventRole: 3,
    venueRole: -1,
    organizationRole: -1.5,
    localityRole: -2,
    isRun: -2,
    hasVersus: 1.5,
    isLabelCell: -1.5,
    isRemark: -2.5,
    hasDate: -1,
    isParenthesized: -2,
    isCommonNoun: -2,
    isOnline: -2,
    hasDetailWord: -1,
    isCommand: -1.5,
    isOpponent: 3,
    personRole: -1.5,
    startsWithFunctionWord: -1.5,
    extraWordCount: -0.5,
    functionWordCount: -0.3,
    hasVerb: -1.5,
    isLabelAlone: -3,
    isGeneric: -1.5,
    isBoilerplate: -2,
    isClause: 1,
    isVenue: -3.5,
    isCredit: -2,
    followsPresents: 1.5,
    followsTitleCue: 3,
    hasTitleLabel: 4,
    hasOtherLabel: -2.5,
    isSubject: 2,
    isQuoted: 2,
    isBelowDate: -1,
    isInConversation: -4.5,
    isDescription: 4.5,
    describesVenue: 2.5,
    describesBooking: 2.5,
    describesPlainText: 2,
    isEmptyDescription: -1.5,
    isMatchup: 9,
  },
};

interface TitleParts {
  plan: EventPlan;

  venue: string | null;
  start: DateValue | null;
}

/** Returns the first activity with the words that qualify it: "Sam's birthday dinner". */
function findActivityPhrase(text: string, lexicon: Lexicon<'activity'>): string | null {
  // "Party of 4" is a head count.
  const [first, second] = findTerms(lexicon, tokenizeText(text)).filter(
    (term) => !/^ of \d/i.test(getTextAfter(text, term)),
  );
  if (first === undefined) return null;
  const last = second && getTextBetween(text, first, second) === ' ' ? second : first;
  const [qualifier = ''] = QUALIFIER_BEFORE.exec(getTextBefore(text, first)) ?? [];
  const [suffix = ''] = /^ night\b/i.exec(getTextAfter(text, last)) ?? [];
  return qualifier + text.slice(first.index, last.endIndex) + suffix;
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
    findActivityPhrase(text, ACTIVITY_WORDS) ??
    (words.has('tableBooking') ? meal : null) ??
    findActivityPhrase(text, CASUAL_ACTIVITY_WORDS)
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
    return `${title} ${isOnline ? 'on' : 'at'} ${venue.split(/,| - /)[0]}`;
  }
  return contactName === null ? title : `${activity ? title : 'Plans'} with ${contactName}`;
}

/** A match has its teams on either side of a lone "vs". */
function listMatchups({ lines }: ScreenDocument, names: Heading[]): FieldCandidate<string>[] {
  const versus = lines.find(({ text }) => /^vs\.?$/i.test(text));
  if (versus === undefined) return [];
  const [home, away] = [-1, 1].map((direction) =>
    names.find(
      ({ paragraphs: [team] }) =>
        direction * (getCenterX(team) - getCenterX(versus)) > MAX_TEAM_GAP &&
        team.bottom > versus.top &&
        team.top - versus.bottom < MAX_TEAM_GAP,
    ),
  );
  return home && away
    ? [{ value: `${home.value} vs ${away.value}`, features: { isMatchup: true } }]
    : [];
}

/** Returns the likely title before the venue is known. It uses the priors, so that training has no cycle. */
export function estimateTitle(titles: Heading[]): Heading | null {
  return rankCandidates({}, { ...TITLE_DECISION, weights: {} }, titles).best;
}

/** Ranks the printed titles and a description. */
export function rankEventTitles(
  document: ScreenDocument,
  titles: Heading[],
  parts: TitleParts,
): Ranking<FieldCandidate<string>> {
  const { venue, plan } = parts;
  const isBooking =
    findEventWords(...document.paragraphs).has('tableBooking') || document.words.has('appointment');
  const description = describeEvent(document, parts);
  const descriptionFeatures = {
    isEmptyDescription: description === 'Event',
    isDescription: true,
    describesVenue:
      venue !== null && (plan.source === 'conversation' || venue === estimateTitle(titles)?.value),
    describesBooking: venue !== null && isBooking,
    describesPlainText: Boolean(plan.day?.index) && !document.paragraphs.some(hasHeadingSize),
  };
  return rankNames(document, TITLE_DECISION, [
    ...titles.map(({ value, features }) => ({
      value,
      features: {
        ...features,
        // A title must not depend on letter case.
        isUncapitalized: false,
        isVenue:
          venue !== null &&
          (venue.toLowerCase().includes(value.toLowerCase()) || value.startsWith(venue)),
      },
    })),
    ...listMatchups(document, titles),
    { value: description, features: descriptionFeatures },
  ]);
}
