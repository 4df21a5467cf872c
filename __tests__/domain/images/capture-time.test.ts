import { resolveCaptureTime } from '@/domain/images/capture-time';
import { TEST_TIME } from '@/test/leaf-builders';

function resolveTime(originalTime: string | null, fileName?: string) {
  const result = resolveCaptureTime({ capturedAt: null, fileName }, originalTime, TEST_TIME);
  return [new Date(result.capturedAt).toISOString().slice(0, 19), result.isCaptureTimeEstimated];
}

describe('resolveCaptureTime in New York', () => {
  it("prefers the photo library's time", () => {
    const result = resolveCaptureTime({ capturedAt: 5 }, '2027:03:03 18:20:09', TEST_TIME);
    expect(result).toEqual({ capturedAt: 5, isCaptureTimeEstimated: false });
  });

  it.each([
    ['2027:03:03 18:20:09', '2027-03-03T23:20:09'],
    ['2027:03:03 18:20:09+05:30', '2027-03-03T12:50:09'],
    ['2027-03-03T18:20:09.25Z', '2027-03-03T18:20:09'],
  ])('prefers the original time %s to the file name', (originalTime, expected) => {
    expect(resolveTime(originalTime, 'Screenshot_20270101-090000.png')).toEqual([expected, false]);
  });

  it("is an estimate when the capture's own day is not the device's", () => {
    expect(resolveTime('2027:03:03 23:30:00-08:00')).toEqual(['2027-03-04T07:30:00', true]);
  });

  it.each([
    'Screenshot_20270303-182009.png',
    'Screenshot_20270303_182009_Chrome.jpg',
    'Screenshot_2027-03-03-18-20-09-123_com.example.jpg',
    'Screenshot 2027-03-03 at 6.20.09\u202fPM.png',
    'Bildschirmfoto 2027-03-03 um 18.20.09.png',
    'Screenshot 2027-03-03 182009.png',
  ])('reads the time in the file name %s', (fileName) => {
    expect(resolveTime('0000:00:00 00:00:00', fileName)).toEqual(['2027-03-03T23:20:09', false]);
  });

  it('is an estimate when the file name has only a date', () => {
    expect(resolveTime(null, 'IMG-20270303-WA0001.jpg')).toEqual(['2027-03-03T05:00:00', true]);
  });

  it.each(['IMG_0412.PNG', 'order_20271399.png', 'Concert 2027-08-01.png'])(
    'estimates the import time for the file name %s',
    (fileName) => {
      expect(resolveTime(null, fileName)).toEqual(['2027-03-10T15:00:00', true]);
    },
  );
});
