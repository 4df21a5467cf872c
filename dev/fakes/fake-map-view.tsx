import type { ReactElement } from 'react';
import { Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';

import type { MapViewProps } from '@/services/map-view-props';

/** Washington Square, New York. */
const PRESSED_COORDINATES = { latitude: 40.7308, longitude: -73.9973 };

interface MapButtonProps {
  label: string;
  color?: string;
  onPress(): void;
}

function MapButton({ label, color, onPress }: MapButtonProps): ReactElement {
  return (
    <Pressable role="button" onPress={onPress} style={styles.button}>
      {color !== undefined && <View style={[styles.marker, { backgroundColor: color }]} />}
      <Text style={styles.label}>{label}</Text>
    </Pressable>
  );
}

/** Lists the markers as buttons, and has a button for each other event of a map. */
export function FakeMapView(props: MapViewProps): ReactElement {
  return (
    <ScrollView testID="map" style={styles.map} contentContainerStyle={styles.content}>
      {props.markers.map(({ id, label, color }) => (
        <MapButton key={id} label={label} color={color} onPress={() => props.onMarkerPress(id)} />
      ))}
      <MapButton label="Simulate map press" onPress={() => props.onMapPress(PRESSED_COORDINATES)} />
      <MapButton label="Simulate load error" onPress={() => props.onLoadError()} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, backgroundColor: '#DDE8D6' },
  content: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, padding: 12 },
  button: {
    minHeight: 44,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 14,
    borderRadius: 22,
    backgroundColor: '#FFFFFF',
  },
  marker: { width: 12, height: 12, borderRadius: 6 },
  label: { color: '#1B1F1A', fontSize: 14 },
});
