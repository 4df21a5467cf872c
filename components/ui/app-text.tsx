import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import {
  MAX_FONT_SCALE,
  TEXT_VARIANTS,
  type ColorName,
  type TextVariant,
  type Tone,
} from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

/** Large variants scale less, as the system's own do, so that a long word still fits on a line. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.4,
  title: 1.6,
  heading: 1.8,
};

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Overrides `color` with the tone's text colour. */
  tone?: Tone;
  align?: 'left' | 'center' | 'right';
}

export function AppText({
  variant = 'body',
  color = 'text',
  tone,
  align,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const { colors, tones } = useTheme();
  const textColor = tone ? tones[tone].text : colors[color];
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? MAX_FONT_SCALE}
      style={[TEXT_VARIANTS[variant], { color: textColor, textAlign: align, flexShrink: 1 }, style]}
      {...textProps}
    />
  );
}
