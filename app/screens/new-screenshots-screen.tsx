import { GalleryIcon } from '@solar-icons/react-native/bold/gallery';
import type { ReactNode } from 'react';

import { NewScreenshotGrid } from '@/components/bulk-import/new-screenshot-grid';
import { useNewScreenshots } from '@/components/bulk-import/use-new-screenshots';
import { QueryGate } from '@/components/feedback/query-gate';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';

export function NewScreenshotsScreen(): ReactNode {
  const query = useNewScreenshots();
  return (
    <Screen header={<ScreenHeader title="New screenshots" />}>
      <QueryGate query={query}>
        {(assets) =>
          assets.length > 0 ? (
            <NewScreenshotGrid assets={assets} />
          ) : (
            <EmptyState
              icon={GalleryIcon}
              title="You’re all caught up"
              message="Take a screenshot, then tap Catch."
            />
          )
        }
      </QueryGate>
    </Screen>
  );
}
