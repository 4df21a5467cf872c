import { extractDraftsAsKind } from '@/extraction/extract-drafts';
import { serializeDraft } from '@/scripts/serialize-draft';
import { createInputFromText } from '@/test/screen-text';

const SCHEDULE = '20 May 2027\nDeparts 09:14 | > Arrives 09:52';
const SMALL_TOWN_TICKET = `Train ticket\nMonterosso to Sestri Levante\n${SCHEDULE}`;

function extractTrip(text: string) {
  return serializeDraft(extractDraftsAsKind(createInputFromText(text), 'trip')[0]);
}

describe('a ticket without a word for its mode', () => {
  it('is an uncertain train between cities', () => {
    const draft = extractTrip(`Leeds to Nottingham\n${SCHEDULE}`);

    expect(draft).toMatchObject({ fields: { mode: 'train' }, uncertainFields: ['mode'] });
  });

  it('is a certain flight between airport codes', () => {
    const draft = extractTrip(`BOS to JFK\n${SCHEDULE}`);

    expect(draft).toMatchObject({ fields: { mode: 'flight' }, uncertainFields: [] });
  });
});

describe('a town that the city table lacks', () => {
  it.each([
    ['Total €5.20', '+02:00'],
    ['Total £5.20', '+01:00'],
    ['Trenitalia', '+02:00'],
    ['Phone +81 3 5381 2911', '+09:00'],
  ])('has uncertain times beside %j, and offers the offset %s', (evidence, offset) => {
    const { uncertainFields, suggestions } = extractTrip(`${SMALL_TOWN_TICKET}\n${evidence}`);

    expect(uncertainFields).toEqual(['departAt', 'arriveAt']);
    expect(suggestions.departAt[0]).toBe(`2027-05-20T09:14${offset}`);
  });

  it('has certain times without evidence of another country', () => {
    expect(extractTrip(`${SMALL_TOWN_TICKET}\nTotal $5.20`).uncertainFields).toEqual([]);
  });

  it('has certain times when the phone already has the estimated offset', () => {
    const draft = extractTrip(`@timeZone Europe/Rome\n${SMALL_TOWN_TICKET}\nTotal €5.20`);

    expect(draft.uncertainFields).toEqual([]);
  });
});

describe('a list of calling points', () => {
  const TIMELINE = `15 March 2027
    09:00 | London Kings Cross
    10:52 | York
    11:51 | Newcastle
    13:20 | Edinburgh`;

  it('is one leg from the first stop to the last', () => {
    expect(extractTrip(`Your train\n${TIMELINE}`)).toMatchObject({
      title: 'London Kings Cross to Edinburgh',
      fields: { departAt: '2027-03-15T09:00+00:00', arriveAt: '2027-03-15T13:20+00:00' },
    });
  });

  it('is limited to the route in its heading', () => {
    expect(extractTrip(`Your train\n## York to Newcastle\n${TIMELINE}`)).toMatchObject({
      title: 'York to Newcastle',
      fields: { departAt: '2027-03-15T10:52+00:00', arriveAt: '2027-03-15T11:51+00:00' },
    });
  });
});

it('reads both times of a car hire within one day', () => {
  const { fields } = extractTrip('Zipcar\nSat, Mar 6, 9:00 AM - 2:30 PM');

  expect(fields).toMatchObject({
    departAt: '2027-03-06T09:00-05:00',
    arriveAt: '2027-03-06T14:30-05:00',
  });
});

it('keeps the return leg when the stations of each leg are merged into one line', () => {
  const input = createInputFromText(`Train tickets
    Fri 12 March 2027
    Bath Spa Didcot Parkway
    09:13 09:58
    Sun 14 March 2027
    Didcot Parkway Bath Spa
    17:20 18:05`);

  expect(extractDraftsAsKind(input, 'trip')).toMatchObject([
    { fields: { departAt: { date: '2027-03-12', time: '09:13' } } },
    { fields: { departAt: { date: '2027-03-14', time: '17:20' } } },
  ]);
});

it('gives no leg for two deadlines', () => {
  const input = createInputFromText(`Your bus ticket
    20 May 2027
    09:14 | Leeds
    11:40 | Nottingham
    Be there by 08:55. Cancel before 22:00.
    Help | Support`);

  expect(extractDraftsAsKind(input, 'trip')).toMatchObject([{ title: 'Leeds to Nottingham' }]);
});

it('keeps a name over the route out of the origin', () => {
  const { title } = extractTrip(`Alexandra Featherstonehaugh\n+ Leeds to Nottingham\n${SCHEDULE}`);

  expect(title).toBe('Leeds to Nottingham');
});
