import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useAppSelector } from '@/hooks/use-app-selector';
import { useSetting } from '@/hooks/use-setting';
import { useUpdateSettings } from '@/hooks/use-update-settings';
import { useGetArchiveNoticeQuery } from '@/store/api/archive-api';
import type { ArchiveNotice } from '@/workflows/archive/archive-queries';

/** The notice stays until it is dismissed, or until the user leaves the screen that showed it. */
export function useArchiveNotice(): [notice: ArchiveNotice | null, dismissNotice: () => void] {
  const updateSettings = useUpdateSettings();
  const isFocused = useIsFocused();
  const isInBackground = useAppSelector((state) => state.session.appStatus === 'background');
  const { currentData: notice = null } = useGetArchiveNoticeQuery(useSetting('lastHomeVisitAt'));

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
