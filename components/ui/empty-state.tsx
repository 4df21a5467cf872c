import type { Icon } from '@solar-icons/react-native/lib/types';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ButtonAction } from '@/components/ui/button-props';
import { CenteredHeading } from '@/components/ui/centered-heading';
import { IconBadge } from '@/components/ui/icon-badge';
import { PrimaryButton } from '@/components/ui/primary-button';
import { TextButton } from '@/components/ui/text-button';
import { SPACING } from '@/constants/theme';

interface EmptyStateProps {
  title: string;
  message?: string;
  icon?: Icon;
  /** Artwork to show instead of `icon`, such as the mascot. */
  illustration?: ReactNode;
  action?: ButtonAction;
  secondaryAction?: ButtonAction;
}

export function EmptyState({
  title,
  message,
  icon,
  illustration,
  action,
  secondaryAction,
}: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      {illustration ?? (icon && <IconBadge icon={icon} size={80} />)}
      <View style={styles.text}>
        <CenteredHeading title={title} message={message} />
      </View>
      {action && <PrimaryButton {...action} style={styles.action} />}
      {secondaryAction && <TextButton {...secondaryAction} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.md,
  },
  text: { maxWidth: 320, gap: SPACING.sm, marginVertical: SPACING.gap },
  action: { minWidth: 240 },
});
