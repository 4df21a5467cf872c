import { recipeReportSchema, type RecipeReport } from '@/domain/system/watch-snapshot';
import { getWatchSessionModule } from '@/modules/watch-session';
import type { WatchConnection } from '@/services/system/system-services';

async function takeReports(): Promise<RecipeReport[]> {
  const payloads = await getWatchSessionModule().takeReports();
  return payloads.flatMap((payload) => recipeReportSchema.safeParse(payload).data ?? []);
}

export function createWatchConnection(): WatchConnection {
  return {
    // The application context must be a property list, which cannot hold null, so it carries JSON text.
    sendSnapshot: async (snapshot) =>
      getWatchSessionModule().sendSnapshot(JSON.stringify(snapshot)),
    addReportListener(listener) {
      function deliverReports(): void {
        takeReports()
          .then((reports) => reports.forEach((report) => listener(report)))
          .catch(console.warn);
      }
      const subscription = getWatchSessionModule().addListener('onReport', deliverReports);
      deliverReports();
      return () => subscription.remove();
    },
  };
}
