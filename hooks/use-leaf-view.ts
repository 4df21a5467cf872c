import type { SerializedError } from '@reduxjs/toolkit';

import type { SerializedAppError } from '@/domain/app-error';
import { useAppSelector } from '@/hooks/use-app-selector';
import { useGetLeafViewQuery } from '@/store/api/leaf-api';
import type { LeafView } from '@/workflows/leaves/leaf-queries';

interface LeafViewResult {
  /** Undefined while loading and after an error. */
  view: LeafView | undefined;
  error: SerializedAppError | SerializedError | undefined;
  refetch(): void;
}

export function useLeafView(leafId: string): LeafViewResult {
  const isUnlocked = useAppSelector((state) => state.session.unlockedLeafIds.includes(leafId));
  // Unlike `data`, `currentData` never holds the unlocked leaf after it has relocked.
  const { currentData, error, refetch } = useGetLeafViewQuery({ leafId, isUnlocked });
  return { view: error === undefined ? currentData : undefined, error, refetch };
}
