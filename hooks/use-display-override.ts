import { useEffect } from 'react';

import { useIsScreenVisible } from '@/hooks/use-is-screen-visible';
import { useServices } from '@/hooks/use-services';
import type { Display } from '@/services/display';

/** Applies an override while the screen is visible. On iOS, brightness would outlast the app. */
export function useDisplayOverride(methodName: keyof Display): void {
  const { display } = useServices();
  const isVisible = useIsScreenVisible();
  useEffect(
    () => (isVisible ? display[methodName]() : undefined),
    [isVisible, display, methodName],
  );
}
