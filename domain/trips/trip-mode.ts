import type { LeafFields } from '@/domain/leaves/leaf-fields';

/** False for a stay and for car hire, which have a provider and an address instead of a route. */
export function isJourney({ mode }: Pick<LeafFields<'trip'>, 'mode'>): boolean {
  return mode !== 'stay' && mode !== 'car';
}

export function formatRentalTitle({
  mode,
  providerName,
}: Pick<LeafFields<'trip'>, 'mode' | 'providerName'>): string {
  return mode === 'car' ? `${providerName} car hire` : `Stay at ${providerName}`;
}
