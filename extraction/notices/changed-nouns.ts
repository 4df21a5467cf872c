import { composePattern } from '@/domain/pattern';
import { splitWords } from '@/domain/words';
import { createPhrasePattern, findCategories, tokenizeText } from '@/extraction/lexicon/lexicon';
import { PLAN_WORDS } from '@/extraction/lexicon/notice-words';
import { ACTIVITY, TOPIC_LEXICON } from '@/extraction/notices/cues';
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
/** Everything after the noun: a "parking reservation for flight 12" is parking. */
const QUALIFIER = composePattern`(?:${PREPOSITION}|(?<=(?:parking|lounge|spa|taxi) )(?:booking|reservation)|(?<=\w )(?:today|tonight|tomorrow)\b).*`;
const BOOKING_CODE = /\b[A-Z]{6}\b/;
const PLAN_WORD = composePattern`\d|day$|ly$|^.?.$|${createPhrasePattern(PLAN_WORDS)}`;

/** Returns the noun that `clause` changes, or null when it can stand for any plan: "it", "booking". */
function findChangedNoun(clause: string, { isConversation }: ReadingContext): string | null {
  const phrase = OBJECT.exec(clause)?.[1] ?? SUBJECT.exec(clause)?.[1].replace(LEAD_IN, '') ?? '';
  const activity = isConversation ? ACTIVITY.exec(clause)?.[0] : undefined;
  const noun = splitWords(activity ?? phrase.replace(QUALIFIER, '').replace(BOOKING_CODE, '')).at(
    -1,
  );
  if (noun === undefined || PLAN_WORD.test(noun)) return null;
  // A company's "show" or "bus" is the one that it sold, while a friend's can be any.
  const [topic] = isConversation ? [] : findCategories(TOPIC_LEXICON, tokenizeText(noun));
  return topic ?? noun;
}

/** Returns what `sentences` cancel or move, or nothing when one of them can mean any plan. */
export function listChangedNouns(sentences: Sentence[], context: ReadingContext): string[] {
  const nouns = sentences
    .flatMap(({ text }) => text.split(CLAUSE_BOUNDARY))
    .filter((clause) => announcesChange(clause, context))
    .map((clause) => findChangedNoun(clause, context));
  return nouns.every((noun) => noun !== null) ? nouns : [];
}
