import { useIsFocused } from '@react-navigation/native';

import { useAppSelector } from '@/hooks/use-app-selector';

/** True while the calling screen is focused and the app is active. */
export function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused();
  const isAppActive = useAppSelector((state) => state.session.appStatus === 'active');
  return isFocused && isAppActive;
}
