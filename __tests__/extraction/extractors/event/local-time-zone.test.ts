import { extractDraftsAsKind } from '@/extraction/extract-drafts';
import { createInputFromText } from '@/test/screen-text';

function extractFields(lineUnderVenue: string) {
  const lines = ['Guided tour', 'Saturday 20 March 2027, 10:30', 'City Gallery', lineUnderVenue];
  const input = { ...createInputFromText(lines.join('\n')), timeZone: 'America/New_York' };
  return extractDraftsAsKind(input, 'event')[0].fields;
}

describe('an event abroad', () => {
  it.each([
    ['Rue de Rivoli, 75001 Paris', 'Europe/Paris'],
    ['Piazzale degli Uffizi 6, Firenze', 'Europe/Rome'],
    ['Museumplein 6, 1071 DJ Amsterdam', 'Europe/Amsterdam'],
    ['Dionysiou Areopagitou 15, Athens 117 42', 'Europe/Athens'],
    ['Covent Garden, London', 'Europe/London'],
    ['Shibuya, Tokyo, Japan', 'Asia/Tokyo'],
  ])('at %j starts in %s', (line, timeZone) => {
    expect(extractFields(line)).toMatchObject({ start: { time: '10:30', timeZone } });
  });

  it('keeps the town that follows a postcode in its address', () => {
    expect(extractFields('Rue de Rivoli, 75001 Paris')).toMatchObject({
      address: 'Rue de Rivoli, 75001 Paris',
    });
  });

  it('takes no zone from a city in a sentence', () => {
    expect(extractFields('See prints from Paris, Tokyo and more!')).toMatchObject({
      start: { timeZone: 'America/New_York' },
    });
  });
});
