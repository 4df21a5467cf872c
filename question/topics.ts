import type { Leaf } from '@/domain/leaves/leaf';
import type { LeafKind } from '@/domain/leaves/leaf-fields';
import { isOverdue } from '@/domain/leaves/lifecycle';
import { createWordPattern } from '@/domain/pattern';
import type { LeafSubtype } from '@/domain/search/search-document';

/** Words that name a kind of leaf, and that its text need not contain. */
export interface Topic {
  pattern: RegExp;
  kind: LeafKind;
  subtype?: LeafSubtype;
  /** A further condition that a leaf of the kind must meet. */
  isMatch?(leaf: Leaf, now: number): boolean;
}

function createTopic(kind: LeafKind, words: string, subtype?: LeafSubtype): Topic {
  return { pattern: createWordPattern(words), kind, subtype };
}

/** The first match applies, so "hotel wifi" asks for a code and not for a stay. */
export const TOPICS: readonly Topic[] = [
  createTopic('code', 'wifi', 'wifi'),
  createTopic('code', 'qr( codes?)?', 'qr'),
  createTopic('code', '(discount|promo|coupon|voucher)s?( codes?)?', 'discount'),
  createTopic(
    'trip',
    'flights?( booking| tickets?)?, fly, flying, plane, boarding pass, (i|we) land',
    'flight',
  ),
  createTopic('trip', 'trains?( booking| tickets?)?, platform', 'train'),
  createTopic('trip', '(coach|bus)(es)?( booking| tickets?)?', 'coach'),
  createTopic('trip', '(ferry|ferries)( booking| tickets?)?', 'ferry'),
  createTopic(
    'trip',
    'hotels?( booking| reservation)?, accommodation, how many nights, stay(s|ing)?, check(ing)? ?(in|into|out)',
    'stay',
  ),
  createTopic(
    'trip',
    '(pick up|collect) (the|my) (hire |rental )?car, car (hire|rental), (hire|rental) car',
    'car',
  ),
  createTopic(
    'trip',
    'trips?, journeys?, way (back|home), travel(l?ing)?, (i|we) (arrive|get in|get there|depart)',
  ),
  createTopic('parcel', 'parcels?, packages?, orders?, shipments?, deliver(y|ies|ed)'),
  createTopic('code', '(?<!(booking|confirmation|reservation|reference|tracking) )codes?'),
  createTopic('recipe', 'recipes?, cookbook, (can|should|could) (i|we) (cook|make with)'),
  createTopic('article', 'articles?, reading (pile|list), (can i|should i|to) read'),
  createTopic('product', 'wish ?list, products?'),
  createTopic('place', 'places?, restaurants?, (can|should|could) (i|we) eat'),
  createTopic('event', 'events?'),
  { ...createTopic('note', 'overdue'), isMatch: isOverdue },
  { ...createTopic('note', 'deadlines'), isMatch: ({ dueAt }) => dueAt !== null },
  createTopic('note', 'notes?'),
];
