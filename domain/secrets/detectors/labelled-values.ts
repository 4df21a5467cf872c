import { createPhraseSource, createPhraseTrie, findPhrases } from '@/domain/secrets/phrases';
import {
  getTextAround,
  getTextBefore,
  listMatches,
  type ScannedText,
  type TextMatch,
} from '@/domain/secrets/scanned-text';
import type { Secret, Span } from '@/domain/secrets/secret';
import { CODE_RULES } from '@/domain/secrets/vocabulary/code-rules';
import { COPULA } from '@/domain/secrets/vocabulary/copula';
import { HARMLESS_PHRASES, hasReferenceLabel } from '@/domain/secrets/vocabulary/harmless-labels';
import { KEY_RULES } from '@/domain/secrets/vocabulary/key-rules';
import type { LabelRule } from '@/domain/secrets/vocabulary/label-rule';
import { NUMBER_RULES } from '@/domain/secrets/vocabulary/number-rules';

// A harmless phrase has no rule. As the longer match, it hides the label that it contains.
const LABEL_TRIE = createPhraseTrie(
  [...NUMBER_RULES, ...CODE_RULES, ...KEY_RULES, null],
  (rule) => rule?.labels ?? HARMLESS_PHRASES,
);

// Each label reads a bounded window, which keeps detection linear in the text's length.
const SEARCH_LENGTHS: Record<LabelRule['position'], number> = {
  adjacent: 120,
  linked: 200,
  following: 500,
};
const PRECEDING_LENGTH = 60;
const CONTEXT_RADIUS = 200;

const FILLER = createPhraseSource('number, num, no, nr, n, nummer, número, code, now, still, to');
const PUNCTUATION = String.raw`[\s:=#.°>"'()-]{0,6}`;
/** "PIN: ", "PIN number is ", "PUK1 " */
const ADJACENT_GAP = new RegExp(
  String.raw`^(?:\d\b)?${PUNCTUATION}(?:(?:${COPULA}|${FILLER})${PUNCTUATION}){0,3}\*?$`,
);
/** "PIN for the blue card is ", "PIN (blue card): " */
const SENTENCE_GAP = new RegExp(
  String.raw`^(?:(?:[^.!]|\.\S){0,80}${COPULA}(?: now| still)?|[^\n:.!]{0,50}(?::|=| -))[\s:#*"']{1,4}$`,
);
/** "604218 is your Fernbank " */
const REVERSED_GAP = new RegExp(String.raw`^\s(?:${COPULA}|as|als|to|-)\s[^.!?\d]{0,45}$`);
const LINE_START = /\n[#*]?$/;
const LINE_END = /^[#*.]?(?: copy| \d\d?:\d\d(?: ?[ap]m)?)? ?(?:\n|$)/;
/** The rest of a header row, then the capitalised cells before the value. */
const TABLE_GAP = /^[^\n\d,?!]{0,40}\n(?:[A-Z\d][^\s:]{0,20} ){0,4}$/;
const YEAR = /^(?:19|20)\d\d$/;

function isLinkedValue({ text, casedText }: ScannedText, label: Span, match: TextMatch): boolean {
  const gap = text.slice(label.end, match.start);
  if (SENTENCE_GAP.test(gap)) return true;
  if (YEAR.test(match.value)) return false;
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

function findValuesAfter(scannedText: ScannedText, label: Span, rule: LabelRule): Span[] {
  const { text } = scannedText;
  const { position } = rule;
  return listValues(text, rule, label.end, label.end + SEARCH_LENGTHS[position]).filter((match) => {
    const gap = text.slice(label.end, match.start);
    if (ADJACENT_GAP.test(gap)) return true;
    if (position === 'adjacent' || hasReferenceLabel(gap, gap.length)) return false;
    return position === 'following' || isLinkedValue(scannedText, label, match);
  });
}

function findValuesBefore({ text }: ScannedText, label: Span, rule: LabelRule): Span[] {
  if (rule.position !== 'linked') return [];
  const start = label.start - getTextBefore(text, label.start, PRECEDING_LENGTH).length;
  return listValues(text, rule, start, label.start).filter(({ end }) =>
    REVERSED_GAP.test(text.slice(end, label.start)),
  );
}

function applyRule(scannedText: ScannedText, label: Span, rule: LabelRule): Secret[] {
  const spans = [
    ...findValuesBefore(scannedText, label, rule),
    ...findValuesAfter(scannedText, label, rule),
  ];
  if (spans.length === 0) return [];
  const context = getTextAround(scannedText.text, label, CONTEXT_RADIUS);
  if (rule.requiredContext?.test(context) === false || rule.excludedContext?.test(context))
    return [];
  return spans.map(({ start, end }) => ({ type: rule.type, start, end }));
}

/** Finds the secrets that a `LabelRule` describes. */
export function findLabelledValues(scannedText: ScannedText): Secret[] {
  return findPhrases(scannedText.words, LABEL_TRIE).flatMap((label) => {
    for (const rule of label.values) {
      const secrets = rule === null ? [] : applyRule(scannedText, label, rule);
      if (secrets.length > 0) return secrets;
    }
    return [];
  });
}
