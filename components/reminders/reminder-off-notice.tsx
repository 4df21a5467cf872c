import type { ReactNode } from 'react';

import { NoticeBanner } from '@/components/ui/notice-banner';
import type { ReminderType } from '@/domain/reminders/reminder';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useReminderType } from '@/hooks/use-reminder-type';
import { useGetPermissionsQuery } from '@/store/api/permission-api';

interface ReminderOffNoticeProps {
  type: ReminderType;
  message: string;
}

/** Shows `message` while a setting or a missing permission blocks reminders of `type`. */
export function ReminderOffNotice({ type, message }: ReminderOffNoticeProps): ReactNode {
  const navigation = useAppNavigation();
  const [isEnabled] = useReminderType(type);
  const { data: permissions } = useGetPermissionsQuery();
  if (permissions === undefined) return null;
  const hasLocationAccess = type !== 'nearby' || permissions.location === 'background';
  if (isEnabled && permissions.notifications === 'granted' && hasLocationAccess) return null;
  const action = { label: 'Turn them on', onPress: () => navigation.navigate('Reminders') };
  return <NoticeBanner tone="due" message={message} action={action} />;
}
