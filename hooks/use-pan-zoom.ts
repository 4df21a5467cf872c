import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
  type ComposedGesture,
} from 'react-native-gesture-handler';
import {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withDecay,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const DOUBLE_TAP_MAX_DISTANCE = 24;

export interface Size {
  width: number;
  height: number;
}

interface PanZoom {
  /** Attach it to a view of the viewport's size. */
  gesture: ComposedGesture;
  /** Apply it to the content, which is centred in the viewport. */
  contentStyle: ReturnType<typeof useAnimatedStyle>;
}

/** Returns how far centred content can move each way before its edge enters the viewport. */
function getMaxOffset(contentLength: number, viewportLength: number): number {
  'worklet';
  return Math.max(0, (contentLength - viewportLength) / 2);
}

interface Axis {
  offset: SharedValue<number>;
  moveBy(distance: number, scale: number): void;
  startDecay(velocity: number, scale: number): void;
  /** Keeps the content at viewport coordinate `focus` still while the scale changes. */
  zoomAround(focus: number, scale: number, nextScale: number, isAnimated: boolean): void;
}

/** The translation on one axis, starting at the leading edge of the content. */
function useAxis(contentLength: number, viewportLength: number): Axis {
  const offset = useSharedValue(getMaxOffset(contentLength, viewportLength));

  function getBounds(scale: number): [number, number] {
    'worklet';
    const maxOffset = getMaxOffset(contentLength * scale, viewportLength);
    return [-maxOffset, maxOffset];
  }

  return {
    offset,
    moveBy: (distance, scale) => {
      'worklet';
      const [min, max] = getBounds(scale);
      offset.set(clamp(offset.get() + distance, min, max));
    },
    startDecay: (velocity, scale) => {
      'worklet';
      offset.set(withDecay({ velocity, clamp: getBounds(scale) }));
    },
    zoomAround: (focus, scale, nextScale, isAnimated) => {
      'worklet';
      const origin = focus - viewportLength / 2;
      const [min, max] = getBounds(nextScale);
      const nextOffset = clamp(origin + ((offset.get() - origin) * nextScale) / scale, min, max);
      offset.set(isAnimated ? withTiming(nextOffset) : nextOffset);
    },
  };
}

/** Pinch, pan and double-tap zoom. Remount the caller when either size changes. */
export function usePanZoom(content: Size, viewport: Size): PanZoom {
  const scale = useSharedValue(1);
  const xAxis = useAxis(content.width, viewport.width);
  const yAxis = useAxis(content.height, viewport.height);

  function zoomTo(nextScale: number, x: number, y: number, isAnimated: boolean): void {
    'worklet';
    xAxis.zoomAround(x, scale.get(), nextScale, isAnimated);
    yAxis.zoomAround(y, scale.get(), nextScale, isAnimated);
    scale.set(isAnimated ? withTiming(nextScale) : nextScale);
  }

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      zoomTo(clamp(scale.get() * scaleChange, 1, MAX_SCALE), focalX, focalY, false);
    },
  });
  const pan = usePanGesture({
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      xAxis.moveBy(changeX, scale.get());
      yAxis.moveBy(changeY, scale.get());
    },
    onDeactivate: ({ velocityX, velocityY }) => {
      xAxis.startDecay(velocityX, scale.get());
      yAxis.startDecay(velocityY, scale.get());
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: DOUBLE_TAP_MAX_DISTANCE,
    onActivate: ({ x, y }) => zoomTo(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE, x, y, true),
  });

  const contentStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: xAxis.offset.get() },
      { translateY: yAxis.offset.get() },
      { scale: scale.get() },
    ],
  }));
  return { gesture: useSimultaneousGestures(pinch, pan, doubleTap), contentStyle };
}
