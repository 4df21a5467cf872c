import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import type { Screenshot } from '@/domain/images/screenshot';
import type { Size } from '@/domain/tree/geometry';
import { usePanZoom } from '@/hooks/use-pan-zoom';
import { useServices } from '@/hooks/use-services';
import { createThemedStyles } from '@/hooks/use-theme';

/** Height divided by width. No single phone screen is taller than this. */
const MAX_SCREEN_ASPECT_RATIO = 2.6;

interface ZoomableImageProps {
  screenshot: Screenshot;
  accessibilityLabel: string;
}

/** A scrolling screenshot fills the width, so that its text is readable. Any other fits whole. */
function getFittedSize({ width, height }: Size, viewport: Size): Size {
  const widthScale = viewport.width / width;
  const isScrollingScreenshot = height / width > MAX_SCREEN_ASPECT_RATIO;
  const scale = isScrollingScreenshot ? widthScale : Math.min(widthScale, viewport.height / height);
  return { width: width * scale, height: height * scale };
}

function ImageCanvas({
  screenshot,
  accessibilityLabel,
  viewport,
}: ZoomableImageProps & { viewport: Size }): ReactNode {
  const { fileStore } = useServices();
  const styles = useStyles();
  const size = getFittedSize(screenshot, viewport);
  const { gesture, contentStyle } = usePanZoom(size, viewport);
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={[styles.canvas, viewport]}>
        <Animated.View style={[size, contentStyle]}>
          <Image
            accessible
            accessibilityLabel={accessibilityLabel}
            source={{ uri: fileStore.getUri(screenshot.imagePath) }}
            cachePolicy="none"
            contentFit="fill"
            // A zoom needs every pixel. With "fill", Android downscales only a bitmap too large to draw.
            allowDownscaling={Platform.OS === 'android'}
            style={[StyleSheet.absoluteFill, styles.image]}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

/** Fills its parent. */
export function ZoomableImage(props: ZoomableImageProps): ReactNode {
  const styles = useStyles();
  const [{ width, height }, setViewport] = useState<Size>({ width: 0, height: 0 });
  return (
    <View onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)} style={styles.viewport}>
      <ImageCanvas
        key={`${props.screenshot.id} ${width} ${height}`}
        {...props}
        viewport={{ width, height }}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  viewport: { flex: 1, overflow: 'hidden', backgroundColor: colors.surfaceStrong },
  canvas: { alignItems: 'center', justifyContent: 'center' },
  image: { pointerEvents: 'none' },
}));
