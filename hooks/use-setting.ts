import type { Settings } from '@/domain/settings';
import { useAppSelector } from '@/hooks/use-app-selector';

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useAppSelector((state) => state.settings[key]);
}
