import { findBookingReference } from '@/extraction/extractors/trip/parsers/booking-reference';
import { buildDocument } from '@/extraction/layout/build-document';
import { createInputFromText } from '@/test/screen-text';

describe('findBookingReference', () => {
  it.each([
    ['Booking ref: X4KP7Q', 'X4KP7Q'],
    ['confirmation # hjklmn', 'HJKLMN'],
    ['Your confirmation number is\nABXYZQ', 'ABXYZQ'],
    ['Record locator | > QWPZLM', 'QWPZLM'],
    ['Booking number 512 334 908\nPNR: WX8T2B', 'WX8T2B'],
    ['Confirmation number: 4012.558.771', '4012.558.771'],
    ['Booking reference Class Seat\nX4KP7Q Economy 34A', 'X4KP7Q'],
    ['Reservation number QGTRBXAL', 'QGTRBXAL'],
    ['BOOKING OVERVIEW', null],
    ['BOOKING DETAILS', null],
    ['BOOKING UPDATED', null],
    ['Booking confirmation\nThanks for choosing us', null],
    ['Booking 12.03.2027', null],
    ['Booking confirmation\nBA178', null],
    ['Your booking\nLONDON', null],
    ['Ticket number 125-1234567890', null],
  ])('reads %j as %s', (text, expected) => {
    expect(findBookingReference(buildDocument(createInputFromText(text)), 'flight')).toBe(expected);
  });
});
