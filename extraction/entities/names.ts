import { composePattern, createGlobalPattern, findMatches } from '@/domain/pattern';
import { collectEntities, type Entity } from '@/extraction/entities/entity';
import { locateOffset } from '@/extraction/layout/paragraphs';
import type { Paragraph, ScreenDocument, TextLine } from '@/extraction/layout/screen-document';
import {
  ANNOUNCEMENT_VERB,
  NAME_CUES,
  NON_NAME_WORDS,
  SUBJECT_PREFIX_WORD,
} from '@/extraction/lexicon/event-words';
import { FUNCTION_WORDS } from '@/extraction/lexicon/interface-words';
import { findTerms, isNumberToken, removeTerms, type Token } from '@/extraction/lexicon/lexicon';
import type { TextSpan } from '@/extraction/parsers/dates/date-phrase';
import { MASK, maskSpans } from '@/extraction/parsers/dates/token-mask';

const NAME_LENGTH = { min: 3, max: 80 };
/** The limit keeps a long page cheap. */
const MAX_NAME_COUNT = 250;
const MAX_SPLIT_LINE_COUNT = 3;

const DATE_WORD = /^[a-z]{3,9}$/i;
const SENTENCE_END =
  /(?<!\b(?:[a-z]|st|dr|mt|ft|co|no|vs|vol|prof|feat|mrs?))\.(?= |$)|\.{2,}|[!?;]/;
const CLAUSE_SEPARATOR = createGlobalPattern(
  composePattern`${MASK}+|${SENTENCE_END}|[·•|★📍]|(?:^| )@|:(?<=(?:^|: )${SUBJECT_PREFIX_WORD}:)`,
);
const PHRASE_SEPARATOR = createGlobalPattern(
  composePattern`${MASK}+|["«»()]| '|' | [-/*il] | ?:-| and(?= the )|:(?= |$)| (?=${ANNOUNCEMENT_VERB})`,
);

type NameCue = (typeof NAME_CUES.categories)[number];

/** A phrase that can be the name of a venue, an event or a person. */
export interface NameEntity extends Entity {
  tokens: Token[];
  /** What the words directly before it introduce. */
  cues: NameCue[];
  /** Colons and dashes split a clause into phrases. Commas, function words and line ends split a phrase into runs. */
  level: 'clause' | 'phrase' | 'run';
}

/** Splits `tokens` before each token for which `isBoundary` holds. */
function splitTokens(
  tokens: Token[],
  isBoundary: (token: Token, previous: Token) => boolean,
): Token[][] {
  const groups: Token[][] = [];
  tokens.forEach((token, index) => {
    if (index === 0 || isBoundary(token, tokens[index - 1])) groups.push([token]);
    else groups[groups.length - 1].push(token);
  });
  return groups;
}

/** Splits `tokens` at each match of `separator`, and leaves out the masked ones. */
function splitAtSeparators(maskedText: string, tokens: Token[], separator: RegExp): Token[][] {
  const matches = findMatches(maskedText, separator);
  return splitTokens(
    tokens.filter(({ index }) => !MASK.test(maskedText[index])),
    (token, previous) =>
      matches.some(({ index }) => index >= previous.endIndex && index < token.index),
  );
}

/** Returns the runs of a phrase between its commas, function words and cues. */
function splitRuns(text: string, phrase: Token[]): Token[][] {
  const nameTokens = removeTerms(NAME_CUES, phrase).filter(({ word }) => !FUNCTION_WORDS.has(word));
  return splitTokens(nameTokens, (token, previous) =>
    /[,\w]/.test(text.slice(previous.endIndex, token.index)),
  );
}

/** A few lines of the same width can be taken for one wrapped paragraph. */
function splitLines(paragraph: Paragraph, phrase: Token[]): Token[][] {
  if (paragraph.lines.length === 1 || paragraph.lines.length > MAX_SPLIT_LINE_COUNT) return [];
  const getLine = ({ index }: Token): TextLine => locateOffset(paragraph, index).line;
  return splitTokens(phrase, (token, previous) => getLine(token) !== getLine(previous));
}

/** Removes a dangling word such as "at", and the single character that an icon is recognised as. */
function trimTokens(text: string, tokens: Token[]): Token[] {
  const [first, last] = [tokens.at(0), tokens.at(-1)];
  if (first === undefined || last === undefined) return tokens;
  if (/^(?:and|of|the|at|in|on|from|for|to|every)$/.test(last.word) && text[last.index - 1] !== '-')
    return trimTokens(text, tokens.slice(0, -1));
  const isIcon = /^[oq019]$/.test(first.word) && tokens[1]?.index === first.endIndex + 1;
  return isIcon || /^(?:and|of|at|in|on)$/.test(first.word)
    ? trimTokens(text, tokens.slice(1))
    : tokens;
}

function canBeName(tokens: Token[]): boolean {
  const hasNameWord = tokens.some(
    (token) =>
      !isNumberToken(token) && !NON_NAME_WORDS.has(token.word) && !FUNCTION_WORDS.has(token.word),
  );
  const length = hasNameWord ? tokens[tokens.length - 1].endIndex - tokens[0].index : 0;
  return length >= NAME_LENGTH.min && length <= NAME_LENGTH.max;
}

/** Returns each clause of a paragraph outside `entities`, and the smaller units within it. */
function splitParagraph(
  paragraph: Paragraph,
  entities: TextSpan[],
): Pick<NameEntity, 'tokens' | 'level'>[] {
  const { text, tokens } = paragraph;
  // A date of one word can be part of a name, as in "Trivia Tuesday".
  const isWord = ({ index, endIndex }: TextSpan): boolean =>
    DATE_WORD.test(text.slice(index, endIndex));
  const clauseText = maskSpans(
    text,
    entities.filter((entity) => !isWord(entity)),
  );
  return splitAtSeparators(clauseText, tokens, CLAUSE_SEPARATOR).flatMap((clause) => {
    const phrases = splitAtSeparators(maskSpans(text, entities), clause, PHRASE_SEPARATOR);
    const runs = phrases.flatMap((phrase) =>
      [...splitRuns(text, phrase), ...splitLines(paragraph, phrase)].filter(
        ({ length }) => length < phrase.length,
      ),
    );
    return [
      ...(phrases[0]?.length < clause.length ? [{ tokens: clause, level: 'clause' as const }] : []),
      ...phrases.map((phrase) => ({ tokens: phrase, level: 'phrase' as const })),
      ...runs.map((run) => ({ tokens: run, level: 'run' as const })),
    ];
  });
}

/** Includes a possessive ending, and the end of an open bracket. */
function getNameSpan(text: string, tokens: Token[]): TextSpan {
  const [{ index }, { endIndex }] = [tokens[0], tokens[tokens.length - 1]];
  const ending = /\([^)]*$/.test(text.slice(index, endIndex)) ? /^\W?\)/ : /^'s\b/;
  return { index, endIndex: endIndex + (ending.exec(text.slice(endIndex))?.[0].length ?? 0) };
}

function findCues({ text, tokens }: Paragraph, index: number): NameCue[] {
  if (/(?:@ |📍 ?)$/.test(text.slice(0, index))) return ['at'];
  const cue = findTerms(NAME_CUES, tokens).find(
    ({ endIndex }) => endIndex <= index && /^[ .:"]*(?:an? )?$/i.test(text.slice(endIndex, index)),
  );
  return cue?.categories ?? [];
}

/** A post's caption starts with the name of its account, which also has a line of its own. */
function findAccountPrefix({ lines }: ScreenDocument, { text }: Paragraph): TextSpan[] {
  const [account] = /^\S{10,}(?= )/.exec(text) ?? [];
  if (account === undefined) return [];
  const isAccount = lines.some(
    (line) =>
      line.text === account || (line.interfaceRole === 'account' && line.text.startsWith(account)),
  );
  return isAccount ? [{ index: 0, endIndex: account.length }] : [];
}

/** Only some kinds need names, so `findEntities` leaves them out. */
export function findNames(document: ScreenDocument): NameEntity[] {
  const { dates, amounts, links, phoneNumbers, addresses } = document;
  const otherEntities = [
    ...[...dates, ...links, ...phoneNumbers],
    ...amounts.filter(({ isAmbiguous }) => !isAmbiguous),
    ...addresses.filter(({ address }) => /^\d/.test(address)),
  ];
  const names = collectEntities(document, (paragraph) => {
    const entities = [
      ...findAccountPrefix(document, paragraph),
      ...otherEntities.filter((entity) => entity.paragraph === paragraph),
    ];
    return splitParagraph(paragraph, entities).flatMap((unit) => {
      const tokens = trimTokens(paragraph.text, unit.tokens);
      if (!canBeName(tokens)) return [];
      const { index, endIndex } = getNameSpan(paragraph.text, tokens);
      return { index, endIndex, tokens, level: unit.level, cues: findCues(paragraph, index) };
    });
  });
  return names.slice(0, MAX_NAME_COUNT);
}
