import LottieView, { type AnimationObject } from 'lottie-react-native';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import idle from '@/assets/animations/idle.generated.json';
import importing from '@/assets/animations/importing.generated.json';
import pleased from '@/assets/animations/pleased.generated.json';
import sleeping from '@/assets/animations/sleeping.generated.json';
import type { Outfit } from '@/domain/settings';

const ANIMATIONS = { idle, importing, pleased, sleeping };
export type MascotPose = keyof typeof ANIMATIONS;

// In the units of assets/mascot.svg. The tongue and hats extend past the right and top of this box.
const LAYOUT_WIDTH = 210;
const LAYOUT_HEIGHT = 165;
const STILL_FRAME_PROGRESS = 0.5;

/** Distances from the top left of the mascot, as fractions of its `width`. */
export const MASCOT_GEOMETRY = {
  height: LAYOUT_HEIGHT / LAYOUT_WIDTH,
  feetY: 120 / LAYOUT_WIDTH,
  tongueTipX: 254 / LAYOUT_WIDTH,
};

interface MascotProps {
  width: number;
  pose?: MascotPose;
  outfit?: Outfit;
  /** When false, the animation plays up to its still frame and stops there. */
  shouldLoop?: boolean;
}

function selectLayers(pose: MascotPose, outfit: Outfit): AnimationObject {
  const animation = ANIMATIONS[pose];
  const layers = animation.layers.filter(
    ({ nm: name }) => !name.startsWith('outfit-') || name === `outfit-${outfit}`,
  );
  return { ...animation, layers };
}

export function Mascot({
  width,
  pose = 'idle',
  outfit = 'none',
  shouldLoop = true,
}: MascotProps): ReactNode {
  const isMotionReduced = useReducedMotion();
  const source = useMemo(() => {
    const animation = selectLayers(pose, outfit);
    // `ip` and `op` are the first and last frames. A paused animation shows the first.
    const stillFrame = Math.round(animation.op * STILL_FRAME_PROGRESS);
    if (isMotionReduced) return { ...animation, ip: stillFrame };
    return shouldLoop ? animation : { ...animation, op: stillFrame };
  }, [pose, outfit, shouldLoop, isMotionReduced]);
  const scale = width / LAYOUT_WIDTH;
  return (
    <View aria-hidden style={[styles.container, { width, height: LAYOUT_HEIGHT * scale }]}>
      <View style={[styles.canvas, { width: source.w * scale, height: source.h * scale }]}>
        <LottieView
          key={`${pose} ${outfit}`}
          testID="mascot"
          source={source}
          autoPlay={!isMotionReduced}
          loop={shouldLoop}
          style={styles.animation}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { pointerEvents: 'none' },
  canvas: { position: 'absolute', left: 0, bottom: 0 },
  animation: { flex: 1 },
});
