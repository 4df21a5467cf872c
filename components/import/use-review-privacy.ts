import { useState } from 'react';

import type { LeafEditor } from '@/components/editor/use-leaf-editor';
import { useContentProtection } from '@/components/leaf-detail/use-content-protection';
import { isReviewSensitive, type PrivacyOverride } from '@/domain/editing/review-privacy';
import type { Screenshot } from '@/domain/images/screenshot';
import { getReadingOrderText } from '@/extraction/extract-drafts';
import { getEditedContent, isEntryChanged } from '@/workflows/editing/editor-entry';

export interface ReviewPrivacy {
  /** Applies to every draft, because they share one image. */
  isSensitive: boolean;
  isOverridden: boolean;
  markNotSensitive(screenshot: Screenshot): void;
  clearOverride(): void;
}

/** Holds the choice "Not private", and keeps a sensitive review out of the app switcher. */
export function useReviewPrivacy({ entries, otherKindEntries }: LeafEditor): ReviewPrivacy {
  const [override, setOverride] = useState<PrivacyOverride | null>(null);
  // An unchanged entry of another kind is not saved, so its secrets do not count.
  const edits = [...entries, ...otherKindEntries.filter(isEntryChanged)].map((entry) => ({
    original: entry.original,
    edited: getEditedContent(entry),
  }));
  const isSensitive = isReviewSensitive(edits, override);
  useContentProtection(isSensitive);

  function markNotSensitive(screenshot: Screenshot): void {
    setOverride({
      contents: edits.map(({ edited }) => edited),
      recognizedText: getReadingOrderText(screenshot),
    });
  }

  return {
    isSensitive,
    isOverridden: override !== null,
    markNotSensitive,
    clearOverride: () => setOverride(null),
  };
}
