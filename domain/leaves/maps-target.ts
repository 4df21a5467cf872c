import type { LeafContent } from '@/domain/leaves/draft';
import type { Coordinates, LeafDetails } from '@/domain/leaves/leaf-fields';
import { isOnlineEvent } from '@/domain/leaves/online-event';
import { isJourney } from '@/domain/trips/trip-mode';

export interface MapsTarget {
  /** An address or a name, as plain text. With `coordinates`, it is only the label of the pin. */
  query: string;
  coordinates: Coordinates | null;
}

/** Returns "Starbucks, 1500 Broadway", without repeating a name or address that the other holds. */
function joinLocation(name: string | null, address: string | null): string | null {
  if (name === null || address === null) return name ?? address;
  if (address.includes(name)) return address;
  return name.includes(address) ? name : `${name}, ${address}`;
}

/** Returns where an event, a stay or a car's pick-up is, or null for any other leaf. */
export function formatLocation({ kind, fields }: LeafDetails): string | null {
  if (kind === 'event') return joinLocation(fields.venue, fields.address);
  if (kind !== 'trip' || isJourney(fields)) return null;
  const { mode, providerName, address } = fields;
  if (providerName === null) return address;
  const cityName = mode === 'stay' ? fields.destinationName : fields.originName;
  return joinLocation(providerName, address ?? cityName);
}

/** Returns null when the leaf has no physical location. */
export function getMapsTarget(leaf: LeafDetails & Pick<LeafContent, 'title'>): MapsTarget | null {
  const { kind, title, fields } = leaf;
  if (kind === 'place') {
    const { address, coordinates } = fields;
    return { query: coordinates === null && address !== null ? address : title, coordinates };
  }
  if (kind === 'event' && isOnlineEvent(fields)) return null;
  if (kind === 'event' && fields.coordinates !== null) {
    return { query: fields.venue ?? title, coordinates: fields.coordinates };
  }
  const query = formatLocation(leaf);
  return query === null ? null : { query, coordinates: null };
}
