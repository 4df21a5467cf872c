import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { QrCode } from '@/components/leaf-detail/qr-code';
import { AppText } from '@/components/ui/app-text';
import { TextButton } from '@/components/ui/text-button';
import { getKindTint, RADII, SPACING, type TextVariant } from '@/constants/theme';
import { isBinaryCode } from '@/domain/leaves/binary-code';
import type { LeafOfKind } from '@/domain/leaves/leaf';
import type { LeafFields } from '@/domain/leaves/leaf-fields';
import { CODE_TEXT_LABELS } from '@/domain/presentation/leaf-facts';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useLeafView } from '@/hooks/use-leaf-view';
import { getQrPayload } from '@/workflows/leaf-actions/qr-payload';

const MAX_DISPLAY_LENGTH = 12;
const MAX_TITLE_VARIANT_LENGTH = 40;

function getCodeVariant({ length }: string): TextVariant {
  if (length <= MAX_DISPLAY_LENGTH) return 'display';
  return length <= MAX_TITLE_VARIANT_LENGTH ? 'title' : 'bodyStrong';
}

function CodeText({ fields }: { fields: LeafFields<'code'> }): ReactNode {
  const { codeType, codeText, networkName } = fields;
  if (isBinaryCode(fields))
    return <AppText align="center">Scan this code from its screenshot.</AppText>;
  const label = CODE_TEXT_LABELS[codeType];
  return (
    <View accessible>
      <AppText variant="caption" color="textSecondary" align="center">
        {networkName === null ? label : `${label} for ${networkName}`}
      </AppText>
      <AppText selectable variant={getCodeVariant(codeText ?? '')} align="center">
        {codeText ?? 'None'}
      </AppText>
    </View>
  );
}

export function CodeDetails({ leaf }: { leaf: LeafOfKind<'code'> }): ReactNode {
  const navigation = useAppNavigation();
  const { view } = useLeafView(leaf.id);
  if (view?.access !== 'granted') return null;
  const { fields } = leaf;
  // A scanner that expects Aztec or PDF417 can reject the same payload as a QR code.
  const canRedraw =
    fields.codeType === 'wifi' || !view.screenshots.some(({ hasNonQrBarcode }) => hasNonQrBarcode);
  const payload = canRedraw ? getQrPayload(fields, view.screenshots) : null;
  const barcodeIndex = view.screenshots
    .map(({ barcodes }) => barcodes.length > 0)
    .lastIndexOf(true);
  const hasOriginalCode = barcodeIndex !== -1 || fields.codeType === 'qr';
  const screenshotIndex = Math.max(barcodeIndex, 0);
  return (
    <View style={styles.card}>
      <CodeText fields={fields} />
      {payload !== null && <QrCode payload={payload} />}
      {hasOriginalCode && (
        <TextButton
          label="Show the original code"
          onPress={() => navigation.navigate('Image', { leafId: leaf.id, screenshotIndex })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: SPACING.gap,
    padding: SPACING.md,
    borderRadius: RADII.lg,
    backgroundColor: getKindTint('code'),
  },
});
