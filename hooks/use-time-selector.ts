import { lruMemoize } from '@reduxjs/toolkit';
import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';

import type { TimeContext } from '@/domain/time/date-value';
import { useAppSelector } from '@/hooks/use-app-selector';

/** Derives a value from the time, and re-renders only when it is no longer shallowly equal. */
export function useTimeSelector<Result>(selector: (time: TimeContext) => Result): Result {
  // The store runs every selector on every action, and these ones format dates.
  const memoizedSelector = useMemo(() => lruMemoize(selector), [selector]);
  return useAppSelector((state) => memoizedSelector(state.time), shallowEqual);
}
