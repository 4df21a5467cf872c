import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppPressable } from '@/components/ui/app-pressable';
import { AppText } from '@/components/ui/app-text';
import { RADII, SPACING, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

interface HomeBannerProps {
  tone: Tone;
  title: string;
  message: string;
  accessibilityHint: string;
  onPress: () => void;
  leading: ReactNode;
  trailing?: ReactNode;
}

export function HomeBanner(props: HomeBannerProps): ReactNode {
  const { tone, title, message, leading, trailing, ...pressableProps } = props;
  const { tones } = useTheme();
  return (
    <View style={[styles.banner, { backgroundColor: tones[tone].fill }]}>
      <AppPressable
        {...pressableProps}
        accessibilityLabel={`${title}, ${message}`}
        style={styles.content}
      >
        {leading}
        <View style={styles.text}>
          <AppText variant="button" numberOfLines={1}>
            {title}
          </AppText>
          <AppText variant="caption" tone={tone} numberOfLines={2}>
            {message}
          </AppText>
        </View>
      </AppPressable>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: SPACING.sm,
    borderRadius: RADII.md,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.gap,
  },
  text: { flex: 1 },
});
