import type { LeafKind } from '@/domain/leaves/leaf-fields';

export const KIND_LABELS: Record<LeafKind, string> = {
  event: 'Event',
  trip: 'Trip',
  note: 'Note',
  place: 'Place',
  product: 'Product',
  parcel: 'Parcel',
  recipe: 'Recipe',
  article: 'Article',
  code: 'Code',
  custom: 'Other',
};
