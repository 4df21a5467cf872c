import type { ReactElement } from 'react';

import type { PreviewController } from '@/dev/browser/preview-controller';
import { ItemList } from '@/dev/panel/controls';
import { leafApi } from '@/store/api/leaf-api';
import { handleGeofenceEntry } from '@/store/background-tasks';

export function GeofenceList({ services, store }: PreviewController): ReactElement {
  const { geofences } = services.location;
  if (geofences.length === 0) {
    return <p>No geofences. With Pro, pin a place and turn on “Places nearby” in Reminders.</p>;
  }
  const { data: leaves = [] } = leafApi.endpoints.listActiveLeaves.select()(store.getState());
  const items = geofences.map(({ leafId }) => ({
    text: `Enter ${leaves.find(({ id }) => id === leafId)?.title ?? leafId}`,
    onPress: () => store.dispatch(handleGeofenceEntry(leafId)),
  }));
  return (
    <>
      <ItemList title="Geofences" items={items} />
      <p>A place notifies once a week, and not within an hour of being saved or opened.</p>
    </>
  );
}
