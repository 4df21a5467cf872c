import type { Leaf } from '@/domain/leaves/leaf';
import type { LeafDetails, LeafFields, LeafKind } from '@/domain/leaves/leaf-fields';
import { createWordSet } from '@/domain/pattern';
import { getIndexableText } from '@/domain/secrets/indexable-text';

export type LeafSubtype = LeafFields<'trip'>['mode'] | LeafFields<'code'>['codeType'];

/** What people call each kind and subtype. Changing these needs a migration that reindexes. */
const KIND_NAMES: Record<LeafKind | LeafSubtype, string> = {
  event: 'event',
  trip: 'trip travel',
  note: 'note',
  place: 'place',
  product: 'product wishlist',
  parcel: 'parcel package delivery',
  recipe: 'recipe cookbook',
  article: 'article',
  code: 'code',
  custom: '',
  flight: 'flight plane',
  train: 'train',
  coach: 'coach bus',
  ferry: 'ferry',
  stay: 'stay hotel',
  car: 'car hire rental',
  discount: 'discount promo coupon voucher',
  wifi: 'wifi',
  qr: 'qr',
};
const KIND_NAME_SET = createWordSet(Object.values(KIND_NAMES).join(' '));

/** The text by which a leaf can be found. A sensitive leaf has only its visible label as `title`. */
interface SearchDocument {
  title: string;
  kindNames: string;
  /** The distinct lines of the recognised text and of the fields, without the title. */
  lines: string[];
}

export function isKindName(word: string): boolean {
  return KIND_NAME_SET.has(word);
}

function getLeafSubtype({ kind, fields }: LeafDetails): LeafSubtype | null {
  if (kind === 'trip') return fields.mode;
  return kind === 'code' ? fields.codeType : null;
}

export function createSearchDocument(leaf: Leaf): SearchDocument {
  const { title, fieldsText, rawText } = getIndexableText(leaf);
  if (leaf.isSensitive) return { title, kindNames: '', lines: [] };
  const subtype = getLeafSubtype(leaf);
  const lines = new Set(`${rawText}\n${fieldsText}`.split('\n'));
  for (const line of ['', title, subtype ?? '']) lines.delete(line);
  const kindNames = `${KIND_NAMES[leaf.kind]} ${subtype ? KIND_NAMES[subtype] : ''}`;
  return { title, kindNames, lines: [...lines] };
}
