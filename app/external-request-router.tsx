import { CommonActions, StackActions } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useCancelConfirmation } from '@/components/ui/confirmation-provider';
import { useHasOpenSheet, useSheetStack } from '@/components/ui/sheet-provider';
import type { RootParamList } from '@/constants/routes';
import { isShortcutLink, parseAppLink, type AppLink } from '@/domain/app-link';
import type { NotificationAction } from '@/domain/reminders/reminder';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useAppSelector } from '@/hooks/use-app-selector';
import { useRequestImport } from '@/hooks/use-request-import';
import { useServices } from '@/hooks/use-services';
import { useSetting } from '@/hooks/use-setting';
import type { ExternalRequest } from '@/services/external-request';
import type { ImportRequest } from '@/workflows/import/import-request';
import { startSubscriptions } from '@/workflows/task-runner';

function isFromShortcut(request: ExternalRequest): boolean {
  return request.type === 'link' ? isShortcutLink(request.url) : request.isFromShortcut === true;
}

/** Routes links, notification taps and shared images. Each screen applies its own access gate. */
export function ExternalRequestRouter(): null {
  const { externalRequestSources, logger } = useServices();
  const navigation = useAppNavigation();
  const requestImport = useRequestImport();
  const isPro = useSetting('isPro');
  const isImporting = useAppSelector((state) => state.importQueue.length > 0);
  const { resumeSheets } = useSheetStack();
  const hasOpenSheet = useHasOpenSheet();
  const cancelConfirmation = useCancelConfirmation();

  /** A pushed screen suspends the open sheets, and Back returns to them with their drafts. */
  function openScreen<Name extends keyof RootParamList>(
    name: Name,
    params?: RootParamList[Name],
  ): void {
    navigation.dispatch(
      hasOpenSheet ? StackActions.push(name, params) : CommonActions.navigate(name, params),
    );
  }

  function openImport(request: ImportRequest): void {
    // The request waits for the current import, whose sheet an earlier link may have suspended.
    if (isImporting) resumeSheets();
    requestImport(request);
  }

  function openLink(link: AppLink, notificationAction?: NotificationAction): void {
    switch (link.target) {
      case 'home':
        // This link only opens the app. Popping a screen would discard the draft in its sheet.
        if (hasOpenSheet) return;
        return navigation.navigate('Tabs', { screen: 'Home' }, { pop: true });
      case 'import':
        return openImport({ type: 'latest' });
      case 'cleanup':
        return openScreen('Cleanup');
      case 'challenge':
        return openScreen('WeeklyChallenge');
      case 'leaf':
        return openScreen('Leaf', { leafId: link.leafId, notificationAction });
      case 'ticket':
        if (notificationAction) return openLink({ ...link, target: 'leaf' }, notificationAction);
        return openScreen('Ticket', { leafId: link.leafId });
    }
  }

  const handleRequest = useEffectEvent((request: ExternalRequest): void => {
    cancelConfirmation();
    if (!isPro && isFromShortcut(request)) {
      return openScreen('Paywall', { feature: 'shortcuts' });
    }
    if (request.type === 'images') return openImport(request);
    const link = parseAppLink(request.url);
    if (link !== null) openLink(link, request.notificationAction);
  });

  useEffect(
    () => startSubscriptions(logger, externalRequestSources, (request) => handleRequest(request)),
    [externalRequestSources, logger],
  );

  return null;
}
