import { useEffect, useEffectEvent } from 'react';

import { isShortcutLink, parseAppLink, type AppLink } from '@/domain/app-link';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useRequestImport } from '@/hooks/use-request-import';
import { useServices } from '@/hooks/use-services';
import { useSetting } from '@/hooks/use-setting';
import type { ExternalRequest } from '@/services/external-request';

/** Routes links, notification taps and shared images. Each screen applies its own access gate. */
export function ExternalRequestRouter(): null {
  const { externalRequestSources } = useServices();
  const navigation = useAppNavigation();
  const requestImport = useRequestImport();
  const isPro = useSetting('isPro');

  function openLink(link: AppLink): void {
    switch (link.target) {
      case 'home':
        return navigation.navigate('Tabs', { screen: 'Home' }, { pop: true });
      case 'import':
        return requestImport({ type: 'latest' });
      case 'cleanup':
        return navigation.navigate('Cleanup');
      case 'challenge':
        return navigation.navigate('WeeklyChallenge');
      case 'leaf':
        return navigation.navigate('Leaf', { leafId: link.leafId });
      case 'ticket':
        return navigation.navigate('Ticket', { leafId: link.leafId });
    }
  }

  const handleRequest = useEffectEvent((request: ExternalRequest): void => {
    if (request.type === 'images') return requestImport(request);
    const link = parseAppLink(request.url);
    if (link === null) return;
    if (isPro || !isShortcutLink(request.url)) return openLink(link);
    navigation.navigate('Paywall', { feature: 'shortcuts' });
  });

  useEffect(() => {
    const removers = externalRequestSources.flatMap((addListener) => {
      try {
        return addListener((request) => handleRequest(request));
      } catch (error) {
        console.warn('An external request source failed to start:', error);
        return [];
      }
    });
    return () => removers.forEach((removeListener) => removeListener());
  }, [externalRequestSources]);

  return null;
}
