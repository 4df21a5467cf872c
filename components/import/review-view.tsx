import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { EditorForm } from '@/components/editor/editor-form';
import { KindPicker } from '@/components/editor/kind-picker';
import { ScheduleNote } from '@/components/editor/schedule-note';
import type { LeafEditor } from '@/components/editor/use-leaf-editor';
import { DraftChecklist } from '@/components/import/draft-checklist';
import { ImportIllustration } from '@/components/import/import-illustration';
import { PastDraftNotice } from '@/components/import/past-draft-notice';
import { getReviewedDraft } from '@/components/import/reviewed-drafts';
import { ScreenshotPreview } from '@/components/import/screenshot-preview';
import { SPACING } from '@/constants/theme';
import type { Screenshot } from '@/domain/images/screenshot';
import { describeDraftSchedule } from '@/domain/presentation/schedule-text';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useWorkflow } from '@/hooks/use-workflow';
import { readDrafts } from '@/workflows/import/read-drafts';

interface ReviewProps {
  editor: LeafEditor;
  screenshot: Screenshot;
}

interface EntryDetailsProps extends ReviewProps {
  index: number;
  isExpanded: boolean;
}

function EntryDetails({ editor, screenshot, index, isExpanded }: EntryDetailsProps): ReactNode {
  const draft = getReviewedDraft(editor.entries[index]);
  const schedule = describeDraftSchedule(draft, useCurrentTime());
  const isPast = schedule.state === 'archived';
  return (
    isExpanded && (
      <View style={styles.details}>
        {isPast && <PastDraftNotice editor={editor} screenshots={[screenshot]} />}
        <EditorForm
          editor={editor}
          screenshots={[screenshot]}
          isCompact
          canConfirmFields={editor.entries.length > 1}
        />
        {!isPast && <ScheduleNote schedule={schedule} />}
      </View>
    )
  );
}

/** `children` are notices about the whole screenshot. */
export function ReviewView({
  canChangeKind = true,
  children,
  ...reviewProps
}: PropsWithChildren<ReviewProps & { canChangeKind?: boolean }>): ReactNode {
  const { editor, screenshot } = reviewProps;
  const extractDrafts = useWorkflow(readDrafts);
  const renderDetails = (index: number, isExpanded: boolean): ReactNode => (
    <EntryDetails {...reviewProps} index={index} isExpanded={isExpanded} />
  );
  return (
    <>
      <ImportIllustration shouldLoop={false}>
        <ScreenshotPreview screenshots={[screenshot]} />
      </ImportIllustration>
      {canChangeKind && (
        <KindPicker
          value={editor.selectedEntry.original.kind}
          screenshot={screenshot}
          onChange={(kind) => editor.selectKind(kind, () => extractDrafts(screenshot, kind))}
        />
      )}
      {children}
      {editor.entries.length > 1 ? (
        <DraftChecklist editor={editor} renderDetails={renderDetails} />
      ) : (
        renderDetails(0, true)
      )}
    </>
  );
}

const styles = StyleSheet.create({
  details: { gap: SPACING.gap },
});
