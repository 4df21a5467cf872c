import { extractDraftsAsKind } from '@/extraction/extract-drafts';
import { summarizeDraft } from '@/test/extraction-fixtures';
import { createInputFromText } from '@/test/screen-text';

const FLIGHT = 'Flight AY 1332, LHR to HEL, 14 April';
const STAY = 'Birch Hotel, 3 nights';

function isDepartureUncertain(text: string): boolean {
  const [draft] = extractDraftsAsKind(createInputFromText(text), 'trip');
  return summarizeDraft(draft).uncertainFields.includes('departAt');
}

// Each template has one "{}", for a consistent value and then for a misread one.
describe.each([
  ['a flight that is too slow', `${FLIGHT}\n{} - 16:15`, '11:20', '01:20'],
  ['a flight that is too fast', `${FLIGHT}\n{} - 16:15`, '11:20', '13:50'],
  [
    'a printed duration',
    'Train from Leeds to York, 14 April\n10:20 - {}\n1h 10m',
    '11:30',
    '11:39',
  ],
  ['a boarding time', `${FLIGHT}\nBoarding 10:50\nDeparts {}`, '11:20', '17:20'],
  ['a time that lacks a digit', `${FLIGHT}\nDeparts {} AM`, '11:20', '11:2'],
  ['one time without a label', `${FLIGHT}\n{} | > Economy`, 'Departs 11:20', '11:20'],
  ['a day that is years ahead', `${FLIGHT} {}\n11:20 - 16:15`, '2027', '2029'],
  ['a count of nights', `${STAY}\nCheck-in 14 April\nCheck-out {} April`, '17', '27'],
  ['an hour of check-in', `${STAY}\nCheck-in 14 April, {}\nCheck-out 17 April`, '14:00', '04:00'],
  [
    'the only day of an overnight flight',
    'Flight BA 178\nJFK 21:30 | > LHR 09:35\n{}',
    '12 March | > Economy',
    'Economy | > 13 March',
  ],
])('the check for %s', (_, template, consistentValue, misreadValue) => {
  it('accepts a consistent value', () => {
    expect(isDepartureUncertain(template.replace('{}', consistentValue))).toBe(false);
  });

  it('marks a misread value', () => {
    expect(isDepartureUncertain(template.replace('{}', misreadValue))).toBe(true);
  });
});
