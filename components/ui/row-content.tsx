import type { Icon } from '@solar-icons/react-native/lib/types';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { IconBadge } from '@/components/ui/icon-badge';
import { ProTag } from '@/components/ui/pro-tag';
import { FIXED_COLORS, SPACING } from '@/constants/theme';

export interface RowContentProps {
  label: string;
  description?: string;
  /** Follows `description`, in a stronger style. */
  emphasizedText?: string;
  value?: string;
  icon?: Icon;
  iconColor?: string;
  hasProTag?: boolean;
  isDestructive?: boolean;
}

/** The layout that settings, switch and action rows share. `children` is the trailing control. */
export function RowContent({
  label,
  description,
  emphasizedText,
  value,
  icon,
  iconColor,
  hasProTag,
  isDestructive,
  children,
}: PropsWithChildren<RowContentProps>): ReactNode {
  const badgeColor = isDestructive ? FIXED_COLORS.red : iconColor;
  return (
    <View style={styles.row}>
      {icon && <IconBadge icon={icon} color={badgeColor} />}
      <View style={styles.text}>
        <View style={styles.firstLine}>
          <AppText color={isDestructive ? 'danger' : 'text'} style={styles.label}>
            {label}
          </AppText>
          {value !== undefined && (
            <AppText variant="detail" color="textSecondary">
              {value}
            </AppText>
          )}
          {hasProTag && <ProTag />}
        </View>
        {description !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {description}
          </AppText>
        )}
        {emphasizedText ? <AppText variant="captionStrong">{emphasizedText}</AppText> : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingHorizontal: SPACING.gap,
    paddingVertical: 10,
  },
  text: { flex: 1 },
  label: { flexGrow: 1, maxWidth: '100%' },
  firstLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
});
