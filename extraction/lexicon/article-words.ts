import { createLexicon } from '@/extraction/lexicon/lexicon';

export const DURATION_WORDS = createLexicon({
  reading: `read, reading, read/reading time, to read, of reading, lesezeit, lesedauer, de lecture/lectura/leitura,
    di lettura, leestijd`,
  other:
    'ago, of, to, a, from, later, before, after, walk, drive, recipe(s), workout(s), meal(s), dinner(s)',
  playback: 'listen, watch, audio, video',
});

export const ARTICLE_TITLE_WORDS = createLexicon({
  name: 'how, why, what, says, guide, best, ways, things, after, amid, could',
  nonName: `subscribe, sign in/up, log in, cookies, newsletter, open in app, get the app, google play, app store,
    advertisement, sponsored, # min/minute read, photograph, getty, all rights, continue reading,
    last updated, listen to this`,
  caption: `by, written by, published, updated, posted, correspondent, reporter, editor, staff writer, follow,
    # min/minute read, hours/days/minutes/months ago, from wikipedia`,
});
