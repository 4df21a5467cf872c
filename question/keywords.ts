import { createWordSet } from '@/domain/pattern';
import { listWordForms, normalizeLine, separateDigits } from '@/domain/search/word-variants';
import { splitWords } from '@/domain/words';

/** The forms of one word of a question, any of which matches. The first is as typed. */
export type Keyword = string[];

/** Bounds the cost of a pasted page of text. */
const MAX_KEYWORD_COUNT = 12;

/** Words that are common in questions and do not identify a leaf. */
const STOP_WORDS = createWordSet(`
  what when where which who why how much many long time times date dates day days
  i me my mine we us our you your it its they them their there here this that these those one
  a an the any some all anything anywhere something everything thing things stuff else
  am is are was were be been do does did doing have has had having got get gets getting
  will would can could should shall need needs supposed
  to of for in into on at from by with about and or as up out off until till if so
  r u ur im ive pls plz hey hi thanks
  please tell show find give list remind know say says said again still exactly now right currently
  first next last previous upcoming coming come comes soon due happening happen
  planned plans booked schedule scheduled agenda calendar diary
  go goes going start starts starting begin begins leave leaves leaving depart departs departing departure
  buy bought pay owe want wanted see seeing yet take takes use make saved save catch caught leaf screenshot screenshots details info name called number
  price prices cost costs address location venue open opens close closes`);

/** A leaf titled "Dentist" answers "dentist appointment", so these count only on their own. */
const OPTIONAL_WORDS = createWordSet(`
  appointment appointments booking reservation ticket tickets kind type back class lesson`);

export function createKeyword(word: string): Keyword {
  // "ba178" must also match "BA 178".
  return [...new Set([...listWordForms(word), separateDigits(word)])];
}

export function extractKeywords(text: string): Keyword[] {
  const words = splitWords(text).filter((word) => !STOP_WORDS.has(word));
  const specificWords = words.filter((word) => !OPTIONAL_WORDS.has(word));
  const uniqueWords = [...new Set(specificWords.length > 0 ? specificWords : words)];
  return uniqueWords.slice(0, MAX_KEYWORD_COUNT).map(createKeyword);
}

/** Returns the `keywords` that `text` contains as whole words. */
export function findKeywords(text: string, keywords: Keyword[]): Keyword[] {
  if (keywords.length === 0) return [];
  const paddedText = ` ${normalizeLine(text)} `;
  return keywords.filter((forms) => forms.some((form) => paddedText.includes(` ${form} `)));
}

/** Returns the word before `keyword` in `text`, which has one space between words, ignoring "the" and "my". */
export function getPrecedingWord(text: string, [word]: Keyword): string {
  const words = text.split(' ').filter((other) => other !== 'the' && other !== 'my');
  return words[words.indexOf(word) - 1] ?? '';
}
