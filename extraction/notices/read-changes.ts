import { composePattern } from '@/domain/pattern';
import {
  isCancellation,
  type Notice,
  type NoticeChange,
  type TimeRole,
} from '@/domain/updates/notice';
import { createPhrasePattern } from '@/extraction/lexicon/lexicon';
import {
  ACCEPTANCE_WORDS,
  REFUSAL_WORDS,
  SECTION_HEADINGS,
  WITHDRAWAL_WORDS,
} from '@/extraction/lexicon/notice-words';
import {
  ARROW,
  CANCELLATION,
  DECLINE,
  DELIVERY,
  ON_SCHEDULE,
  PARCEL_STATUS,
  REBOOKING,
  REINSTATEMENT,
} from '@/extraction/notices/cues';
import { isNewDate } from '@/extraction/notices/new-dates';
import { announcesChange, type Reading, type ReadingContext } from '@/extraction/notices/reading';
import type { Sentence } from '@/extraction/notices/sentences';
import { findLastRole, findStatedDates, type StatedDate } from '@/extraction/notices/stated-dates';
import { findDetailChanges, findShift, findVenueChanges } from '@/extraction/notices/stated-values';
import { findIdentifiers, hasJourneyTopic } from '@/extraction/notices/subjects';
import { MINUTES_PER_DAY } from '@/extraction/parsers/dates/clock-time';
import { maskSpans } from '@/extraction/parsers/dates/token-mask';

const REFUSAL = createPhrasePattern(REFUSAL_WORDS);
const ACCEPTANCE = createPhrasePattern(ACCEPTANCE_WORDS);
const FORMER_SECTION = composePattern`^(?:your )?${createPhrasePattern(SECTION_HEADINGS.former)}`;
const CURRENT_SECTION = composePattern`^(?:your )?${createPhrasePattern(SECTION_HEADINGS.current)}`;
const WITHDRAWAL = createPhrasePattern(WITHDRAWAL_WORDS);

function createTimeChanges(
  dates: StatedDate[],
  { isCell }: Sentence,
  reading: Reading,
): NoticeChange[] {
  const hasEarlierTime = reading.changes.some((change) => change.type === 'time' && change.time);

  // In a section's table, the first time without a label is the start and the second is the end.
  function getDefaultRole(index: number): TimeRole {
    if (reading.section === null) return (isCell ? reading.role : null) ?? 'start';
    const followsTime = hasEarlierTime || dates.slice(0, index).some(({ time }) => time !== null);
    return dates[index].time !== null && followsTime ? 'end' : 'start';
  }

  return dates.map(({ date, time, timeZone, isWeekday, isMeridiemMissing, role }, index) => {
    const value = { date, time, timeZone, isWeekday, isMeridiemMissing };
    return { type: 'time', role: role ?? getDefaultRole(index), ...value };
  });
}

function findStatusChanges(
  { text, dateContext }: Sentence,
  { isParcel, canDeclineCancel }: ReadingContext,
): NoticeChange[] {
  if (ON_SCHEDULE.test(text)) return [{ type: 'shift', role: 'start', minutes: 0 }];
  if (REINSTATEMENT.test(text)) return [{ type: 'reinstatement' }];
  // "Is it cancelled?" only asks, but "Rain check?" cancels.
  const isQuestion = text.endsWith('?') && /^(?:is|was|has|are|did)\b|cancell?ed\?$/i.test(text);
  const isDeclined = canDeclineCancel && DECLINE.test(text);
  if ((CANCELLATION.test(text) && !isQuestion) || isDeclined) return [{ type: 'cancellation' }];
  if (!isParcel || !PARCEL_STATUS.test(text)) return [];
  const sentDay = {
    date: dateContext.referenceDate,
    time: null,
    timeZone: null,
    isWeekday: false,
    isMeridiemMissing: false,
  };
  const dayChange: NoticeChange = { type: 'time', role: 'arrival', ...sentDay };
  return DELIVERY.test(text) ? [dayChange, { type: 'delivery' }] : [dayChange];
}

/** Returns the changes that `sentence` states, and its other dates. */
function readSentence(
  sentence: Sentence,
  reading: Reading,
  context: ReadingContext,
): Pick<Notice, 'changes' | 'subjectDates'> {
  const { text, isCell } = sentence;
  const hasCue = announcesChange(text, context);
  const dates = findStatedDates(sentence);
  const identifiers = findIdentifiers(text, context.topics);
  const maskedText = maskSpans(text, [...dates, ...identifiers]);
  const isJourney = hasJourneyTopic(context.topics);
  const statedDates = dates.filter((date) => isNewDate(date, sentence, reading, context));
  // In "an hour earlier tomorrow", the day only says which plan is meant.
  const canShift = hasCue && statedDates.every(({ time }) => time === null);
  const shift = canShift ? findShift(text, isJourney && !context.isConversation) : null;
  const isShifted =
    shift !== null && (statedDates.length === 0 || Math.abs(shift.minutes) < MINUTES_PER_DAY);
  const newDates = isShifted ? [] : statedDates;
  const isNewPlan = context.isConversation && !hasCue && newDates.length > 0;
  const isReplacement = identifiers.length > 0 && REBOOKING.test(text);
  const changes: NoticeChange[] = [
    ...(isReplacement && isCancellation(reading) ? [{ type: 'reinstatement' } as const] : []),
    ...(reading.changes.some(({ type }) => type === 'delivery')
      ? []
      : findStatusChanges(sentence, context)),
    ...(isShifted ? [shift] : []),
    ...createTimeChanges(newDates, sentence, reading),
    ...(hasCue || ARROW.test(text) || (!context.isPlanPage && reading.role !== 'arrival')
      ? findDetailChanges(maskedText)
      : []),
    ...((hasCue || isNewPlan) && (context.isConversation || !isJourney)
      ? findVenueChanges(maskedText, isNewPlan)
      : []),
  ];
  const isInvitation = context.isConversation && !reading.isChangeAnnounced && text.includes('?');
  const isAboutPlan =
    (hasCue && (changes.length > 0 || !isCell)) ||
    isInvitation ||
    reading.section === 'former' ||
    (sentence.side === null && isCancellation(reading));
  const subjectDates = dates
    .filter((date) => !newDates.includes(date))
    .map((date) => ({
      ...date,
      isExplicit:
        (isAboutPlan || (date.age === 'former' && !context.isConversation)) &&
        date.role !== 'boarding',
    }));
  return { changes, subjectDates };
}

/** Settles an open proposal by the other side's answer, and drops changes that are taken back. */
function applyAnswer(reading: Reading, { text, side }: Sentence): Reading {
  if (WITHDRAWAL.test(text))
    return { ...reading, changes: [], proposal: null, isChangeAnnounced: false };
  const { proposal, changes } = reading;
  if (proposal === null || proposal.side === side) return reading;
  const [refusalIndex, acceptanceIndex] = [text.search(REFUSAL), text.search(ACCEPTANCE)];
  const isRefused =
    refusalIndex !== -1 && (acceptanceIndex === -1 || refusalIndex < acceptanceIndex);
  return {
    ...reading,
    proposal: null,
    changes: isRefused ? changes : [...changes, ...proposal.changes],
  };
}

function addSentence(previous: Reading, sentence: Sentence, context: ReadingContext): Reading {
  const { text, side } = sentence;
  const reading = context.isConversation ? applyAnswer(previous, sentence) : previous;
  const { changes, subjectDates } = readSentence(sentence, reading, context);
  const isProposal = context.isConversation && sentence.printedText.includes('?');
  const proposed = changes.filter(({ type }) => isProposal && type !== 'cancellation');
  // A delivery above a parcel that is still to come was that of an earlier parcel.
  const isStillExpected =
    context.isParcel &&
    changes.some(
      (change) =>
        change.type === 'time' && (change.date ?? '') > sentence.dateContext.referenceDate,
    ) &&
    !sentence.isCell;
  const earlierChanges = reading.changes.filter(
    ({ type }) => type !== 'delivery' || !isStillExpected,
  );
  return {
    changes: [...earlierChanges, ...changes.filter((change) => !proposed.includes(change))],
    subjectDates: [...reading.subjectDates, ...subjectDates],
    proposal:
      proposed.length > 0
        ? { side, changes: [...(reading.proposal?.changes ?? []), ...proposed] }
        : reading.proposal,
    isChangeAnnounced: reading.isChangeAnnounced || announcesChange(text, context),
    section: reading.section,
    role: findLastRole(text) ?? reading.role,
  };
}

/** A section is a table, so running text ends it. */
function findSection({ text }: Sentence, { section }: Reading): Reading['section'] {
  if (FORMER_SECTION.test(text)) return 'former';
  if (CURRENT_SECTION.test(text)) return 'current';
  return text.endsWith('.') ? null : section;
}

/** Reads what `sentences` state about one plan. A proposal that nobody answered changes nothing. */
export function readChanges(
  sentences: Sentence[],
  context: ReadingContext,
): Pick<Notice, 'changes' | 'subjectDates'> {
  const hasSections = sentences.some(({ text }) => FORMER_SECTION.test(text));
  const { changes, subjectDates } = sentences.reduce<Reading>(
    (reading, sentence) =>
      addSentence(
        { ...reading, section: hasSections ? findSection(sentence, reading) : null },
        sentence,
        context,
      ),
    {
      changes: [],
      subjectDates: [],
      proposal: null,
      isChangeAnnounced: false,
      section: null,
      role: null,
    },
  );
  return { changes, subjectDates };
}
