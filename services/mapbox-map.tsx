import * as Mapbox from '@rnmapbox/maps';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import type { Coordinates } from '@/domain/leaves/leaf-fields';
import type { MapMarker, MapViewProps } from '@/services/map-view-props';

// The margin gives a single marker a street-level zoom.
const BOUNDS_MARGIN_DEGREES = 0.004;
const CAMERA_PADDING = { paddingTop: 40, paddingRight: 40, paddingBottom: 40, paddingLeft: 40 };
// These colours belong to Mapbox's base maps, not to the app's theme.
const BASE_MAPS = {
  light: { styleUrl: Mapbox.StyleURL.Light, textColor: 'black', textHaloColor: 'white' },
  dark: { styleUrl: Mapbox.StyleURL.Dark, textColor: 'white', textHaloColor: 'black' },
};
const USER_DOT_STYLE: Mapbox.CircleLayerStyle = {
  circleColor: 'dodgerblue',
  circleRadius: 7,
  circleStrokeColor: 'white',
  circleStrokeWidth: 2,
};
const MARKER_STYLE: Mapbox.CircleLayerStyle = {
  ...USER_DOT_STYLE,
  circleColor: ['get', 'color'],
  circleRadius: 10,
};
const LABEL_STYLE: Mapbox.SymbolLayerStyle = {
  textField: ['get', 'label'],
  textAnchor: 'top',
  textOffset: [0, 1.1],
  textSize: 13,
  textHaloWidth: 1.5,
};

/** The token comes first, because on Android `setTelemetryEnabled` creates a map. */
export async function initializeMapbox(accessToken: string): Promise<void> {
  await Mapbox.setAccessToken(accessToken);
  Mapbox.setTelemetryEnabled(false);
}

function createPoint({ longitude, latitude }: Coordinates): GeoJSON.Point {
  return { type: 'Point', coordinates: [longitude, latitude] };
}

function createFeature({ coordinates, ...properties }: MapMarker): GeoJSON.Feature {
  return { type: 'Feature', geometry: createPoint(coordinates), properties };
}

function fitCamera(positions: Coordinates[]): Mapbox.CameraStop {
  if (positions.length === 0) return { zoomLevel: 0 };
  const longitudes = positions.map(({ longitude }) => longitude);
  const latitudes = positions.map(({ latitude }) => latitude);
  const axes = [longitudes, latitudes];
  return {
    bounds: {
      ne: axes.map((values) => Math.max(...values) + BOUNDS_MARGIN_DEGREES),
      sw: axes.map((values) => Math.min(...values) - BOUNDS_MARGIN_DEGREES),
    },
    padding: CAMERA_PADDING,
  };
}

export function MapboxMap({
  markers,
  userPosition,
  onMarkerPress,
  onMapPress,
  onLoadError,
}: MapViewProps): ReactElement {
  const { styleUrl, ...labelColors } = BASE_MAPS[useColorScheme() === 'dark' ? 'dark' : 'light'];
  const [initialCamera] = useState(() =>
    markers.length === 0 && userPosition !== null
      ? fitCamera([userPosition])
      : fitCamera(markers.map(({ coordinates }) => coordinates)),
  );

  return (
    <Mapbox.MapView
      style={styles.map}
      styleURL={styleUrl}
      scaleBarEnabled={false}
      onMapLoadingError={onLoadError}
      onPress={({ geometry }) => {
        const [longitude, latitude] = geometry.coordinates;
        onMapPress({ latitude, longitude });
      }}
    >
      <Mapbox.Camera defaultSettings={initialCamera} />
      <Mapbox.ShapeSource
        id="markers"
        shape={{ type: 'FeatureCollection', features: markers.map(createFeature) }}
        onPress={({ features }) => onMarkerPress(features[0].properties?.id)}
      >
        <Mapbox.CircleLayer id="marker-circles" style={MARKER_STYLE} />
        <Mapbox.SymbolLayer id="marker-labels" style={{ ...LABEL_STYLE, ...labelColors }} />
      </Mapbox.ShapeSource>
      {/* A plain layer, so that Mapbox's own location provider never starts. */}
      {userPosition !== null && (
        <Mapbox.ShapeSource id="user-position" shape={createPoint(userPosition)}>
          <Mapbox.CircleLayer id="user-dot" style={USER_DOT_STYLE} />
        </Mapbox.ShapeSource>
      )}
    </Mapbox.MapView>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
});
