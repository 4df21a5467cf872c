import type { TripFields } from '@/domain/leaves/leaf-fields';
import { TRIP_WORDING } from '@/domain/presentation/leaf-status';

type TripLabels = Partial<Record<keyof TripFields, string>>;

export const EVENT_LABELS = { start: 'Starts', end: 'Ends', venue: 'Where' };

export const MODE_NAMES: Record<TripFields['mode'], string> = {
  flight: 'Flight',
  train: 'Train',
  coach: 'Coach',
  ferry: 'Ferry',
  stay: 'Stay',
  car: 'Car hire',
};

const JOURNEY_LABELS: TripLabels = {
  originName: 'From',
  destinationName: 'To',
  boardingAt: 'Boards',
  seat: 'Seat',
  passengerName: 'Passenger',
};

const MODE_LABELS: Record<TripFields['mode'], TripLabels> = {
  flight: {
    ...JOURNEY_LABELS,
    flightNumber: 'Flight number',
    originCode: 'From airport',
    destinationCode: 'To airport',
    terminal: 'Terminal',
    gate: 'Gate',
  },
  train: { ...JOURNEY_LABELS, serviceNumber: 'Train number', gate: 'Platform' },
  coach: { ...JOURNEY_LABELS, serviceNumber: 'Coach number', gate: 'Bay' },
  ferry: { ...JOURNEY_LABELS, serviceNumber: 'Ferry number', terminal: 'Terminal', gate: 'Gate' },
  stay: {
    providerName: 'Property',
    destinationName: 'Where',
    address: 'Address',
    passengerName: 'Guest',
  },
  car: {
    providerName: 'Company',
    originName: 'From',
    destinationName: 'To',
    address: 'Pick-up address',
    passengerName: 'Driver',
  },
};

/** A field has no label when it does not apply to `mode`. */
export function getTripLabels(mode: TripFields['mode']): TripLabels {
  const { start, end } = TRIP_WORDING[mode];
  return { departAt: start, arriveAt: end, bookingReference: 'Booking', ...MODE_LABELS[mode] };
}
