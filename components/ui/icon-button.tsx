import type { Icon } from '@solar-icons/react-native/lib/types';
import type { ReactNode } from 'react';

import { AppPressable } from '@/components/ui/app-pressable';
import { MIN_TOUCH_SIZE, RADII } from '@/constants/theme';
import { createThemedStyles, useTheme } from '@/hooks/use-theme';

const ICON_COLORS = { outlined: 'primary', plain: 'textSecondary' } as const;

interface IconButtonProps {
  icon: Icon;
  accessibilityLabel: string;
  onPress: () => void;
  variant?: keyof typeof ICON_COLORS;
  isDisabled?: boolean;
}

export function IconButton({
  icon: ButtonIcon,
  variant = 'outlined',
  ...pressableProps
}: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <AppPressable
      {...pressableProps}
      style={[styles.button, styles[variant], pressableProps.isDisabled && styles.disabled]}
    >
      <ButtonIcon size={22} strokeWidth={1.8} color={colors[ICON_COLORS[variant]]} />
    </AppPressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  outlined: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.background },
  plain: {},
  disabled: { opacity: 0.4 },
}));
