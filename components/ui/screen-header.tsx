import { AltArrowLeftIcon } from '@solar-icons/react-native/linear/alt-arrow-left';
import { CloseIcon } from '@solar-icons/react-native/linear/close';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { IconButton } from '@/components/ui/icon-button';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/use-app-navigation';

interface ScreenHeaderProps {
  /** Defaults to leaving the screen. */
  onBack?: () => void;
  title?: string;
  /** Shows Close instead of Back. */
  isModal?: boolean;
  trailing?: ReactNode;
}

export function ScreenHeader({ onBack, title, isModal, trailing }: ScreenHeaderProps): ReactNode {
  const navigation = useAppNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        icon={isModal ? CloseIcon : AltArrowLeftIcon}
        accessibilityLabel={isModal ? 'Close' : 'Back'}
        onPress={onBack ?? navigation.goBack}
      />
      {title !== undefined && (
        <AppText
          accessibilityRole="header"
          variant="heading"
          align="center"
          numberOfLines={2}
          maxFontSizeMultiplier={1.4}
        >
          {title}
        </AppText>
      )}
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  trailing: {
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
  },
});
