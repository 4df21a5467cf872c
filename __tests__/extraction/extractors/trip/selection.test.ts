import { findMatches } from '@/domain/pattern';
import { collectEntities } from '@/extraction/entities/entity';
import { createSingle, listPairs, type TripEntity } from '@/extraction/extractors/trip/pairs';
import { assignToLegs, splitIntoLegs } from '@/extraction/extractors/trip/selection';
import { buildDocument } from '@/extraction/layout/build-document';
import { getSpan } from '@/extraction/parsers/dates/date-token';
import { createInputFromText } from '@/test/screen-text';

const DECISION = {
  name: 'test',
  fieldName: 'test',
  weights: {},
  priors: { isNone: -5, isOneEnd: -4, isSameRow: 2, legDistance: -1, isOutOfOrder: -20 },
};

function findWords(text: string, pattern: RegExp): TripEntity[] {
  return collectEntities(buildDocument(createInputFromText(text)), (paragraph) =>
    findMatches(paragraph.text, pattern).map(getSpan),
  ).map((entity) => ({ ...entity, value: entity.text, features: {} }));
}

describe('splitIntoLegs', () => {
  function splitWords(text: string): (string | null)[] {
    const pairs = listPairs(DECISION, findWords(text, /\w+/g), () => ({}));
    return splitIntoLegs({}, DECISION, pairs, 0).map(({ value }) => value);
  }

  it('gives one leg for each pair, in reading order', () => {
    expect(splitWords('Oslo | Rome\nRome | Bern')).toEqual(['Oslo|Rome', 'Rome|Bern']);
  });

  it('leaves out an entity that is in no good pair', () => {
    expect(splitWords('Bern\nOslo | Rome')).toEqual(['Oslo|Rome']);
  });
});

describe('assignToLegs', () => {
  function assignValues(text: string): (string | null)[] {
    const legs = findWords(text, /Leg/g).map((anchor) => [anchor]);
    const values = findWords(text, /First|Second/g).map(createSingle);
    return assignToLegs({}, DECISION, legs, values).map(({ value }) => value);
  }

  it('gives a leg a further value when the next leg needs its nearest', () => {
    expect(assignValues('First\nText\nLeg\nSecond\nText\nLeg')).toEqual(['First', 'Second']);
  });

  it('gives no value to a leg that has none left', () => {
    expect(assignValues('Leg\nText\nLeg\nFirst')).toEqual([null, 'First']);
  });
});
