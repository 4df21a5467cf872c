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
