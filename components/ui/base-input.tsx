import type { ComponentRef, ReactNode, RefAttributes } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { MAX_FONT_SCALE, MIN_TOUCH_SIZE, SPACING, TEXT_VARIANTS } from '@/constants/theme';
import { createThemedStyles, useTheme } from '@/hooks/use-theme';

type InputProps = TextInputProps & RefAttributes<ComponentRef<typeof TextInput>>;
export type BaseInputProps = Omit<InputProps, 'style'>;

/** An input without a frame. */
export function BaseInput(inputProps: BaseInputProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <TextInput
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      style={[styles.input, inputProps.multiline && styles.multiline]}
      {...inputProps}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 0,
    paddingVertical: SPACING.gap,
    fontFamily: TEXT_VARIANTS.body.fontFamily,
    fontSize: TEXT_VARIANTS.body.fontSize,
    color: colors.text,
  },
  multiline: { minHeight: 112, maxHeight: 240, textAlignVertical: 'top' },
}));
