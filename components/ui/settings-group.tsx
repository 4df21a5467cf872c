import { Children, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { SectionHeading } from '@/components/ui/section-heading';
import { RADII, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';

interface SettingsGroupProps extends PropsWithChildren {
  title?: string;
  footnote?: string;
}

export function SettingsGroup({ title, footnote, children }: SettingsGroupProps): ReactNode {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) return null;

  return (
    <View style={styles.group}>
      {title !== undefined && <SectionHeading title={title} />}
      <View style={styles.card}>
        {rows.map((row, index) => (
          <View key={row.key}>
            {index > 0 && <View style={styles.divider} />}
            {row}
          </View>
        ))}
      </View>
      {footnote !== undefined && (
        <AppText variant="caption" color="textSecondary">
          {footnote}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  group: { gap: SPACING.sm },
  card: {
    borderRadius: RADII.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  divider: {
    height: StyleSheet.hairlineWidth,
    marginHorizontal: SPACING.gap,
    backgroundColor: colors.border,
  },
}));
