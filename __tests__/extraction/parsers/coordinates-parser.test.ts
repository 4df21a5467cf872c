import { parseCoordinates } from '@/extraction/parsers/coordinates-parser';

describe('parseCoordinates', () => {
  it.each([
    '40.75, -73.5',
    'Dropped pin (40.7500, -73.5000)',
    'Latitude: 40.75 Longitude: -73.5',
    '40.75° N, 73.5° W',
    `40°45'00.0"N 73°30'00.0"W`,
    'geo:40.75,-73.5?z=17',
    'geo:0,0?q=40.75,-73.5(Pier)',
    'https://www.google.com/maps/@40.75,-73.5,15z',
    'https://www.google.com/maps/place/Pier/@41.1,-74.2,15z/data=!3d40.75!4d-73.5',
    'https://maps.apple.com/?q=Pier&ll=40.75%2C-73.5',
    'https://www.openstreetmap.org/?mlat=40.75&mlon=-73.5',
    'https://www.openstreetmap.org/#map=17/40.75/-73.5',
  ])('reads %j', (text) => {
    expect(parseCoordinates(text)).toEqual({ latitude: 40.75, longitude: -73.5 });
  });

  it.each(['', '95.5, 10.5', 'Sizes 10.5, 11.5', 'geo:0,0?q=Pier', 'https://maps.app.goo.gl/abc'])(
    'returns null for %j',
    (text) => {
      expect(parseCoordinates(text)).toBeNull();
    },
  );
});
