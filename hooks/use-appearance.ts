import { shallowEqual } from 'react-redux';

import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings';
import { useAppSelector } from '@/hooks/use-app-selector';

/** Returns the defaults on the free tier. The stored choices apply again after an upgrade. */
export function useAppearance(): Pick<Settings, 'outfit' | 'season'> {
  return useAppSelector(({ settings }) => {
    const { outfit, season } = settings.isPro ? settings : DEFAULT_SETTINGS;
    return { outfit, season };
  }, shallowEqual);
}
