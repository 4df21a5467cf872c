import type { LeafFields } from '@/domain/leaf-fields';
import { findAirport, type Airport } from '@/extraction/airports/airport-table';
import type { Location } from '@/extraction/extractors/trip/parsers/airport-parser';
import type { BarcodeLeg } from '@/extraction/extractors/trip/parsers/boarding-pass-barcode';
import type { LegOutline } from '@/extraction/extractors/trip/legs/leg-outlines';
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

/** Of several cities with one name, the one in the phone's part of the world is meant. */
function selectAirports(airports: Airport[], phoneTimeZone: string): Airport[] {
  const [region] = phoneTimeZone.split('/');
  const regionalAirports = airports.filter(({ timeZone }) => timeZone.startsWith(region));
  return regionalAirports.length > 0 ? regionalAirports : airports;
}

function createEndpoint(
  location: Location | null,
  mode: TransportMode,
  phoneTimeZone: string,
): Endpoint {
  // A station's name is often that of an unrelated airfield on another continent.
  const candidates = location?.airports.filter(({ isMajor }) => isMajor || mode === 'flight') ?? [];
  const airports = selectAirports(candidates, phoneTimeZone);
  const timeZones = new Set(airports.map(({ timeZone }) => timeZone));
  return {
    name: location?.name ?? null,
    code: mode === 'flight' && airports.length === 1 ? airports[0].code : null,
    timeZone: timeZones.size === 1 ? airports[0].timeZone : null,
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
