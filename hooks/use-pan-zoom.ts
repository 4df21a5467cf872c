import { useLayoutEffect } from 'react';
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

import type { Point, Size } from '@/domain/tree/geometry';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const DOUBLE_TAP_MAX_DISTANCE = 24;

interface PanZoomOptions {
  minScale?: number;
  initialScale?: number;
  /** The edge of content taller than the viewport that is visible at first. */
  initialEdge?: 'top' | 'bottom';
  isDoubleTapEnabled?: boolean;
}

export interface PanZoom {
  /** Attach it to a view of the viewport's size. */
  gesture: ComposedGesture;
  /** Apply it to the content, which is centred in the viewport. */
  contentStyle: ReturnType<typeof useAnimatedStyle>;
  scale: SharedValue<number>;
  /** Animates to `nextScale` and centres `point`, which is in content coordinates. */
  focusPoint(point: Point, nextScale: number): void;
}

/** Returns how far centred content can move each way before its edge enters the viewport. */
function getMaxOffset(contentLength: number, viewportLength: number): number {
  'worklet';
  return Math.max(0, (contentLength - viewportLength) / 2);
}

interface Axis {
  offset: SharedValue<number>;
  initialOffset: number;
  moveBy(distance: number, scale: number): void;
  startDecay(velocity: number, scale: number): void;
  /** Keeps the content at viewport coordinate `focus` still while the scale changes. */
  zoomAround(focus: number, scale: number, nextScale: number, isAnimated: boolean): void;
  centerCoordinate(contentCoordinate: number, scale: number): void;
}

/** The translation on one axis. It starts at the leading edge, or with `sign` -1 the trailing one. */
function useAxis(
  contentLength: number,
  viewportLength: number,
  initialScale: number,
  sign = 1,
): Axis {
  const initialOffset = sign * getMaxOffset(contentLength * initialScale, viewportLength);
  const offset = useSharedValue(initialOffset);

  function getBounds(scale: number): [number, number] {
    'worklet';
    const maxOffset = getMaxOffset(contentLength * scale, viewportLength);
    return [-maxOffset, maxOffset];
  }

  return {
    offset,
    initialOffset,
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
    centerCoordinate: (contentCoordinate, scale) => {
      const [min, max] = getBounds(scale);
      offset.set(withTiming(clamp((contentLength / 2 - contentCoordinate) * scale, min, max)));
    },
  };
}

/** Pinch, pan and double-tap zoom. Unless magnified, the view resets when a size changes. */
export function usePanZoom(content: Size, viewport: Size, options: PanZoomOptions = {}): PanZoom {
  const {
    minScale = 1,
    initialScale = 1,
    initialEdge = 'top',
    isDoubleTapEnabled = true,
  } = options;
  const scale = useSharedValue(initialScale);
  const xAxis = useAxis(content.width, viewport.width, initialScale);
  const yAxis = useAxis(
    content.height,
    viewport.height,
    initialScale,
    initialEdge === 'top' ? 1 : -1,
  );

  const sizeKey = [content.width, content.height, viewport.width, viewport.height].join();
  useLayoutEffect(() => {
    if (scale.get() > 1) return;
    scale.set(initialScale);
    xAxis.offset.set(xAxis.initialOffset);
    yAxis.offset.set(yAxis.initialOffset);
  }, [
    sizeKey,
    scale,
    initialScale,
    xAxis.offset,
    xAxis.initialOffset,
    yAxis.offset,
    yAxis.initialOffset,
  ]);

  function focusPoint({ x, y }: Point, nextScale: number): void {
    xAxis.centerCoordinate(x, nextScale);
    yAxis.centerCoordinate(y, nextScale);
    scale.set(withTiming(nextScale));
  }

  function zoomTo(nextScale: number, x: number, y: number, isAnimated: boolean): void {
    'worklet';
    xAxis.zoomAround(x, scale.get(), nextScale, isAnimated);
    yAxis.zoomAround(y, scale.get(), nextScale, isAnimated);
    scale.set(isAnimated ? withTiming(nextScale) : nextScale);
  }

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      zoomTo(clamp(scale.get() * scaleChange, minScale, MAX_SCALE), focalX, focalY, false);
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
    onActivate: ({ x, y }) =>
      zoomTo(scale.get() > minScale ? minScale : DOUBLE_TAP_SCALE, x, y, true),
  });

  const contentStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: xAxis.offset.get() },
      { translateY: yAxis.offset.get() },
      { scale: scale.get() },
    ],
  }));
  return {
    gesture: useSimultaneousGestures(pinch, pan, ...(isDoubleTapEnabled ? [doubleTap] : [])),
    contentStyle,
    scale,
    focusPoint,
  };
}
