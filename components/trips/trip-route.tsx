import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Line, Svg } from 'react-native-svg';

import { AppText } from '@/components/ui/app-text';
import { SPACING } from '@/constants/theme';
import type { LeafFields } from '@/domain/leaves/leaf-fields';
import { describeRoute, type RouteEndpoint } from '@/domain/trips/trip-route';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useTheme } from '@/hooks/use-theme';

interface EndpointProps {
  endpoint: RouteEndpoint;
  align: 'left' | 'right';
}

function EndpointTitle({ endpoint, align }: EndpointProps): ReactNode {
  return (
    <AppText
      variant={endpoint.isAirportCode ? 'display' : 'heading'}
      align={align}
      style={styles.title}
    >
      {endpoint.title}
    </AppText>
  );
}

function EndpointTime({ endpoint: { time, caption }, align }: EndpointProps): ReactNode {
  return (
    <View style={styles.time}>
      {time !== null && (
        <AppText variant="button" align={align}>
          {time}
        </AppText>
      )}
      {caption !== null && (
        <AppText variant="caption" color="textSecondary" align={align}>
          {caption}
        </AppText>
      )}
    </View>
  );
}

function formatEndpoint({ title, time, caption }: RouteEndpoint): string {
  return [title, time, caption].filter(Boolean).join(', ');
}

export function TripRoute({ fields }: { fields: LeafFields<'trip'> }): ReactNode {
  const { colors } = useTheme();
  const { origin, destination, duration } = describeRoute(fields, useCurrentTime());
  const label = `${formatEndpoint(origin)}, to ${formatEndpoint(destination)}. ${duration ?? ''}`;
  return (
    <View accessible accessibilityLabel={label}>
      <View style={[styles.row, styles.titles]}>
        <EndpointTitle endpoint={origin} align="left" />
        <EndpointTitle endpoint={destination} align="right" />
      </View>
      <View style={styles.row}>
        <EndpointTime endpoint={origin} align="left" />
        <View style={styles.connector}>
          <AppText variant="caption" color="textSecondary" align="center">
            {duration}
          </AppText>
          <Svg width="100%" height={2}>
            <Line
              x2="100%"
              y1={1}
              y2={1}
              stroke={colors.borderStrong}
              strokeWidth={2}
              strokeDasharray="2 3"
            />
          </Svg>
        </View>
        <EndpointTime endpoint={destination} align="right" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.gap },
  titles: { alignItems: 'flex-end' },
  title: { flex: 1 },
  time: { maxWidth: '36%' },
  connector: { flex: 1, gap: 2 },
});
