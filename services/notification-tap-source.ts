import * as Notifications from 'expo-notifications';

import type { ExternalRequestSource } from '@/services/external-request';

export function createNotificationTapSource(): ExternalRequestSource {
  // A launching tap can arrive as the last response and as an event, and twice on Android.
  const reportedDeliveryIds = new Set<string>();
  return (listener) => {
    function reportTap({ notification }: Notifications.NotificationResponse): void {
      Notifications.clearLastNotificationResponse();
      const url = notification.request.content.data?.url;
      const deliveryId = `${notification.request.identifier} ${notification.date}`;
      if (typeof url !== 'string' || reportedDeliveryIds.has(deliveryId)) return;
      reportedDeliveryIds.add(deliveryId);
      listener({ type: 'link', url });
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) reportTap(launchResponse);
    return () => subscription.remove();
  };
}
