import { lazy, Suspense, type ComponentType, type ReactElement } from 'react';

import type { MapViewProps } from '@/services/map-view-props';

/** The returned view fills its parent. Mapbox is loaded and initialised at its first render. */
export function createDeviceMapView(accessToken: string): ComponentType<MapViewProps> {
  const LazyMap = lazy(async () => {
    const { initializeMapbox, MapboxMap } = await import('@/services/mapbox-map');
    await initializeMapbox(accessToken);
    return { default: MapboxMap };
  });

  return function MapView(props: MapViewProps): ReactElement {
    return (
      <Suspense>
        <LazyMap {...props} />
      </Suspense>
    );
  };
}
