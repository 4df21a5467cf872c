import { composePattern, createWordPattern } from '@/domain/pattern';
import { listRowIndexes, type LegOutline } from '@/extraction/extractors/trip/legs/leg-outlines';
import { findFlightMentions } from '@/extraction/extractors/trip/mentions/flight-mentions';
import type { ScreenDocument } from '@/extraction/layout/screen-document';

const FORMER = /previous|original|old|cancell?ed/;
const SECTION_HEADING = composePattern`^(?:your )?(?:new|updated|revised|(${FORMER})) (?:flight|itinerary|schedule|journey|booking)`;
const CANCELLATION = /^[^.]*\b(?:was|is|has been) cancell?ed/i;
const CANCELLATION_NOTICE =
  /\b(?:was|has been) cancell?ed(?<!\b(?:if|in case|when)\b[^.]{0,80})|^(?:\w+:? )?cancell?ed$/im;
const REPLACEMENT = createWordPattern(
  'rebooked, (?:moved|booked) you, (?<!a )(?:new|replacement|updated) (?:flight|train|itinerary|departure)',
);

/** True for a notice that cancels a journey or a stay and gives no other in its place. */
export function isCancelledWithoutReplacement(document: ScreenDocument): boolean {
  if (!CANCELLATION_NOTICE.test(document.text) || REPLACEMENT.test(document.text)) return false;
  return new Set(findFlightMentions(document).map(({ flightNumber }) => flightNumber)).size <= 1;
}

function isReplaced({ rows }: ScreenDocument, outline: LegOutline): boolean {
  if (CANCELLATION.test(outline.flight?.suffix ?? '')) return true;
  const rowIndex = outline.departure?.line.rowIndex ?? listRowIndexes(outline).at(0) ?? -1;
  const headings = rows.slice(0, rowIndex + 1).map(({ text }) => SECTION_HEADING.exec(text));
  return headings.filter(Boolean).at(-1)?.[1] !== undefined;
}

/** A notice of a schedule change prints the former legs as well as the new ones. */
export function removeReplacedLegs(document: ScreenDocument, outlines: LegOutline[]): LegOutline[] {
  if (outlines.length === 1) return outlines;
  const currentOutlines = outlines.filter((outline) => !isReplaced(document, outline));
  return currentOutlines.length > 0 ? currentOutlines : outlines;
}
