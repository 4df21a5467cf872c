import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { KindBadge } from '@/components/ui/kind-badge';
import { getKindTint, RADII, SPACING } from '@/constants/theme';
import type { LeafKind } from '@/domain/leaves/leaf-fields';

interface CollectionSummaryProps {
  kind: LeafKind;
  figures: { label: string; value: string | number }[];
  footnote?: string;
}

export function CollectionSummary({ kind, figures, footnote }: CollectionSummaryProps): ReactNode {
  return (
    <View style={styles.summary}>
      <View style={[styles.card, { backgroundColor: getKindTint(kind) }]}>
        <KindBadge kind={kind} size={48} />
        <View style={styles.figures}>
          {figures.map(({ label, value }) => (
            <View
              key={label}
              accessible
              accessibilityLabel={`${label}, ${value}`}
              style={styles.figure}
            >
              <AppText variant="caption" tone="neutral">
                {label}
              </AppText>
              <AppText variant="title">{value}</AppText>
            </View>
          ))}
        </View>
      </View>
      {Boolean(footnote) && (
        <AppText variant="caption" color="textSecondary">
          {footnote}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.sm, paddingTop: SPACING.sm },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADII.lg,
  },
  figures: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.md,
    rowGap: SPACING.sm,
  },
  figure: { flexGrow: 1, maxWidth: '100%' },
});
