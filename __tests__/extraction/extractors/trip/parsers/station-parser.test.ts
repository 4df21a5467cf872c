import {
  findProperNames,
  findSecondStationIndex,
} from '@/extraction/extractors/trip/parsers/station-parser';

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

describe('findSecondStationIndex', () => {
  it.each([
    ['Glasgow Central', 'Birmingham New Street'],
    ['London Liverpool Street', 'Norwich'],
    ['Brussels Midi', 'London St Pancras'],
  ])('separates %s from %s by their cities', (origin, destination) => {
    expect(findSecondStationIndex(`${origin} ${destination}`, [])).toBe(origin.length + 1);
  });

  it.each(['London Victoria', 'London Liverpool St', 'London Gatwick'])(
    'does not split %s',
    (name) => {
      expect(findSecondStationIndex(name, [])).toBeNull();
    },
  );
});
