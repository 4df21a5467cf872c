import { skipToken } from '@reduxjs/toolkit/query/react';
import { EyeClosedIcon } from '@solar-icons/react-native/bold/eye-closed';
import { GalleryIcon } from '@solar-icons/react-native/bold/gallery';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useAction } from '@/components/feedback/use-action';
import { useContentProtection } from '@/components/leaf-detail/use-content-protection';
import { SelectionGrid } from '@/components/selection/selection-grid';
import { SelectionHeading } from '@/components/selection/selection-heading';
import { SelectionTile } from '@/components/selection/selection-tile';
import { useSelection, type Selection } from '@/components/selection/use-selection';
import { useConfirmation } from '@/components/ui/confirmation-provider';
import { PrimaryButton } from '@/components/ui/primary-button';
import { ScreenFooter } from '@/components/ui/screen-footer';
import { TextButton } from '@/components/ui/text-button';
import { showToast } from '@/components/ui/toast';
import { formatByteCount, formatCount } from '@/domain/presentation/text-format';
import { formatDateValue } from '@/domain/time/date-format';
import { createDateValue } from '@/domain/time/date-value';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useLocale } from '@/hooks/use-locale';
import { useRequestImport } from '@/hooks/use-request-import';
import { useServices } from '@/hooks/use-services';
import { useTheme } from '@/hooks/use-theme';
import { useTimeSelector } from '@/hooks/use-time-selector';
import { useWorkflow } from '@/hooks/use-workflow';
import type { PhotoAsset } from '@/services/screenshot-query';
import { useCanPreviewAssetQuery, useCountSensitiveLeavesQuery } from '@/store/api/bulk-import-api';
import {
  dismissAssets,
  estimateImportBytes,
  RECENT_IMPORT_COUNT,
  undoAssetDismissal,
} from '@/workflows/import/new-screenshots';
import { getAssetIds } from '@/workflows/import/photo-sources';

const TILE_ASPECT_RATIO = 0.66;

function AssetTile({ asset, selection }: { asset: PhotoAsset; selection: Selection }): ReactNode {
  const { photoLibrary } = useServices();
  const { colors } = useTheme();
  const { data: sensitiveLeafCount } = useCountSensitiveLeavesQuery();
  const { currentData: canPreview } = useCanPreviewAssetQuery(
    sensitiveLeafCount === undefined ? skipToken : { ...asset, sensitiveLeafCount },
  );
  const isHidden = canPreview === false;
  const PlaceholderIcon = isHidden ? EyeClosedIcon : GalleryIcon;
  const dateText = useTimeSelector((time) =>
    formatDateValue(createDateValue(asset.capturedAt, time.timeZone), time),
  );
  return (
    <SelectionTile
      accessibilityLabel={`${isHidden ? 'Private screenshot' : 'Screenshot'}, ${dateText}`}
      aspectRatio={TILE_ASPECT_RATIO}
      isSelected={selection.selectedIds.has(asset.id)}
      onPress={() => selection.toggleId(asset.id)}
    >
      {!canPreview && <PlaceholderIcon size={28} color={colors.textSecondary} />}
      {canPreview && (
        <Image
          source={{ uri: photoLibrary.getPreviewUri(asset.id) }}
          recyclingKey={asset.id}
          cachePolicy="memory"
          contentPosition="top"
          style={StyleSheet.absoluteFill}
        />
      )}
    </SelectionTile>
  );
}

/** Returns a function that states the space for a large import, and resolves to the user's answer. */
function useSpaceConfirmation(): (assets: PhotoAsset[]) => Promise<boolean> {
  const { fileStore } = useServices();
  const locale = useLocale();
  const requestConfirmation = useConfirmation();
  const estimateBytes = useWorkflow(estimateImportBytes);
  return async (assets) => {
    if (assets.length <= RECENT_IMPORT_COUNT) return true;
    const requiredBytes = await estimateBytes(assets);
    const availableBytes = await fileStore.getAvailableBytes();
    const shortage = requiredBytes > availableBytes ? ', so only the newest will fit' : '';
    return requestConfirmation({
      title: `This needs about ${formatByteCount(requiredBytes, locale)}`,
      message: `Nableaf keeps its own copy of each screenshot. This device has ${formatByteCount(availableBytes, locale)} free${shortage}.`,
      confirmLabel: `Catch ${assets.length}`,
    });
  };
}

export function NewScreenshotGrid({ assets }: { assets: PhotoAsset[] }): ReactNode {
  const navigation = useAppNavigation();
  const requestImport = useRequestImport();
  const confirmSpace = useSpaceConfirmation();
  const runDismissal = useWorkflow(dismissAssets);
  // These images have not been read, so any of them can hold a secret.
  useContentProtection(true);
  const selection = useSelection();
  const selectedAssets = assets.filter(({ id }) => selection.selectedIds.has(id));
  const hasSelection = selectedAssets.length > 0;

  const [startImport, isStarting] = useAction(async () => {
    const importedAssets = hasSelection ? selectedAssets : assets;
    if (!(await confirmSpace(importedAssets))) return;
    navigation.goBack();
    requestImport({ type: 'assets', assets: importedAssets });
  });
  const [startUndo] = useAction(useWorkflow(undoAssetDismissal));
  const [startDismissal] = useAction(async () => {
    const assetIds = getAssetIds(selectedAssets);
    await runDismissal(assetIds);
    selection.selectIds([]);
    const action = { label: 'Undo', onPress: () => startUndo(assetIds) };
    showToast({ message: `${formatCount(assetIds.length, 'screenshot')} skipped`, action });
  });

  return (
    <>
      <SelectionGrid
        items={assets}
        renderItem={(asset) => <AssetTile asset={asset} selection={selection} />}
      />
      <ScreenFooter>
        <SelectionHeading
          selection={selection}
          selectedCount={selectedAssets.length}
          totalCount={assets.length}
          selectableIds={getAssetIds(assets)}
        />
        <PrimaryButton
          label={hasSelection ? `Catch ${selectedAssets.length}` : 'Catch all'}
          isLoading={isStarting}
          onPress={startImport}
        />
        {hasSelection && (
          <TextButton
            label={`Skip ${selectedAssets.length}`}
            color="textSecondary"
            onPress={startDismissal}
          />
        )}
      </ScreenFooter>
    </>
  );
}
