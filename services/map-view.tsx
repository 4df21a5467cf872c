import { lazy, Suspense, type ComponentType, type ReactElement } from 'react';

import type { Coordinates } from '@/domain/leaves/leaf-fields';

export interface MapMarker {
  id: string;
  label: string;
  color: string;
  coordinates: Coordinates;
}

export interface MapViewProps {
  markers: MapMarker[];
  /** Null hides the user dot. */
  userPosition: Coordinates | null;
  onMarkerPress(markerId: string): void;
  onMapPress(coordinates: Coordinates): void;
  onLoadError(): void;
}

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
