import { composePattern } from '@/domain/pattern';
import type { DateValue } from '@/domain/time/date-value';
import { hasLabel } from '@/extraction/entities/labels';
import { LAST_DAY_PRIORS, listLastDays, type LastDay } from '@/extraction/entities/last-days';
import {
  findTermContext,
  listCategories,
  SENTENCE_BREAK,
} from '@/extraction/entities/term-context';
import type { Paragraph, ScreenDocument } from '@/extraction/layout/screen-document';
import { isMessageList } from '@/extraction/layout/timestamp';
import { MONTH_NAME } from '@/extraction/lexicon/date-words';
import { findCategories, tokenizeText } from '@/extraction/lexicon/lexicon';
import {
  DEADLINE_WORDS,
  OUTCOME_WORDS,
  SETTLED_BADGE,
  STATUS_WORDS,
} from '@/extraction/lexicon/note-words';
import { rankCandidates, type Ranking } from '@/extraction/ranking/rank-candidates';
import { rankField, type FieldCandidate } from '@/extraction/ranking/review-hints';
import expiryWeights from '@/extraction/weights/code/expiry.generated.json';
import weights from '@/extraction/weights/note/deadline.generated.json';

const SETTLED_CELL = composePattern`(?:^|\n)\W{0,3}${SETTLED_BADGE}(?:\W{0,3}(?:\n|$)|:? (?:on |\d|${MONTH_NAME}))`;
const ZERO_BALANCE =
  /(?:\b(?:amount|total|balance) due|\n(?:current |new )?balance):?\s\D{0,3}0[.,]00|(?<![\d.,])0[.,]00 (?:due|owing)/i;

const DATE_PRIORS = {
  ...LAST_DAY_PRIORS,
  isOnlyUpcomingDate: 1.6,
  endsRange: 0,
  isPast: -7,
  isOverdue: 7,
  hasDeadlineLabel: 4.5,
  hasExpiryLabel: 3,
  followsEndingWord: 3.5,
  precedesEndingWord: 2.5,
  followsLimitWord: 1.5,
  isLimitingDay: 2.2,
  isLimitOfTask: 4,
  isToday: -2,
  isPromise: -5,
  isFormerlyDue: -12,
  isDueWithOutcome: -10,
  isRemarkInPost: -10,
};
const priors = {
  ...DATE_PRIORS,
  isNone: 3.5,
  isAboutObligation: -1.5,
  isSettled: 12,
  hasZeroBalance: 13,
  isOutstanding: -1.5,
  isReceipt: 5,
  isSystemScreen: 10,
};
const DECISION = { name: 'note/deadline', fieldName: 'deadline', priors, weights };

const EXPIRY_DECISION = {
  name: 'code/expiry',
  fieldName: 'expiresAt',
  priors: { ...DATE_PRIORS, isPast: -2, endsRange: 2, isToday: 0, isPromise: -1, isNone: 1.5 },
  weights: expiryWeights,
};

type DeadlineCandidate = FieldCandidate<DateValue, keyof typeof priors>;

/** Returns the categories of each sentence that states an outcome without a qualifier. */
function listOutcomes({ text }: Paragraph): Set<string>[] {
  return text
    .split(SENTENCE_BREAK)
    .map((sentence) => findCategories(OUTCOME_WORDS, tokenizeText(sentence)))
    .filter((words) => words.has('outcome') && !words.has('qualifier'));
}

function createCandidate(
  document: ScreenDocument,
  day: LastDay,
  { isOverdue = false, hasOutcome = false, isPersonalPost = false } = {},
): DeadlineCandidate {
  const { entity, features } = day;
  const { before, after, previous, next } = findTermContext(document, DEADLINE_WORDS, entity);
  const isLimit = features.isCounted || previous.includes('limit') || next.includes('limit');
  const isLimitOfTask = isLimit && [...before, ...after].includes('task');
  const isSaleDate = before.includes('sale') && previous.includes('saleVerb');
  const followsEndingWord = before.includes('ending') || isSaleDate;
  const hasExpiryLabel = hasLabel(entity, 'expiry');
  return {
    ...day,
    features: {
      ...features,
      isOverdue: isOverdue && features.isPast,
      isFormerlyDue: [...before, ...after].includes('formerlyDue') && !features.isPast,
      isRemarkInPost: isPersonalPost && day.isRelative,
      hasDeadlineLabel:
        hasLabel(entity, 'deadline', 'onSale') || isSaleDate || next.includes('trailingLabel'),
      hasExpiryLabel,
      // In "must be received by 4 May", "received" labels no past event.
      hasRecordLabel: features.hasRecordLabel && !isLimit,
      followsEndingWord,
      precedesEndingWord: !followsEndingWord && after.includes('ending'),
      followsLimitWord: previous.includes('limit'),
      isLimitingDay: previous.includes('strictLimit') && !features.isTimeAlone,
      isLimitOfTask,
      // An outcome can be followed by a new request, or start a period such as a parking session.
      isDueWithOutcome: hasOutcome && !isLimitOfTask && !hasExpiryLabel,
      isToday: day.value.date === document.dateContext.referenceDate && day.value.time === null,
      isPromise: before.filter((category) => !/limit/i.test(category)).at(-1) === 'promise',
    },
  };
}

/** An offer's end is worded like a deadline, and an offer rarely has another date. */
export function rankExpiryDates(document: ScreenDocument): Ranking<DeadlineCandidate> {
  const candidates = listLastDays(document).map((day) => createCandidate(document, day));
  return rankField(document, EXPIRY_DECISION, candidates);
}

export function rankDeadlines(document: ScreenDocument): Ranking<DeadlineCandidate> {
  const days = listLastDays(document);
  if (days.length === 0) return rankCandidates(document, DECISION, []);
  const statuses = listCategories(document.paragraphs, STATUS_WORDS);
  const isOutstanding = statuses.includes('outstanding') || statuses.includes('overdue');
  const features = {
    isNone: true,
    isAboutObligation: statuses.includes('obligation'),
    isOutstanding,
    isSettled:
      statuses.find((status) => status === 'settled' || status === 'outstanding') === 'settled' ||
      (!isOutstanding && SETTLED_CELL.test(document.text)),
    isReceipt: !isOutstanding && statuses.includes('receipt'),
    hasZeroBalance: ZERO_BALANCE.test(document.text),
    isSystemScreen: document.interfaceRoles.has('lockScreen') || isMessageList(document),
  };
  const outcomes = document.paragraphs.map((paragraph) =>
    isOutstanding ? [] : listOutcomes(paragraph),
  );
  // A conversation mentions deadlines that are over as freely as those that are not.
  const mayBeSettled =
    outcomes.flat().length > 0 || statuses.includes('settled') || document.messages.length > 1;
  const candidates = days.map((day) => {
    // The outcomes under a date are the account's history.
    const outcomesAbove = outcomes.slice(0, 1 + document.paragraphs.indexOf(day.entity.paragraph));
    return createCandidate(
      document,
      { ...day, isLowConfidence: day.isLowConfidence || mayBeSettled },
      {
        isOverdue: statuses.includes('overdue'),
        hasOutcome: outcomesAbove.flat().some((words) => words.has('subject')),
        isPersonalPost: statuses.includes('engagement') && statuses.includes('firstPerson'),
      },
    );
  });
  return rankCandidates(document, DECISION, [...candidates, { value: null, features }]);
}
