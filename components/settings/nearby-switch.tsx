import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAction } from '@/components/feedback/use-action';
import { useOpenSettingsAction } from '@/components/feedback/use-open-settings-action';
import { REMINDER_ROWS } from '@/components/settings/reminder-rows';
import { useConfirmation } from '@/components/ui/confirmation-provider';
import { NoticeBanner } from '@/components/ui/notice-banner';
import { SwitchRow } from '@/components/ui/switch-row';
import { SPACING } from '@/constants/theme';
import { useReminderType } from '@/hooks/use-reminder-type';
import { useWorkflow } from '@/hooks/use-workflow';
import {
  useGetPermissionsQuery,
  useRequestLocationPermissionMutation,
} from '@/store/api/permission-api';
import { refreshPosition } from '@/workflows/reminders/position';

/** Google Play requires this disclosure before the system's background location prompt. */
const LOCATION_DISCLOSURE = {
  icon: REMINDER_ROWS.nearby.icon,
  title: 'Allow location all the time',
  message:
    'Nableaf uses your location to nudge you near a saved place, even when the app is closed. Your location stays on this device.',
  confirmLabel: 'Continue',
  cancelLabel: 'Not now',
};

export function NearbySwitch(): ReactNode {
  const requestConfirmation = useConfirmation();
  const updatePosition = useWorkflow(refreshPosition);
  const [isEnabled, setIsEnabled] = useReminderType('nearby');
  const [requestPermission] = useRequestLocationPermissionMutation();
  const { data: permissions, isFetching } = useGetPermissionsQuery();
  const hasPermission = permissions?.location === 'background';

  const openSettingsAction = useOpenSettingsAction();
  const [enableReminders] = useAction(async () => {
    if (!hasPermission) {
      if (!(await requestConfirmation(LOCATION_DISCLOSURE))) return;
      await requestPermission('background').unwrap();
    }
    // Stored after a refusal too, so that allowing it in the system settings completes the change.
    setIsEnabled(true);
    await updatePosition();
  });

  return (
    <>
      <SwitchRow
        {...REMINDER_ROWS.nearby}
        value={isEnabled && hasPermission}
        onValueChange={(value) => (value ? enableReminders() : setIsEnabled(false))}
      />
      {isEnabled && !hasPermission && !isFetching && (
        <View style={styles.notice}>
          <NoticeBanner
            tone="due"
            message="This stays off until Nableaf is allowed your location all the time."
            action={openSettingsAction}
            onDismiss={() => setIsEnabled(false)}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: SPACING.gap, paddingBottom: SPACING.gap },
});
