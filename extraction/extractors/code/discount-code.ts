import { composePattern, createWordPattern, createWordSet } from '@/domain/pattern';
import { findLabelledValue } from '@/extraction/layout/labelled-value';
import type { ScreenDocument, TextLine } from '@/extraction/layout/screen-document';
import { repairDigits } from '@/extraction/parsers/digit-repair';

const OTHER_CODE_TYPE = createWordPattern(`
  qr, zip, post, postal, area, sort, dress, door, gate, access, entry, source, error, security, verification,
  confirmation, booking, tracking, login, one-time, product, item, pin`);
const CODE_NOUN = createWordPattern('(?:promo)?code, (?:coupon|voucher|promo)(?! code)');
const CODE_LABEL = composePattern`${CODE_NOUN}(?<!${OTHER_CODE_TYPE} code)(?: is\b| below\b)?(?: at (?:the )?checkout)?`;
const USAGE_SENTENCE =
  /\b(?:use|enter|apply|quote) (\S{4,24}) (?:at (?:the )?checkout|for|to get|to save|and get)\b/i;
const LEADING_CODE = /^["'[(]?([a-z\d][a-z\d_-]{2,22}[a-z\d])(?:$|["'\])!,;]|\.(?!\w)| )/i;
const LETTERS_AND_DIGITS = /^(?=.*\d)(?=(?:.*[a-z]){3})[a-z\d-]{5,24}$/i;
const BUTTON_SUFFIX = / (?:tap to )?(?:copy|apply)(?: code)?$/i;
/** Words that follow "code" in a sentence or label a button beside it. */
const NON_CODE_WORDS = createWordSet(`
  above after applied applies apply available before below cannot checkout code codes copied copy coupon
  coupons details discount does during ends enter expired expires expiry from gets gives here inside into
  just must needed offer offers once online only redeem required reveal save sent share shop terms that
  this today until used valid voucher wallet when which will with within works worth your`);

function parseCode(text: string): string | null {
  const code = LEADING_CODE.exec(text)?.[1];
  return code === undefined || NON_CODE_WORDS.has(code.toLowerCase()) ? null : code;
}

/** On another line than its label, a code stands alone or has both letters and digits. */
function parseLabelledCode(text: string, line: TextLine): string | null {
  const code = parseCode(text);
  if (code === null || text !== line.text) return code;
  return LETTERS_AND_DIGITS.test(code) || !text.replace(BUTTON_SUFFIX, '').includes(' ')
    ? code
    : null;
}

export function findLabelledCode(document: ScreenDocument): string | null {
  return (
    findLabelledValue(document, { label: CODE_LABEL, parseValue: parseLabelledCode }) ??
    parseCode(USAGE_SENTENCE.exec(document.text)?.[1] ?? '')
  );
}

/** Returns a line that holds only letters and digits, else one word below a mention of a code. */
export function findUnlabelledCode(document: ScreenDocument): string | null {
  const texts = document.lines.map(({ text }) => text.replace(BUTTON_SUFFIX, ''));
  const isWordAfterLabel = (text: string, index: number): boolean =>
    parseCode(text) === text && CODE_LABEL.test(texts[index - 1] ?? '');
  return (
    texts.find((text) => LETTERS_AND_DIGITS.test(text)) ?? texts.find(isWordAfterLabel) ?? null
  );
}

/** Returns "SAVE50" for `code` "SAVES0" and `amount` "50", or null when nothing looks misread. */
export function suggestCodeCorrection(code: string, amount: string): string | null {
  const ending = code.slice(-amount.length);
  return ending !== amount && repairDigits(ending) === amount
    ? code.slice(0, -amount.length) + amount
    : null;
}
