import { buildDocument } from '@/extraction/layout/build-document';
import { findLabelledValue } from '@/extraction/layout/labelled-value';
import { createInputFromText } from '@/test/screen-text';

function findSeat(text: string) {
  return findLabelledValue(buildDocument(createInputFromText(text)), {
    label: /\bseat\b/i,
    parseValue: (value) => /^\d+[A-F]/.exec(value)?.[0] ?? null,
  });
}

describe('findLabelledValue', () => {
  it.each([
    ['after', 'Seat: 14C'],
    ['beside', 'Seat | > 14C'],
    ['below', '~ Gate | ~ Seat\n22B | 14C'],
    ['above', '22B | 14C\n~ Gate | ~ Seat'],
  ])('finds a value %s its label', (_position, text) => {
    expect(findSeat(text)).toBe('14C');
  });

  it('ignores a value far below the label', () => {
    expect(findSeat('Seat\n\n\n\n14C')).toBeNull();
  });

  it('ignores a value in another column', () => {
    expect(findSeat('Gate | Seat\n22B |')).toBeNull();
  });
});
