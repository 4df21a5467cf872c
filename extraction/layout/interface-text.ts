import { composePattern } from '@/domain/pattern';
import { getCenterY, getHeight } from '@/extraction/layout/box';
import { joinText, type TextBox } from '@/extraction/layout/rows';
import type { InterfaceRole } from '@/extraction/layout/screen-document';
import { ACCOUNT_CAPTION, NAVIGATION_LABEL, TAB_LABEL } from '@/extraction/lexicon/interface-words';
import { CLOCK_TIME } from '@/extraction/parsers/dates/clock-time';
import type { DateContext } from '@/extraction/parsers/dates/date-phrase';
import { parseDates } from '@/extraction/parsers/dates/parse-dates';

// Distances are in units of the image width.
const STATUS_BAR_BOTTOM = { plain: 0.095, framed: 0.16, inWindow: 0.24 };
const NAVIGATION_BAR_BOTTOM = 0.3;
const MAX_BUTTON_HEIGHT = 0.07;
const MAX_STATUS_TEXT_HEIGHT = 0.045;
const MIN_LOCK_CLOCK_HEIGHT = 0.07;
const TAB_BAR_HEIGHT = 0.25;
const MIN_PHONE_ASPECT_RATIO = 1.5;
const MIN_TAB_COUNT = 3;

const STATUS_INDICATOR = /\d ?%$|\b(?:[345]G|LTE|VoLTE)\b/i;
const CLOCK = /\b\d{1,2}[:.]\d{2}(?!\d)/;
const TWO_TIMES = /\d:\d\d.*\d:\d\d/;
const CLOCK_ALONE = composePattern`^${CLOCK_TIME}(?: \S{1,2})*$`;
const LONG_WORD = /[a-z]{4,}/gi;
const KEYBOARD_ROW = /^q ?w ?e ?r ?t ?y|t ?y ?u ?i ?o ?p$/i;
const SHORT_LABEL = /^[a-z]+(?: [a-z]+)?$/i;
const NAVIGATION_BUTTON = composePattern`^\W{0,3}${NAVIGATION_LABEL}\W{0,3}$`;
const POST_AGE = /\b(?:\d+|an?) ?(?:[mhdw]|mins?|minutes?|hours?|days?|weeks?|months?) ago\b/i;
const HANDLE =
  /^(?:@[\w.]+|[a-z\d.]+_[\w.]*)$|^[\w.]{4,} (?:\d\d?[mhdw]|and (?:\d+ others|[\w.]{12,}))$/i;
const CAPTION_ALONE = composePattern`^${ACCOUNT_CAPTION}$`;

/** The system and the app draw these, whatever the content is. */
const SYSTEM_ROLES: readonly InterfaceRole[] = [
  'statusBar',
  'lockScreen',
  'navigation',
  'keyboard',
];

// A cropped image can start with real content, so position alone is not enough.
function isStatusBar(row: TextBox[], imageHeight: number): boolean {
  const centerY = getCenterY(row[0]);
  if (centerY > STATUS_BAR_BOTTOM.inWindow) return false;
  const text = joinText(row, ' ');
  const wordCount = text.match(LONG_WORD)?.length ?? 0;
  const hasIndicator = row.some((box) => STATUS_INDICATOR.test(box.text));
  if (hasIndicator && CLOCK.test(text)) return wordCount <= 3;
  if (centerY > STATUS_BAR_BOTTOM.framed || TWO_TIMES.test(text)) return false;
  if (imageHeight < MIN_PHONE_ASPECT_RATIO) return hasIndicator && wordCount === 0;
  const clocks = row.filter((box) => CLOCK_ALONE.test(box.text));
  if (clocks.length === 1 && getHeight(clocks[0]) < MAX_STATUS_TEXT_HEIGHT) return wordCount <= 1;
  if (centerY > STATUS_BAR_BOTTOM.plain) return false;
  if (row.length > 1) return wordCount <= Number(CLOCK.test(text));
  return wordCount === 0 && (hasIndicator || CLOCK.test(text));
}

function isTabBar(row: TextBox[], imageHeight: number): boolean {
  return (
    row.length >= MIN_TAB_COUNT &&
    row[0].top > imageHeight - TAB_BAR_HEIGHT &&
    row.every(({ text }) => SHORT_LABEL.test(text)) &&
    row.some(({ text }) => TAB_LABEL.test(text))
  );
}

function isKeyboardTopRow(row: TextBox[], imageHeight: number): boolean {
  const isFullWidth = row[row.length - 1].right - row[0].left > 0.7;
  return isFullWidth && row[0].top > imageHeight - 1 && KEYBOARD_ROW.test(joinText(row, ' '));
}

/** Returns the large clock of a lock screen or home screen, and today's date beside it. */
function findLockScreenClock(rows: TextBox[][], context: DateContext): TextBox[] {
  const isClock = (box: TextBox): boolean =>
    getHeight(box) > MIN_LOCK_CLOCK_HEIGHT && CLOCK_ALONE.test(box.text);
  const clocks = rows.flat().filter(isClock);
  if (clocks.length !== 1) return [];
  const rowIndex = rows.findIndex((row) => row.includes(clocks[0]));
  const dateBox = [...(rows[rowIndex - 1] ?? []), ...(rows[rowIndex + 1] ?? [])].find(({ text }) =>
    parseDates(text, context).some(
      ({ date, isWeekdayConfirmed }) => isWeekdayConfirmed && date === context.referenceDate,
    ),
  );
  return dateBox && rowIndex <= 3 ? [clocks[0], dateBox] : [];
}

function isAccountName(box: TextBox, row: TextBox[], nextRow: TextBox[] = []): boolean {
  if (HANDLE.test(box.text)) return true;
  const caption = row.length > 1 && box === row[0] ? row[row.length - 1] : nextRow.at(0);
  return caption !== undefined && !box.text.includes(' ') && CAPTION_ALONE.test(caption.text);
}

function getBoxRole(box: TextBox, row: TextBox[], nextRow?: TextBox[]): InterfaceRole | null {
  const isInNavigationBar =
    box.bottom < NAVIGATION_BAR_BOTTOM && getHeight(box) < MAX_BUTTON_HEIGHT;
  if (isInNavigationBar && NAVIGATION_BUTTON.test(box.text)) return 'navigation';
  if (isAccountName(box, row, nextRow)) return 'account';
  return POST_AGE.test(box.text) ? 'postAge' : null;
}

/** Sets `interfaceRole` on each box that is part of an app's or the system's interface. */
export function markInterfaceText(
  rows: TextBox[][],
  imageHeight: number,
  context: DateContext,
): TextBox[][] {
  const keyboardIndex = rows.findIndex((row) => isKeyboardTopRow(row, imageHeight));
  const lockScreenBoxes = findLockScreenClock(rows, context);
  const getRowRole = (row: TextBox[], rowIndex: number): InterfaceRole | null => {
    if (keyboardIndex !== -1 && rowIndex >= keyboardIndex) return 'keyboard';
    if (row.some((box) => lockScreenBoxes.includes(box))) return 'lockScreen';
    if (isStatusBar(row, imageHeight)) return 'statusBar';
    return isTabBar(row, imageHeight) ? 'navigation' : null;
  };
  return rows.map((row, rowIndex) => {
    const rowRole = getRowRole(row, rowIndex);
    return row.map((box) => {
      const interfaceRole = rowRole ?? getBoxRole(box, row, rows[rowIndex + 1]);
      return interfaceRole === null ? box : { ...box, interfaceRole };
    });
  });
}

export function removeSystemText(rows: TextBox[][]): TextBox[][] {
  const isContent = ({ interfaceRole }: TextBox): boolean =>
    interfaceRole === undefined || !SYSTEM_ROLES.includes(interfaceRole);
  return rows.map((row) => row.filter(isContent)).filter((row) => row.length > 0);
}
