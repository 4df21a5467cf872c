import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import type { ButtonAction } from '@/components/ui/button-props';
import { TextButton } from '@/components/ui/text-button';
import { RADII, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';

interface CheckCardProps extends PropsWithChildren {
  title?: string;
  caption: string;
  confirmAction: ButtonAction;
  otherAction: ButtonAction;
}

/** A question about a leaf, with two answers. */
export function CheckCard({
  title,
  caption,
  confirmAction,
  otherAction,
  children,
}: CheckCardProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <View accessible>
        <AppText variant="captionStrong" tone="due">
          Check this
        </AppText>
        {title !== undefined && (
          <AppText variant="bodyStrong" numberOfLines={3}>
            {title}
          </AppText>
        )}
        {caption !== '' && (
          <AppText variant="caption" color="textSecondary">
            {caption}
          </AppText>
        )}
      </View>
      <View style={styles.row}>{children}</View>
      <View style={[styles.row, styles.actions]}>
        <TextButton {...confirmAction} />
        <TextButton {...otherAction} color="textSecondary" />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  card: {
    padding: SPACING.gap,
    paddingBottom: 0,
    borderRadius: RADII.md,
    borderWidth: 1,
    borderColor: tones.due.outline,
    backgroundColor: tones.due.fill,
  },
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  actions: { marginStart: -SPACING.sm },
}));
