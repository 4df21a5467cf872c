import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ErrorSummary } from '@/components/editor/error-summary';
import type { LeafEditor } from '@/components/editor/use-leaf-editor';
import { getReviewedDraft, listReviewedDrafts } from '@/components/import/reviewed-drafts';
import { PrimaryButton } from '@/components/ui/primary-button';
import { TextButton } from '@/components/ui/text-button';
import { useUpdatePreview } from '@/components/updates/use-update-preview';
import { SPACING } from '@/constants/theme';
import type { Screenshot } from '@/domain/images/screenshot';
import { describeDraftSchedule } from '@/domain/presentation/schedule-text';
import { useCurrentTime } from '@/hooks/use-current-time';

interface ReviewFooterProps {
  editor: LeafEditor;
  screenshot: Screenshot;
  isSaving: boolean;
  discardLabel?: string;
  /** Receives the `candidateIds` of the first included draft. */
  onSave: (candidateIds?: string[]) => void;
  onDiscard: () => void;
}

export function ReviewFooter({
  editor,
  screenshot,
  isSaving,
  discardLabel = 'Discard',
  onSave,
  onDiscard,
}: ReviewFooterProps): ReactNode {
  const time = useCurrentTime();
  const drafts = listReviewedDrafts(editor);
  const includedEntry = editor.entries.find(({ isIncluded }) => isIncluded);
  const saveLabel = drafts.length > 1 ? `Save ${drafts.length} leaves` : 'Save leaf';
  const isPast =
    drafts.length > 0 &&
    drafts.every((draft) => describeDraftSchedule(draft, time).state === 'archived');
  const { update, candidateIds } = useUpdatePreview(
    getReviewedDraft(includedEntry ?? editor.selectedEntry),
    screenshot,
  );
  const creationLabel = isPast ? 'Save anyway' : saveLabel;
  return (
    <>
      <ErrorSummary editor={editor} />
      <View style={styles.footer}>
        <TextButton
          label={discardLabel}
          color="textSecondary"
          onPress={onDiscard}
          style={styles.discardButton}
        />
        <PrimaryButton
          label={drafts.length === 1 && update !== null ? 'Update leaf' : creationLabel}
          isDisabled={drafts.length === 0}
          isLoading={isSaving}
          onPress={() => onSave(candidateIds)}
          style={styles.saveButton}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', flexWrap: 'wrap-reverse', columnGap: SPACING.md },
  discardButton: { flexGrow: 1 },
  saveButton: { flexGrow: 2 },
});
