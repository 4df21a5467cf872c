import { composePattern, createGlobalPattern } from '@/domain/pattern';
import { COMMITMENT_CUE, EVENT_WORDS } from '@/extraction/lexicon/event-words';
import { findCategories, type Token } from '@/extraction/lexicon/lexicon';

type EventWord = (typeof EVENT_WORDS.categories)[number];

const OTHER_COMMITMENT = createGlobalPattern(
  composePattern`${COMMITMENT_CUE} \w+|\b\w+(?= (?:un)?till? \d)`,
);

/** Removes the activities that a plan must fit around: "I have yoga until 6", "after lunch". */
export function removeOtherCommitments(text: string): string {
  return text.replace(OTHER_COMMITMENT, '');
}

export function findEventWords(...items: { tokens: readonly Token[] }[]): Set<EventWord> {
  if (items.length === 1) return findCategories(EVENT_WORDS, items[0].tokens);
  return new Set(items.flatMap(({ tokens }) => [...findCategories(EVENT_WORDS, tokens)]));
}
