import { composePattern } from '@/domain/pattern';
import { DURATION, parseDurationMinutes } from '@/extraction/parsers/dates/duration';

const SHIFT_VERB =
  /\b(?:push|mov|bump|delay|bring|mak|start|meet|do)\w*(?: it| things)?(?: back| forward)?(?: by)?/;
const TIME_SHIFT = composePattern`${SHIFT_VERB} (?<duration>${DURATION})(?: later| earlier)?`;
const EARLIER = /earlier|forward/i;
const LATER = /later|back|push|bump|delay/i;

/** Parses "can we push it an hour" as 60 and "make it 30 mins earlier" as -30. */
export function parseTimeShiftMinutes(text: string): number | null {
  const match = TIME_SHIFT.exec(text);
  const minutes = match && parseDurationMinutes(match.groups?.duration ?? '');
  if (match === null || minutes === null) return null;
  if (EARLIER.test(match[0])) return -minutes;
  return LATER.test(match[0]) ? minutes : null;
}
