import { CheckCircleIcon } from '@solar-icons/react-native/bold/check-circle';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADII } from '@/constants/theme';
import { createThemedStyles, useTheme } from '@/hooks/use-theme';

const SIZE = 26;

/** Decorative: the enclosing control states whether it is checked. */
export function SelectionMark({ isSelected }: { isSelected: boolean }): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.mark, !isSelected && styles.emptyMark]}>
      {isSelected && <CheckCircleIcon size={SIZE} color={colors.primary} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  mark: { width: SIZE, height: SIZE, borderRadius: RADII.pill, backgroundColor: colors.background },
  emptyMark: { borderWidth: 2, borderColor: colors.textSecondary },
}));
