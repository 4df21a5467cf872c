import { Image } from 'expo-image';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { RADII } from '@/constants/theme';
import { useServices } from '@/hooks/use-services';
import { createThemedStyles } from '@/hooks/use-theme';

const WINDOW_HEIGHT_FRACTION = 0.26;
const ASPECT_RATIO = 0.86;

interface HeaderImageProps extends PropsWithChildren {
  /** Null draws an empty frame. */
  path: string | null;
  blurRadius?: number;
}

/** The top of a screenshot. `children` are centred over it. */
export function HeaderImage({ path, blurRadius, children }: HeaderImageProps): ReactNode {
  const { fileStore } = useServices();
  const styles = useStyles();
  const height = useWindowDimensions().height * WINDOW_HEIGHT_FRACTION;
  return (
    <View style={[styles.frame, { height, width: height * ASPECT_RATIO }]}>
      {path !== null && (
        <Image
          source={{ uri: fileStore.getUri(path) }}
          cachePolicy="none"
          contentPosition="top"
          blurRadius={blurRadius}
          style={StyleSheet.absoluteFill}
        />
      )}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderTopLeftRadius: RADII.lg,
    borderTopRightRadius: RADII.lg,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surfaceStrong,
  },
}));
