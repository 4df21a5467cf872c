import { wordlist } from '@scure/bip39/wordlists/english.js';

import { createWordSet } from '@/domain/pattern';
import { createPhrasePattern } from '@/domain/secrets/phrases';
import { getTextAround, type ScannedText, type TextMatch } from '@/domain/secrets/scanned-text';
import type { Secret, Span } from '@/domain/secrets/secret';

const BIP39_WORDS = new Set(wordlist);
const PHRASE_WORD_COUNT = 12;
/** A screen can show half of a phrase. */
const MIN_WORD_COUNT = 6;
const CONTEXT_RADIUS = 300;

/** Frequent in prose and absent from the word list. */
const STOP_WORDS = createWordSet('the and your with for them these are not');
/** In the word list, but several together are a sentence or a shopping list and not a random draw. */
const COMMON_WORDS = createWordSet(`
    you they this that there then when what where can will have just all any also very only into
    over now want need know like come make apple banana bread butter cheese milk egg rice onion garlic
    tomato potato lemon orange chicken beef fish meat coffee sugar salt pepper oil water juice wine cream
    bacon bean corn cabbage ginger pumpkin mushroom salad sauce sausage salmon soup cereal cake pizza honey`);
/** Spaces, commas and item numbers, but not the end of a sentence. */
const LIST_SEPARATOR = /^[\s\d,|-][\s\d,|.):#•-]{0,20}$/;

const PHRASE_LABEL = createPhrasePattern(`
  recovery phrase, recovery words, recovery seed, seed phrase, seed words, seedphrase, secret phrase,
  secret words, backup phrase, backup words, wallet words, wallet seed, mnemonic phrase, mnemonic seed,
  wiederherstellungsphrase, wiederherstellungswörter, phrase de récupération, phrase secrète,
  frase de recuperación, frase semilla, frase secreta, frase de recuperação, frase di recupero,
  herstelzin, fraza odzyskiwania, återställningsfras`);
const WALLET_CONTEXT = createPhrasePattern(`
  wallet*, seed, mnemonic, recovery, backup, back up, restore, funds, crypto*, bitcoin, btc, ethereum, eth,
  metamask, ledger, trezor, phantom, exodus, electrum, coinbase, cold storage, never share, not share, words safe, safe place,
  keep * safe, anyone with, anyone who has,
 
  portefeuille, billetera, cartera, monedero, carteira, portafoglio, portfel*`);
/** None of these is in the word list, so a recovery phrase cannot contain one. */
const WORD_LIST_CONTEXT = createPhrasePattern(`
  spelling*, vocab*, homework, lesson, flashcards, phonics, sight words, word list, word bank, word search,
  word wall, word* of the, teacher*, classroom, reading, practise, nouns, verbs, adjectives, scrabble, wordle,
  puzzles, daily puzzle, crossword, games, word game, bingo, charades, pictionary, prompts, groups of four, shopping, grocer*,
  to buy, ingredients, packing, toppings, names, ideas, colours, colors, animals, categories, tags, scavenger`);

function isListWord({ value }: TextMatch): boolean {
  return value.length >= 3 && value.length <= 9 && !STOP_WORDS.has(value);
}

/** Returns the runs of words that read as a list and not as a sentence. */
function findWordRuns({ text, words }: ScannedText): TextMatch[][] {
  const runs: TextMatch[][] = [[]];
  let previousEnd = 0;
  for (const word of words.filter(isListWord)) {
    const separator = text.slice(previousEnd, word.start);
    if (separator === ' ' || LIST_SEPARATOR.test(separator)) runs[runs.length - 1].push(word);
    else runs.push([word]);
    previousEnd = word.end;
  }
  return runs.filter((run) => run.length >= MIN_WORD_COUNT);
}

/** Returns the most words that satisfy `predicate` among any 12 consecutive ones of `run`. */
function getMaxMatchCount(run: TextMatch[], predicate: (word: TextMatch) => boolean): number {
  const flags = run.map((word) => Number(predicate(word)));
  let count = 0;
  let maxCount = 0;
  flags.forEach((flag, index) => {
    count += flag - (index >= PHRASE_WORD_COUNT ? flags[index - PHRASE_WORD_COUNT] : 0);
    maxCount = Math.max(maxCount, count);
  });
  return maxCount;
}

function getRunSpan(run: TextMatch[]): Span {
  return { start: run[0].start, end: run[run.length - 1].end };
}

// The clearer the context, the more words may be misread or come from another language's list.
function isRecoveryPhrase({ text, casedText }: ScannedText, run: TextMatch[]): boolean {
  const listedCount = getMaxMatchCount(run, ({ value }) => BIP39_WORDS.has(value));
  const numberedCount = getMaxMatchCount(run, ({ start }) =>
    /(?:^|\s)\d\d?[.):]?\s?$/.test(text.slice(Math.max(0, start - 5), start)),
  );
  const isLowerCase = ({ start }: TextMatch): boolean => casedText[start] === text[start];
  // A keyboard capitalises the first word.
  const isPlainList =
    run.length >= PHRASE_WORD_COUNT && getMaxMatchCount(run, isLowerCase) >= PHRASE_WORD_COUNT - 1;
  if (listedCount < 8 && numberedCount < MIN_WORD_COUNT && !isPlainList) return false;

  const context = getTextAround(text, getRunSpan(run), CONTEXT_RADIUS);
  if (PHRASE_LABEL.test(context)) return true;
  const commonWordCount = getMaxMatchCount(run, ({ value }) => COMMON_WORDS.has(value));
  if (commonWordCount >= 5) return false;
  const isNumbered = numberedCount >= MIN_WORD_COUNT;
  if (WALLET_CONTEXT.test(context)) return listedCount >= (isNumbered ? 0.7 * numberedCount : 9);
  if (WORD_LIST_CONTEXT.test(context)) return false;
  const distinctCount = new Set(run.map(({ value }) => value)).size;
  return isPlainList && distinctCount >= 10 && listedCount >= (isNumbered ? PHRASE_WORD_COUNT : 10);
}

/** Finds a crypto wallet's recovery words, whether plain, numbered or in a grid. */
export function findWalletWords(scannedText: ScannedText): Secret[] {
  return findWordRuns(scannedText)
    .filter((run) => isRecoveryPhrase(scannedText, run))
    .map((run) => ({ type: 'walletWords', ...getRunSpan(run) }));
}
