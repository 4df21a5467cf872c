import { listTerms, scoreTerms } from '@/extraction/kind/term-scores';
import { buildDocument } from '@/extraction/layout/build-document';
import { createInputFromText } from '@/test/screen-text';

function listTextTerms(text: string): string[] {
  return listTerms(buildDocument(createInputFromText(text)));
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
  it.each(['zeppelin', 'constructor'])('prefers no kind for the unknown term "%s"', (term) => {
    expect(new Set(scoreTerms([term], { gate: '009000000' }))).toEqual(new Set([0]));
  });
});
