import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/app-text';
import { KindBadge } from '@/components/ui/kind-badge';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useToastClearance } from '@/components/ui/toast-clearance';
import { CONTENT_COLUMN, getKindTint, SPACING } from '@/constants/theme';
import type { LeafKind } from '@/domain/leaves/leaf-fields';
import { createThemedStyles } from '@/hooks/use-theme';

/** The scroll offsets between which the header's background fades in. */
const HEADER_FADE_RANGE = [0, SPACING.lg];
const MAX_LARGE_TITLE_LENGTH = 36;

interface LeafLayoutProps extends PropsWithChildren {
  kind: LeafKind;
  title: string;
  subtitle: string;
  image: ReactNode;
  footer: ReactNode;
  menu?: ReactNode;
}

/** The page that an open leaf and a locked preview share: image, title, details and footer. */
export function LeafLayout(props: LeafLayoutProps): ReactNode {
  const { kind, title, subtitle, image, footer, menu, children } = props;
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  // Buttons fill the lower part of the page, so toasts go to the top, over the image.
  useToastClearance(Infinity);
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.y));
  const headerFadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.get(), HEADER_FADE_RANGE, [0, 1], 'clamp'),
  }));

  return (
    <View style={styles.screen}>
      <View style={[styles.header, { paddingTop: top }]}>
        <Animated.View style={[StyleSheet.absoluteFill, styles.headerFill, headerFadeStyle]} />
        <View style={CONTENT_COLUMN}>
          <ScreenHeader trailing={menu} />
        </View>
      </View>
      <Animated.ScrollView onScroll={handleScroll}>
        <View style={{ paddingTop: top + SPACING.lg, backgroundColor: getKindTint(kind) }}>
          {image}
        </View>
        <View style={styles.content}>
          <View style={styles.heading}>
            <KindBadge kind={kind} size={48} />
            <View style={styles.headingText}>
              <AppText
                accessibilityRole="header"
                variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title'}
              >
                {title}
              </AppText>
              <AppText variant="detail" color="textSecondary">
                {subtitle}
              </AppText>
            </View>
          </View>
          {children}
        </View>
      </Animated.ScrollView>
      {footer}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { position: 'absolute', zIndex: 1, width: '100%' },
  headerFill: {
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  content: { ...CONTENT_COLUMN, gap: SPACING.md, padding: SPACING.md, paddingBottom: SPACING.lg },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  headingText: { flex: 1 },
}));
