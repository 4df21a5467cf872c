import { EVENT_WORDS } from '@/extraction/lexicon/event-words';
import { findTerms, type Token } from '@/extraction/lexicon/lexicon';
import { CHANGE_ACTS, FACT_ACTS, hasAct } from '@/extraction/statements/clauses';
import type { Sentence, StatedDate } from '@/extraction/statements/sentences';

/** Both edges, the date and two words. */
const MAX_SHORT_CLAUSE_TOKENS = 5;
const MAX_REPLY_SENTENCES = 4;
const HEAD_COUNT =
  /^(?=.*\b(?:make (?:it|that)|now) \w).*\b(?:coming|join|bringing|people|of us|dropped out)/i;
const FIRST_PERSON = /\b(?:i|i'm|i'll|i've|im|my|btw|also)\b/i;

/**
 * What a person means by a date. A change ("make it 8") replaces an earlier value, and a proposal ("8?")
 * does once somebody agrees. A remark can only supply a missing value, and an aside is about something else.
 */
type Intent = 'change' | 'proposal' | 'remark' | 'aside' | 'refusal';

/** How a conversation goes on after a sentence. It is `pending` until the other side writes. */
type Answer = 'accepted' | 'unclear' | 'pending' | 'refused' | 'withdrawn';

/** Returns the last word of the first activity in `tokens`: "dinner", "game". */
export function findActivity(tokens: Token[]): string | null {
  const term = findTerms(EVENT_WORDS, tokens).find(({ categories }) =>
    categories.some((name) => name === 'activity' || name === 'casualActivity'),
  );
  return tokens.find(({ endIndex }) => endIndex === term?.endIndex)?.word ?? null;
}

export function getIntent(sentence: Sentence, date: StatedDate): Intent {
  const { clause, stance, entity } = date;
  const isErrand = hasAct(clause, 'errand') && !hasAct(clause, ...CHANGE_ACTS);
  // "Make it 5, Jo is coming" corrects a head count.
  const isCount =
    /^\w+$/.test(entity.text) && entity.isMeridiemMissing && HEAD_COUNT.test(entity.paragraph.text);
  if (stance === 'former') return 'refusal';
  if (date.index >= clause.conditionIndex || hasAct(clause, 'decline')) return 'remark';
  if (stance === 'unrelated' || isErrand || isCount || date.isOffset) return 'aside';
  if (stance === 'current') return 'change';
  if (hasAct(clause, 'cancellation')) return 'remark';
  if (sentence.isQuestion || hasAct(clause, 'arrangement', ...CHANGE_ACTS)) return 'proposal';
  if (FIRST_PERSON.test(sentence.text.slice(clause.index, date.index))) return 'remark';
  const isProposal =
    clause.tokens.length <= MAX_SHORT_CLAUSE_TOKENS ||
    (entity.time !== null && (entity.dateForm === 'monthName' || clause.tokens[1].key === '@')) ||
    hasAct(sentence, 'arrangement', 'suggestion') ||
    findActivity(clause.tokens) !== null;
  return isProposal ? 'proposal' : 'remark';
}

function hasProposal(sentence: Sentence): boolean {
  return sentence.dates.some((date) => ['change', 'proposal'].includes(getIntent(sentence, date)));
}

/** Reads the first reply to `sentence` that accepts or refuses it. A statement of fact needs none. */
export function readAnswer(sentences: Sentence[], sentence: Sentence): Answer {
  const later = sentences.slice(sentences.indexOf(sentence) + 1);
  if (later.some((other) => hasAct(other, 'withdrawal'))) return 'withdrawn';
  if (!sentence.isQuestion && hasAct(sentence, 'agreement', ...FACT_ACTS)) return 'accepted';
  const messages = later.filter(({ paragraph }) => paragraph !== sentence.paragraph);
  const otherSide = messages.filter(({ side }) => side === null || side !== sentence.side);
  // In a group, the reply can be on the same side.
  const replies = (otherSide.length > 0 ? otherSide : messages).slice(0, MAX_REPLY_SENTENCES);
  const reply = replies.find(
    (other) => hasAct(other, 'agreement', 'acknowledgement', 'refusal') || hasProposal(other),
  );
  const message = replies.filter(({ paragraph }) => paragraph === reply?.paragraph);
  const clauses = message.flatMap((other) => other.clauses);
  if (clauses.some((clause) => hasAct(clause, 'refusal') && !clause.text.endsWith('?'))) {
    // "Too early, 8?" keeps the day, if the counter-proposal stands.
    const counterProposal = replies.find((other) => other.isQuestion && hasProposal(other));
    const isAmended = counterProposal && readAnswer(sentences, counterProposal) === 'accepted';
    return isAmended ? 'unclear' : 'refused';
  }
  if (reply && hasAct(reply, 'agreement', 'acknowledgement')) return 'accepted';
  return otherSide.length > 0 || !sentence.isQuestion ? 'unclear' : 'pending';
}
