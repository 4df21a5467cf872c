import { findProperNames } from '@/extraction/extractors/trip/parsers/station-parser';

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
    expect(findProperNames(text, true).map(({ name }) => name)).toEqual(expected);
  });
});
