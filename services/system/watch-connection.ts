import {
  getApplicationContext,
  updateApplicationContext,
  watchEvents,
} from 'react-native-watch-connectivity';

import { recipeReportSchema } from '@/domain/system/watch-snapshot';
import type { WatchConnection } from '@/services/system/system-services';

export function createWatchConnection(): WatchConnection {
  return {
    async sendSnapshot(snapshot) {
      // The context must be a property list, which cannot hold null, so it carries JSON text.
      const json = JSON.stringify(snapshot);
      const sentContext = await getApplicationContext();
      if (sentContext?.snapshot !== json) updateApplicationContext({ snapshot: json });
    },
    addReportListener: (listener) =>
      watchEvents.addListener('user-info', (payloads) => {
        for (const payload of payloads) {
          const report = recipeReportSchema.safeParse(payload);
          if (report.success) listener(report.data);
        }
      }),
  };
}
