import { composePattern } from '@/domain/pattern';
import { repairDigits } from '@/extraction/parsers/digit-repair';

export type DetailName = 'gate' | 'seat' | 'terminal';

interface DetailQuery {
  label: RegExp;
  /** Reads the value at the start of the text after, beside or under the label. */
  parseValue: (text: string) => string | null;
  /** Reads a value that outranks labelled ones, such as the new gate in a notice of a change. */
  parseSentence?: (text: string) => string | null;
}

const MAX_SENTENCE_LENGTH = 600;
const NUMBER_WORD = /(?: ?(?:number|no\b|#))?/;
/** Excludes the start of a time, a date or a quantity. */
const VALUE_END =
  /(?![\w']|[:./]\d| (?:min|hour|hr|kg|[ap]m\b|x\b|left|avail|jan|feb|ma[ry]|apr|ju[nl]|aug|sep|oct|nov|dec))/;

const GATE = /[a-z]{1,2}-?\d{1,3}[a-z]?|[a-hj-z] \d{1,3}|\d{1,3}(?:[a-z]\d?)?/;
const GATE_WORD = /\b(?:gate|platform|plat|track|bay|stand)\b/;
const GATE_VALUE = composePattern`^(?:is )?(${GATE})${VALUE_END}|^([a-z](?:/[a-z])?)$`;
const CHANGE_VERB = /\b(?<!(?:seat|terminal)[^.]{0,20})(?:chang|mov|switch|updat|reassign)\w+/;
const NEW_GATE_PATTERNS = [
  composePattern`\bnew (?:departure |boarding )?${GATE_WORD}(?: is| will be)?[: -]+(${GATE})${VALUE_END}`,
  composePattern`\b(?:now|instead)\b[^.]{0,40}?${GATE_WORD}:? (${GATE})${VALUE_END}`,
  composePattern`${GATE_WORD}[^.]{0,70}?\bnow:? (${GATE})${VALUE_END}`,
  composePattern`${CHANGE_VERB}[^.]{0,70}? to (?:${GATE_WORD} )?(${GATE})${VALUE_END}`,
  composePattern`\b${GATE} ?(?:→|[-=]?[>~»]) ?(${GATE})${VALUE_END}`,
];

/** The optional start skips the zone in "5 / 23A". */
const SEAT_VALUE = composePattern`^(?:is |\d ?/ ?)?0*(\d{1,3} ?[a-l]|\d{1,3}|[a-z]\d{1,2})${VALUE_END}`;
/** A row number has only digits, so "l2A" is "12A" and "3OC" is "30C". */
const MISREAD_SEAT_ROW = /^(?=.?\d)[\dil][\doil](?=[a-hjk]$)/i;
const MISREAD_SEAT_LETTER = /(?<=^\d\d?)[)\]]$/;
const TERMINAL_VALUE = composePattern`^(?:t ?)?(\d{1,2}[a-z]?)${VALUE_END}|^([a-z]|north|south)(?: ?[^\w\s']|$| gate)`;

function matchValue(pattern: RegExp, text: string): string | null {
  if (/^n\/a\b/i.test(text)) return null;
  const match = pattern.exec(text.slice(0, MAX_SENTENCE_LENGTH));
  return match && (match[1] ?? match[2]).replace(/[ -]/, '').toUpperCase();
}

function parseNewGate(text: string): string | null {
  return NEW_GATE_PATTERNS.map((pattern) => matchValue(pattern, text)).find(Boolean) ?? null;
}

function parseSeat(text: string): string | null {
  return matchValue(
    SEAT_VALUE,
    text.replace(MISREAD_SEAT_ROW, repairDigits).replace(MISREAD_SEAT_LETTER, 'J'),
  );
}

function parseTerminal(text: string): string | null {
  const terminal = matchValue(TERMINAL_VALUE, text);
  return terminal && terminal.replace(/(?:ORTH|OUTH)$/, (letters) => letters.toLowerCase());
}

export const DETAIL_QUERIES: Record<DetailName, DetailQuery> = {
  gate: {
    label: composePattern`(?<!(?:old|previous|original|arrival) )${GATE_WORD}${NUMBER_WORD}`,
    parseValue: (text) => matchValue(GATE_VALUE, text),
    parseSentence: parseNewGate,
  },
  seat: {
    label: composePattern`\b(?:seat(?:s|\(s\))?|berth)(?![a-z])${NUMBER_WORD}`,
    parseValue: parseSeat,
  },
  terminal: { label: /\b(?:terminal|term)\b/i, parseValue: parseTerminal },
};
