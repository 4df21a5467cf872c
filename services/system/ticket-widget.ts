import { createWidget } from 'expo-widgets';

import { FREE_TIER_CONTENT } from '@/domain/system/widget-timeline';
import type { TicketWidget } from '@/services/system/system-services';
import { renderTicketWidget } from '@/widgets/ticket-widget';

/** Must equal the widget's name in app.json. */
const WIDGET_NAME = 'TicketWidget';

export function createTicketWidget(): TicketWidget {
  let publishedJson: string | undefined;
  return {
    async setTimeline(entries) {
      // The first entry always starts at the current time, which is not a change.
      const [currentEntry, ...futureEntries] = entries;
      const json = JSON.stringify([currentEntry.content, futureEntries]);
      if (json === publishedJson) return;
      createWidget(WIDGET_NAME, renderTicketWidget, FREE_TIER_CONTENT).updateTimeline(
        entries.map(({ startAt, content }) => ({ date: new Date(startAt), props: content })),
      );
      publishedJson = json;
    },
  };
}
