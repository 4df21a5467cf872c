import { listRowIndexes, type LegOutline } from '@/extraction/extractors/trip/legs/leg-outlines';
import {
  detectTransportMode,
  type TransportMode,
} from '@/extraction/extractors/trip/parsers/transport-mode';
import { joinText } from '@/extraction/layout/rows';
import type { ScreenDocument } from '@/extraction/layout/screen-document';

/** Among flights, a leg without a flight number can be a train or coach, if its own rows say so. */
export function listLegModes(
  { rows }: ScreenDocument,
  outlines: LegOutline[],
  documentMode: TransportMode,
): TransportMode[] {
  const lastRowIndexes = outlines.map((outline) => Math.max(-1, ...listRowIndexes(outline)));
  return outlines.map(({ flight }, index) => {
    if (documentMode !== 'flight' || outlines.length === 1 || flight !== null) return documentMode;
    const legRows = rows.slice((lastRowIndexes[index - 1] ?? -1) + 1, lastRowIndexes[index] + 1);
    return detectTransportMode(joinText(legRows, '\n'), false) ?? documentMode;
  });
}
