import { rankKinds } from '@/extraction/extract-drafts';
import { tripExtractor } from '@/extraction/extractors/trip-extractor';
import { buildDocument } from '@/extraction/layout/build-document';
import { createInputFromText } from '@/test/screen-text';

const createDocument = (text: string) => buildDocument(createInputFromText(text));

describe('rankKinds', () => {
  it.each([
    [
      "a route's timetable",
      `Flights from London to Dublin
       06:30 LHR | 07:50 DUB | EI 151
       08:50 LHR | 10:10 DUB | EI 153
       09:55 LHR | 11:20 DUB | BA 832`,
    ],
    [
      'a flight that is not booked yet',
      `Review your trip
       Boston to Denver
       Thu, Apr 8 · UA 1720
       6:00 AM - 8:45 AM
       Basic Economy $189 | Economy $239
       Select fare`,
    ],
    [
      'a fare advertisement',
      `Fly London to New York from £299
       Flights depart daily. Book by 23:59 on 9 March.`,
    ],
    [
      'a game between teams with airport codes',
      `# BOS at MIA
       Fri, Mar 12, 7:30 PM
       Kaseya Center
       ~ SEC | ~ ROW | ~ SEAT | ~ GATE
       112 | 14 | 7 | 4`,
    ],
    [
      'a conference at a hotel',
      `DevSummit 2027
       March 22-24, Hilton Hotel Austin
       Your registration is confirmed
       Badge check-in opens at 8:00 AM
       Room B`,
    ],
    [
      'a model number like a flight number',
      `TP-Link AC1200 WiFi Router
       $49.99
       Add to cart
       Arrives Friday, March 5`,
    ],
    [
      'a film with "Train" in its title',
      `# Bullet Train
       Odeon Leicester Square
       Fri 5 Mar 19:30 - 21:40
       Screen 4 | Seat H12
       1 Adult
       Booking reference WK4R7TP`,
    ],
    [
      'a conversation about booking a flight',
      `^ Ben
       have you booked your flight to Paris yet?
       > not yet, maybe from Bristol on Friday
       iMessage`,
    ],
  ])('does not take %s for a trip', (_, text) => {
    expect(rankKinds(createInputFromText(text))[0]).not.toBe('trip');
  });
});

describe('tripExtractor.extractDrafts', () => {
  it('returns one draft without dates for text that describes no trip', () => {
    expect(tripExtractor.extractDrafts(createDocument('# Packing list\nSocks'))).toMatchObject([
      { title: 'Packing list', fields: { departAt: null, arriveAt: null } },
    ]);
  });

  it('offers the evening reading of a departure without am or pm', () => {
    const [draft] = tripExtractor.extractDrafts(createDocument('UA 830 departs Mar 12 at 7:30'));

    expect(draft.uncertainFields).toMatchObject([
      { fieldName: 'departAt', alternatives: [{ time: '19:30' }] },
    ]);
  });

  it('marks a relative date as uncertain when the capture time is estimated', () => {
    const text = '@isCaptureTimeEstimated true\nUA 830 departs tomorrow at 14:15';

    const [draft] = tripExtractor.extractDrafts(createDocument(text));

    expect(draft.uncertainFields).toMatchObject([{ fieldName: 'departAt' }]);
  });

  it('marks both ends of an implausibly long leg as uncertain', () => {
    const [draft] = tripExtractor.extractDrafts(
      createDocument('UA 830 Mar 12 BOS 14:15 - JFK 13:40'),
    );

    expect(draft.uncertainFields).toMatchObject([
      { fieldName: 'departAt' },
      { fieldName: 'arriveAt' },
    ]);
  });
});
