import { useCallback } from 'react';

import type { Settings } from '@/domain/settings';
import { useAppDispatch } from '@/hooks/use-app-dispatch';
import { settingsUpdated } from '@/store/settings-slice';

export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const dispatch = useAppDispatch();
  return useCallback((changes) => void dispatch(settingsUpdated(changes)), [dispatch]);
}
