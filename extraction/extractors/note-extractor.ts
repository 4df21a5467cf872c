import { createFields } from '@/domain/leaves/leaf-fields';
import { hasLabel } from '@/extraction/entities/labels';
import type { ExtractedDraft, Extractor } from '@/extraction/extractor';
import { rankDeadlines } from '@/extraction/extractors/note/deadline';
import { listNoteTitles } from '@/extraction/extractors/note/note-title';
import type { ScreenDocument } from '@/extraction/layout/screen-document';
import type { Features } from '@/extraction/ranking/rank-candidates';
import { createReviewHints } from '@/extraction/ranking/review-hints';

/** A deadline with this log probability of being none has a strength of 1. */
const TYPICAL_LOG_PROBABILITY = -4;
const MAX_STRENGTH = 2;

/** Keeps the cells of a row on one line, so that values stay in the order of their labels. */
function formatText({ paragraphs }: ScreenDocument): string {
  const parts = paragraphs.map(({ text, lines }, index) => {
    const isSameRow = lines[0].rowIndex === paragraphs[index - 1]?.lines[0].rowIndex;
    return (isSameRow ? ' · ' : '\n') + text;
  });
  return parts.join('').trimStart();
}

/** An invitation also has a deadline. Its event is later, and is named first or has a time. */
function computeKindFeatures(document: ScreenDocument): Features {
  const { best, candidates } = rankDeadlines({ ...document, onDecision: undefined });
  const deadline = best?.value;
  const none = candidates.find(({ value }) => value === null);
  if (!deadline || !none) return {};
  const hasLaterDate = document.dates.some(
    (other, index) =>
      (other.date ?? '') > deadline.date &&
      (index === 0 || other.time !== null) &&
      !hasLabel(other, 'deadline', 'end', 'onSale'),
  );
  if (hasLaterDate) return { hasDateAfterDeadline: true };
  const strength = Math.min(MAX_STRENGTH, Math.log(none.probability) / TYPICAL_LOG_PROBABILITY);
  return {
    hasDeadline: Math.min(1, strength),
    hasTaskDeadline: !best.features.hasExpiryLabel && strength,
  };
}

function extractNote(document: ScreenDocument): ExtractedDraft[] {
  const titles = listNoteTitles(document);
  const ranking = rankDeadlines(document);
  const deadline = ranking.best?.value;
  // Any date that is still ahead is offered, however unlikely it is.
  const suggestions = ranking.candidates.flatMap(({ value, features }) =>
    value === null || value === deadline || features.isPast || features.isTimeAlone ? [] : value,
  );
  const fields = createFields('note', { text: formatText(document), deadline });
  const hints = createReviewHints({ title: titles, deadline: { ...ranking, suggestions } });
  return [{ kind: 'note', title: titles[0], fields, ...hints }];
}

function extractCustom(document: ScreenDocument): ExtractedDraft[] {
  const titles = listNoteTitles(document);
  const fields = createFields('custom', { text: formatText(document) });
  return [{ kind: 'custom', title: titles[0], fields, ...createReviewHints({ title: titles }) }];
}

export const noteExtractor: Extractor = { computeKindFeatures, extractDrafts: extractNote };

/** Only the user chooses this kind. */
export const customExtractor: Extractor = { extractDrafts: extractCustom };
