import type { ProFeature } from '@/constants/routes';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useSetting } from '@/hooks/use-setting';

/** The returned function gives true for Pro. On the free tier it opens the paywall and gives false. */
export function useRequirePro(): (feature: ProFeature) => boolean {
  const navigation = useAppNavigation();
  const isPro = useSetting('isPro');
  return (feature) => {
    if (!isPro) navigation.navigate('Paywall', { feature });
    return isPro;
  };
}
