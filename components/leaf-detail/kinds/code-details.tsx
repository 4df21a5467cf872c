import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { QrCode } from '@/components/leaf-detail/qr-code';
import { AppText } from '@/components/ui/app-text';
import { getKindTint, RADII, SPACING, type TextVariant } from '@/constants/theme';
import type { LeafFields } from '@/domain/leaves/leaf-fields';
import { CODE_TEXT_LABELS } from '@/domain/presentation/leaf-facts';
import { getQrPayload } from '@/domain/presentation/qr-payload';

const MAX_DISPLAY_LENGTH = 12;
const MAX_TITLE_VARIANT_LENGTH = 40;

function getCodeVariant({ length }: string): TextVariant {
  if (length <= MAX_DISPLAY_LENGTH) return 'display';
  return length <= MAX_TITLE_VARIANT_LENGTH ? 'title' : 'bodyStrong';
}

export function CodeDetails({ fields }: { fields: LeafFields<'code'> }): ReactNode {
  const { codeType, codeText, networkName } = fields;
  const payload = getQrPayload(fields);
  const label = CODE_TEXT_LABELS[codeType];
  return (
    <View style={styles.card}>
      <View accessible>
        <AppText variant="caption" color="textSecondary" align="center">
          {networkName === null ? label : `${label} for ${networkName}`}
        </AppText>
        <AppText selectable variant={getCodeVariant(codeText ?? '')} align="center">
          {codeText ?? 'None'}
        </AppText>
      </View>
      {payload !== null && <QrCode payload={payload} />}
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
