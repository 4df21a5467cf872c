import type { ReactElement } from 'react';

import type { BrowserServices } from '@/dev/browser/create-browser-services';
import { getCallLog, joinParts } from '@/dev/panel/call-log';
import { ItemList, Section } from '@/dev/panel/controls';
import { NOTIFICATION_ACTIONS } from '@/domain/reminders/reminder';
import { createDateValue } from '@/domain/time/date-value';

export function OutputSection(services: BrowserServices): ReactElement {
  const { clock, externalRequests, notifier } = services;
  const scheduledItems = notifier.scheduledReminders.map(({ fireAt, title, body, url }) => {
    const { date, time } = createDateValue(fireAt, clock.getTimeZone());
    return {
      text: joinParts(`${date} ${time}`, title, body),
      onPress: () => externalRequests.openLink(url),
    };
  });
  const buttonItems = notifier.presentedReminders
    .filter(({ leafId }) => leafId !== null)
    .flatMap(({ title, url, actionType }) =>
      NOTIFICATION_ACTIONS.filter((name) => name === 'snooze' || name === actionType).map(
        (name) => ({
          text: joinParts(title, name),
          onPress: () => externalRequests.openLink(url, name),
        }),
      ),
    );
  return (
    <Section title="Notifications and other apps">
      <p>What the app has handed to the phone. Press a notification to open it.</p>
      {Object.entries(getCallLog(services)).map(([title, items]) => (
        <ItemList key={title} title={title} items={items.reverse()} />
      ))}
      <ItemList title="Notification buttons" items={buttonItems} />
      <ItemList title="Scheduled notifications" items={scheduledItems} />
    </Section>
  );
}
