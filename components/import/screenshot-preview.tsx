import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScreenshotImage } from '@/components/import/screenshot-image';
import { AppPressable } from '@/components/ui/app-pressable';
import { Sheet } from '@/components/ui/sheet';
import { RADII } from '@/constants/theme';
import type { Screenshot } from '@/domain/images/screenshot';
import { createThemedStyles } from '@/hooks/use-theme';

/** A thumbnail that opens the whole screenshot, so that the user can check a value against it. */
export function ScreenshotPreview({ screenshot }: { screenshot: Screenshot }): ReactNode {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const image = <ScreenshotImage imagePath={screenshot.imagePath} />;
  return (
    <>
      <AppPressable
        accessibilityLabel="View screenshot"
        onPress={() => setIsOpen(true)}
        style={StyleSheet.absoluteFill}
      >
        {image}
      </AppPressable>
      <Sheet isOpen={isOpen} title="Your screenshot" onClose={() => setIsOpen(false)}>
        <View style={[styles.frame, { aspectRatio: screenshot.width / screenshot.height }]}>
          {image}
        </View>
      </Sheet>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { overflow: 'hidden', borderRadius: RADII.md, borderWidth: 1, borderColor: colors.border },
}));
