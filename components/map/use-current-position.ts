import { useAction } from '@/components/feedback/use-action';
import { useOpenSettingsAction } from '@/components/feedback/use-open-settings-action';
import { showToast } from '@/components/ui/toast';
import type { Coordinates } from '@/domain/leaves/leaf-fields';
import { useServices } from '@/hooks/use-services';
import { useRequestLocationPermissionMutation } from '@/store/api/permission-api';

/** The returned action prompts for permission where needed, and tells the user of a failure. */
export function useCurrentPosition(
  onPosition: (position: Coordinates) => void,
): [requestPosition: () => void, isLocating: boolean] {
  const { location } = useServices();
  const [requestLocationPermission] = useRequestLocationPermissionMutation();
  const openSettingsAction = useOpenSettingsAction();
  return useAction(async () => {
    if ((await requestLocationPermission('foreground').unwrap()) === 'denied') {
      return showToast({
        type: 'error',
        message: 'Allow location to pin where you are.',
        action: openSettingsAction,
      });
    }
    const position = await location.getPosition();
    if (position !== null) return onPosition(position);
    showToast({
      type: 'error',
      message: 'Your device can’t tell where you are. Try again outside.',
    });
  });
}
