import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';

import { useLeafEditor } from '@/components/editor/use-leaf-editor';
import { useAction } from '@/components/feedback/use-action';
import { PrivacyNotice } from '@/components/import/privacy-notice';
import { ReviewFooter } from '@/components/import/review-footer';
import { ReviewView } from '@/components/import/review-view';
import { useReviewActions } from '@/components/import/use-review-actions';
import { Sheet } from '@/components/ui/sheet';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useLeafView } from '@/hooks/use-leaf-view';
import { useWorkflow } from '@/hooks/use-workflow';
import type { SavedLeaf } from '@/workflows/import/save-import';
import {
  findUnsavedDrafts,
  saveAdditionalLeaves,
  type StoredScreenshotQuery,
  type UnsavedDrafts,
} from '@/workflows/import/unsaved-drafts';
import type { ReviewedDraft } from '@/workflows/updates/plan-import';

interface UnsavedDraftsSheetProps extends StoredScreenshotQuery {
  onClose: () => void;
}

/** Offers the legs or dates of a leaf's screenshot that have no leaf. Without any, it stays closed. */
export function UnsavedDraftsSheet({ onClose, ...query }: UnsavedDraftsSheetProps): ReactNode {
  const navigation = useAppNavigation();
  const editor = useLeafEditor();
  const review = useReviewActions(editor, onClose);
  const findDrafts = useWorkflow(findUnsavedDrafts);
  const saveLeaves = useWorkflow(saveAdditionalLeaves);
  const [offer, setOffer] = useState<UnsavedDrafts | null>(null);
  const { view } = useLeafView(query.leafId);
  const isLocked = view === undefined || (view.summary.isSensitive && view.access !== 'granted');

  const [loadOffer] = useAction(async () => {
    const unsavedDrafts = await findDrafts(query);
    if (unsavedDrafts === null) return onClose();
    editor.loadDrafts(unsavedDrafts.drafts);
    setOffer(unsavedDrafts);
  });

  const shouldLoad = !isLocked && offer === null;
  const handleLoad = useEffectEvent(loadOffer);
  useEffect(() => {
    if (shouldLoad) handleLoad();
  }, [shouldLoad]);

  async function storeDrafts(drafts: ReviewedDraft[]): Promise<SavedLeaf[]> {
    const { leaves, isSourceDeleted } = await saveLeaves(query, drafts);
    if (isSourceDeleted) navigation.navigate('Leaf', { leafId: leaves[0].leafId });
    return leaves;
  }

  // The editor keeps its input while the leaf is locked.
  if (offer === null || isLocked) return null;
  const closeSheet = (): void => review.closeReview();
  return (
    <Sheet
      isOpen
      title="More in this screenshot"
      canDragToClose={!editor.hasChanges && !review.isSaving}
      footer={
        <ReviewFooter
          editor={editor}
          screenshot={offer.screenshot}
          isSaving={review.isSaving}
          discardLabel="Not now"
          onSave={() => review.saveDrafts(storeDrafts)}
          onDiscard={closeSheet}
        />
      }
      onClose={closeSheet}
    >
      <ReviewView editor={editor} screenshot={offer.screenshot} canChangeKind={false}>
        <PrivacyNotice
          privacy={review.privacy}
          screenshot={offer.screenshot}
          canOverride={!offer.drafts[0].isSensitive}
        />
      </ReviewView>
    </Sheet>
  );
}
