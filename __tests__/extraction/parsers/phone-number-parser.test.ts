import { findPhoneNumber } from '@/extraction/parsers/phone-number-parser';

describe('findPhoneNumber', () => {
  it.each([
    ['Call (918) 555-0142 today', 'en-US', '(918) 555-0142'],
    ['Tulsa, OK 74103 918-555-0142', 'en-US', '918-555-0142'],
    ['Tel: 020 7946 0958', 'en-GB', '020 7946 0958'],
    ['(02) 5550 1234', 'en-AU', '(02) 5550 1234'],
    ['+91 98765 43210', 'en-US', '+91 98765 43210'],
  ])('reads %j in locale %s', (text, locale, expected) => {
    expect(findPhoneNumber(text, locale)).toBe(expected);
  });

  it.each(['Order number 9185550142', '2027-03-05', '1100 - 1430'])('ignores %j', (text) => {
    expect(findPhoneNumber(text, 'en-US')).toBeNull();
  });
});
