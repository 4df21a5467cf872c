import { createWordSet, findMatches } from '@/domain/pattern';
import type { NoticeChange } from '@/domain/updates/notice';
import { findTerms } from '@/extraction/lexicon/lexicon';
import { DETAIL_LABELS } from '@/extraction/lexicon/notice-words';
import { readAddress } from '@/extraction/parsers/address-parser';
import { getSpan } from '@/extraction/parsers/dates/date-token';
import type { Sentence } from '@/extraction/statements/sentences';
import { findPreviousWord, readStances } from '@/extraction/statements/stated-values';

const DETAIL_VALUE =
  /(?<= )(?:[a-z]{0,2}\d{1,3}[a-z]?|[b-hj-z]|a(?=[.,]|$))\b(?![:/']|\.\d| (?:min|hour|hr|[ap]m\b))/gi;
const DETAIL_PREFIXES = createWordSet('to now is be in number change assignment use →');
const NAME =
  /^(?:the )?(?:St\. )?[A-Z\d][\wÀ-ž'&-]*(?: (?:(?:of|the|and|&|de|la|on) )?[A-Z\d][\wÀ-ž'&-]*){0,5}/;
const VENUE_PREFIXES = [
  /\bnew (?:venue|location|room|address|place)(?: is| will be)?:? /gi,
  /\b(?:venue|location|room|address|restaurant|place)(?: is now|\b.{0,40} is at) /gi,
  /\b(?:mov|chang|switch|relocat)\w+\b.{0,60}?\bto /gi,
  /\bnow (?:be |being )?(?:held |tak\w+ place |meeting )?(?:at|in) /gi,
  /\b(?:at|to|do|booked|try|about|it's|doing) (?=[^,.]{2,40} instead\b)/gi,
];

/** Finds the new gate, seat and terminal. `maskedText` is that of `sentence` without its dates and numbers. */
export function findDetailChanges(sentence: Sentence, maskedText: string): NoticeChange[] {
  const labels = sentence.clauses.flatMap(({ tokens }) => findTerms(DETAIL_LABELS, tokens));
  const values = findMatches(maskedText, DETAIL_VALUE).flatMap((match) => {
    const label = labels.filter(({ index }) => index < match.index).at(-1);
    return label ? { ...getSpan(match), value: match[0].toUpperCase(), label } : [];
  });
  return readStances(sentence.clauses, values)
    .filter(({ stance, role }) => (stance ?? 'current') === 'current' && role !== 'arrival')
    .filter(
      (span) =>
        span.index - span.label.endIndex <= ': '.length ||
        DETAIL_PREFIXES.has(findPreviousWord(span.clause, span)),
    )
    .map(({ label, value }) => ({ type: 'text', fieldName: label.categories[0], value }));
}

/** Finds a new venue and its address. Beside a new date that no other word announces, "at" is enough. */
export function findVenueChanges(maskedText: string, isNewPlan: boolean): NoticeChange[] {
  const suffixTexts = (isNewPlan ? [/\bat /gi] : VENUE_PREFIXES)
    .flatMap((prefix) => findMatches(maskedText, prefix))
    .map((match) => maskedText.slice(getSpan(match).endIndex));
  for (const rest of suffixTexts) {
    const name = NAME.exec(rest)?.[0];
    if (name === undefined || !/[A-Z][a-zA-Z]/.test(name)) continue;
    const address = readAddress(rest.slice(name.length).replace(/^\W+(?:at )?|\.$/g, ''), []);
    const venue: NoticeChange = { type: 'text', fieldName: 'venue', value: name };
    return address ? [venue, { type: 'text', fieldName: 'address', value: address }] : [venue];
  }
  return [];
}
