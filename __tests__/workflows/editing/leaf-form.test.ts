import { leafContentSchema } from '@/domain/leaves/draft';
import { LEAF_KINDS } from '@/domain/leaves/leaf-fields';
import { buildDate, buildDraft, type DraftOptions } from '@/test/leaf-builders';
import {
  clearUnusedInputs,
  createFormValues,
  leafFormSchema,
  readFormContent,
  type LeafFormValues,
} from '@/workflows/editing/leaf-form';

function readFields(options: DraftOptions, inputs: Partial<LeafFormValues>) {
  const draft = buildDraft(options);
  return readFormContent(draft, { ...createFormValues(draft), ...inputs }).fields;
}

function listInvalidFields(options: DraftOptions, inputs: Partial<LeafFormValues>) {
  const values = clearUnusedInputs({ ...createFormValues(buildDraft(options)), ...inputs });
  return leafFormSchema.safeParse(values).error?.issues.map(({ path }) => path[0]) ?? [];
}

describe('unchanged form', () => {
  it.each(LEAF_KINDS)('is valid for an empty %s', (kind) => {
    expect(listInvalidFields({ kind }, {})).toEqual([]);
  });

  it.each<DraftOptions>([
    { kind: 'event', fields: { coordinates: { latitude: 40.72751234, longitude: -74.00009876 } } },
    { kind: 'trip', fields: { mode: 'train', terminal: '2', ticketImagePath: 'images/a.png' } },
    { kind: 'recipe', fields: { steps: ['Chop\nand fry '], madeCount: 3 } },
    { kind: 'product', fields: { lastPrice: { minorUnits: 900, currency: 'JPY' } } },
  ])('keeps the values of a $kind that its inputs cannot represent', (options) => {
    const draft = buildDraft(options);
    expect(readFormContent(draft, createFormValues(draft))).toEqual(leafContentSchema.parse(draft));
  });
});

describe('links', () => {
  it.each([
    ['example.com', 'https://example.com'],
    [' HTTP://Example.com/Path?q=1 ', 'http://example.com/Path?q=1'],
    ['example.photography:8443/a', 'https://example.photography:8443/a'],
  ])('stores "%s" as "%s"', (url, expectedUrl) => {
    expect(readFields({ kind: 'article' }, { url })).toMatchObject({ url: expectedUrl });
  });

  it.each([
    'javascript:alert(1)',
    'mailto:a@example.com',
    'ftp://example.com',
    'tel:123',
    'a b.com',
  ])('refuses "%s"', (url) => {
    expect(listInvalidFields({ kind: 'article' }, { url })).toEqual(['url']);
  });
});

describe('prices', () => {
  it.each([
    ['24.99', 'usd', 2499],
    ['24,9', 'EUR', 2490],
    ['1,299', 'GBP', 129900],
    ['.5', 'USD', 50],
    ['1500', 'JPY', 1500],
  ])('reads "%s" %s as %d minor units', (amount, currency, minorUnits) => {
    expect(readFields({ kind: 'product' }, { price: { amount, currency } })).toMatchObject({
      price: { minorUnits, currency: currency.toUpperCase() },
    });
  });

  it.each([
    { amount: '-5', currency: 'USD' },
    { amount: '1e3', currency: 'USD' },
    { amount: '5', currency: '' },
  ])('refuses %j', (price) => {
    expect(listInvalidFields({ kind: 'product' }, { price })).toEqual(['price']);
  });

  it('clears the last checked price when the price is corrected', () => {
    const fields = { lastPrice: { minorUnits: 900, currency: 'USD' } };
    const price = { amount: '9', currency: 'CAD' };
    expect(readFields({ kind: 'product', fields }, { price })).toMatchObject({ lastPrice: null });
  });
});

describe('dates', () => {
  it('refuses an arrival that precedes the departure across zones', () => {
    const inputs = {
      departAt: buildDate('2027-03-12T10:00'),
      arriveAt: buildDate('2027-03-12T14:00', 'Europe/London'),
    };
    expect(listInvalidFields({ kind: 'trip' }, inputs)).toEqual(['arriveAt']);
  });

  it('accepts an arrival on an earlier local date across the date line', () => {
    const inputs = {
      departAt: buildDate('2027-03-12T00:30', 'Asia/Tokyo'),
      arriveAt: buildDate('2027-03-11T17:30', 'America/Los_Angeles'),
    };
    expect(listInvalidFields({ kind: 'trip' }, inputs)).toEqual([]);
  });

  it('refuses an end time before the start time on the same day', () => {
    const inputs = { start: buildDate('2027-03-12T20:00'), end: buildDate('2027-03-12T19:00') };
    expect(listInvalidFields({ kind: 'event' }, inputs)).toEqual(['end']);
  });

  it('shows a stored end that runs past midnight on the next day', () => {
    const fields = { start: buildDate('2027-03-12T22:00'), end: buildDate('2027-03-12T02:00') };
    expect(createFormValues(buildDraft({ kind: 'event', fields })).end).toEqual(
      buildDate('2027-03-13T02:00'),
    );
  });

  it('refuses a weekly event without a start', () => {
    expect(listInvalidFields({ kind: 'event' }, { repeatWeekdays: [2] })).toEqual(['start']);
  });

  it('refuses a weekly event whose last day is before its first occurrence', () => {
    const inputs = {
      start: buildDate('2027-03-12T18:00'),
      repeatWeekdays: [2],
      repeatUntil: buildDate('2027-03-15'),
    };
    expect(listInvalidFields({ kind: 'event' }, inputs)).toEqual(['repeatUntil']);
  });

  it('refuses an event that ends on an earlier day', () => {
    const inputs = { start: buildDate('2027-03-12'), end: buildDate('2027-03-11') };
    expect(listInvalidFields({ kind: 'event' }, inputs)).toEqual(['end']);
  });
});

describe('other inputs', () => {
  it('normalises a flight number, so that later screenshots match it', () => {
    expect(readFields({ kind: 'trip' }, { flightNumber: 'ba0178' })).toMatchObject({
      flightNumber: 'BA 178',
    });
  });

  it('clears the flight number of a trip changed to a train', () => {
    const flight: DraftOptions = { kind: 'trip', fields: { flightNumber: 'BA 178' } };
    expect(readFields(flight, { mode: 'train' })).toMatchObject({ flightNumber: null });
  });

  it('ignores an invalid input that the mode hides', () => {
    expect(listInvalidFields({ kind: 'trip' }, { mode: 'stay', flightNumber: '?' })).toEqual([]);
  });

  it('reads coordinates from a map link', () => {
    const coordinates = 'https://www.google.com/maps/@40.7275,-74.0001,17z';
    expect(readFields({ kind: 'place' }, { coordinates })).toMatchObject({
      coordinates: { latitude: 40.7275, longitude: -74.0001 },
    });
  });

  it('stores one step for each line that is not blank', () => {
    expect(readFields({ kind: 'recipe' }, { steps: 'Chop \n\nFry\n' })).toMatchObject({
      steps: ['Chop', 'Fry'],
    });
  });

  it('stores one opening interval for each selected day', () => {
    const interval = { open: '18:00', close: '02:00' };
    expect(readFields({ kind: 'place' }, { hours: [{ days: [5, 6], ...interval }] })).toMatchObject(
      {
        hours: [5, 6].map((day) => ({ day, ...interval })),
      },
    );
  });

  it('refuses opening hours without a day', () => {
    const hours = [{ days: [], open: '09:00', close: '17:00' }];
    expect(listInvalidFields({ kind: 'place' }, { hours })).toEqual(['hours']);
  });

  it('stores a travel time of zero', () => {
    expect(readFields({ kind: 'event' }, { travelMinutes: '0' })).toMatchObject({
      travelMinutes: 0,
    });
  });
});
