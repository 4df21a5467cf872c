import { shallowEqual } from 'react-redux';

import type { TimeContext } from '@/domain/date-value';
import { useAppSelector } from '@/hooks/use-app-selector';

/** Derives a value from the time, and re-renders only when it is no longer shallowly equal. */
export function useTimeSelector<Result>(selector: (time: TimeContext) => Result): Result {
  return useAppSelector((state) => selector(state.time), shallowEqual);
}
