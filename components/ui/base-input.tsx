import { BottomSheetTextInput, useBottomSheetInternal } from '@gorhom/bottom-sheet';
import type { ComponentRef, ComponentType, ReactNode, RefAttributes } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { MAX_FONT_SCALE, MIN_TOUCH_SIZE, SPACING, TEXT_VARIANTS } from '@/constants/theme';
import { createThemedStyles, useTheme } from '@/hooks/use-theme';

type InputProps = TextInputProps & RefAttributes<ComponentRef<typeof TextInput>>;
export type BaseInputProps = Omit<InputProps, 'style'>;

// The library's ref is the native input, but its declaration names the component type.
const SheetTextInput = BottomSheetTextInput as ComponentType<InputProps>;

/** An input without a frame. A sheet avoids the keyboard only for its own input component. */
export function BaseInput(inputProps: BaseInputProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const isInsideSheet = useBottomSheetInternal(true) !== null;
  const Input = isInsideSheet ? SheetTextInput : TextInput;
  return (
    <Input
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
