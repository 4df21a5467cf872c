import type { Screenshot } from '@/domain/images/screenshot';
import { usePreviewUpdateQuery } from '@/store/api/leaf-api';
import type { ReviewedDraft } from '@/workflows/updates/plan-import';
import type { UpdatePreview } from '@/workflows/updates/preview-update';

const NO_UPDATE: UpdatePreview = { update: null, matches: [], affectedLeaves: [] };

/** Keeps the previous result while the user types, so that the sheet does not jump. */
export function useUpdatePreview(draft: ReviewedDraft, screenshot: Screenshot): UpdatePreview {
  const { data = NO_UPDATE, isFetching, isError } = usePreviewUpdateQuery({ draft, screenshot });
  // The candidates of a previous result may lack the match of this draft.
  return isFetching || isError ? { ...data, candidateIds: undefined } : data;
}
