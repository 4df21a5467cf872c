import { InfoCircleIcon } from '@solar-icons/react-native/bold/info-circle';
import type { Icon } from '@solar-icons/react-native/lib/types';
import { CloseIcon } from '@solar-icons/react-native/linear/close';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import type { ButtonAction } from '@/components/ui/button-props';
import { IconButton } from '@/components/ui/icon-button';
import { TextButton } from '@/components/ui/text-button';
import { RADII, SPACING, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

interface NoticeBannerProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: Icon;
  action?: ButtonAction;
  onDismiss?: () => void;
}

export function NoticeBanner({
  message,
  title,
  tone = 'neutral',
  icon: NoticeIcon = InfoCircleIcon,
  action,
  onDismiss,
}: NoticeBannerProps): ReactNode {
  const { fill, text } = useTheme().tones[tone];
  return (
    <View aria-live="polite" style={[styles.banner, { backgroundColor: fill }]}>
      <NoticeIcon size={20} color={text} />
      <View style={styles.text}>
        {title !== undefined && <AppText variant="button">{title}</AppText>}
        <AppText variant="detail" accessibilityRole={tone === 'danger' ? 'alert' : 'text'}>
          {message}
        </AppText>
        {action && <TextButton {...action} style={styles.action} />}
      </View>
      {onDismiss && (
        <View style={styles.dismiss}>
          <IconButton
            icon={CloseIcon}
            variant="plain"
            accessibilityLabel="Dismiss"
            onPress={onDismiss}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', gap: 10, padding: SPACING.gap, borderRadius: RADII.md },
  text: { flex: 1 },
  action: {
    alignSelf: 'flex-start',
    marginStart: -SPACING.sm,
    marginTop: -SPACING.xs,
    marginBottom: -SPACING.gap,
  },
  dismiss: { margin: -SPACING.gap, marginStart: 0 },
});
