import { MaximizeIcon } from '@solar-icons/react-native/linear/maximize';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { HeaderImage } from '@/components/leaf-detail/header-image';
import { AppPressable } from '@/components/ui/app-pressable';
import { AppText } from '@/components/ui/app-text';
import { RADII, SPACING } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { createThemedStyles, useTheme } from '@/hooks/use-theme';
import type { GrantedLeafView } from '@/workflows/leaves/leaf-queries';

export function ImageButton({ view: { leaf, screenshots } }: { view: GrantedLeafView }): ReactNode {
  const navigation = useAppNavigation();
  const { colors } = useTheme();
  const styles = useStyles();
  const imageCount = screenshots.length;
  const screenshotIndex = screenshots.findIndex(({ imagePath }) => imagePath === leaf.imagePath);
  return (
    <AppPressable
      accessibilityLabel={imageCount > 1 ? `View ${imageCount} screenshots` : 'View screenshot'}
      onPress={() =>
        navigation.navigate('Image', {
          leafId: leaf.id,
          screenshotIndex: Math.max(0, screenshotIndex),
        })
      }
      style={styles.button}
    >
      <HeaderImage path={leaf.imagePath} />
      <View style={styles.badge}>
        {imageCount > 1 && (
          <AppText variant="captionStrong" style={styles.count}>
            {imageCount}
          </AppText>
        )}
        <MaximizeIcon size={16} strokeWidth={2} color={colors.text} />
      </View>
    </AppPressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: { alignSelf: 'center', paddingHorizontal: SPACING.md },
  badge: {
    position: 'absolute',
    end: 0,
    bottom: SPACING.gap,
    flexDirection: 'row',
    alignItems: 'center',
    padding: 7,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  count: { marginHorizontal: SPACING.xs },
}));
