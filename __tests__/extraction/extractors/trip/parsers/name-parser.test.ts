import {
  findProperNames,
  parsePassengerName,
} from '@/extraction/extractors/trip/parsers/name-parser';
import { buildDocument } from '@/extraction/layout/build-document';
import { createInputFromText } from '@/test/screen-text';

describe('parsePassengerName', () => {
  it.each([
    ['LEE/ANN MS', 'Ann Lee'],
    ['HILL/TOMMR', 'Tom Hill'],
    ["O'NEILL, MARY-JANE", "Mary-Jane O'Neill"],
    ['Dr. Zoë McAdams', 'Zoë McAdams'],
    ['Seat Class', null],
    ['2 adults', null],
  ])('reads %j as %s', (text, expected) => {
    expect(parsePassengerName(text)).toBe(expected);
  });
});

describe('findProperNames', () => {
  it.each([
    [
      'Your train from Bath Spa to Newcastle upon Tyne on Friday',
      ['Bath Spa', 'Newcastle upon Tyne'],
    ],
    ['09:03 St. Albans', ['St. Albans']],
    ['LEEDS', ['Leeds']],
    ['BCT-ADI', ['BCT', 'ADI']],
    ['Boston (South Station)', ['Boston']],
    ['Coach 12 Seat 45', []],
    ['Add to Wallet', []],
  ])('reads %j as %j', (text, expected) => {
    const [paragraph] = buildDocument(createInputFromText(text)).paragraphs;

    expect(findProperNames(paragraph, true).map(({ name }) => name)).toEqual(expected);
  });
});
