import { composePattern, createGlobalPattern, findMatches } from '@/domain/pattern';
import { collectEntities, type Entity } from '@/extraction/entities/entity';
import type { Paragraph, ScreenDocument } from '@/extraction/layout/screen-document';
import { NON_NAME_WORDS } from '@/extraction/lexicon/conversation-words';
import { NAME_CUES } from '@/extraction/lexicon/event-words';
import { FUNCTION_WORDS } from '@/extraction/lexicon/interface-words';
import { findTerms, isNumberToken, removeTerms, type Token } from '@/extraction/lexicon/lexicon';
import type { TextSpan } from '@/extraction/parsers/dates/date-phrase';
import { MASK, maskSpans } from '@/extraction/parsers/dates/token-mask';

const NAME_LENGTH = { min: 3, max: 64 };
/** The limit keeps a long page cheap. */
const MAX_NAME_COUNT = 250;

const SENTENCE_END = /(?<!\b(?:[a-z]|st|dr|mt|ft|co|no))\.(?= |$)|\.{2,}|[!?;]/;
const SEPARATOR = createGlobalPattern(
  composePattern`${MASK}+|${SENTENCE_END}|[·•|★«»()📍]| [-/*il] | ?:-| and(?= the )|(?:^| )@|:(?= |$)`,
);

/** In "UP Diliman", the first word is no preposition. */
const INITIALS = /^(?!OK)[A-Z]{2} [A-Z][a-z]/;

type NameCue = (typeof NAME_CUES.categories)[number];

/** A phrase that can be the name of a venue, an event or a person. */
export interface NameEntity extends Entity {
  tokens: Token[];
  /** What the words directly before it introduce. */
  cues: NameCue[];
  /** False for a run of words inside a longer phrase. */
  isWholePhrase: boolean;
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

/** Returns the phrases between a paragraph's separators and other entities. */
function splitPhrases({ text, tokens }: Paragraph, entities: TextSpan[]): Token[][] {
  const maskedText = maskSpans(text, entities);
  const separators = findMatches(maskedText, SEPARATOR);
  return splitTokens(
    tokens.filter(({ index }) => !MASK.test(maskedText[index])),
    (token, previous) =>
      separators.some(({ index }) => index >= previous.endIndex && index < token.index),
  );
}

/** Returns the runs of a phrase between its commas, function words and cues. */
function splitRuns(text: string, phrase: Token[]): Token[][] {
  const nameTokens = removeTerms(NAME_CUES, phrase).filter(({ word }) => !FUNCTION_WORDS.has(word));
  return splitTokens(nameTokens, (token, previous) =>
    /[,\w]/.test(text.slice(previous.endIndex, token.index)),
  );
}

/** Removes a dangling word such as "at", and the single character that an icon is recognised as. */
function trimTokens(tokens: Token[]): Token[] {
  const [first, last] = [tokens.at(0), tokens.at(-1)];
  if (first === undefined || last === undefined) return tokens;
  if (/^(?:and|of|the|at|in|on|from|for|to)$/.test(last.word))
    return trimTokens(tokens.slice(0, -1));
  const isIcon = /^[oq019]$/.test(first.word) && tokens[1]?.index === first.endIndex + 1;
  return isIcon || /^(?:and|of|at|in|on)$/.test(first.word) ? trimTokens(tokens.slice(1)) : tokens;
}

function canBeName(text: string, tokens: Token[]): boolean {
  const hasNameWord = tokens.some(
    (token) =>
      !isNumberToken(token) && !NON_NAME_WORDS.has(token.word) && !FUNCTION_WORDS.has(token.word),
  );
  const length = hasNameWord ? tokens[tokens.length - 1].endIndex - tokens[0].index : 0;
  const isClause =
    hasNameWord &&
    tokens[0].word.length > 1 &&
    FUNCTION_WORDS.has(tokens[0].word) &&
    !/^(?:my|our)$/.test(tokens[0].word) &&
    !INITIALS.test(text.slice(tokens[0].index));
  const hasVerb = tokens.some(({ word }) => /^(?:is|are|was|were)$/.test(word));
  return !isClause && !hasVerb && length >= NAME_LENGTH.min && length <= NAME_LENGTH.max;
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
    const { text } = paragraph;
    const cueTerms = findTerms(NAME_CUES, paragraph.tokens);
    const createName = (
      tokens: Token[],
      isWholePhrase: boolean,
    ): TextSpan & Omit<NameEntity, keyof Entity> => {
      const { index } = tokens[0];
      const cue = cueTerms.find(
        ({ endIndex }) =>
          endIndex <= index && /^[ .:"]*(?:an? )?$/i.test(text.slice(endIndex, index)),
      );
      const cues: NameCue[] = /(?:@ |📍 ?)$/.test(text.slice(0, index))
        ? ['at']
        : (cue?.categories ?? []);
      return { index, endIndex: tokens[tokens.length - 1].endIndex, tokens, cues, isWholePhrase };
    };
    const entities = otherEntities.filter((entity) => entity.paragraph === paragraph);
    return splitPhrases(paragraph, entities).flatMap((phrase) => {
      const runs = splitRuns(text, phrase).filter(({ length }) => length < phrase.length);
      return [phrase, ...runs].flatMap((group) => {
        const tokens = trimTokens(group);
        return canBeName(text, tokens) ? createName(tokens, group === phrase) : [];
      });
    });
  });
  return names.slice(0, MAX_NAME_COUNT);
}
