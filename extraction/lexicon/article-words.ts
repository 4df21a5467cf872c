import { createLexicon, createPhrasePattern } from '@/extraction/lexicon/lexicon';

export const WORDS_BEFORE_READING_TIME = createPhrasePattern(`
  read/reading time, time to read, read in, read, reading, lesezeit, lesedauer, de lecture/lectura/leitura,
  di lettura, leestijd`);
export const WORDS_AFTER_READING_TIME = createPhrasePattern(
  'read, to read, of reading, reading, lesezeit, de lecture/lectura/leitura, di lettura, leestijd',
);

export const ARTICLE_TITLE_WORDS = createLexicon({
  name: 'how, why, what, says, guide, best, ways, things, after, amid, could',
  nonName: `subscribe, sign in/up, log in, cookies, newsletter, open in app, get the app, google play, app store,
    advertisement, sponsored, # min/minute read, photograph, getty, all rights, continue reading,
    last updated, listen to this`,
  caption: `by, written by, published, updated, posted, correspondent, reporter, editor, staff writer, follow,
    # min/minute read, hours/days/minutes/months ago, from wikipedia`,
});
