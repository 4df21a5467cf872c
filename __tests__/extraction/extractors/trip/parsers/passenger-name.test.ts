import { parsePassengerName } from '@/extraction/extractors/trip/parsers/passenger-name';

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
