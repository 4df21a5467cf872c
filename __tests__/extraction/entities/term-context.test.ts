import { describeEntity } from '@/extraction/entities/term-context';
import { buildDocument } from '@/extraction/layout/build-document';
import { createLexicon } from '@/extraction/lexicon/lexicon';
import { createInputFromText } from '@/test/screen-text';

const LEXICON = createLexicon({ task: 'pay', ending: 'ends' });

function describeLastDate(text: string) {
  const document = buildDocument(createInputFromText(text));
  return describeEntity(document, document.dates[document.dates.length - 1], LEXICON);
}

describe('describeEntity', () => {
  it.each([
    ['before.task', 'Pay the rest on March 9'],
    ['after.task', 'March 9 is the day to pay'],
    ['previous.ending', 'The trial ends on March 9'],
    ['next.ending', 'March 9 ends the trial'],
    ['label.expiry', 'Expires | March 9'],
  ])('sets %s for %j', (featureName, text) => {
    expect(describeLastDate(text)[featureName]).toBe(true);
  });

  it('ignores the words of another sentence', () => {
    expect(describeLastDate('Pay online. We open on March 9')['before.task']).toBeUndefined();
  });

  it('reads the cell above when the cell before holds another date', () => {
    expect(describeLastDate('Starts | Ends\nMarch 2 | March 9')['previous.ending']).toBe(true);
  });
});
