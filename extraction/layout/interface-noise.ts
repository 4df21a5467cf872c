import { getCenterY } from '@/extraction/layout/box';
import { joinText, type TextBox } from '@/extraction/layout/rows';
import { composePattern, createWordPattern } from '@/extraction/parsers/pattern';

// Distances are in units of the image width.
const STATUS_BAR_HEIGHT = 0.095;
const NAVIGATION_BAR_BOTTOM = 0.3;
const MAX_BUTTON_HEIGHT = 0.07;
const TAB_BAR_HEIGHT = 0.25;
const MIN_PHONE_ASPECT_RATIO = 1.5;
const MIN_TAB_COUNT = 3;

const MEANINGFUL_CHARACTER = /[a-z\d&$£¥€₹→✈]|\p{L}/iu;
/** Icons and dots are recognised as a bracket or a bar with at most one character. */
const ICON_FRAGMENT = /^(?:[[\]{}|\\] ?\w?|\w ?[[\]{}|\\])[[\]{}|\\]?$/;
const STATUS_INDICATOR = /\d ?%$|\b(?:[345]G|LTE|VoLTE)\b/i;
const CLOCK = /\b\d{1,2}[:.]\d{2}\b/;
const LONG_WORD = /[a-z]{4,}/gi;
const KEYBOARD_ROW = /^q ?w ?e ?r ?t ?y|t ?y ?u ?i ?o ?p$/i;
const TAB_LABEL = /^[a-z]+(?: [a-z]+)?$/i;
const COMMON_TAB_LABEL = createWordPattern(`
  home, search, explore, discover, profile, account, settings, more, library, inbox, chats, calls,
  saved, browse, cart, basket, favou?rites, you, me, feed, activity, notifications, menu, help`);
const NAVIGATION_LABEL = createWordPattern(`
  back, done, edit, cancel, close, share, save, next, skip, menu, search, inbox, all inboxes,
  select, more, notes, messages, chats, help`);
const NAVIGATION_BUTTON = composePattern`^\W{0,3}${NAVIGATION_LABEL}\W{0,3}$`;

export function isRecognitionNoise({ text }: TextBox): boolean {
  return !MEANINGFUL_CHARACTER.test(text) || ICON_FRAGMENT.test(text);
}

// A cropped image can start with real content, so position alone is not enough.
function isStatusBar(row: TextBox[], imageHeight: number): boolean {
  if (getCenterY(row[0]) > STATUS_BAR_HEIGHT) return false;
  const text = joinText(row, ' ');
  const wordCount = text.match(LONG_WORD)?.length ?? 0;
  const hasIndicator = row.some((box) => STATUS_INDICATOR.test(box.text));
  if (hasIndicator && CLOCK.test(text)) return wordCount <= 3;
  if (imageHeight < MIN_PHONE_ASPECT_RATIO) return hasIndicator && wordCount === 0;
  if (row.length > 1) return wordCount <= Number(CLOCK.test(text));
  return wordCount === 0 && (hasIndicator || CLOCK.test(text));
}

function isTabBar(row: TextBox[], imageHeight: number): boolean {
  return (
    row.length >= MIN_TAB_COUNT &&
    row[0].top > imageHeight - TAB_BAR_HEIGHT &&
    row.every(({ text }) => TAB_LABEL.test(text)) &&
    row.some(({ text }) => COMMON_TAB_LABEL.test(text))
  );
}

function isNavigationButton({ text, top, bottom }: TextBox): boolean {
  return (
    bottom < NAVIGATION_BAR_BOTTOM &&
    bottom - top < MAX_BUTTON_HEIGHT &&
    NAVIGATION_BUTTON.test(text)
  );
}

function isKeyboardTopRow(row: TextBox[], imageHeight: number): boolean {
  const isFullWidth = row[row.length - 1].right - row[0].left > 0.7;
  return isFullWidth && row[0].top > imageHeight - 1 && KEYBOARD_ROW.test(joinText(row, ' '));
}

/** Removes the status bar, navigation buttons, the tab bar and the keyboard. */
export function removeSystemInterface(rows: TextBox[][], imageHeight: number): TextBox[][] {
  const keyboardIndex = rows.findIndex((row) => isKeyboardTopRow(row, imageHeight));
  return (keyboardIndex === -1 ? rows : rows.slice(0, keyboardIndex))
    .filter((row) => !isStatusBar(row, imageHeight) && !isTabBar(row, imageHeight))
    .map((row) => row.filter((box) => !isNavigationButton(box)))
    .filter((row) => row.length > 0);
}
