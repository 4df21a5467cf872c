import { useAction } from '@/components/feedback/use-action';
import { showToast } from '@/components/ui/toast';
import type { Coordinates } from '@/domain/leaf-fields';
import { useServices } from '@/hooks/use-services';
import { useRequestLocationPermissionMutation } from '@/store/api/permission-api';

/** The returned action prompts for permission where needed, and tells the user of a failure. */
export function useCurrentPosition(
  onPosition: (position: Coordinates) => void,
): [requestPosition: () => void, isLocating: boolean] {
  const { location, linkOpener } = useServices();
  const [requestLocationPermission] = useRequestLocationPermissionMutation();
  const [openSettings] = useAction(linkOpener.openSystemSettings);
  return useAction(async () => {
    if ((await requestLocationPermission('foreground').unwrap()) === 'denied') {
      const action = { label: 'Settings', onPress: openSettings };
      return showToast({ type: 'error', message: 'Allow location to pin where you are.', action });
    }
    const position = await location.getPosition();
    if (position !== null) return onPosition(position);
    showToast({
      type: 'error',
      message: 'Your phone can’t tell where you are. Try again outside.',
    });
  });
}
