import { extractDraftsAsKind } from '@/extraction/extract-drafts';
import { summarizeDraft } from '@/test/extraction-fixtures';
import { createInputFromText } from '@/test/screen-text';

const FLIGHT = 'Flight BA 178, JFK to LHR, 12 March';

function extractTrip(text: string) {
  return summarizeDraft(extractDraftsAsKind(createInputFromText(text), 'trip')[0]);
}

describe('bookingReference', () => {
  it.each([
    ['Booking ref: X4KP7Q', 'X4KP7Q'],
    ['confirmation # hjklmn', 'HJKLMN'],
    ['Your confirmation number is\nABXYZQ', 'ABXYZQ'],
    ['Record locator | > QWPZLM', 'QWPZLM'],
    ['Booking number 512 334 908\nPNR: WX8T2B', 'WX8T2B'],
    ['Confirmation number: 4012.558.771', '4012.558.771'],
    ['Booking reference Class Seat\nX4KP7Q Economy 34A', 'X4KP7Q'],
    ['Reservation number QGTRBXAL', 'QGTRBXAL'],
    ['Quote RS-40-1172 at the desk', 'RS-40-1172'],
    ['Economy | > XKTQRM', 'XKTQRM'],
    ['Garden view | > #83312907', '83312907'],
    ['3 NIGHTS', null],
    ['BOOKING OVERVIEW', null],
    ['BOOKING DETAILS', null],
    ['BOOKING UPDATED', null],
    ['Booking confirmation\nThanks for choosing us', null],
    ['Booking 12.03.2027', null],
    ['Booking confirmation\nBA178', null],
    ['Your booking\nLONDON', null],
    ['Ticket number 125-1234567890', null],
  ])('reads %j as %s', (text, expected) => {
    expect(extractTrip(text).fields.bookingReference).toBe(expected);
  });

  it("suggests the agency's number beside the airline's reference", () => {
    const { suggestions } = extractTrip(`${FLIGHT}\nBooking number 512334908\nPNR: WX8T2B`);

    expect(suggestions.bookingReference).toEqual(['512334908']);
  });
});

describe('labelled details', () => {
  it.each([
    ['gate', 'b22', 'B22'],
    ['gate', 'A 7', 'A7'],
    ['gate', '42B, boarding soon', '42B'],
    ['gate', 'closes 20:10', null],
    ['gate', '20:10', null],
    ['gate', 'N/A', null],
    ['gate', '30 minutes before', null],
    ['seat', '07F', '7F'],
    ['seat', '17 C', '17C'],
    ['seat', 'l2A', '12A'],
    ['seat', '3OC', '30C'],
    ['seat', '31A, 31B', '31A'],
    ['seat', 'not selected', null],
    ['seat', '12 Mar', null],
    ['terminal', 'T5', '5'],
    ['terminal', '2E', '2E'],
    ['terminal', 'B, Gate 4', 'B'],
    ['terminal', 'NORTH', 'North'],
    ['terminal', 'N/A', null],
    ['terminal', 'information', null],
  ])('reads the %s %j as %s', (name, text, expected) => {
    expect(extractTrip(`${FLIGHT}\n\n${name} ${text}`).fields[name]).toBe(expected);
  });

  it("suggests the second passenger's seat", () => {
    expect(extractTrip(`${FLIGHT}\nSeats 31A, 31B`).suggestions.seat).toEqual(['31B']);
  });
});

describe('departAt', () => {
  it.each([
    'Boarding ends',
    'Departure gate closes at',
    'Arrive at the airport by',
    'Original departure time:',
    'Departs in',
    'Updated at',
  ])('takes no time from %j', (label) => {
    expect(extractTrip(`${FLIGHT}\n\n${label} 19:45`).fields.departAt).toBe('2027-03-12');
  });

  it('suggests the day of capture for a leg that prints no day', () => {
    const { suggestions } = extractTrip('BA 178\nJFK 21:30 | > LHR 09:35');

    expect(suggestions.departAt[0]).toMatchObject({ date: '2027-03-03', time: '21:30' });
  });
});

describe('originCode', () => {
  it("suggests a city's airports when the screenshot names none of them", () => {
    const { suggestions } = extractTrip('Flight JL 41, Tokyo to Helsinki, 12 March');

    expect(suggestions.originCode).toEqual(['HND', 'NRT']);
  });
});

describe('a list of stays', () => {
  it('gives each stay its own name, days and zone', () => {
    const input = createInputFromText(`## Harbour Inn
      2 Apr 2027 - 5 Apr 2027
      14 Dock Street, Halifax, NS B3H 2Y9

      ## Summit Lodge
      5 Apr 2027 - 9 Apr 2027
      301 Bear Street, Banff, AB T1L 1A4`);

    expect(extractDraftsAsKind(input, 'trip').map(({ fields }) => fields)).toMatchObject([
      {
        providerName: 'Harbour Inn',
        departAt: { date: '2027-04-02', timeZone: 'America/Halifax' },
      },
      {
        providerName: 'Summit Lodge',
        departAt: { date: '2027-04-05', timeZone: 'America/Edmonton' },
      },
    ]);
  });
});

describe('destinationName', () => {
  it.each([
    'Coast Rail\nTo: Robin Ashby',
    'From: Coast Rail\nTo: Robin Ashby\nSubject: Your train',
  ])('takes no station from the email header %j', (header) => {
    const { fields } = extractTrip(`${header}\n\nYour train departs on 12 March at 10:30.`);

    expect(fields).toMatchObject({ originName: null, destinationName: null });
  });
});

describe('times', () => {
  function extractFromCells(cells: [text: string, left: number, top: number][]) {
    const lines = cells.map(([text, left, top]) => ({
      text,
      frame: { left, top, width: 15 * text.length, height: 36 },
    }));
    return summarizeDraft(extractDraftsAsKind(createInputFromText('', { lines }), 'trip')[0]);
  }

  const EXPECTED_TIMES = { departAt: '2027-03-12T21:30-05:00', arriveAt: '2027-03-13T09:35+00:00' };

  it('gives each of two aligned values in a table its own label', () => {
    const { fields } = extractFromCells([
      ['BA 178, 12 March', 32, 400],
      ['Depart', 32, 500],
      ['New York (JFK) 9:30 PM', 410, 500],
      ['Arrive', 32, 560],
      ['Heathrow (LHR) 9:35 AM', 410, 560],
    ]);

    expect(fields).toMatchObject(EXPECTED_TIMES);
  });

  it('reads two times in the position of the status bar', () => {
    const { fields } = extractFromCells([
      ['JFK 21:30', 32, 30],
      ['LHR 09:35', 600, 30],
      ['BA 178, 12 March', 32, 140],
    ]);

    expect(fields).toMatchObject(EXPECTED_TIMES);
  });
});

describe('suggestions', () => {
  it('leaves out a heading that is far less likely than the station', () => {
    const { suggestions } = extractTrip(
      '# Saver Plus\n\nTrain 171\n12 March\n08:10 | > 09:25\nLeeds | > York',
    );

    expect(suggestions.originName ?? []).not.toContain('Saver Plus');
  });

  it('offers no boarding or departure time as the arrival', () => {
    const { suggestions } = extractTrip(`${FLIGHT}\nBoarding 20:50\nDeparts 21:30`);

    expect(suggestions.arriveAt).toBeUndefined();
  });
});
