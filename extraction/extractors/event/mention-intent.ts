import { composePattern } from '@/domain/pattern';
import type { DateMention } from '@/extraction/extractors/event/date-role';
import {
  ACTIVITY,
  FALLBACK_CUE,
  HEAD_COUNT,
  INABILITY_VERB,
  OBJECTION,
  PAST_TENSE,
  PERSONAL_ERRAND,
  PLAN_CUE,
  UNAVAILABILITY,
  UNSUITABILITY,
} from '@/extraction/lexicon/conversation-words';
import { RESCHEDULING_VERB } from '@/extraction/lexicon/date-words';

/**
 * A decision ("make it 8") replaces an earlier day or time. A suggestion ("8?") does so with
 * doubt until someone agrees. A remark can only supply a missing value, and an aside is about
 * the writer's own day: "I finish work at 6".
 */
type MentionIntent = 'decision' | 'suggestion' | 'remark' | 'aside' | 'refusal' | 'ignored';

const MAX_SHORT_CLAUSE_WORDS = 2;

const INABILITY = composePattern`${INABILITY_VERB}(?! wait| believe| miss| (?:make it|attend|come)\?)`;
export const REFUSAL = composePattern`${INABILITY}(?:\W*$|[,.!]| (?:do|make|come|sorry|that|then|any ?more)\b)|${OBJECTION}|^(?:nah|nope)\W*$`;

const DECLINE = composePattern`${INABILITY}(?: (?:do|make|come|manage|book)(?: \w+){0,2})?`;
const LINKING_VERB = /(?:'s| is| was| might be)?(?: a| way)?/;
const REFUSAL_BEFORE = composePattern`(?:${DECLINE}|${OBJECTION}|${UNAVAILABILITY})(?: at| on)? $`;
const REFUSAL_AFTER = composePattern`^${LINKING_VERB} (?:${OBJECTION}|${UNSUITABILITY})|^ i ${INABILITY}|^ i'm ${UNAVAILABILITY}`;

const PAST_DAY = /\b(?:yesterday|last(?! \w+ (?:of|in) ))\b/i;
const BOOKING_DAY = /\b(?:i|we) (?:booked|bought|got) (?:it|them|the \w+) (?:on )?$/i;
const DECISION_CUE = composePattern`${PLAN_CUE}|${RESCHEDULING_VERB}|\bthen\W?$`;
const TIME_OFFSET = /^in .*min|later$/i;
const FALLBACK_PLAN = composePattern`${FALLBACK_CUE}|^then `;
const FIRST_PERSON = /\b(?:i|i'm|i'll|i've|im|my)\b/i;
export const OPTION = /^ ?(?:or|(?:or|and) (?:an?|the)|\/) ?$/i;

function countLetterRuns(text: string): number {
  return text.match(/[a-z']+/gi)?.length ?? 0;
}

/** True for "make it 5", which can correct a time or a head count. */
export function isBareCorrection({ text, textBefore, isMeridiemMissing }: DateMention): boolean {
  return (
    /^(?:\d\d?|[a-z]+)$/i.test(text) &&
    isMeridiemMissing &&
    /\b(?:make (?:it|that)|now) $/i.test(textBefore)
  );
}

export function getMentionIntent(mention: DateMention): MentionIntent {
  const { role, text, textBefore, textAfter, sentence, paragraph } = mention;
  if (isBareCorrection(mention) && HEAD_COUNT.test(paragraph.text)) return 'ignored';
  if (REFUSAL_BEFORE.test(textBefore) || REFUSAL_AFTER.test(textAfter)) return 'refusal';
  if (role === 'unrelated' || role === 'end') return 'ignored';
  if (PAST_DAY.test(text) || BOOKING_DAY.test(textBefore)) return 'ignored';
  const clause = `${textBefore} ${textAfter}`;
  const tenseText =
    countLetterRuns(clause) === 0 && !sentence.endsWith('?') ? paragraph.text : clause;
  if (PAST_TENSE.test(tenseText) && !DECISION_CUE.test(tenseText)) return 'ignored';
  // In "working today and Friday", the second day shares the first one's verb.
  const verbText = /^ and $/i.test(textBefore) ? sentence : textBefore;
  if (PERSONAL_ERRAND.test(verbText) || TIME_OFFSET.test(text)) return 'aside';
  if (role === 'entry' || FALLBACK_PLAN.test(sentence) || OPTION.test(textBefore)) return 'remark';
  if (DECISION_CUE.test(clause)) return 'decision';
  if (FIRST_PERSON.test(textBefore) && !sentence.endsWith('?')) return 'remark';
  if (mention.dateForm === 'monthName' && mention.time !== null) return 'decision';
  const isSuggestion =
    sentence.endsWith('?') ||
    countLetterRuns(clause) <= MAX_SHORT_CLAUSE_WORDS ||
    ACTIVITY.test(clause) ||
    DECISION_CUE.test(sentence) ||
    (textBefore === '' && mention.date === null);
  return isSuggestion ? 'suggestion' : 'remark';
}
