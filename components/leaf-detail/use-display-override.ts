import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useAppSelector } from '@/hooks/use-app-selector';
import { useServices } from '@/hooks/use-services';
import type { Display } from '@/services/display';

/** Applies an override while the screen is visible. On iOS, brightness would outlast the app. */
export function useDisplayOverride(methodName: keyof Display): void {
  const { display } = useServices();
  const isFocused = useIsFocused();
  const isAppActive = useAppSelector((state) => state.session.appStatus === 'active');
  const isVisible = isFocused && isAppActive;
  useEffect(
    () => (isVisible ? display[methodName]() : undefined),
    [isVisible, display, methodName],
  );
}
