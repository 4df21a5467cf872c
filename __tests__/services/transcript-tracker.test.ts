import { createTranscriptTracker } from '@/services/transcript-tracker';

it.each([
  ['a repeated transcript', ['next', 'next'], ['next']],
  ['a change of case or punctuation', ['next', ' Next.'], ['next']],
  ['a growing transcript', ['go', 'go back'], ['go', 'back']],
  ['a word that is spoken twice', ['next', 'next next'], ['next', 'next']],
  ['a revised word', ['neck', 'next'], ['neck', 'next']],
  ['a revision that shifts later words', ['oh kay next', 'ok next'], ['oh', 'kay', 'next', 'ok']],
])('reports each word once for %s', (_description, transcripts, expected) => {
  const tracker = createTranscriptTracker();
  expect(transcripts.flatMap(tracker.extractNewWords)).toEqual(expected);
});
