import { composePattern, createGlobalPattern, findMatches } from '@/domain/pattern';
import { isControlText, measureWordShare } from '@/extraction/entities/wording';
import { getVerticalGap } from '@/extraction/layout/box';
import { findContactName } from '@/extraction/layout/chat';
import { findLineAbove } from '@/extraction/layout/neighbors';
import type { Box, ScreenDocument, TextLine } from '@/extraction/layout/screen-document';
import { formatTitle } from '@/extraction/layout/title';
import { FUNCTION_WORDS } from '@/extraction/lexicon/interface-words';
import { findTerms, tokenizeText } from '@/extraction/lexicon/lexicon';
import {
  NON_SENDER_WORDS,
  WORD_AFTER_SENDER,
  WORD_BEFORE_SENDER,
} from '@/extraction/lexicon/sender-words';
import { rankCandidates, type Features } from '@/extraction/ranking/rank-candidates';
import weights from '@/extraction/weights/sender.generated.json';

const MAX_LINE_COUNT = 80;
/** In image widths. */
const MAX_ANCHOR_GAP = 0.3;
const NAME = /[a-zà-ÿ][\wà-ÿ&'+.-]{1,20}(?: [\wà-ÿ&'+.-]{1,20}){0,3}?/;
const NAME_END = composePattern`$|[,!(]|\. | (?:is|has|was|will|should|arrives|to|on|for|with|by|via|-|${WORD_AFTER_SENDER})(?!\w)`;
const CUED_NAME = createGlobalPattern(
  composePattern`${WORD_BEFORE_SENDER}:? (${NAME})(?=${NAME_END})|\byour (${NAME}) ${WORD_AFTER_SENDER}`,
);
/** "Pizza Yard", "Pizza Yard <hi@example.com>" and "Pizza Yard: your table is ready". */
const LEADING_NAME = composePattern`^(${NAME})(?:$| <| ${WORD_AFTER_SENDER}$|: (?:\S+ ){3})`;
const RECIPIENT = /^to(?::| ?me\b)/i;

const priors = {
  isInHeader: 4,
  isFirstLine: 1.5,
  hasCue: 2,
  repeatCount: 1.2,
  distanceFromTop: -1.5,
  size: 1,
  wordShare: 2,
  nearnessToAnchor: 2,
  hasNoSender: 2.5,
};
const DECISION = { name: 'sender', fieldName: 'title', priors, weights };

interface Sender {
  name: string;
  line: TextLine;
  features: Features<keyof typeof priors>;
}

function canBeSender(name: string): boolean {
  const tokens = tokenizeText(name);
  const hasFunctionWord = name.split(' ').some((word) => FUNCTION_WORDS.has(word.toLowerCase()));
  if (name.length < 3 || hasFunctionWord || isControlText(tokens)) return false;
  return findTerms(NON_SENDER_WORDS, tokens).length === 0;
}

function listLeadingNames(document: ScreenDocument): Sender[] {
  const recipientLine = document.lines.find(({ text }) => RECIPIENT.test(text));
  const headerLine = recipientLine && findLineAbove(document, recipientLine);
  const contactName = findContactName(document);
  return document.lines.slice(0, MAX_LINE_COUNT).flatMap((line) => {
    const [, name] = LEADING_NAME.exec(line.text) ?? [];
    if (name === undefined || document.dates.some((date) => date.line === line)) return [];
    const features = {
      isInHeader: line === headerLine || name === contactName,
      isFirstLine: line.index === 0,
      hasCue: document.lines[line.index - 1]?.text.replace(WORD_BEFORE_SENDER, '').length <= 1,
    };
    return { name, line, features };
  });
}

function listCuedNames({ paragraphs }: ScreenDocument): Sender[] {
  return paragraphs.slice(0, MAX_LINE_COUNT).flatMap(({ text, lines: [line] }) =>
    findMatches(text, CUED_NAME).map((match) => ({
      name: match[1] ?? match[2],
      line,
      features: { hasCue: true },
    })),
  );
}

/**
 * Ranks the possible senders of a notice, an order or an offer, and returns their titles with
 * `plainTitle`, the best first. `createTitle` returns null to exclude a sender.
 */
export function rankSenderTitles(
  document: ScreenDocument,
  plainTitle: string,
  createTitle: (sender: Sender) => string | null,
  anchor?: Box,
): string[] {
  const documentText = document.text.toLowerCase();
  const senders = [...listLeadingNames(document), ...listCuedNames(document)];
  const candidates = senders.flatMap(({ line, ...sender }) => {
    const name = formatTitle(sender.name.replace(/&$/, ''));
    const value = canBeSender(name) ? createTitle({ ...sender, line, name }) : null;
    const features = {
      ...sender.features,
      repeatCount: Math.min(2, documentText.split(name.toLowerCase()).length - 2),
      distanceFromTop: Math.min(1, line.top - document.lines[0].top),
      size: Math.min(0.5, Math.log(line.relativeHeight)),
      wordShare: measureWordShare(name, tokenizeText(name)),
      nearnessToAnchor: anchor && Math.max(0, 1 - getVerticalGap(line, anchor) / MAX_ANCHOR_GAP),
    };
    return value === null ? [] : { value, features };
  });
  const plainCandidate = { value: plainTitle, features: { hasNoSender: true } };
  const ranking = rankCandidates(document, DECISION, [...candidates, plainCandidate]);
  return ranking.candidates.map(({ value }) => value);
}
