import type { ReactNode } from 'react';

import { PRO_FEATURES } from '@/components/pro/pro-features';
import { SettingsGroup } from '@/components/ui/settings-group';
import { SettingsRow } from '@/components/ui/settings-row';
import type { ProFeature } from '@/constants/routes';

/** Each row covers several features and takes the icon of one. */
const BENEFITS: { feature: ProFeature; label: string; description: string }[] = [
  {
    feature: 'leafAccess',
    label: 'Every leaf, any time',
    description: 'Open them all, and search the ground',
  },
  {
    feature: 'reminders',
    label: 'Reminders and tickets',
    description: 'When to leave, and your gate on the day',
  },
  {
    feature: 'autoImport',
    label: 'Auto-catch',
    description: 'New screenshots become leaves by themselves',
  },
  {
    feature: 'tree',
    label: 'The whole tree',
    description: 'Cookbook, places, wishlist and more',
  },
  { feature: 'question', label: 'Ask', description: 'Answers from your own leaves' },
  {
    feature: 'cookMode',
    label: 'Tools for each leaf',
    description: 'Cook mode, price watch, contacts and PDF',
  },
  {
    feature: 'biometricLock',
    label: 'A lock for private leaves',
    description: 'Cards, passwords and recovery keys',
  },
  {
    feature: 'cleanup',
    label: 'Sunday tidy and weekly dare',
    description: 'Use what you save, clear the rest',
  },
  {
    feature: 'appearance',
    label: 'Outfits and seasons',
    description: 'Dress the chameleon and its tree',
  },
];

export function ProBenefits(): ReactNode {
  return (
    <SettingsGroup title="Everything in Pro">
      {BENEFITS.map(({ feature, ...text }) => {
        const { icon, iconColor } = PRO_FEATURES[feature];
        return <SettingsRow key={feature} icon={icon} iconColor={iconColor} {...text} />;
      })}
    </SettingsGroup>
  );
}
