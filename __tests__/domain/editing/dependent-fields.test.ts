import {
  getDefaultDate,
  getDependentChanges,
  type DependentFields,
} from '@/domain/editing/dependent-fields';
import { getTrackingUrl } from '@/extraction/parsers/tracking-number-parser';
import { buildDate, buildDraft, TEST_TIME, type DraftOptions } from '@/test/leaf-builders';
import { createFormValues, FIELD_LOOKUPS } from '@/workflows/editing/leaf-form';

function buildValues(options: DraftOptions) {
  return createFormValues(buildDraft(options));
}

function changeField<Name extends keyof DependentFields>(
  values: DependentFields,
  name: Name,
  value: DependentFields[Name],
) {
  return getDependentChanges(name, values, { ...values, [name]: value }, FIELD_LOOKUPS);
}

const EVENT = buildValues({
  kind: 'event',
  fields: { start: buildDate('2027-03-12T20:00'), end: buildDate('2027-03-12T22:00') },
});
const FLIGHT = buildValues({
  kind: 'trip',
  title: 'New York to London',
  fields: {
    originName: 'New York',
    destinationName: 'London',
    destinationCode: 'LHR',
    departAt: buildDate('2027-03-12T21:30'),
    boardingAt: buildDate('2027-03-12T20:50'),
    arriveAt: buildDate('2027-03-13T09:35', 'Europe/London'),
  },
});

describe('start date', () => {
  it.each([
    ['2027-03-12T23:00', '2027-03-13T01:00'],
    ['2027-03-19T20:00', '2027-03-19T22:00'],
    ['2027-03-15', '2027-03-15T22:00'],
  ])('moved to %s moves the end to %s', (start, expectedEnd) => {
    expect(changeField(EVENT, 'start', buildDate(start)).end).toEqual(buildDate(expectedEnd));
  });

  it('passes a new zone to the end', () => {
    const { end } = changeField(EVENT, 'start', buildDate('2027-03-12T20:00', 'Asia/Tokyo'));
    expect(end).toEqual(buildDate('2027-03-12T22:00', 'Asia/Tokyo'));
  });

  it('passes a new zone to an arrival that has no airport', () => {
    const fields = {
      departAt: buildDate('2027-05-20T09:14'),
      arriveAt: buildDate('2027-05-20T09:52'),
    };
    const { arriveAt } = changeField(
      buildValues({ kind: 'trip', fields }),
      'departAt',
      buildDate('2027-05-20T09:14', 'Europe/Rome'),
    );
    expect(arriveAt).toEqual(buildDate('2027-05-20T09:52', 'Europe/Rome'));
  });

  it('moves the boarding and arrival of a flight', () => {
    expect(changeField(FLIGHT, 'departAt', buildDate('2027-03-12T22:30'))).toEqual({
      boardingAt: buildDate('2027-03-12T21:50'),
      arriveAt: buildDate('2027-03-13T10:35', 'Europe/London'),
    });
  });

  it('moves the check-out day of a stay but not its time', () => {
    const { arriveAt } = changeField(
      { ...FLIGHT, mode: 'stay' },
      'departAt',
      buildDate('2027-03-13T15:00'),
    );
    expect(arriveAt).toMatchObject({ date: '2027-03-14', time: '09:35' });
  });
});

describe('end on the start date', () => {
  it.each([
    ['01:00', '2027-03-13T01:00'],
    ['23:00', '2027-03-12T23:00'],
    ['19:00', '2027-03-12T19:00'],
  ])('at %s resolves to %s', (time, expectedEnd) => {
    expect(changeField(EVENT, 'end', buildDate(`2027-03-12T${time}`)).end).toEqual(
      buildDate(expectedEnd),
    );
  });
});

describe('weekly event', () => {
  it('moves its only weekday with the start', () => {
    const changes = changeField(
      { ...EVENT, repeatWeekdays: [5] },
      'start',
      buildDate('2027-03-16T20:00'),
    );
    expect(changes.repeatWeekdays).toEqual([2]);
  });

  it('takes a distant end as the last day of the series', () => {
    const longEvent = { ...EVENT, end: buildDate('2027-04-23T22:00') };
    expect(changeField(longEvent, 'repeatWeekdays', [5])).toEqual({
      end: buildDate('2027-03-12T22:00'),
      repeatUntil: buildDate('2027-04-23'),
    });
  });
});

describe('airport code', () => {
  it('sets the origin city and the zone of departure and boarding', () => {
    expect(changeField(FLIGHT, 'originCode', 'lax')).toEqual({
      title: 'Los Angeles to London',
      originName: 'Los Angeles',
      departAt: buildDate('2027-03-12T21:30', 'America/Los_Angeles'),
      boardingAt: buildDate('2027-03-12T20:50', 'America/Los_Angeles'),
    });
  });

  it('sets the destination city and the arrival zone, and keeps a custom title', () => {
    expect(changeField({ ...FLIGHT, title: 'Holiday' }, 'destinationCode', 'ATH')).toEqual({
      destinationName: 'Athens',
      arriveAt: buildDate('2027-03-13T09:35', 'Europe/Athens'),
    });
  });

  it('changes nothing while it is incomplete', () => {
    expect(changeField(FLIGHT, 'originCode', 'LA')).toEqual({});
  });

  it('gives the arrival picker its zone', () => {
    expect(getDefaultDate('arriveAt', FLIGHT, TEST_TIME, FIELD_LOOKUPS).timeZone).toBe(
      'Europe/London',
    );
  });
});

describe('provider name', () => {
  it.each([
    ['stay', 'Stay at Alder', 'Stay at Birch'],
    ['car', 'Alder car hire', 'Birch car hire'],
    ['stay', 'Honeymoon', undefined],
  ] as const)('of a %s changes the title %j to %j', (mode, title, expectedTitle) => {
    const values = buildValues({ kind: 'trip', title, fields: { mode, providerName: 'Alder' } });
    expect(changeField(values, 'providerName', 'Birch').title).toBe(expectedTitle);
  });
});

describe('tracking link', () => {
  const fields = { carrier: 'UPS', trackingNumber: '1Z999AA10123456784' };

  it('follows the tracking number', () => {
    const trackingUrl = getTrackingUrl(fields.carrier, fields.trackingNumber);
    const values = buildValues({ kind: 'parcel', fields: { ...fields, trackingUrl } });
    expect(changeField(values, 'trackingNumber', '1Z12345E0205271688').trackingUrl).toMatch(
      /ups\.com.*1Z12345E0205271688/,
    );
  });

  it('is kept when it was not derived', () => {
    const values = buildValues({
      kind: 'parcel',
      fields: { ...fields, trackingUrl: 'https://example.com/order' },
    });
    expect(changeField(values, 'carrier', 'DHL')).toEqual({});
  });
});
