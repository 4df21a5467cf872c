import { CheckCircleIcon } from '@solar-icons/react-native/bold/check-circle';
import { AltArrowRightIcon } from '@solar-icons/react-native/linear/alt-arrow-right';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { AppPressable } from '@/components/ui/app-pressable';
import { RowContent, type RowContentProps } from '@/components/ui/row-content';
import { useTheme } from '@/hooks/use-theme';

interface SettingsRowProps extends RowContentProps {
  onPress?: () => void;
  /** Makes the row an option, which has a tick when selected and no chevron. */
  isSelected?: boolean;
  isLoading?: boolean;
  /** Replaces the chevron. */
  trailing?: ReactNode;
}

export function SettingsRow({
  onPress,
  isSelected,
  isLoading,
  trailing,
  ...contentProps
}: SettingsRowProps): ReactNode {
  const { colors } = useTheme();

  function renderTrailing(): ReactNode {
    if (isLoading) return <ActivityIndicator color={colors.primary} />;
    if (isSelected) return <CheckCircleIcon size={22} color={colors.primary} />;
    const hasChevron = onPress && trailing === undefined && isSelected === undefined;
    return hasChevron ? <AltArrowRightIcon size={18} color={colors.textSecondary} /> : trailing;
  }

  const content = <RowContent {...contentProps}>{renderTrailing()}</RowContent>;
  if (!onPress) return content;
  return (
    <AppPressable
      aria-selected={isSelected}
      aria-busy={isLoading}
      isDisabled={isLoading}
      onPress={onPress}
    >
      {content}
    </AppPressable>
  );
}
