import { EyeClosedIcon } from '@solar-icons/react-native/bold/eye-closed';
import { RefreshCircleIcon } from '@solar-icons/react-native/bold/refresh-circle';
import type { ReactNode } from 'react';

import { EditorForm } from '@/components/editor/editor-form';
import { KindPicker } from '@/components/editor/kind-picker';
import { ScheduleNote } from '@/components/editor/schedule-note';
import type { LeafEditor } from '@/components/editor/use-leaf-editor';
import { ImportIllustration } from '@/components/import/import-illustration';
import { LegList } from '@/components/import/leg-list';
import { PastDraftNotice } from '@/components/import/past-draft-notice';
import { getReviewedDraft } from '@/components/import/reviewed-drafts';
import { ScreenshotPreview } from '@/components/import/screenshot-preview';
import { NoticeBanner } from '@/components/ui/notice-banner';
import type { Screenshot } from '@/domain/images/screenshot';
import { describeDraftSchedule } from '@/domain/presentation/schedule-text';
import { joinTextParts } from '@/domain/presentation/text-format';
import { extractDraftsAsKind } from '@/extraction/extract-drafts';
import { useCurrentTime } from '@/hooks/use-current-time';
import { usePreviewUpdateQuery } from '@/store/api/import-api';
import type { ReviewedDraft, SavedLeaf } from '@/workflows/import/save-import';

interface ReviewViewProps {
  editor: LeafEditor;
  screenshot: Screenshot;
}

function useTripUpdate(
  draft: ReviewedDraft,
  { imagePath, thumbnailPath, capturedAt }: Screenshot,
): SavedLeaf | null {
  const isTrip = draft.kind === 'trip';
  const screenshot = { imagePath, thumbnailPath, capturedAt };
  const { data = null } = usePreviewUpdateQuery({ draft, screenshot }, { skip: !isTrip });
  return isTrip ? data : null;
}

export function ReviewView({ editor, screenshot }: ReviewViewProps): ReactNode {
  const draft = getReviewedDraft(editor.selectedEntry);
  const schedule = describeDraftSchedule(draft, useCurrentTime());
  const update = useTripUpdate(draft, screenshot);
  const isPast = schedule.state === 'archived';
  const hasSeveralLegs = editor.entries.length > 1;
  return (
    <>
      <ImportIllustration shouldLoop={false}>
        <ScreenshotPreview screenshot={screenshot} />
      </ImportIllustration>
      <KindPicker
        value={draft.kind}
        onChange={(kind) => editor.selectKind(kind, () => extractDraftsAsKind(screenshot, kind))}
      />
      {hasSeveralLegs && <LegList editor={editor} />}
      {update && (
        <NoticeBanner
          tone="pending"
          icon={RefreshCircleIcon}
          title={`Updates ${update.title}`}
          message={
            joinTextParts(update.changeTexts) || 'This screenshot joins the leaf you already have.'
          }
        />
      )}
      {isPast && <PastDraftNotice editor={editor} />}
      {draft.isSensitive && (
        <NoticeBanner
          icon={EyeClosedIcon}
          title="This leaf will be private"
          message="Its picture and text stay out of lists, search and alerts."
        />
      )}
      <EditorForm editor={editor} isCompact canConfirmFields={hasSeveralLegs} />
      {update === null && !isPast && <ScheduleNote schedule={schedule} />}
    </>
  );
}
