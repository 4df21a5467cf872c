import { useAction } from '@/components/feedback/use-action';
import type { ButtonAction } from '@/components/ui/button-props';
import { useServices } from '@/hooks/use-services';

/** Opens the app's page in the system settings, where a denied permission can be granted. */
export function useOpenSettingsAction(): ButtonAction {
  const { linkOpener } = useServices();
  const [openSettings] = useAction(() => linkOpener.openSystemSettings());
  return { label: 'Open Settings', onPress: openSettings };
}
