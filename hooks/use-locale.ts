import { useAppSelector } from '@/hooks/use-app-selector';

export function useLocale(): string {
  return useAppSelector((state) => state.time.locale);
}
