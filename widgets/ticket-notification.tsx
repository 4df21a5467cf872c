import { Column, Text } from '@expo/ui/jetpack-compose';
import type { CustomNotificationEnvironment, CustomNotificationLayout } from 'expo-widgets';

import type { TicketContent } from '@/domain/system/ticket-content';

/** Compiled to a string, so it can use only its parameters and the @expo/ui imports. */
export function renderTicketNotification(
  ticket: TicketContent,
  environment: CustomNotificationEnvironment,
): CustomNotificationLayout {
  'widget';
  const color = environment.colorScheme === 'dark' ? '#F9FAFB' : '#111827';
  const heading = (
    <Column>
      <Text color={color} maxLines={1} style={{ fontSize: 16, fontWeight: 'bold' }}>
        {ticket.summary}
      </Text>
      <Text color={color} maxLines={1}>
        {ticket.title}
      </Text>
    </Column>
  );
  return {
    collapsed: heading,
    expanded: (
      <Column>
        {heading}
        <Text color={color}>{ticket.schedule}</Text>
      </Column>
    ),
  };
}
