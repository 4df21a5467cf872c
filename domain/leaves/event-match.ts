import type { LeafContent } from '@/domain/leaves/draft';
import { splitWords } from '@/domain/words';

/** True when one name contains every word of the other. */
export function isSameName(first: string | null, second: string | null): boolean {
  const [shorterName, longerName] = [splitWords(first ?? ''), splitWords(second ?? '')].sort(
    (left, right) => left.length - right.length,
  );
  return shorterName.length > 0 && shorterName.every((word) => longerName.includes(word));
}

/** True when two events agree on at least two of title, venue and day. */
export function isSimilarEvent(first: LeafContent, second: LeafContent): boolean {
  if (first.kind !== 'event' || second.kind !== 'event') return false;
  const agreements = [
    isSameName(first.title, second.title),
    isSameName(first.fields.venue, second.fields.venue),
    first.fields.start !== null && first.fields.start.date === second.fields.start?.date,
  ];
  return agreements.filter(Boolean).length >= 2;
}
