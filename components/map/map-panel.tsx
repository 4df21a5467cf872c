import { GpsIcon } from '@solar-icons/react-native/linear/gps';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { RADII, SPACING } from '@/constants/theme';
import { useServices } from '@/hooks/use-services';
import { createThemedStyles } from '@/hooks/use-theme';
import type { MapViewProps } from '@/services/map-view-props';
import { useGetPositionQuery } from '@/store/api/device-api';
import {
  useGetPermissionsQuery,
  useRequestLocationPermissionMutation,
} from '@/store/api/permission-api';

type MapPanelProps = Pick<MapViewProps, 'markers' | 'onLoadError'> &
  Partial<Pick<MapViewProps, 'onMarkerPress' | 'onMapPress'>>;

/** Fills its parent. Render it only while `useMapVisibility` allows it. */
export function MapPanel({ onMarkerPress, onMapPress, ...mapProps }: MapPanelProps): ReactNode {
  const styles = useStyles();
  const { MapView } = useServices();
  const { data: userPosition = null } = useGetPositionQuery();
  const { data: permissions } = useGetPermissionsQuery();
  const [requestLocationPermission] = useRequestLocationPermissionMutation();
  if (MapView === null) return null;
  return (
    <View style={styles.panel}>
      <MapView
        {...mapProps}
        userPosition={userPosition}
        onMarkerPress={(markerId) => onMarkerPress?.(markerId)}
        onMapPress={(coordinates) => onMapPress?.(coordinates)}
      />
      {permissions?.location === 'undetermined' && (
        <View style={styles.locationButton}>
          <IconButton
            icon={GpsIcon}
            accessibilityLabel="Show where I am"
            onPress={() => void requestLocationPermission('foreground')}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: RADII.lg,
    backgroundColor: colors.surfaceStrong,
  },
  locationButton: { position: 'absolute', top: SPACING.gap, right: SPACING.gap },
}));
