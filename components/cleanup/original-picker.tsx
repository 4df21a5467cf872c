import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CleanupPage } from '@/components/cleanup/cleanup-page';
import { OriginalTile } from '@/components/cleanup/original-tile';
import { formatDeletionResult, formatExclusions } from '@/components/cleanup/photo-cleanup-text';
import { useAction } from '@/components/feedback/use-action';
import { AppText } from '@/components/ui/app-text';
import { NoticeBanner } from '@/components/ui/notice-banner';
import { PrimaryButton } from '@/components/ui/primary-button';
import { ScreenFooter } from '@/components/ui/screen-footer';
import { SectionHeading } from '@/components/ui/section-heading';
import { showToast } from '@/components/ui/toast';
import { SPACING } from '@/constants/theme';
import { formatByteCount } from '@/domain/presentation/text-format';
import { useLocale } from '@/hooks/use-locale';
import { useWorkflow } from '@/hooks/use-workflow';
import { deleteOriginals, type OriginalBatch } from '@/workflows/cleanup/photo-cleanup';

interface OriginalPickerProps {
  batch: OriginalBatch;
  nextBatchButton: ReactNode;
  onLibraryChange: () => Promise<unknown>;
}

export function OriginalPicker({
  batch,
  nextBatchButton,
  onLibraryChange,
}: OriginalPickerProps): ReactNode {
  const { originals, unverifiedCount } = batch;
  const locale = useLocale();
  const runDeletion = useWorkflow(deleteOriginals);
  const [excludedIds, setExcludedIds] = useState<string[]>([]);
  const selection = originals.filter(({ assetId }) => !excludedIds.includes(assetId));
  const byteCount = selection.reduce((total, original) => total + original.byteCount, 0);
  const isAllSelected = selection.length === originals.length;

  const [startDeletion, isDeleting] = useAction(async () => {
    const { deletedCount, isRefused } = await runDeletion(selection.map(({ assetId }) => assetId));
    if (isRefused) return showToast({ type: 'info', message: 'Nothing was deleted' });
    showToast({ message: formatDeletionResult(deletedCount, selection.length) });
    await onLibraryChange();
  });

  function toggleOriginal(assetId: string): void {
    setExcludedIds((ids) =>
      ids.includes(assetId) ? ids.filter((id) => id !== assetId) : [...ids, assetId],
    );
  }

  const footer = (
    <ScreenFooter figure={{ label: 'Frees up', value: formatByteCount(byteCount, locale) }}>
      <PrimaryButton
        label="Delete originals"
        isDestructive
        isDisabled={selection.length === 0}
        isLoading={isDeleting}
        onPress={startDeletion}
      />
    </ScreenFooter>
  );
  return (
    <CleanupPage footer={footer}>
      <NoticeBanner
        tone="due"
        title="The leaf becomes the only copy"
        message="Nableaf holds an exact copy of each of these."
      />
      <View>
        <SectionHeading
          title={`${selection.length} of ${originals.length} selected`}
          action={{
            label: isAllSelected ? 'Select none' : 'Select all',
            onPress: () =>
              setExcludedIds(isAllSelected ? originals.map(({ assetId }) => assetId) : []),
          }}
        />
        <View style={styles.grid}>
          {originals.map((original) => (
            <OriginalTile
              key={original.assetId}
              original={original}
              isSelected={selection.includes(original)}
              onPress={() => toggleOriginal(original.assetId)}
            />
          ))}
        </View>
      </View>
      {nextBatchButton}
      <AppText variant="caption" color="textSecondary">
        {formatExclusions(unverifiedCount)}
      </AppText>
    </CleanupPage>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -SPACING.xs },
});
