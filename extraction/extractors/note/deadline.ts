import { DUE_DATE_PRIORS, listDueDates, type DueDate } from '@/extraction/entities/due-dates';
import { listCategories, SENTENCE_BREAK } from '@/extraction/entities/term-context';
import type { Paragraph, ScreenDocument } from '@/extraction/layout/screen-document';
import { isMessageList } from '@/extraction/layout/timestamp';
import { tokenizeText } from '@/extraction/lexicon/lexicon';
import { DEADLINE_WORDS, STATUS_WORDS } from '@/extraction/lexicon/note-words';
import type { Ranking } from '@/extraction/ranking/rank-candidates';
import { rankField } from '@/extraction/ranking/review-hints';
import expiryWeights from '@/extraction/weights/code/expiry.generated.json';
import weights from '@/extraction/weights/note/deadline.generated.json';

/** "PAID" and "Submitted on 2 March", but not "Paid plan" or "Paid 2 of 4". */
const STATUS_BADGE =
  /^\W{0,3}(?:paid|settled|submitted|returned|refunded)(?:\W{0,3}$|:? (?:on |(?!un)\w+ \d|\d))/im;
const ZERO_BALANCE =
  /(?:\b(?:amount|total|balance) due|\n(?:current |new )?balance):?\s\D{0,3}0[.,]00|(?<![\d.,])0[.,]00 (?:due|owing)/i;

const WORDING_PRIORS = {
  ...DUE_DATE_PRIORS,
  'label.deadline': 4.5,
  'label.expiry': 3,
  'before.ending': 3.5,
  'after.ending': 2.5,
  'next.trailingLabel': 4.5,
  'previous.limit': 1.5,
  isCountdown: 4.5,
};
const priors = {
  ...WORDING_PRIORS,
  'label.onSale': 4.5,
  'before.promise': -5,
  isSaleDate: 7,
  isLimitOfTask: 4,
  isLimitingDay: 2.2,
  isOnlyUpcomingDate: 1.6,
  endsRange: 0,
  isPast: -7,
  isOverdue: 7,
  isToday: -2,
  isAboutObligation: 1.5,
  isOutstanding: 1.5,
  isReceipt: -5,
  isSettled: -12,
  isRemark: -10,
  isNone: 3.5,
};
const DECISION = { name: 'note/deadline', fieldName: 'deadline', priors, weights };
const EXPIRY_DECISION = {
  name: 'code/expiry',
  fieldName: 'expiresAt',
  priors: { ...WORDING_PRIORS, isTimeAlone: -5, isNone: 1 },
  weights: expiryWeights,
};

/** True when a sentence such as "Your payment went through" has no condition or negation. */
function reportsOutcome({ text }: Paragraph): boolean {
  return text.split(SENTENCE_BREAK).some((sentence) => {
    const words = listCategories([{ tokens: tokenizeText(sentence) }], STATUS_WORDS);
    return words.includes('subject') && words.includes('outcome') && !words.includes('qualifier');
  });
}

function addStatusFeatures(document: ScreenDocument, dueDates: DueDate[]): DueDate[] {
  const { paragraphs, text } = document;
  const statuses = listCategories(paragraphs, STATUS_WORDS);
  const isOutstanding = statuses.includes('outstanding') || statuses.includes('overdue');
  const isSettled =
    statuses.find((status) => status === 'settled' || status === 'outstanding') === 'settled' ||
    (!isOutstanding && STATUS_BADGE.test(text)) ||
    ZERO_BALANCE.test(text);
  const hasOutcome = !isOutstanding && statuses.includes('outcome');
  const outcome = hasOutcome ? paragraphs.find(reportsOutcome) : undefined;
  const isSystemScreen = document.interfaceRoles.has('lockScreen') || isMessageList(document);
  const isPersonalPost = statuses.includes('engagement') && statuses.includes('firstPerson');
  // A conversation mentions deadlines that are over as freely as those that are not.
  const mayBeSettled =
    (hasOutcome && !statuses.includes('qualifier')) ||
    !!outcome ||
    statuses.includes('settled') ||
    document.messages.length > 1;

  return dueDates.map(({ features: own, ...dueDate }) => {
    const isLimit = own.isCounted || own['previous.limit'] || own['next.limit'];
    const isLimitOfTask = isLimit && (own['before.task'] || own['after.task']);
    // The outcomes under a date are its history, and one above it can lead to a new request.
    const followsOutcome = outcome && outcome.top <= dueDate.entity.line.top && !isLimitOfTask;
    const wasDue = (own['before.formerlyDue'] || own['after.formerlyDue']) && !own.isPast;
    const features = {
      ...own,
      // In "must be received by 4 May", "received" labels no past event.
      'label.record': own['label.record'] && !isLimit,
      isLimitOfTask,
      isLimitingDay: own['previous.strictLimit'] && !own.isTimeAlone,
      isSaleDate:
        !own['label.deadline'] && own['before.sale'] && (own['previous.saleVerb'] || own.endsRange),
      isOverdue: own.isPast && statuses.includes('overdue'),
      isAboutObligation: statuses.includes('obligation'),
      isOutstanding,
      isReceipt: !isOutstanding && statuses.includes('receipt'),
      isSettled: isSettled || wasDue || (followsOutcome && !own['label.expiry']),
      isRemark: isSystemScreen || (isPersonalPost && own.isRelative),
    };
    return { ...dueDate, features, isLowConfidence: dueDate.isLowConfidence || mayBeSettled };
  });
}

export function rankDeadlines(document: ScreenDocument): Ranking<DueDate> {
  const dates = listDueDates(document, DEADLINE_WORDS);
  return rankField(document, DECISION, dates.length > 0 ? addStatusFeatures(document, dates) : []);
}

/** An offer's end is worded like a deadline, and an offer rarely has another date. */
export function rankExpiryDates(document: ScreenDocument): Ranking<DueDate> {
  return rankField(document, EXPIRY_DECISION, listDueDates(document, DEADLINE_WORDS));
}
