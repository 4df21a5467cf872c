import type { LeafFields } from '@/domain/leaves/leaf-fields';
import { composePattern, createWordPattern } from '@/domain/pattern';

export type TransportMode = Exclude<LeafFields<'trip'>['mode'], 'stay' | 'car'>;

const RAIL_FARE = createWordPattern('(?:advance|anytime)(?: day)? (?:single|return)');
const CARRIAGE = /\bcoach:?\s(?:[a-z]\d?|\d\d?|seat)\b|\bcar:? \w\w?,?\sseat\b/i;
/** Wording that a train ticket has and directions to a venue do not. */
export const RAIL_TICKET = composePattern`${RAIL_FARE}|${CARRIAGE}`;

/** Of two modes with equal weights, the earlier one wins. */
const MODE_SIGNALS: Record<TransportMode, { pattern: RegExp; weight: number }[]> = {
  flight: [
    { pattern: createWordPattern('flights?, flt'), weight: 2 },
    { pattern: createWordPattern('air ?lines?, airways, boarding (?:pass|time)'), weight: 1 },
  ],
  ferry: [
    { pattern: createWordPattern('ferry, ferries'), weight: 3 },
    { pattern: createWordPattern('sailing, vessel, foot passengers?'), weight: 2 },
  ],
  train: [
    {
      pattern: createWordPattern(
        'trains?(?! with| like), trn, rail(?:ways?|card)?, amtrak, eurostar, (?:ice?|tgv) ?\\d\\d+, hbf',
      ),
      weight: 2,
    },
    {
      pattern: createWordPattern(
        '(?:plat(?:form)?|track)\\W+\\d+\\w?, platform(?= to be|\\n), carriage, berth, off-peak',
      ),
      weight: 1,
    },
    { pattern: RAIL_FARE, weight: 2 },
    { pattern: CARRIAGE, weight: 2 },
  ],
  coach: [
    { pattern: createWordPattern('\\w*bus, greyhound, national express'), weight: 2 },
    {
      pattern: createWordPattern('(?:coach|bus) (?:station|stop|ticket), boarding point'),
      weight: 2,
    },
    {
      pattern: createWordPattern(
        '(?:your|by) coach, coach (?:to|from|\\d{3}|departs|journey), sleeper, seater',
      ),
      weight: 1,
    },
  ],
};
const FLIGHT_NUMBER_WEIGHT = 2;

/** Returns null when nothing in `text` names a means of transport. */
export function detectTransportMode(text: string, hasFlightNumber: boolean): TransportMode | null {
  const modes = Object.keys(MODE_SIGNALS) as TransportMode[];
  const weights = modes.map(
    (mode) =>
      MODE_SIGNALS[mode].reduce(
        (sum, { pattern, weight }) => sum + (pattern.test(text) ? weight : 0),
        0,
      ) + (mode === 'flight' && hasFlightNumber ? FLIGHT_NUMBER_WEIGHT : 0),
  );
  const maxWeight = Math.max(...weights);
  return maxWeight === 0 ? null : modes[weights.indexOf(maxWeight)];
}
