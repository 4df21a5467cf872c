import { composePattern, createGlobalPattern } from '@/domain/pattern';
import { splitWords } from '@/domain/words';
import { locateOffset } from '@/extraction/layout/paragraphs';
import type { Paragraph } from '@/extraction/layout/screen-document';
import { FUNCTION_WORDS } from '@/extraction/lexicon/interface-words';
import type { Token } from '@/extraction/lexicon/lexicon';
import { NAME_PARTICLES, TICKET_WORDS } from '@/extraction/lexicon/trip/location-words';
import { HONORIFIC } from '@/extraction/lexicon/trip/trip-words';
import type { TextSpan } from '@/extraction/parsers/dates/date-phrase';

const MAX_MARGIN = 0.25;
const NAME_LENGTH = { min: 3, max: 50 };
const PERSON_NAME = /^\p{L}[\p{L}'.-]*(?:(?: ?\/ ?|,? )\p{L}[\p{L}'.-]*){1,4}$/u;
/** Reservation systems join the title to the given name: "TOMMR". */
const TITLE = createGlobalPattern(composePattern`${HONORIFIC}\.?|mrs?$`);
const NAME_NOTE = / ?(?:\(.*|\.{2,}|…|[,!])$/;
const NAME_GAP = /^(?:[ /()-]| & )$/;
/** In "Boston (South Station)" and "Chicago, IL - Union Station" the city is the name. */
const NOTE_PREFIX = /\($|^[^,]+, [a-z]{2} - $/i;
const CARRIAGE = /^(?:coach|car) (?:\d|[a-z]\b)/i;
const ABBREVIATION = /^(?:st|mt|ft|[a-z])$/;
/** A word before a plain number or a colon is a label: "Coach 12", "Operator:". */
const LABEL_END = /^ \d+(?:$|[ ,](?![a-z]{3}\b))|^: \D/i;

export function isTicketWord(word: string): boolean {
  return TICKET_WORDS.has(word) || FUNCTION_WORDS.has(word);
}

/** Capitalises each word of a name that is printed in one case. Mixed case is kept. */
export function formatName(name: string): string {
  const lowerCaseName = name.toLowerCase();
  if (name !== lowerCaseName && name !== name.toUpperCase()) return name;
  return lowerCaseName
    .replace(/(?:^|[ '(/-])\p{L}/gu, (start) => start.toUpperCase())
    .replace(/'S\b/g, "'s");
}

/** Returns "Ann Lee" for "LEE/ANN MS", "Lee, Ann" and "Ms Ann Lee (Adult)". */
export function parsePassengerName(printedText: string): string | null {
  const text = printedText.replace(NAME_NOTE, '');
  if (text.length > NAME_LENGTH.max || !PERSON_NAME.test(text) || !/\p{L}{3}/u.test(text))
    return null;
  if (splitWords(text).some((word) => word.length > 1 && word !== 'will' && isTicketWord(word)))
    return null;
  const parts = text.split(/[/,]/).map((part) => part.replace(TITLE, '').trim());
  return formatName(parts.reverse().join(' ').trim()) || null;
}

function isJoined(paragraph: Paragraph, previous: Token, token: Token): boolean {
  const { text, left, lines } = paragraph;
  const { line, lineOffset } = locateOffset(paragraph, token.index);
  // The cells of a right-hand column, or a name over a route, can be read as one wrapped paragraph.
  const isRouteUnderName = (): boolean =>
    / to /i.test(line.text) && !splitWords(lines[0].text).some(isTicketWord);
  if (lineOffset === 0 && (left > MAX_MARGIN || isRouteUnderName())) return false;
  const gap = text.slice(previous.endIndex, token.index);
  const isCodePair = /^[A-Z]{3,4}-[A-Z]{3,4}$/.test(text.slice(previous.index, token.endIndex));
  return (NAME_GAP.test(gap) && !isCodePair) || (gap === '. ' && ABBREVIATION.test(previous.word));
}

/** Finds each run of words that can be a proper name. Its position decides whether it is a station. */
export function findProperNames(
  paragraph: Paragraph,
  hasCapitals: boolean,
): (TextSpan & { name: string })[] {
  const { text, tokens } = paragraph;
  const isNameWord = ({ word, index, endIndex }: Token): boolean =>
    !isTicketWord(word) &&
    // The ring of a timeline is read as "O".
    word !== 'o' &&
    !CARRIAGE.test(text.slice(index, endIndex + 3)) &&
    !/[\d@]/.test(text.slice(Math.max(0, index - 1), endIndex + 1)) &&
    !(hasCapitals && /[a-z]/.test(text[index]));
  const runs: Token[][] = [];
  for (const token of tokens) {
    const run = runs.at(-1);
    const isParticle = NAME_PARTICLES.has(token.word);
    if (!isParticle && !isNameWord(token)) continue;
    if (run && isJoined(paragraph, run[run.length - 1], token)) run.push(token);
    else if (isNameWord(token)) runs.push([token]);
  }
  return runs.flatMap((run) => {
    const { index } = run[0];
    const endIndex = run.filter(({ word }) => !NAME_PARTICLES.has(word)).at(-1)?.endIndex ?? index;
    const name = text.slice(index, endIndex);
    if (name.length < NAME_LENGTH.min || name.length > NAME_LENGTH.max) return [];
    if (LABEL_END.test(text.slice(endIndex)) || NOTE_PREFIX.test(text.slice(0, index))) return [];
    // A station code such as "NDLS" keeps its capitals.
    return {
      index,
      endIndex,
      name: /^[A-Z]{3}$|^[^AEIOUa-z]{4}$/.test(name) ? name : formatName(name),
    };
  });
}
