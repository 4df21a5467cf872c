import { findMatches } from '@/domain/pattern';
import { collectEntities, isOverlapping, type Entity } from '@/extraction/entities/entity';
import { describeEntity } from '@/extraction/entities/term-context';
import { computeWordingFeatures } from '@/extraction/entities/wording';
import { getVerticalGap } from '@/extraction/layout/box';
import { findContactName } from '@/extraction/layout/chat';
import { findLineBelow } from '@/extraction/layout/neighbors';
import type { Box, Paragraph, ScreenDocument } from '@/extraction/layout/screen-document';
import { FUNCTION_WORDS } from '@/extraction/lexicon/interface-words';
import { findTerms, tokenizeText } from '@/extraction/lexicon/lexicon';
import { SENDER_WORDS } from '@/extraction/lexicon/sender-words';
import type { TextSpan } from '@/extraction/parsers/dates/date-phrase';
import { getSpan } from '@/extraction/parsers/dates/date-token';
import { maskSpans } from '@/extraction/parsers/dates/token-mask';
import { rankCandidates } from '@/extraction/ranking/rank-candidates';
import weights from '@/extraction/weights/sender.generated.json';

const MAX_NAME_COUNT = 60;
const MAX_NAME_WORD_COUNT = 4;
/** In image widths. */
const MAX_ANCHOR_GAP = 0.3;
/** A name before a state, as in "Reno, NV", is a town. */
const NAME =
  /(?<![^\s([])\d?[a-zà-ÿ](?:[\wà-ÿ&'+-]|\.\w| (?=[a-zà-ÿ&]))+(?![^\s.,:!)\]]|, \w\w\b)/gi;
const RECIPIENT = /^to(?::| ?me\b)/i;

const priors = {
  hasCue: 6,
  isInHeader: 5,
  isMessagePrefix: 5,
  isAloneOnLine: 5.5,
  isInFirstRow: 1.5,
  isLowerCase: -2.5,
  repeatCount: 1.2,
  isLong: -4,
  isControl: -8,
  organizationRole: 1.5,
  localityRole: -3,
  interfaceRole: -2,
  detailRole: -2,
  distanceFromTop: -1.5,
  size: 1,
  wordShare: 2,
  nearnessToAnchor: 2,
  hasNoSender: 7,
};
const DECISION = { name: 'sender', fieldName: 'title', priors, weights };

function findNameSpans({ text, tokens }: Paragraph): TextSpan[] {
  const functionWords = tokens.filter(
    ({ word, endIndex }) => FUNCTION_WORDS.has(word) && !/[\d&]/.test(text.charAt(endIndex)),
  );
  const maskedText = maskSpans(text, [...functionWords, ...findTerms(SENDER_WORDS, tokens)]);
  return findMatches(maskedText, NAME).map(getSpan);
}

/** Returns each run of words that are neither function words nor the usual words of an order or a notice. */
export function findBusinessNames(document: ScreenDocument): Entity[] {
  return collectEntities(document, findNameSpans)
    .slice(0, MAX_NAME_COUNT)
    .filter(
      (name) => name.text.length > 2 && !document.dates.some((date) => isOverlapping(date, name)),
    );
}

/**
 * Ranks the possible senders of a notice, an order or an offer, and returns their titles with
 * `plainTitle`, the best first. `createTitle` returns null to exclude a sender. Its `isStated` is
 * true for a name in a message's header, or after a cue such as "from".
 */
export function rankSenderTitles(
  document: ScreenDocument,
  plainTitle: string,
  createTitle: (sender: Entity, isStated: boolean) => string | null,
  anchor?: Box,
): string[] {
  const contactName = findContactName(document);
  const candidates = findBusinessNames(document).flatMap((name) => {
    const { text, line } = name;
    const context = describeEntity(document, name, SENDER_WORDS);
    const isOverRecipient = RECIPIENT.test(findLineBelow(document, line)?.text ?? '');
    const hasCue =
      context['previous.cue'] || (context['previous.possessive'] && context['next.subject']);
    const isInHeader = text === contactName || (isOverRecipient && name.index === 0);
    const isMessagePrefix = line.text.startsWith(`${text}: `) && name.paragraph.lines.length > 1;
    const isStated = Boolean(hasCue || isInHeader || isMessagePrefix);
    const value = isStated || name.index === 0 ? createTitle(name, isStated) : null;
    if (value === null) return [];
    const features = {
      ...context,
      ...computeWordingFeatures(text, tokenizeText(text)),
      hasCue,
      isInHeader,
      isMessagePrefix,
      isLowerCase: document.hasCapitals && !/[A-Z]/.test(text) && !context.isAloneOnLine,
      isLong: text.split(' ').length > MAX_NAME_WORD_COUNT,
      repeatCount: Math.min(2, document.text.toLowerCase().split(text.toLowerCase()).length - 2),
      distanceFromTop: Math.min(1, line.top - document.lines[0].top),
      size: Math.min(0.5, Math.log(line.relativeHeight)),
      nearnessToAnchor: anchor && Math.max(0, 1 - getVerticalGap(line, anchor) / MAX_ANCHOR_GAP),
    };
    return { value, features };
  });
  const plainCandidate = { value: plainTitle, features: { hasNoSender: true } };
  const ranking = rankCandidates(document, DECISION, [...candidates, plainCandidate]);
  return ranking.candidates.map(({ value }) => value).slice(0, 2);
}
