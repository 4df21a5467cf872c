import { findDurations } from '@/extraction/parsers/dates/duration';

const SHIFT_VERB =
  /\b(?:push|mov|bump|delay|bring|mak|start|meet|do)\w*(?: it| things)?(?: back| forward)?(?: by)? $/i;

/** Parses "can we push it an hour" as 60 and "make it 30 mins earlier" as -30. */
export function parseTimeShiftMinutes(text: string): number | null {
  for (const { minutes, textBefore, textAfter } of findDurations(text)) {
    const verb = SHIFT_VERB.exec(textBefore)?.[0];
    if (verb === undefined) continue;
    if (/forward/i.test(verb) || /^ earlier/i.test(textAfter)) return -minutes;
    if (/back|push|bump|delay/i.test(verb) || /^ later/i.test(textAfter)) return minutes;
  }
  return null;
}
