import { extractDrafts } from '@/extraction/extract-drafts';
import { summarizeDraft } from '@/test/extraction-fixtures';
import { createInputFromText } from '@/test/screen-text';

const NEW_YORK = { code: 'JFK', city: 'New York', airport: 'John F. Kennedy' };
const LONDON = { code: 'LHR', city: 'London', airport: 'Heathrow' };
const ATHENS = { code: 'ATH', city: 'Athens', airport: 'Eleftherios Venizelos' };

const LEGS = [
  {
    flight: 'BA 178',
    from: { ...NEW_YORK, date: 'Fri 12 Mar', time: '21:30' },
    to: { ...LONDON, date: 'Sat 13 Mar', time: '09:35' },
    expectedTimes: { departAt: '2027-03-12T21:30-05:00', arriveAt: '2027-03-13T09:35+00:00' },
  },
  {
    flight: 'BA 632',
    from: { ...LONDON, date: 'Sat 13 Mar', time: '12:15' },
    to: { ...ATHENS, date: 'Sat 13 Mar', time: '18:00' },
    expectedTimes: { departAt: '2027-03-13T12:15+00:00', arriveAt: '2027-03-13T18:00+02:00' },
  },
  {
    flight: 'DL 203',
    from: { ...ATHENS, date: 'Sat 20 Mar', time: '12:00' },
    to: { ...NEW_YORK, date: 'Sat 20 Mar', time: '17:00' },
    expectedTimes: { departAt: '2027-03-20T12:00+02:00', arriveAt: '2027-03-20T17:00-04:00' },
  },
];
type Leg = (typeof LEGS)[number];

const EXPECTED_FIELDS = LEGS.map(({ flight, from, to, expectedTimes }) => ({
  flightNumber: flight,
  originCode: from.code,
  destinationCode: to.code,
  ...expectedTimes,
}));

/** The rows of one end of a leg. Each is printed for both ends, stacked and in two columns. */
const ENDPOINT_TEMPLATES = [
  '{date}, {time} {code}',
  '{time} {city} ({code})/{date}',
  '{date}/{time}/{city} {airport}',
  '{code}/{city}/{time}/{date}',
  '{city}/{code}/{date}/{time}',
  '{time}/{date}/{code}/{airport}',
  '{time}/{code}/{city}/{date}',
  '{date}/{code}/{time}',
  '{airport} ({city})/{date} {time}/Terminal 1',
];
const HEADINGS = [
  'Booking reference X4KP7Q',
  'Your trip to Athens, 12 Mar - 20 Mar\nNew York to Athens',
  'Issued 1 March 2027\nYour flight BA 178 to London is confirmed',
];

function fillTemplate(template: string, endpoint: Record<string, string>): string[] {
  return template.replace(/\{(\w+)\}/g, (_, name: string) => endpoint[name]).split('/');
}

const ARRANGEMENTS: Record<string, (flight: string, from: string[], to: string[]) => string[]> = {
  'under the flight': (flight, from, to) => [flight, ...from, ...to],
  'around the flight': (flight, from, to) => [...from, flight, ...to],
  'over the flight': (flight, from, to) => [...from, ...to, flight],
  'with labels': (flight, from, to) => [`Flight ${flight}`, 'Departure', ...from, 'Arrival', ...to],
  'in columns': (flight, from, to) => [
    flight,
    ...from.map((cell, index) => `${cell} | > ${to[index]}`),
  ],
};

describe.each(Object.entries(ARRANGEMENTS))('an itinerary with its ends %s', (_, arrangeRows) => {
  const cases = ENDPOINT_TEMPLATES.flatMap((template) =>
    HEADINGS.map((heading) => [template, heading]),
  );

  it.each(cases)('gives three legs for %j under the heading %j', (template, heading) => {
    const formatLeg = ({ flight, from, to }: Leg) =>
      arrangeRows(flight, fillTemplate(template, from), fillTemplate(template, to));
    const input = createInputFromText([heading, ...LEGS.flatMap(formatLeg)].join('\n'));

    const fields = extractDrafts(input).map((draft) => summarizeDraft(draft).fields);

    expect(fields).toMatchObject(EXPECTED_FIELDS);
  });
});
