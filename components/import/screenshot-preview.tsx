import { MaximizeIcon } from '@solar-icons/react-native/linear/maximize';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScreenshotImage } from '@/components/import/screenshot-image';
import { AppPressable } from '@/components/ui/app-pressable';
import { Sheet } from '@/components/ui/sheet';
import { RADII } from '@/constants/theme';
import type { Screenshot } from '@/domain/images/screenshot';
import { createThemedStyles, useTheme } from '@/hooks/use-theme';

/** The whole image at the width of its parent. `children` are drawn over it. */
export function ScreenshotFrame({
  screenshot,
  children,
}: PropsWithChildren<{ screenshot: Screenshot }>): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.frame, { aspectRatio: screenshot.width / screenshot.height }]}>
      <ScreenshotImage imagePath={screenshot.imagePath} />
      {children}
    </View>
  );
}

/** A thumbnail that fills its parent and opens the screenshots, for checking values against them. */
export function ScreenshotPreview({ screenshots }: { screenshots: Screenshot[] }): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <AppPressable
        accessibilityLabel="View screenshot"
        onPress={() => setIsOpen(true)}
        style={StyleSheet.absoluteFill}
      >
        <ScreenshotImage imagePath={screenshots[0].imagePath} />
        <View style={styles.badge}>
          <MaximizeIcon size={12} strokeWidth={2.2} color={colors.text} />
        </View>
      </AppPressable>
      <Sheet
        isOpen={isOpen}
        title={screenshots.length === 1 ? 'Your screenshot' : 'Your screenshots'}
        onClose={() => setIsOpen(false)}
      >
        {screenshots.map((screenshot) => (
          <ScreenshotFrame key={screenshot.id} screenshot={screenshot} />
        ))}
      </Sheet>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { overflow: 'hidden', borderRadius: RADII.md, borderWidth: 1, borderColor: colors.border },
  badge: {
    position: 'absolute',
    end: 2,
    bottom: 2,
    padding: 3,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
}));
