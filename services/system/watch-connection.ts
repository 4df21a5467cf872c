import { recipeReportSchema, type RecipeReport } from '@/domain/system/watch-snapshot';
import { getWatchSessionModule } from '@/modules/watch-session';
import type { Logger } from '@/services/logger';
import type { WatchConnection } from '@/services/system/system-services';

async function takeReports(): Promise<RecipeReport[]> {
  const payloads = await getWatchSessionModule().takeReports();
  return payloads.flatMap((payload) => recipeReportSchema.safeParse(payload).data ?? []);
}

export function createWatchConnection(logger: Logger): WatchConnection {
  return {
    // The application context must be a property list, which cannot hold null, so it carries JSON text.
    sendSnapshot: async (snapshot) =>
      getWatchSessionModule().sendSnapshot(JSON.stringify(snapshot)),
    addReportListener(listener) {
      function deliverReports(): void {
        void logger.logRejection(
          'takeWatchReports',
          takeReports().then((reports) => reports.forEach((report) => listener(report))),
        );
      }
      const subscription = getWatchSessionModule().addListener('onReport', deliverReports);
      deliverReports();
      return () => subscription.remove();
    },
  };
}
