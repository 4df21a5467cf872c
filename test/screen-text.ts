/**
 * Builds an ExtractionInput from a text sketch of a screenshot. Each text line is one row.
 *
 *   @locale en-GB          sets locale, timeZone, capturedAt, isCaptureTimeEstimated or a barcode
 *   @statusBar 9:41 | 5G   a row in the status bar
 *   Plain text             left-aligned body text
 *   > text                 right-aligned, like an outgoing message
 *   ^ text                 centred
 *   # text                 a large heading; "## " is a smaller one and "~ " is small print
 *   + text                 wraps from the row above, with its alignment and size
 *   Gate | Seat | > Zone   cells in equal columns; each takes its own markers and may be empty
 *   (an empty line)        extra vertical space
 *
 * Alignment comes before size: "^ # Title".
 */
import type { RecognizedLine } from '@/domain/images/screenshot';
import type { ExtractionInput } from '@/extraction/extraction-input';

const IMAGE = { width: 780, minHeight: 1688, margin: 32, statusBarTop: 30, contentTop: 280 };
const TEXT_HEIGHTS: Record<string, number> = { '#': 60, '##': 46, '': 36, '~': 28 };
const ROW_GAP = 32;
const COLUMN_GAP = 20;
const WRAP_GAP = 4;
const CHARACTER_ASPECT_RATIO = 0.44;
const CELL = /^(?:([>^]) )?(?:(##?|~) )?(.*)$/;
const SETTING = /^@(locale|timeZone|capturedAt|isCaptureTimeEstimated|barcode|statusBar) (.*)$/;

/** Wednesday 3 March 2027, 12:00 in New York. */
const DEFAULT_SETTINGS = {
  capturedAt: '2027-03-03T17:00:00Z',
  timeZone: 'America/New_York',
  locale: 'en-US',
};

function layOutRow(row: string, top: number): RecognizedLine[] {
  const cells = row.split(/(?:^| )\|(?= |$)/);
  const columnWidth = (IMAGE.width - 2 * IMAGE.margin) / cells.length;
  return cells.flatMap((cell, columnIndex) => {
    const [, alignment = '', size = '', text] = CELL.exec(cell.trim()) ?? [];
    if (!text) return [];
    const height = TEXT_HEIGHTS[size];
    const width = Math.min(
      columnWidth - (cells.length > 1 ? COLUMN_GAP : 8),
      text.length * height * CHARACTER_ASPECT_RATIO,
    );
    const indent = (columnWidth - width) * ({ '^': 0.5, '>': 1 }[alignment] ?? 0);
    return [
      {
        text,
        frame: { left: IMAGE.margin + columnIndex * columnWidth + indent, top, width, height },
      },
    ];
  });
}

function layOutRows(rows: string[]): RecognizedLine[] {
  const lines: RecognizedLine[] = [];
  let bottom = IMAGE.contentTop - ROW_GAP;
  let markers = '';
  for (const row of rows) {
    const isWrapped = row.startsWith('+ ');
    if (!isWrapped) markers = row.slice(0, row.length - (CELL.exec(row)?.[3].length ?? 0));
    const top = bottom + (isWrapped ? WRAP_GAP : ROW_GAP);
    const cells = layOutRow(isWrapped ? markers + row.slice(2) : row, top);
    // Text in a right-aligned bubble is still left-aligned.
    if (isWrapped && markers.startsWith('>'))
      cells[0].frame.left = lines[lines.length - 1].frame.left;
    lines.push(...cells);
    bottom = top + Math.max(0, ...cells.map(({ frame }) => frame.height));
  }
  return lines;
}

export function createInputFromText(
  text: string,
  overrides: Partial<ExtractionInput> = {},
): ExtractionInput {
  const rows = text
    .trim()
    .split('\n')
    .map((row) => row.trim());
  const settingEntries = rows
    .map((row) => SETTING.exec(row)?.slice(1))
    .filter((entry) => entry !== undefined);
  const settings: Record<string, string> = {
    ...DEFAULT_SETTINGS,
    ...Object.fromEntries(settingEntries),
  };
  const lines = [
    ...layOutRow(settings.statusBar ?? '', IMAGE.statusBarTop),
    ...layOutRows(rows.filter((row) => !SETTING.test(row))),
  ];
  return {
    width: IMAGE.width,
    height: Math.max(IMAGE.minHeight, (lines.at(-1)?.frame.top ?? 0) + IMAGE.contentTop),
    lines,
    barcodes: settingEntries.filter(([name]) => name === 'barcode').map(([, value]) => value),
    capturedAt: Date.parse(settings.capturedAt),
    isCaptureTimeEstimated: settings.isCaptureTimeEstimated === 'true',
    timeZone: settings.timeZone,
    locale: settings.locale,
    ...overrides,
  };
}
