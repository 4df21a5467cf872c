import { composePattern, createGlobalPattern } from '@/domain/pattern';

const DIGITS_BY_LETTER: Record<string, string> = { o: '0', i: '1', l: '1', s: '5', g: '9', z: '2' };
const MISREAD_COLON_TIME = /\b(?=\w{0,2}:?\w?\d)(?!is|so|go)[\doilsg]{1,2}:[\doils]{2}(?=\b|[ap]m)/;
const MISREAD_24_HOUR_TIME = /\b\d[\do](?:h[\do]{2}\b|[\do]{2}(?= ?hrs))/;
/** "Sam" is a name unless it is part of a range. */
const MISREAD_HOUR =
  /\b[ils](?=pm\b|am-\d|(?<=[ap]m-.)am\b)|\b(?:1[oil]|ll|i[io]|(?<=[\dm]-)i|[il]\d|\d\d?\.\d[os])(?= ?[ap]m\b|[ap] ?-)/;
const MISREAD_CLOCK = createGlobalPattern(
  composePattern`${MISREAD_COLON_TIME}|${MISREAD_24_HOUR_TIME}|${MISREAD_HOUR}`,
);

/** Replaces the letters that recognition confuses with digits. `text` must be a numeric format. */
export function repairDigits(text: string): string {
  return text.replace(/[oilsgz]/gi, (letter) => DIGITS_BY_LETTER[letter.toLowerCase()]);
}

/** Rewrites "7:3O" as "7:30" and "Spm" as "5pm". The length of `text` does not change. */
export function repairClockDigits(text: string): string {
  return /:\w|[ap]m\b|\d[oil]{0,3}[hap]/i.test(text)
    ? text.replace(MISREAD_CLOCK, repairDigits)
    : text;
}

/** Rewrites "R0AD" as "ROAD" and "Room 3o6" as "Room 306", but keeps a postcode such as "N1 0AB". */
export function repairName(text: string): string {
  return text
    .replace(/\b(?=\w{4})[a-z]+(?:0+[a-z]+)+\b/gi, (word) =>
      word.replaceAll('0', /[a-z]/.test(word) ? 'o' : 'O'),
    )
    .replace(/\b\d+o[\do]*\b/gi, repairDigits);
}
