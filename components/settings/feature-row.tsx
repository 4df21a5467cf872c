import type { ReactNode } from 'react';

import { PRO_FEATURES } from '@/components/pro/pro-features';
import { SettingsRow } from '@/components/ui/settings-row';
import type { ProFeature, RootParamList } from '@/constants/routes';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useSetting } from '@/hooks/use-setting';

const FEATURE_ROUTES = {
  reminders: 'Reminders',
  tree: 'Branches',
  quickAccess: 'QuickAccess',
  appearance: 'Appearance',
  cleanup: 'Cleanup',
  weeklyChallenge: 'WeeklyChallenge',
} as const satisfies Partial<Record<ProFeature, keyof RootParamList>>;

interface FeatureRowProps {
  feature: keyof typeof FEATURE_ROUTES;
  label: string;
  value?: string;
}

/** Opens the screen of a Pro feature. That screen applies its own gate. */
export function FeatureRow({ feature, ...textProps }: FeatureRowProps): ReactNode {
  const navigation = useAppNavigation();
  const isPro = useSetting('isPro');
  const { icon, iconColor } = PRO_FEATURES[feature];
  return (
    <SettingsRow
      {...textProps}
      icon={icon}
      iconColor={iconColor}
      hasProTag={!isPro}
      onPress={() => navigation.navigate(FEATURE_ROUTES[feature])}
    />
  );
}
