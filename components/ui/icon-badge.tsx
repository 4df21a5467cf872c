import type { Icon } from '@solar-icons/react-native/lib/types';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { FIXED_COLORS, KIND_COLORS } from '@/constants/theme';

const SCALLOP_COUNT = 14;
const VALLEY_RADIUS = 42;
const CONTROL_POINT_RADIUS = 58;
const ICON_SCALE = 0.54;

function formatPolarPoint(radius: number, scallopIndex: number): string {
  const angle = (2 * Math.PI * scallopIndex) / SCALLOP_COUNT;
  return `${(radius * Math.cos(angle)).toFixed(1)} ${(radius * Math.sin(angle)).toFixed(1)}`;
}

function createScallopPath(): string {
  const curves = Array.from({ length: SCALLOP_COUNT }, (_, index) => {
    const controlPoint = formatPolarPoint(CONTROL_POINT_RADIUS, index + 0.5);
    return `Q${controlPoint} ${formatPolarPoint(VALLEY_RADIUS, index + 1)}`;
  });
  return `M${formatPolarPoint(VALLEY_RADIUS, 0)}${curves.join('')}Z`;
}

const SCALLOP_PATH = createScallopPath();

interface IconBadgeProps {
  icon: Icon;
  color?: string;
  size?: number;
}

/** Decorative: the adjacent text carries the meaning. */
export function IconBadge({
  icon: BadgeIcon,
  color = KIND_COLORS.custom,
  size = 30,
}: IconBadgeProps): ReactNode {
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox="-50 -50 100 100">
        <Path d={SCALLOP_PATH} fill={color} />
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.icon]}>
        <BadgeIcon size={size * ICON_SCALE} color={FIXED_COLORS.white} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  icon: { alignItems: 'center', justifyContent: 'center' },
});
