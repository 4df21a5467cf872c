import { buildDocument } from '@/extraction/layout/build-document';
import { listTerms, scoreTerms } from '@/extraction/ranking/term-scores';
import { createInputFromText } from '@/test/screen-text';

function listTextTerms(text: string): string[] {
  return listTerms(buildDocument(createInputFromText(text)).paragraphs);
}

describe('listTerms', () => {
  it('lists the words and word pairs of a paragraph', () => {
    expect(listTextTerms('Gate 14')).toEqual(['gate', '^ gate', 'gate #', '# $']);
  });

  it('gives the same terms for every weekday and month', () => {
    expect(listTextTerms('Friday 5 March')).toEqual(listTextTerms('SAT 16 OCT'));
  });
});

describe('scoreTerms', () => {
  it.each(['zeppelin', 'constructor'])('prefers no class for the unknown term "%s"', (term) => {
    expect(scoreTerms([term], { gate: '09' }, ['note', 'trip'])).toEqual([0, 0]);
  });
});
