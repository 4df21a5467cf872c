import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ErrorSummary } from '@/components/editor/error-summary';
import type { LeafEditor } from '@/components/editor/use-leaf-editor';
import { listReviewedDrafts } from '@/components/import/reviewed-drafts';
import { PrimaryButton } from '@/components/ui/primary-button';
import { TextButton } from '@/components/ui/text-button';
import { SPACING } from '@/constants/theme';
import { describeDraftSchedule } from '@/domain/presentation/schedule-text';
import { useCurrentTime } from '@/hooks/use-current-time';

interface ReviewFooterProps {
  editor: LeafEditor;
  isSaving: boolean;
  discardLabel?: string;
  onSave: () => void;
  onDiscard: () => void;
}

export function ReviewFooter({
  editor,
  isSaving,
  discardLabel = 'Discard',
  onSave,
  onDiscard,
}: ReviewFooterProps): ReactNode {
  const time = useCurrentTime();
  const drafts = listReviewedDrafts(editor);
  const saveLabel = drafts.length > 1 ? `Save ${drafts.length} leaves` : 'Save leaf';
  const isPast =
    drafts.length > 0 &&
    drafts.every((draft) => describeDraftSchedule(draft, time).state === 'archived');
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
          label={isPast ? 'Save anyway' : saveLabel}
          isDisabled={drafts.length === 0}
          isLoading={isSaving}
          onPress={onSave}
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
