import { foldText, splitWords } from '@/domain/words';

/** "wi-fi", "joe's", "h&m". */
const COMPOUND_WORD = /\b[a-z\d]+(?:[-‐‑–'’‘`.&][a-z\d]+){1,7}/g;
/** "1,249.00", "1 249,00", "(212) 555-0142". */
const GROUPED_NUMBER = /\b\d+(?:(?:[-\s,.'’]|\) ?)\d+){1,7}/g;
const DECIMAL_FRACTION = /(\d)[.,](\d\d?)\D*$/;
const LETTERS_AND_NUMBER = /\b(?:[a-z]+\d+|\d+[a-z]+)\b/g;

/** Each gives a possible base form. A form that is not a word matches no index entry. */
const BASE_FORM_RULES: [suffix: RegExp, replacement: string][] = [
  [/^(.{3,})s$/, '$1'],
  [/^(.{2,}(?:[sxzo]|[cs]h))es$/, '$1'],
  [/^(.{2,})ies$/, '$1y'],
  [/^(.{3,})(?:ed|ing)$/, '$1'],
  [/^(.{3,})(?:ed|ing)$/, '$1e'],
  [/^(.{3,}(.))\2(?:ed|ing)$/, '$1'],
];

/** Returns "wifi" for "Wi-Fi". A fraction stays a word of its own, so "12.49" is not "1249". */
export function joinWords(text: string): string {
  const words = splitWords(text);
  return DECIMAL_FRACTION.test(text)
    ? `${words.slice(0, -1).join('')} ${words.at(-1)}`
    : words.join('');
}

/** Returns "ba 178" for "ba178". */
export function separateDigits(word: string): string {
  return word.match(/\d+|[^\d ]+/g)?.join(' ') ?? word;
}

/** Returns "2125550142" and "5550142" for "(212) 555-0142". */
function listJoinedSuffixes(compound: string): string[] {
  const suffix = compound.replace(/^\w+\W+/, '');
  return suffix === compound ? [] : [joinWords(compound), ...listJoinedSuffixes(suffix)];
}

/** Returns the words of `line`, then the other ways to type its compounds, separated by spaces. */
export function normalizeLine(line: string): string {
  const text = foldText(line);
  const compounds = [...(text.match(COMPOUND_WORD) ?? []), ...(text.match(GROUPED_NUMBER) ?? [])];
  const variants = new Set([
    ...compounds.flatMap(listJoinedSuffixes),
    ...(text.match(LETTERS_AND_NUMBER) ?? []).map(separateDigits),
  ]);
  return [...splitWords(text), ...variants].join(' ');
}

function listInflections(base: string): string[] {
  const plural = /(?:[sxzo]|[cs]h)$/.test(base) ? `${base}es` : base.replace(/y$/, 'ies');
  // A shorter base gives forms of other words: "car" and "caring".
  if (base.length <= 3) return [base, `${base}s`, plural];
  const stems = [base.replace(/e$/, ''), base.replace(/[^aeiou][aeiou]([glmnpt])$/, '$&$1')];
  return [base, `${base}s`, plural, ...stems.flatMap((stem) => [`${stem}ed`, `${stem}ing`])];
}

/** Returns `word`, then its possible English singular, plural and verb forms. */
export function listWordForms(word: string): string[] {
  if (!/^[a-z]{3,}$/.test(word)) return [word];
  const bases = new Set([word, ...BASE_FORM_RULES.map((rule) => word.replace(...rule))]);
  return [...new Set([...bases].flatMap(listInflections))];
}
