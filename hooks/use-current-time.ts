import type { TimeContext } from '@/domain/time/date-value';
import { useAppSelector } from '@/hooks/use-app-selector';

/** Re-renders every minute. A list row uses `useTimeSelector` instead. */
export function useCurrentTime(): TimeContext {
  return useAppSelector((state) => state.time);
}
