import { useEffect, useEffectEvent } from 'react';

import { isShortcutLink, parseAppLink, type AppLink } from '@/domain/app-link';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useRequestImport } from '@/hooks/use-request-import';
import { useServices } from '@/hooks/use-services';
import { useSetting } from '@/hooks/use-setting';
import type { ExternalRequest } from '@/services/external-request';
import { startSubscriptions } from '@/workflows/task-runner';

function isFromShortcut(request: ExternalRequest): boolean {
  return request.type === 'link' ? isShortcutLink(request.url) : request.isFromShortcut === true;
}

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
    if (!isPro && isFromShortcut(request)) {
      return navigation.navigate('Paywall', { feature: 'shortcuts' });
    }
    if (request.type === 'images') return requestImport(request);
    const link = parseAppLink(request.url);
    if (link !== null) openLink(link);
  });

  useEffect(
    () => startSubscriptions(externalRequestSources, (request) => handleRequest(request)),
    [externalRequestSources],
  );

  return null;
}
