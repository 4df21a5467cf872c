import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import { encode } from 'uqr';

import { NoticeBanner } from '@/components/ui/notice-banner';
import { FIXED_COLORS, RADII } from '@/constants/theme';

const SIZE = 220;
/** The margin that the QR standard requires, in modules. */
const QUIET_ZONE = 4;

/** Returns null when `payload` exceeds the capacity of a QR code or is not valid Unicode. */
function encodeModules(payload: string): boolean[][] | null {
  try {
    return encode(payload, { border: QUIET_ZONE, boostEcc: true }).data;
  } catch (error) {
    if (error instanceof RangeError || error instanceof URIError) return null;
    throw error;
  }
}

function createPath(modules: boolean[][]): string {
  return modules
    .flatMap((row, y) => row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')))
    .join('');
}

/** Black on white in both colour schemes, because some scanners cannot read an inverted code. */
export function QrCode({ payload }: { payload: string }): ReactNode {
  const modules = useMemo(() => encodeModules(payload), [payload]);
  if (modules === null) return <NoticeBanner message="This text doesn’t fit in a QR code." />;
  return (
    <View accessible accessibilityRole="image" accessibilityLabel="QR code" style={styles.frame}>
      <Svg width={SIZE} height={SIZE} viewBox={`0 0 ${modules.length} ${modules.length}`}>
        <Path d={createPath(modules)} fill={FIXED_COLORS.black} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', borderRadius: RADII.md, backgroundColor: FIXED_COLORS.white },
});
