import { Image } from 'expo-image';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Path, Rect, Svg } from 'react-native-svg';

import { KIND_COLORS } from '@/constants/theme';
import { useServices } from '@/hooks/use-services';
import { useTheme } from '@/hooks/use-theme';

/** Fills its parent. Draws a generic screenshot while `imagePath` is null. */
export function ScreenshotImage({ imagePath }: { imagePath: string | null }): ReactNode {
  const { fileStore } = useServices();
  const { colors } = useTheme();
  const uri = useMemo(() => imagePath && fileStore.getUri(imagePath), [fileStore, imagePath]);
  if (uri === null) {
    return (
      <Svg aria-hidden width="100%" height="100%" viewBox="0 0 70 118">
        <Rect width={70} height={36} fill={KIND_COLORS.event} fillOpacity={0.35} />
        <Path
          d="M14 54H58M14 70H44M14 86H52"
          stroke={colors.borderStrong}
          strokeWidth={7}
          strokeLinecap="round"
        />
      </Svg>
    );
  }
  return (
    <Image
      source={{ uri }}
      cachePolicy="none"
      contentPosition="top"
      style={StyleSheet.absoluteFill}
    />
  );
}
