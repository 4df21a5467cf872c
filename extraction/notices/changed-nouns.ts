import { composePattern } from '@/domain/pattern';
import { splitWords } from '@/domain/words';
import { ACTIVITY } from '@/extraction/lexicon/conversation-words';
import { createPhrasePattern } from '@/extraction/lexicon/lexicon';
import { EXTRA_WORDS, PLAN_WORDS } from '@/extraction/lexicon/notice-words';
import { announcesChange, type ReadingContext } from '@/extraction/notices/reading';
import type { Sentence } from '@/extraction/notices/sentences';

const CLAUSE_BOUNDARY = /[,:] | (?:and|so|but|because|that|-) /i;
const DETERMINER = /\b(?:the|your|our|my|his|her|their)\b/;
const PREPOSITION = /\b(?:for|on|at|of|in|to|from|with|by|until|as|due|back)\b/;
const VERB =
  /\b(?:cancel|cancell?ed|moved?|push(?:ed)?|changed?|rescheduled?|postponed?|delayed)\b/;
const AUXILIARY = /\b(?:is|are|was|were|got|will|can't|ha(?:s|ve)(?= been| \w+ed(?: to\b|\W*$)))\b/;
/** "We have cancelled your insurance" */
const OBJECT = composePattern`(?:${VERB} ${DETERMINER}|(?<!(?:${AUXILIARY}|been|'s) )cancell?ed) (.+)`;
/** "Your insurance was cancelled", "the call moved to 4" */
const SUBJECT = composePattern`^(.+?) (?:${AUXILIARY}|${VERB}(?: to\b|\W*$))`;
/** Everything before the subject itself: "We regret to tell you your". */
const LEAD_IN = composePattern`^.*(?<!${PREPOSITION} )${DETERMINER}`;
/** Everything after the noun: "parking for flight 12". */
const QUALIFIER = composePattern`(?:${PREPOSITION}|(?<=\w )(?:today|tonight|tomorrow)\b).*`;
const EXTRA = createPhrasePattern(EXTRA_WORDS);
/** Also a number, a weekday, an adverb or a short pronoun. */
const PLAN_WORD = composePattern`\d|day$|ly$|^.?.$|${createPhrasePattern(PLAN_WORDS)}`;

/** Returns the noun that `clause` changes, or null when it can stand for any plan: "it", "booking". */
function findChangedNoun(clause: string, { isConversation }: ReadingContext): string | null {
  const words = OBJECT.exec(clause)?.[1] ?? SUBJECT.exec(clause)?.[1].replace(LEAD_IN, '') ?? '';
  const phrase = words.replace(QUALIFIER, '');
  const extra = EXTRA.exec(phrase)?.[0];
  if (extra !== undefined) return extra.toLowerCase();
  // A company has many names for what it sold, while a friend writes about many other things.
  if (!isConversation || /\byour\b/i.test(clause)) return ACTIVITY.test(phrase) ? 'event' : null;
  const noun = splitWords(ACTIVITY.exec(clause)?.[0] ?? phrase).at(-1);
  return noun === undefined || PLAN_WORD.test(noun) ? null : noun;
}

/** Returns what `sentences` cancel or move, or nothing when one of them can mean any plan. */
export function listChangedNouns(sentences: Sentence[], context: ReadingContext): string[] {
  const nouns = sentences
    .flatMap(({ text }) => text.split(CLAUSE_BOUNDARY))
    .filter((clause) => announcesChange(clause, context))
    .map((clause) => findChangedNoun(clause, context));
  return nouns.every((noun) => noun !== null) ? nouns : [];
}
