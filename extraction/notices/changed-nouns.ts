import { createWordSet } from '@/domain/pattern';
import { EVENT_WORDS } from '@/extraction/lexicon/event-words';
import { FUNCTION_WORDS } from '@/extraction/lexicon/interface-words';
import {
  findCategories,
  findTerms,
  tokenizeText,
  type Lexicon,
  type Token,
} from '@/extraction/lexicon/lexicon';
import { CHANGED_NOUNS } from '@/extraction/lexicon/notice-words';
import type { Clause } from '@/extraction/statements/clauses';

const VERB = /^(?:cancel|mov|push|bump|chang|reschedul|postpon|delay)(?:e|l?ed|l?ing|lation)?$/;
const AUXILIARIES = createWordSet("is are was were got will has have can't cannot won't isn't now");
const DETERMINERS = createWordSet('the a an this your our my his her their');
const OTHER_OWNERS = createWordSet('his her their');
const NON_NOUNS = createWordSet(
  '| : @ % → s due owing back forward need needs sorry gotta gonna and',
);

function isNoun({ key }: Token): boolean {
  const isListed = [FUNCTION_WORDS, NON_NOUNS, DETERMINERS].some((words) => words.has(key));
  return !isListed && !key.includes("'") && !VERB.test(key);
}

/** Returns the nouns that start `tokens`, after any determiner, date or possessive. */
function takeNouns(tokens: Token[]): Token[] {
  const endIndex = tokens.findIndex(
    (token) => !isNoun(token) && !DETERMINERS.has(token.key) && !['@', 's'].includes(token.key),
  );
  return endIndex === -1 ? tokens : tokens.slice(0, endIndex);
}

/** Returns the object in "we cancelled your parking", else the subject in "your parking for BA 1 is cancelled". */
function findNounPhrase({ tokens }: Clause): Token[] {
  const verbIndex = tokens.findIndex(({ key }) => VERB.test(key));
  const [previous, verb, next] = [-1, 0, 1].map((offset) => tokens[verbIndex + offset]?.key ?? '');
  const object = verb ? takeNouns(tokens.slice(verbIndex + (next === 'of' ? 2 : 1))) : [];
  const isPassive = /^(?:is|are|was|were|got|been|s)$/.test(previous);
  // "Delay alert" has no verb.
  const isHeading = /^(?:delay|change)$/.test(verb) && !DETERMINERS.has(next);
  if (object.some(isNoun) && !isPassive && !isHeading) return object;
  const subjectEnd = tokens.findIndex(
    ({ key }, index) =>
      index === verbIndex || (AUXILIARIES.has(key) && !/^(?:we|i)$/.test(tokens[index - 1].key)),
  );
  const subject = tokens.slice(0, Math.max(0, subjectEnd));
  // In "we regret to tell you your bag", a determiner that follows no preposition starts the subject.
  const starts = subject.flatMap(({ key }, index) => {
    if (['|', ':', 'that'].includes(key)) return index + 1;
    const isQualifier = /^(?:for|on|at|of|in|to|from|with)$/.test(subject[index - 1].key);
    return DETERMINERS.has(key) && !isQualifier ? index : [];
  });
  return takeNouns(subject.slice(starts.at(-1)));
}

function findWord<Name extends string>(
  lexicon: Lexicon<Name>,
  name: Name,
  tokens: Token[],
): string {
  const term = findTerms(lexicon, tokens).find(({ categories }) => categories.includes(name));
  return tokens.find(({ endIndex }) => endIndex === term?.endIndex)?.word ?? '';
}

/** Returns "dad" for "Dad's flight", but nothing for "dinner's off". */
function findOwner(phrase: Token[], writer: string | null): string | null {
  const possessor = phrase.find(
    (token, index) => isNoun(token) && phrase[index + 1]?.key === 's' && index + 2 < phrase.length,
  );
  const [{ key }] = phrase;
  return possessor?.word ?? (key === 'my' ? writer : OTHER_OWNERS.has(key) ? key : null);
}

/**
 * Returns the words that a plan must have for `clause` to be about it: "parking", or "dad flight". The result
 * is empty when it can be about any plan, and null when it names nothing. `writer` is whom "my" refers to.
 */
export function findChangedNoun(
  clause: Clause,
  isConversation: boolean,
  writer: string | null,
): string | null {
  const phrase = findNounPhrase(clause);
  const nouns = phrase.filter(isNoun);
  const head = nouns.filter(({ key }) => key.length > 2).at(-1);
  const activity = findWord(EVENT_WORDS, 'activity', isConversation ? clause.tokens : nouns);
  if (head === undefined) return activity || null;

  const owner = findOwner(phrase, writer);
  if (owner) return `${owner} ${activity || head.word}`;
  const extra =
    findWord(CHANGED_NOUNS, 'extra', nouns) ||
    (clause.acts.has('cancellation') && findWord(CHANGED_NOUNS, 'part', nouns));
  if (extra) return extra;
  const headTypes = findCategories(CHANGED_NOUNS, [head]);
  // A company has many names for what it sold, while a friend writes about many other things.
  if (isConversation && phrase[0].key !== 'your')
    return activity || (headTypes.has('plan') || headTypes.has('part') ? '' : head.word);
  // "The party for Paper Moons" goes with the event, and is not the event.
  const [preposition, next] = clause.tokens.slice(clause.tokens.indexOf(head) + 1);
  const isSideEvent = phrase[0].key === 'the' && preposition.key === 'for' && isNoun(next);
  if (!isSideEvent && (activity || findWord(EVENT_WORDS, 'casualActivity', [head]))) return 'event';
  return findCategories(CHANGED_NOUNS, nouns).size > 0 ? '' : head.word;
}

/** True for a result of `findChangedNoun` that names something sold with a plan, such as its parking. */
export function isExtra(noun: string | null): boolean {
  return findCategories(CHANGED_NOUNS, tokenizeText(noun ?? '')).has('extra');
}
