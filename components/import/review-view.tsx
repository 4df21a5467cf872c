import { PenIcon } from '@solar-icons/react-native/linear/pen';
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
import { TextButton } from '@/components/ui/text-button';
import { UpdateChoice } from '@/components/updates/update-choice';
import { useUpdatePreview } from '@/components/updates/use-update-preview';
import { SPACING } from '@/constants/theme';
import type { Screenshot } from '@/domain/images/screenshot';
import { isCancelledDraft } from '@/domain/leaves/leaf-creation';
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
}

function EntryDetails({ editor, screenshot, index }: EntryDetailsProps): ReactNode {
  const draft = getReviewedDraft(editor.entries[index]);
  const schedule = describeDraftSchedule(draft, useCurrentTime());
  // An update has the schedule of the leaf that it changes, not that of its own draft.
  const isNewLeaf = useUpdatePreview(draft, screenshot).update === null;
  const isPast = schedule.state === 'archived';
  const isOnlyEntry = editor.entries.length === 1;
  // The fields of a notice such as a delay are a partial plan, and `UpdateChoice` shows its effect.
  const isNotice = !isNewLeaf && draft.notice !== undefined;
  const isExpanded =
    (isOnlyEntry && !isNotice) || (editor.isEntryExpanded && index === editor.selectedIndex);
  return (
    <>
      <UpdateChoice
        draft={draft}
        screenshot={screenshot}
        onChange={(targetLeafId) => editor.setTargetLeaf(index, targetLeafId)}
      />
      {isOnlyEntry && !isExpanded && (
        <TextButton
          label="Correct the details"
          icon={PenIcon}
          onPress={() => editor.expandEntry(index)}
        />
      )}
      {isExpanded && (
        <View style={styles.details}>
          {isNewLeaf && isPast && <PastDraftNotice editor={editor} screenshots={[screenshot]} />}
          <EditorForm
            editor={editor}
            screenshots={[screenshot]}
            isCompact
            canConfirmFields={!isOnlyEntry}
          />
          {isNewLeaf && !isPast && !isCancelledDraft(draft) && <ScheduleNote schedule={schedule} />}
        </View>
      )}
    </>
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
  const draft = getReviewedDraft(editor.selectedEntry);
  const { update } = useUpdatePreview(draft, screenshot);
  // The leaf that a notice updates keeps its kind, whatever the notice was read as.
  const isKindFixed = update !== null && draft.notice !== undefined && !editor.isEntryExpanded;
  const renderDetails = (index: number): ReactNode => (
    <EntryDetails {...reviewProps} index={index} />
  );
  return (
    <>
      <ImportIllustration shouldLoop={false}>
        <ScreenshotPreview screenshots={[screenshot]} />
      </ImportIllustration>
      {canChangeKind && !isKindFixed && (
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
        renderDetails(0)
      )}
    </>
  );
}

const styles = StyleSheet.create({
  details: { gap: SPACING.gap },
});
