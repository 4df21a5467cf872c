import { createPhraseSource, createPhraseTrie, findPhrases } from '@/domain/secrets/phrases';
import {
  getTextAround,
  listMatches,
  type ScannedText,
  type TextMatch,
} from '@/domain/secrets/scanned-text';
import type { Secret, Span } from '@/domain/secrets/secret';
import { CODE_RULES } from '@/domain/secrets/vocabulary/code-rules';
import { COPULA } from '@/domain/secrets/vocabulary/copula';
import {
  NON_SECRET_PHRASES,
  hasReferenceLabel,
} from '@/domain/secrets/vocabulary/non-secret-labels';
import { KEY_RULES } from '@/domain/secrets/vocabulary/key-rules';
import type { LabelRule } from '@/domain/secrets/vocabulary/label-rule';
import { NUMBER_RULES } from '@/domain/secrets/vocabulary/number-rules';

// A non-secret phrase has a null rule. As the longer match, it overrides the label inside it.
const LABEL_TRIE = createPhraseTrie(
  [...NUMBER_RULES, ...CODE_RULES, ...KEY_RULES, null],
  (rule) => rule?.labels ?? NON_SECRET_PHRASES,
);

// Each label reads a bounded window, which keeps detection linear in the text's length.
const SEARCH_LENGTHS: Record<LabelRule['position'], { before: number; after: number }> = {
  adjacent: { before: 0, after: 120 },
  linked: { before: 60, after: 200 },
  following: { before: 0, after: 500 },
};
const CONTEXT_RADIUS = 200;

const FILLER = createPhraseSource('number, num, no, nr, n, nummer, número, code, now, still, to');
const PUNCTUATION = String.raw`[\s:=#.°>"'()-]{0,6}`;
/** "PIN: ", "PIN number is " */
const ADJACENT_GAP = new RegExp(
  String.raw`^${PUNCTUATION}(?:(?:${COPULA}|${FILLER})${PUNCTUATION}){0,3}\*?$`,
);
/** "PIN for the blue card is ", "PIN (blue card): " */
const SENTENCE_GAP = new RegExp(
  String.raw`^(?:(?:[^.!]|\.\S){0,80}${COPULA}(?: now| still)?|[^\n:.!]{0,50}(?::|=| -))[\s:#*"']{1,4}$`,
);
/** "PIN is my usual " */
const LOOSE_SENTENCE_GAP = new RegExp(
  String.raw`^\s${COPULA}(?:\s(?!(?:at|on|in|near|for|until|to|from|by)\b)[a-z]+){1,3}\s$`,
);
/** "PIN for the blue card?", then the start of the reply. */
const ANSWER_GAP = /^[^.!?]{0,30}\?(?:\s\d\d?:\d\d(?: ?[ap]m)?)?\n(?:it'?s )?$/;
/** "604218 is your Fernbank " */
const REVERSED_GAP = new RegExp(String.raw`^\s(?:${COPULA}|as|als|to|-)\s[^.!?\d]{0,45}$`);
const LINE_START = /\n[#*]?$/;
const LINE_END = /^[#*.]?(?: copy| \d\d?:\d\d(?: ?[ap]m)?)? ?(?:\n|$)/;
/** The rest of a header row, then the capitalised cells before the value. */
const TABLE_GAP = /^[\d.]?(?: [A-Z](?:[^\n\d,?!]\d?){0,40})?\n(?:[A-Z\d][^\s:]{0,20} ){0,4}$/;
/** The number in a label such as "PIN 1" or "PUK2". */
const LABEL_NUMBER = /^(?:\d\b| [12](?=[\s:]{1,2}\d{4}))/;
const YEAR = /^(?:19|20)\d\d$/;

function isLinkedValue({ text, casedText }: ScannedText, label: Span, match: TextMatch): boolean {
  const gap = text.slice(label.end, match.start);
  if (SENTENCE_GAP.test(gap)) return true;
  if (YEAR.test(match.value)) return false;
  if (LOOSE_SENTENCE_GAP.test(gap) || ANSWER_GAP.test(gap)) return true;
  if (LINE_START.test(gap) && LINE_END.test(text.slice(match.end, match.end + 12))) return true;
  const isCapitalized = casedText[label.start] !== text[label.start];
  const isOnlyCell = gap.startsWith('\n') && (text[label.start - 1] ?? '\n') === '\n';
  return isCapitalized && !isOnlyCell && TABLE_GAP.test(casedText.slice(label.end, match.start));
}

function listValues(text: string, { value }: LabelRule, start: number, end: number): TextMatch[] {
  return listMatches(text.slice(start, end), value).map((match) => ({
    value: match.value,
    start: start + match.start,
    end: start + match.end,
  }));
}

function isValueOfLabel(
  scannedText: ScannedText,
  label: Span,
  { position }: LabelRule,
  match: TextMatch,
): boolean {
  const { text } = scannedText;
  if (match.start < label.start) return REVERSED_GAP.test(text.slice(match.end, label.start));
  const gap = text.slice(label.end, match.start);
  if (ADJACENT_GAP.test(gap)) return true;
  if (position === 'adjacent') return false;
  const isInRange = position === 'following' || isLinkedValue(scannedText, label, match);
  return isInRange && !hasReferenceLabel(gap, gap.length);
}

function isContextAccepted(text: string, label: Span, rule: LabelRule): boolean {
  const context = getTextAround(text, label, CONTEXT_RADIUS);
  return (rule.requiredContext?.test(context) ?? true) && !rule.excludedContext?.test(context);
}

function applyRule(scannedText: ScannedText, label: Span, rule: LabelRule): Secret[] {
  const { text } = scannedText;
  const { before, after } = SEARCH_LENGTHS[rule.position];
  const candidates = [
    ...listValues(text, rule, Math.max(0, label.start - before), label.start),
    ...listValues(text, rule, label.end, label.end + after),
  ];
  if (candidates.length === 0 || !isContextAccepted(text, label, rule)) return [];
  return candidates
    .filter((match) => isValueOfLabel(scannedText, label, rule, match))
    .map(({ start, end }) => ({ type: rule.type, start, end }));
}

/** Finds the secrets that a `LabelRule` describes. */
export function findLabelledValues(scannedText: ScannedText): Secret[] {
  return findPhrases(scannedText.words, LABEL_TRIE).flatMap(({ start, end, values: rules }) => {
    const labelNumber = LABEL_NUMBER.exec(scannedText.text.slice(end, end + 8))?.[0] ?? '';
    const label = { start, end: end + labelNumber.length };
    for (const rule of rules) {
      const secrets = rule === null ? [] : applyRule(scannedText, label, rule);
      if (secrets.length > 0) return secrets;
    }
    return [];
  });
}
