import { DAY_MS, HOUR_MS } from '@/domain/time/duration';
import { getUtcOffsetMs } from '@/domain/time/time-zone';

describe('getUtcOffsetMs', () => {
  it.each([
    ['America/New_York', '2027-03-14T07:00Z', -5, -4],
    ['Europe/London', '2027-10-31T01:00Z', 1, 0],
    ['Australia/Lord_Howe', '2027-10-02T15:30Z', 10.5, 11],
  ])('changes in %s at exactly %s', (timeZone, transitionTime, hoursBefore, hoursAfter) => {
    const offsetHours = [-2 * DAY_MS, -1, 0, 2 * DAY_MS].map(
      (shiftMs) => getUtcOffsetMs(Date.parse(transitionTime) + shiftMs, timeZone) / HOUR_MS,
    );
    expect(offsetHours).toEqual([hoursBefore, hoursBefore, hoursAfter, hoursAfter]);
  });

  it.each([
    ['GMT+05:30', 5.5],
    ['GMT+0530', 5.5],
    ['GMT-3', -3],
    ['UTC-09:30', -9.5],
  ])('reads %s as a fixed offset', (timeZone, expectedHours) => {
    expect(getUtcOffsetMs(0, timeZone)).toBe(expectedHours * HOUR_MS);
  });
});
