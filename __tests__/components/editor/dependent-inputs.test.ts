import { getDefaultDate, getDependentInputs } from '@/components/editor/dependent-inputs';
import { createFormValues } from '@/components/editor/leaf-form';
import { getTrackingUrl } from '@/extraction/parsers/tracking-number-parser';
import { buildDate, buildDraft, TEST_TIME, type DraftOptions } from '@/test/leaf-builders';

function buildValues(options: DraftOptions) {
  return createFormValues(buildDraft(options));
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
    expect(getDependentInputs(EVENT, 'start', buildDate(start)).end).toEqual(
      buildDate(expectedEnd),
    );
  });

  it('passes a new zone to the end', () => {
    const { end } = getDependentInputs(EVENT, 'start', buildDate('2027-03-12T20:00', 'Asia/Tokyo'));
    expect(end).toEqual(buildDate('2027-03-12T22:00', 'Asia/Tokyo'));
  });

  it('moves the boarding and arrival of a flight', () => {
    expect(getDependentInputs(FLIGHT, 'departAt', buildDate('2027-03-12T22:30'))).toEqual({
      boardingAt: buildDate('2027-03-12T21:50'),
      arriveAt: buildDate('2027-03-13T10:35', 'Europe/London'),
    });
  });

  it('moves the check-out day of a stay but not its time', () => {
    const { arriveAt } = getDependentInputs(
      { ...FLIGHT, mode: 'stay' },
      'departAt',
      buildDate('2027-03-13T15:00'),
    );
    expect(arriveAt).toMatchObject({ date: '2027-03-14', time: '09:35' });
  });
});

describe('airport code', () => {
  it('sets the origin city and the zone of departure and boarding', () => {
    expect(getDependentInputs(FLIGHT, 'originCode', 'lax')).toEqual({
      title: 'Los Angeles to London',
      originName: 'Los Angeles',
      departAt: buildDate('2027-03-12T21:30', 'America/Los_Angeles'),
      boardingAt: buildDate('2027-03-12T20:50', 'America/Los_Angeles'),
    });
  });

  it('sets the destination city and the arrival zone, and keeps a custom title', () => {
    expect(getDependentInputs({ ...FLIGHT, title: 'Holiday' }, 'destinationCode', 'ATH')).toEqual({
      destinationName: 'Athens',
      arriveAt: buildDate('2027-03-13T09:35', 'Europe/Athens'),
    });
  });

  it('changes nothing while it is incomplete', () => {
    expect(getDependentInputs(FLIGHT, 'originCode', 'LA')).toEqual({});
  });

  it('gives the arrival picker its zone', () => {
    expect(getDefaultDate(FLIGHT, 'arriveAt', TEST_TIME).timeZone).toBe('Europe/London');
  });
});

describe('tracking link', () => {
  const fields = { carrier: 'UPS', trackingNumber: '1Z999AA10123456784' };

  it('follows the tracking number', () => {
    const trackingUrl = getTrackingUrl(fields.carrier, fields.trackingNumber);
    const values = buildValues({ kind: 'parcel', fields: { ...fields, trackingUrl } });
    expect(getDependentInputs(values, 'trackingNumber', '1Z12345E0205271688').trackingUrl).toMatch(
      /ups\.com.*1Z12345E0205271688/,
    );
  });

  it('is kept when it was not derived', () => {
    const values = buildValues({
      kind: 'parcel',
      fields: { ...fields, trackingUrl: 'https://example.com/order' },
    });
    expect(getDependentInputs(values, 'carrier', 'DHL')).toEqual({});
  });
});
