import { splitWords } from '@/domain/words';
import { createWordSet } from '@/domain/pattern';

/** The forms of one word of a question, any of which matches. The first is as typed. */
export type Keyword = string[];

/** Bounds the cost of a pasted page of text. */
const MAX_KEYWORD_COUNT = 12;

/** Words that shape a question and do not identify a leaf. */
const STOP_WORDS = createWordSet(`
  what when where which who why how much many long time times date dates day
  i me my mine we us our you your it its they them their there here this that these those one
  a an the any some all anything anywhere something everything thing things stuff else
  am is are was were be been do does did doing have has had having got get gets getting
  will would can could should shall need needs supposed
  to of for in into on at from by with about and or as up out off until till if so
  r u ur im ive pls plz hey hi thanks
  please tell show find give list remind know say says said again still exactly now right currently
  next last previous upcoming coming come comes soon due happening happen
  planned plans booked schedule scheduled agenda calendar diary
  go goes going start starts starting begin begins leave leaves leaving depart departs departing departure
  buy bought take takes use make saved save caught leaf screenshot screenshots details info name called number
  price prices cost costs address location venue open opens close closes`);

/** A leaf titled "Dentist" answers "dentist appointment", so these count only on their own. */
const OPTIONAL_WORDS = createWordSet(`
  appointment appointments booking reservation ticket tickets colour color size kind type back`);

/** Each gives a possible base form. A form that is no word matches nothing, so it is harmless. */
const BASE_FORM_RULES: [suffix: RegExp, replacement: string][] = [
  [/(.{3,})s$/, '$1'],
  [/(.{2,}(?:[sxzo]|[cs]h))es$/, '$1'],
  [/(.{2,})ies$/, '$1y'],
  [/(.{3,})(?:ed|ing)$/, '$1'],
  [/(.{3,})(?:ed|ing)$/, '$1e'],
];

function listInflections(base: string): string[] {
  const plural = /(?:[sxzo]|[cs]h)$/.test(base) ? `${base}es` : base.replace(/y$/, 'ies');
  // A shorter base gives forms of other words: "car" and "caring".
  const verbForms =
    base.length > 3 ? ['ed', 'ing'].map((suffix) => base.replace(/e?$/, suffix)) : [];
  return [base, `${base}s`, plural, ...verbForms];
}

function createKeyword(word: string): Keyword {
  const bases = [word, ...BASE_FORM_RULES.map((rule) => word.replace(...rule))];
  // "ba178" must also match "BA 178".
  const separatedWord = word.match(/\d+|\D+/g)?.join(' ') ?? word;
  return [...new Set([...bases.flatMap(listInflections), separatedWord])];
}

export function extractKeywords(text: string): Keyword[] {
  const words = splitWords(text).filter(
    (word) => !STOP_WORDS.has(word) && /[\p{L}\p{N}]/u.test(word),
  );
  const specificWords = words.filter((word) => !OPTIONAL_WORDS.has(word));
  const uniqueWords = [...new Set(specificWords.length > 0 ? specificWords : words)];
  return uniqueWords.slice(0, MAX_KEYWORD_COUNT).map(createKeyword);
}

/** Returns the `keywords` that `text` contains as whole words. */
export function findKeywords(text: string, keywords: Keyword[]): Keyword[] {
  if (keywords.length === 0) return [];
  const paddedText = ` ${splitWords(text).join(' ')} `;
  return keywords.filter((forms) => forms.some((form) => paddedText.includes(` ${form} `)));
}
