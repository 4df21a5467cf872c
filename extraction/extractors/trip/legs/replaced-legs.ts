import { listRowIndexes, type LegOutline } from '@/extraction/extractors/trip/legs/leg-outlines';
import type { ScreenDocument } from '@/extraction/layout/screen-document';
import { composePattern } from '@/extraction/parsers/pattern';

const FORMER = /previous|original|old|cancell?ed/;
const SECTION_HEADING = composePattern`^(?:your )?(?:new|updated|revised|(${FORMER})) (?:flight|itinerary|schedule|journey|booking)`;
const CANCELLATION = /^[^.]*\b(?:was|is|has been) cancell?ed/i;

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
