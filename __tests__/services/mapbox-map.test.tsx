import * as Mapbox from '@rnmapbox/maps';
import { render } from '@testing-library/react-native';

import type { MapViewProps } from '@/services/map-view-props';
import { initializeMapbox, MapboxMap } from '@/services/mapbox-map';

jest.mock('@rnmapbox/maps', () => ({
  MapView: 'MapView',
  ShapeSource: 'ShapeSource',
  CircleLayer: 'CircleLayer',
  SymbolLayer: 'SymbolLayer',
  Camera: jest.fn(() => null),
  StyleURL: {},
  setAccessToken: jest.fn(),
  setTelemetryEnabled: jest.fn(),
}));

const USER_POSITION = { latitude: 10, longitude: 20 };

async function getInitialBounds(markers: MapViewProps['markers']) {
  const handlers = { onMarkerPress: jest.fn(), onMapPress: jest.fn(), onLoadError: jest.fn() };
  await render(<MapboxMap markers={markers} userPosition={USER_POSITION} {...handlers} />);
  const bounds = jest.mocked(Mapbox.Camera).mock.lastCall?.[0].defaultSettings?.bounds;
  return { sw: bounds?.sw.map(Math.round), ne: bounds?.ne.map(Math.round) };
}

it('turns telemetry off at initialisation', async () => {
  await initializeMapbox('token');
  expect(Mapbox.setTelemetryEnabled).toHaveBeenCalledWith(false);
});

it('fits the camera to the markers', async () => {
  const bounds = await getInitialBounds([
    { id: '1', label: 'Lupa', color: 'green', coordinates: { latitude: 51, longitude: -1 } },
    { id: '2', label: 'Miro', color: 'green', coordinates: { latitude: 49, longitude: 2 } },
  ]);
  expect(bounds).toEqual({ sw: [-1, 49], ne: [2, 51] });
});

it('centres the camera on the user when there are no markers', async () => {
  expect(await getInitialBounds([])).toEqual({ sw: [20, 10], ne: [20, 10] });
});
