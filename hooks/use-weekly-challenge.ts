import { getCurrentWeek } from '@/domain/time/week';
import type { WeeklyChallenge } from '@/domain/weekly-challenge';
import { useTimeSelector } from '@/hooks/use-time-selector';
import { useGetWeeklyChallengeQuery } from '@/store/api/leaf-api';

export function useWeeklyChallenge(): {
  data?: WeeklyChallenge;
  isError: boolean;
  refetch(): unknown;
} {
  const weekStartDate = useTimeSelector((time) => getCurrentWeek(time).startDate);
  return useGetWeeklyChallengeQuery({ weekStartDate });
}
