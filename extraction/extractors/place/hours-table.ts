import { composePattern } from '@/domain/pattern';
import { findLineBelow } from '@/extraction/layout/neighbors';
import type { ScreenDocument, TextLine, TextRow } from '@/extraction/layout/screen-document';
import { WEEKDAY_NAME } from '@/extraction/lexicon/date-words';

const MIN_COLUMN_COUNT = 3;
const MAX_CELLS_PER_COLUMN = 4;
const WEEKDAY_HEADER = composePattern`^${WEEKDAY_NAME}\.?$`;
const HOURS_CELL = /^(?:closed|\d[\d:.apmto -]*)$/i;
const RANGE_OR_CLOSED = /-|to|closed/i;

function isHeaderRow({ lines }: TextRow): boolean {
  return lines.length >= MIN_COLUMN_COUNT && lines.every(({ text }) => WEEKDAY_HEADER.test(text));
}

function listColumnCells(document: ScreenDocument, header: TextLine): TextLine[] {
  const cells: TextLine[] = [];
  let cell = findLineBelow(document, header);
  while (cell !== null && HOURS_CELL.test(cell.text) && cells.length < MAX_CELLS_PER_COLUMN) {
    cells.push(cell);
    cell = findLineBelow(document, cell);
  }
  return cells;
}

/** Returns "Mon 9:00-17:00;". The opening and closing times can be in separate cells. */
function formatColumn(header: TextLine, cells: TextLine[]): string {
  const parts = cells.map(({ text }, index) =>
    index % 2 === 0 && !RANGE_OR_CLOSED.test(text) ? `${text}-` : `${text} `,
  );
  return `${header.text} ${parts.join('').trim()};`;
}

/** Returns the text of the rows, with a table that has one column a day turned into one row a day. */
export function readHoursText(document: ScreenDocument): string {
  const columns = document.rows
    .filter(isHeaderRow)
    .flatMap(({ lines }) =>
      lines.map((header) => ({ header, cells: listColumnCells(document, header) })),
    );
  const tableRowIndexes = new Set(
    columns.flatMap(({ header, cells }) => [header, ...cells].map(({ rowIndex }) => rowIndex)),
  );
  return [
    ...columns.map(({ header, cells }) => formatColumn(header, cells)),
    ...document.rows.filter((_row, index) => !tableRowIndexes.has(index)).map(({ text }) => text),
  ].join('\n');
}
