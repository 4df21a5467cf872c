import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Line, Svg } from 'react-native-svg';

import { AppText } from '@/components/ui/app-text';
import { SPACING } from '@/constants/theme';
import type { LeafFields } from '@/domain/leaf-fields';
import { describeRoute, type RouteEndpoint } from '@/domain/trip-route';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useTheme } from '@/hooks/use-theme';

function Endpoint({
  endpoint,
  align,
}: {
  endpoint: RouteEndpoint;
  align: 'left' | 'right';
}): ReactNode {
  const { title, isAirportCode, time, caption } = endpoint;
  return (
    <View accessible style={styles.endpoint}>
      <AppText variant={isAirportCode ? 'display' : 'heading'} align={align}>
        {title}
      </AppText>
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

export function TripRoute({ fields }: { fields: LeafFields<'trip'> }): ReactNode {
  const { colors } = useTheme();
  const { origin, destination, duration } = describeRoute(fields, useCurrentTime());
  return (
    <View style={styles.route}>
      <Endpoint endpoint={origin} align="left" />
      <View style={styles.connector}>
        <AppText variant="caption" color="textSecondary" align="center">
          {duration}
        </AppText>
        <Svg aria-hidden width="100%" height={2}>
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
      <Endpoint endpoint={destination} align="right" />
    </View>
  );
}

const styles = StyleSheet.create({
  route: { flexDirection: 'row', gap: SPACING.gap },
  endpoint: { minWidth: '24%', maxWidth: '36%' },
  connector: { flex: 1, justifyContent: 'center', gap: SPACING.xs, paddingBottom: SPACING.sm },
});
