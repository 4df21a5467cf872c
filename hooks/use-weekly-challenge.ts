import { getCurrentWeek } from '@/domain/time/week';
import type { WeeklyChallenge } from '@/domain/weekly-challenge';
import { useTimeSelector } from '@/hooks/use-time-selector';
import { useGetWeeklyChallengeQuery } from '@/store/api/leaf-api';

/** `data` is null until the user has opened this week's challenge. */
export function useWeeklyChallenge(): { data?: WeeklyChallenge | null } {
  const weekStartDate = useTimeSelector((time) => getCurrentWeek(time).startDate);
  return useGetWeeklyChallengeQuery({ weekStartDate });
}
