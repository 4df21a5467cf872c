import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';

import { AppText } from '@/components/ui/app-text';
import { useToastClearance } from '@/components/ui/toast-clearance';
import { CONTENT_COLUMN, RADII, SPACING } from '@/constants/theme';
import { useBottomInset } from '@/hooks/use-bottom-inset';
import { useFontScale } from '@/hooks/use-font-scale';
import { createThemedStyles } from '@/hooks/use-theme';

const MIN_ACTION_WIDTH = 176;

interface ScreenFooterProps extends PropsWithChildren {
  /** The key figure beside the action. The action wraps below it when both do not fit. */
  figure?: { label: string; value: string } | null;
}

export function ScreenFooter({ figure, children }: ScreenFooterProps): ReactNode {
  const bottomInset = useBottomInset();
  const styles = useStyles();
  const flexBasis = MIN_ACTION_WIDTH * useFontScale();
  const [height, setHeight] = useState(0);
  useToastClearance(height);
  return (
    <KeyboardStickyView offset={{ opened: bottomInset - SPACING.gap }}>
      <View
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
        style={[styles.footer, { paddingBottom: bottomInset }]}
      >
        {figure && (
          <View accessible style={styles.figure}>
            <AppText variant="caption" color="textSecondary">
              {figure.label}
            </AppText>
            <AppText variant="heading">{figure.value}</AppText>
          </View>
        )}
        <View style={[styles.actions, { flexBasis }]}>{children}</View>
      </View>
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles(({ colors, isDark }) => ({
  footer: {
    ...CONTENT_COLUMN,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
    rowGap: SPACING.sm,
    paddingTop: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderTopLeftRadius: RADII.xl,
    borderTopRightRadius: RADII.xl,
    backgroundColor: isDark ? colors.surface : colors.background,
    boxShadow: `0 -2px 12px ${colors.shadow}`,
  },
  figure: { minWidth: '28%', maxWidth: '100%' },
  actions: { flexGrow: 1, flexShrink: 1, gap: SPACING.xs },
}));
