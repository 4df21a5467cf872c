import type { PropsWithChildren, ReactNode } from 'react';

import { useAction } from '@/components/feedback/use-action';
import { useOpenSettingsAction } from '@/components/feedback/use-open-settings-action';
import { MascotScene } from '@/components/mascot/mascot-scene';
import { EmptyState } from '@/components/ui/empty-state';
import { ErrorState } from '@/components/ui/error-state';
import { LoadingState } from '@/components/ui/loading-state';
import { useAppearance } from '@/hooks/use-appearance';
import {
  useGetPermissionsQuery,
  useRequestNotificationPermissionMutation,
} from '@/store/api/permission-api';

/** Renders `children` once notifications are allowed. After a refusal it never prompts again. */
export function NotificationGate({ children }: PropsWithChildren): ReactNode {
  const appearance = useAppearance();
  const { data: permissions, isError, refetch } = useGetPermissionsQuery();
  const [requestPermission] = useRequestNotificationPermissionMutation();
  const [startRequest] = useAction(() => requestPermission().unwrap());
  const openSettingsAction = useOpenSettingsAction();

  switch (permissions?.notifications) {
    case undefined:
      return isError ? <ErrorState onRetry={refetch} /> : <LoadingState />;
    case 'granted':
      return children;
    case 'undetermined':
      return (
        <EmptyState
          illustration={<MascotScene {...appearance} />}
          title="Get a nudge in time"
          message="Nableaf can tell you when to leave, and show your gate on the day. You choose which reminders you get."
          action={{ label: 'Allow notifications', onPress: startRequest }}
        />
      );
    case 'denied':
      return (
        <EmptyState
          illustration={<MascotScene {...appearance} pose="sleeping" />}
          title="Notifications are off"
          message="Leaves still ripen and fall, but Nableaf can’t remind you. To change that, allow notifications in Settings."
          action={openSettingsAction}
        />
      );
  }
}
