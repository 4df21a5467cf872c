import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { PRO_FEATURES } from '@/components/pro/pro-features';
import { EmptyState } from '@/components/ui/empty-state';
import { IconBadge } from '@/components/ui/icon-badge';
import type { ProFeature } from '@/constants/routes';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useSetting } from '@/hooks/use-setting';

/** Mounts `children` only for Pro. The free tier sees what `feature` offers instead. */
export function ProGate({
  feature,
  children,
}: PropsWithChildren<{ feature: ProFeature }>): ReactNode {
  const navigation = useAppNavigation();
  const isPro = useSetting('isPro');
  if (isPro) return children;

  const { icon, iconColor, title, message } = PRO_FEATURES[feature];
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState
        illustration={<IconBadge icon={icon} color={iconColor} size={80} />}
        title={title}
        message={message}
        action={{
          label: 'See Nableaf Pro',
          onPress: () => navigation.navigate('Paywall', { feature }),
        }}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
