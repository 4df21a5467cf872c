import type { DateValue } from '@/domain/time/date-value';
import { hasLabel } from '@/extraction/entities/labels';
import { LAST_DAY_PRIORS, listLastDays } from '@/extraction/entities/last-days';
import { findTermContext } from '@/extraction/entities/term-context';
import type { ScreenDocument } from '@/extraction/layout/screen-document';
import { EXPIRY_WORDS } from '@/extraction/lexicon/code-words';
import type { Ranking } from '@/extraction/ranking/rank-candidates';
import { rankField, type FieldCandidate } from '@/extraction/ranking/review-hints';
import weights from '@/extraction/weights/code/expiry.generated.json';

const priors = {
  ...LAST_DAY_PRIORS,
  isOnlyUpcomingDate: 2.2,
  readingOrder: -0.5,
  hasExpiryLabel: 3,
  followsEndingWord: 3,
  followsStartingWord: -4,
  precedesOnly: 3,
  isNone: 2,
};
const DECISION = { name: 'code/expiry', fieldName: 'expiresAt', priors, weights };

export function rankExpiryDates(document: ScreenDocument): Ranking<FieldCandidate<DateValue>> {
  const candidates = listLastDays(document).map((day) => {
    const { before, next } = findTermContext(document, EXPIRY_WORDS, day.entity);
    const features = {
      ...day.features,
      hasExpiryLabel: hasLabel(day.entity, 'expiry', 'deadline', 'end'),
      followsEndingWord: before.at(-1) === 'ending',
      followsStartingWord: before.at(-1) === 'starting' && !day.features.endsRange,
      precedesOnly: next.includes('only'),
    };
    return { ...day, features };
  });
  return rankField(document, DECISION, candidates);
}
