import {
  AndroidImportance,
  getPermissionsAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';
import { createCustomNotification } from 'expo-widgets';

import type { TicketActivity } from '@/services/system/system-services';
import { renderTicketNotification } from '@/widgets/ticket-notification';

const CHANNEL_ID = 'ongoingTicket';

export function createTicketNotification(): TicketActivity {
  return {
    async setTickets(tickets) {
      const factory = createCustomNotification('TicketNotification', renderTicketNotification);
      for (const notification of await factory.getActive()) {
        if (!tickets.some(({ leafId }) => leafId === notification.id)) await notification.cancel();
      }
      if (tickets.length === 0 || !(await getPermissionsAsync()).granted) return;

      // The library's own channel has low importance, which some lock screens hide.
      await setNotificationChannelAsync(CHANNEL_ID, {
        name: 'Ticket on the lock screen',
        importance: AndroidImportance.DEFAULT,
        sound: null,
      });
      for (const ticket of tickets) {
        await factory.post(ticket, {
          id: ticket.leafId,
          channelId: CHANNEL_ID,
          title: ticket.title,
          text: ticket.summary,
          url: ticket.url,
          ongoing: true,
          timeoutAfter: ticket.endAt - Date.now(),
        });
      }
    },
  };
}
