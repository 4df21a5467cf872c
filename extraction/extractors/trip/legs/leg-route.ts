import type { LeafFields } from '@/domain/leaves/leaf-fields';
import { findAirport, findAirportsByName, type Airport } from '@/extraction/airports/airport-table';
import type { LegOutline } from '@/extraction/extractors/trip/legs/leg-outlines';
import type { LocationMention } from '@/extraction/extractors/trip/mentions/location-mentions';
import type { BarcodeLeg } from '@/extraction/extractors/trip/parsers/boarding-pass-barcode';
import { parseStateTimeZone } from '@/extraction/extractors/trip/parsers/state-time-zone';
import type { TransportMode } from '@/extraction/extractors/trip/parsers/transport-mode';

interface Endpoint {
  name: string | null;
  code: string | null;
  timeZone: string | null;
}

interface LegRoute {
  names: Pick<LeafFields<'trip'>, `${'origin' | 'destination'}${'Code' | 'Name'}`>;
  timeZones: { originTimeZone: string; destinationTimeZone: string };
}

function createBarcodeEndpoint(code: string): Endpoint {
  const airport = findAirport(code);
  return { code, name: airport?.city ?? null, timeZone: airport?.timeZone ?? null };
}

/** Of several cities with one name, the one in the printed state or the phone's region is meant. */
function selectAirports(
  location: LocationMention,
  mode: TransportMode,
  phoneTimeZone: string,
): Airport[] {
  if (location.isCode) return location.airports;
  const stateTimeZone = parseStateTimeZone(location.suffix);
  const towns = stateTimeZone === null ? [] : findAirportsByName(location.name, 'minor');
  const isInState = ({ timeZone }: Airport): boolean => timeZone === stateTimeZone;
  if (!location.airports.some(isInState) && towns.some(isInState)) return towns.filter(isInState);
  // A station's name is often that of an unrelated airfield on another continent.
  const airports = location.airports.filter(({ isMajor }) => isMajor || mode === 'flight');
  const [region] = phoneTimeZone.split('/');
  const regionalAirports = airports.filter(({ timeZone }) => timeZone.startsWith(region));
  return regionalAirports.length > 0 ? regionalAirports : airports;
}

function createEndpoint(
  location: LocationMention | null,
  mode: TransportMode,
  phoneTimeZone: string,
): Endpoint {
  if (location === null) return { name: null, code: null, timeZone: null };
  const airports = selectAirports(location, mode, phoneTimeZone);
  const timeZones = new Set(airports.map(({ timeZone }) => timeZone));
  return {
    name: location.name,
    code: mode === 'flight' && airports.length === 1 ? airports[0].code : null,
    timeZone: timeZones.size === 1 ? airports[0].timeZone : parseStateTimeZone(location.suffix),
  };
}

/** A zone comes from the location, else from the printed time, the other end or the phone. */
export function resolveRoute(
  outline: LegOutline,
  barcodeLeg: BarcodeLeg | undefined,
  mode: TransportMode,
  phoneTimeZone: string,
): LegRoute {
  const [origin, destination] = barcodeLeg
    ? [barcodeLeg.originCode, barcodeLeg.destinationCode].map(createBarcodeEndpoint)
    : [outline.origin, outline.destination].map((end) => createEndpoint(end, mode, phoneTimeZone));
  const overlandTimeZone = mode === 'flight' ? null : destination.timeZone;
  const originTimeZone =
    origin.timeZone ?? outline.departure?.timeZone ?? overlandTimeZone ?? phoneTimeZone;
  const destinationTimeZone = destination.timeZone ?? outline.arrival?.timeZone ?? originTimeZone;
  return {
    names: {
      originCode: origin.code,
      originName: origin.name,
      destinationCode: destination.code,
      destinationName: destination.name,
    },
    timeZones: { originTimeZone, destinationTimeZone },
  };
}
