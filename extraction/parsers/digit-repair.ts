const DIGITS_BY_LETTER: Record<string, string> = { o: '0', i: '1', l: '1', s: '5', g: '9' };
const MISREAD_CLOCK = /\b(?=\w{0,2}:?\w?\d)(?!is|so|go)[\doilsg]{1,2}:[\doils]{2}(?=\b|[ap]m)/gi;

/** Replaces the letters that recognition confuses with digits. `text` must be a numeric format. */
export function repairDigits(text: string): string {
  return text.replace(/[oilsg]/gi, (letter) => DIGITS_BY_LETTER[letter.toLowerCase()]);
}

/** Rewrites "7:3O" as "7:30". The length of `text` does not change. */
export function repairClockDigits(text: string): string {
  return text.replace(MISREAD_CLOCK, repairDigits);
}
