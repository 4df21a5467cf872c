import { useIsFocused } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query/react';
import { useEffect, useEffectEvent } from 'react';

import { useAppSelector } from '@/hooks/use-app-selector';
import { useServices } from '@/hooks/use-services';
import { useSetting } from '@/hooks/use-setting';
import { useUpdateSettings } from '@/hooks/use-update-settings';
import { useGetArchiveNoticeQuery } from '@/store/api/archive-api';
import type { ArchiveNotice } from '@/workflows/leaves/archive-queries';

/** The notice stays until it is dismissed, or until the user leaves the screen that showed it. */
export function useArchiveNotice(): [notice: ArchiveNotice | null, dismissNotice: () => void] {
  const { clock } = useServices();
  const updateSettings = useUpdateSettings();
  const isFocused = useIsFocused();
  const isInBackground = useAppSelector((state) => state.session.appStatus === 'background');
  const lastVisitAt = useSetting('lastHomeVisitAt');
  const { currentData: notice = null } = useGetArchiveNoticeQuery(lastVisitAt ?? skipToken);

  // Without a first visit, a restored backup would announce its whole archive.
  // A visit in the future, from a clock that ran ahead, would suppress every notice until then.
  useEffect(() => {
    const now = clock.getTime();
    if (lastVisitAt === null || lastVisitAt > now) updateSettings({ lastHomeVisitAt: now });
  }, [lastVisitAt, isInBackground, updateSettings, clock]);

  function dismissNotice(): void {
    if (notice !== null) updateSettings({ lastHomeVisitAt: notice.latestLeaf.archiveAt });
  }

  const handleHidden = useEffectEvent(dismissNotice);
  const isVisible = isFocused && !isInBackground;
  useEffect(() => {
    if (!isVisible) handleHidden();
  }, [isVisible]);

  return [notice, dismissNotice];
}
