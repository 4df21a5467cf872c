import { createWordSet } from '@/domain/pattern';
import { splitWords } from '@/domain/words';

/** Words that do not tell one plan or place from another. */
const GENERIC_WORDS = createWordSet(`
  a an and at by for from in is of on s the to with your my our you re has been have we it de la le
  booking booked confirmed confirmation reservation reminder invitation ticket tickets order event
  package parcel delivery shipment shipped stay hotel inn resort station airport international
  restaurant car hire rental screenshot plans table update updated`);

export function listNameWords(name: string | null): string[] {
  return splitWords(name ?? '').filter((word) => !GENERIC_WORDS.has(word));
}

/** True when `fullName` has every word of `name`: "Lupa" is a form of "Lupa Osteria". */
export function isShorterForm(name: string | null, fullName: string | null): boolean {
  const [words, fullWords] = [listNameWords(name), listNameWords(fullName)];
  return words.length > 0 && words.every((word) => fullWords.includes(word));
}

export function isSameName(first: string | null, second: string | null): boolean {
  return isShorterForm(first, second) || isShorterForm(second, first);
}
