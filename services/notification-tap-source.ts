import * as Notifications from 'expo-notifications';

import { NOTIFICATION_ACTIONS } from '@/domain/reminders/reminder';
import type { ExternalRequestSource } from '@/services/external-request';
import type { Logger } from '@/services/logger';

export function createNotificationTapSource(logger: Logger): ExternalRequestSource {
  // A launching tap can arrive as the last response and as an event, and twice on Android.
  const reportedDeliveryIds = new Set<string>();
  return (listener) => {
    function reportTap({
      notification,
      actionIdentifier,
    }: Notifications.NotificationResponse): void {
      Notifications.clearLastNotificationResponse();
      const url = notification.request.content.data?.url;
      const deliveryId = `${notification.request.identifier} ${notification.date}`;
      if (typeof url !== 'string' || reportedDeliveryIds.has(deliveryId)) return;
      reportedDeliveryIds.add(deliveryId);
      const notificationAction = NOTIFICATION_ACTIONS.find((name) => name === actionIdentifier);
      listener({ type: 'link', url, notificationAction });
      if (notificationAction === undefined) return;
      // Android keeps a notification after a press on one of its buttons.
      const dismissal = Notifications.dismissNotificationAsync(notification.request.identifier);
      void logger.logRejection('dismissNotification', dismissal);
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) reportTap(launchResponse);
    return () => subscription.remove();
  };
}
