import { composePattern, createWordPattern } from '@/domain/pattern';
import type { DateMention } from '@/extraction/extractors/event/date-role';
import { ACTIVITY } from '@/extraction/extractors/event/vocabulary';

/**
 * A decision ("make it 8") replaces an earlier day or time. A suggestion ("8?") does so with
 * doubt until someone agrees. A remark can only supply a missing value, and an aside is about
 * the writer's own day: "I finish work at 6".
 */
type MentionIntent = 'decision' | 'suggestion' | 'remark' | 'aside' | 'refusal' | 'ignored';

const MAX_SHORT_CLAUSE_WORDS = 2;

const INABILITY = /\b(?:can'?t|cannot|can not|won'?t|unable to)\b(?! wait| believe| miss)/;
const OBJECTION = createWordPattern(`
  (?:too|bit) (?:early|late|soon|tight), (?:does|do|wo|is)n'?t (?:work|good|great|suit), no good,
  not (?:free|good|possible|available|great|around), (?:fully|all) booked, sold out,
  (?:rather|absolutely|definitely) not, no (?:way|chance)(?=[,.]), unavailable`);
export const REFUSAL = composePattern`${INABILITY}(?:\W*$|[,.!]| (?:do|make|come|sorry|that|then|any ?more)\b)|${OBJECTION}|^(?:nah|nope)\W*$`;
export const AGREEMENT = createWordPattern(`
  yes+, yeah, yep, yup, sure, perfect, works, deal, sounds (?:good|great), i'?m (?:in|down),
  count me in, see (?:you|ya|u), booked, confirmed, is scheduled`);

/** Accepts a suggestion, but can also accept its refusal. */
export const ACKNOWLEDGEMENT = createWordPattern('ok, okay, cool, great, fine, done');

const DECLINE = composePattern`${INABILITY}(?: (?:do|make|come|manage|book)(?: \w+){0,2})?`;
const UNAVAILABILITY = createWordPattern('busy, away, working, nothing, not, no tables?');
const UNSUITABILITY = createWordPattern('out, bad, full, taken, gone, tricky, tough');
const LINKING_VERB = /(?:'s| is| was| might be)?(?: a| way)?/;
const REFUSAL_BEFORE = composePattern`(?:${DECLINE}|${OBJECTION}|${UNAVAILABILITY})(?: at| on)? $`;
const REFUSAL_AFTER = composePattern`^${LINKING_VERB} (?:${OBJECTION}|${UNSUITABILITY})|^ i ${INABILITY}|^ i'm ${UNAVAILABILITY}`;

const PAST_TENSE = createWordPattern(`
  was(?! thinking| hoping| wondering| able| made| booked| confirmed), were(?! thinking| able),
  went, slept, sat down, woke, left, did, saw, met, stayed, ended, finished, landed, arrived, came,
  ate, (?:i|we) had, got (?:home|back|in|up), recovering from, thanks for`);
const PAST_DAY = /\b(?:yesterday|last(?! \w+ (?:of|in) ))\b/i;
const BOOKING_DAY = /\b(?:i|we) (?:booked|bought|got) (?:it|them|the \w+) (?:on )?$/i;
const MATCH_RESULT = /\b(?:won|lost) $/i;
const PERSONAL_ERRAND = createWordPattern(`
  finish(?:es|ing)?, leav(?:es?|ing), land(?:s|ing)?, wak(?:e|ing),
  (?:get|off|at|have|got|from) (?:off|work), shift, working, (?:train|bus|flight|cab|taxi|uber)s?,
  (?:baby)?sitter, alarm, (?:pick|drop)\\w* (?:\\w+ ){0,2}(?:up|off),
  head(?:ing)? (?:off|out|home), be (?:home|up), bed, stuck, home by,
  (?:i'll|i will|ill) (?:call|text|ring|pay|send|check|tell|ask|let|reach|be|get|arrive|come|(?:book|buy|confirm)(?: it| them)?(?= $)),
  (?:talk|speak|chat)(?: to you)?(?= $)`);
const PLAN_CUE = createWordPattern(`
  actually, make (?:it|that), instead, (?:how|what) about,
  (?:mov|push|chang|switch|reschedul|shift|bump)\\w+, now, let'?s, say,
  (?:book|reserv|confirm|start)\\w*, table, tickets?, appointment, event, see (?:you|ya|u), meet,
  works?, it is, then(?=\\W?$), better, suits, (?:can|could|shall) (?:we|you|do),
  can (?:offer|(?:seat|fit|take) you), only (?:had|have|has), i meant?, sorry, it'?s at, want, prefer, try`);
const HEAD_COUNT = createWordPattern(
  'coming, joining, join, bringing, people, of us, plus one, dropped out',
);
const TIME_OFFSET = /^in .*min|later$/i;
const FALLBACK_PLAN = /\bif it(?:'s)? (?:rain|snow|wet)|\b(?:back-?up|otherwise)\b|^then /i;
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
  if (PAST_DAY.test(text) || BOOKING_DAY.test(textBefore) || MATCH_RESULT.test(textBefore))
    return 'ignored';
  const clause = `${textBefore} ${textAfter}`;
  const tenseText =
    countLetterRuns(clause) === 0 && !sentence.endsWith('?') ? paragraph.text : clause;
  if (PAST_TENSE.test(tenseText) && !PLAN_CUE.test(tenseText)) return 'ignored';
  // In "working today and Friday", the second day shares the first one's verb.
  const verbText = /^ and $/i.test(textBefore) ? sentence : textBefore;
  if (PERSONAL_ERRAND.test(verbText) || TIME_OFFSET.test(text)) return 'aside';
  if (role === 'arrival' || FALLBACK_PLAN.test(sentence) || OPTION.test(textBefore))
    return 'remark';
  if (PLAN_CUE.test(clause)) return 'decision';
  if (FIRST_PERSON.test(textBefore) && !sentence.endsWith('?')) return 'remark';
  if (mention.dateForm === 'monthName' && mention.time !== null) return 'decision';
  const isSuggestion =
    sentence.endsWith('?') ||
    countLetterRuns(clause) <= MAX_SHORT_CLAUSE_WORDS ||
    ACTIVITY.test(clause) ||
    PLAN_CUE.test(sentence) ||
    (textBefore === '' && mention.date === null);
  return isSuggestion ? 'suggestion' : 'remark';
}
