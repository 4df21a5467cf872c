import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_COLUMN } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';

export interface ScreenProps {
  children: ReactNode;
  header?: ReactNode;
  footer?: ReactNode;
  /** Removes the maximum content width on tablets. */
  isFullWidth?: boolean;
}

/** A page that does not scroll and has no gutter, for a list or a canvas. */
export function Screen({ children, header, footer, isFullWidth = false }: ScreenProps): ReactNode {
  const { top, left, right } = useSafeAreaInsets();
  const styles = useStyles();
  const columnStyle = !isFullWidth && CONTENT_COLUMN;
  return (
    <View style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      <View style={columnStyle}>{header}</View>
      <View style={[styles.content, columnStyle]}>{children}</View>
      {footer}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flex: 1 },
}));
