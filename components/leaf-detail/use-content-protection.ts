import { useEffect } from 'react';

import { usePrivacyCover } from '@/components/ui/privacy-cover';
import { useAppSelector } from '@/hooks/use-app-selector';
import { useServices } from '@/hooks/use-services';

/** Keeps the caller's content out of the system's app switcher while `isSensitive` is true. */
export function useContentProtection(isSensitive: boolean): void {
  const { display } = useServices();
  const isAppActive = useAppSelector((state) => state.session.appStatus === 'active');
  usePrivacyCover(isSensitive && !isAppActive);
  useEffect(
    () => (isSensitive ? display.preventScreenCapture() : undefined),
    [isSensitive, display],
  );
}
