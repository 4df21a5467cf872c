import { useEffectEvent, useLayoutEffect, useRef } from 'react';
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
  /** The content coordinate that is as near to the viewport's centre as possible at first. */
  initialY?: number;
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

/** The translation on one axis. It starts centred on `initialCoordinate`, within its bounds. */
function useAxis(
  contentLength: number,
  viewportLength: number,
  initialScale: number,
  initialCoordinate = 0,
): Axis {
  function getBounds(scale: number): [number, number] {
    'worklet';
    const maxOffset = getMaxOffset(contentLength * scale, viewportLength);
    return [-maxOffset, maxOffset];
  }

  function getCenteringOffset(contentCoordinate: number, scale: number): number {
    const [min, max] = getBounds(scale);
    return clamp((contentLength / 2 - contentCoordinate) * scale, min, max);
  }

  const initialOffset = getCenteringOffset(initialCoordinate, initialScale);
  const offset = useSharedValue(initialOffset);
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
    centerCoordinate: (contentCoordinate, scale) =>
      offset.set(withTiming(getCenteringOffset(contentCoordinate, scale))),
  };
}

/** Pinch, pan and double-tap zoom. A change of size resets the view, but a zoom lasts until the width changes. */
export function usePanZoom(content: Size, viewport: Size, options: PanZoomOptions = {}): PanZoom {
  const { minScale = 1, initialScale = 1, initialY = 0, isDoubleTapEnabled = true } = options;
  const scale = useSharedValue(initialScale);
  const xAxis = useAxis(content.width, viewport.width, initialScale);
  const yAxis = useAxis(content.height, viewport.height, initialScale, initialY);

  const previousWidthRef = useRef(viewport.width);
  const handleResize = useEffectEvent((): void => {
    const keepsZoom = scale.get() > 1 && viewport.width === previousWidthRef.current;
    previousWidthRef.current = viewport.width;
    if (!keepsZoom) scale.set(initialScale);
    for (const axis of [xAxis, yAxis]) {
      // A move of 0 returns the content to within its new bounds.
      if (keepsZoom) axis.moveBy(0, scale.get());
      else axis.offset.set(axis.initialOffset);
    }
  });
  useLayoutEffect(
    () => handleResize(),
    [content.width, content.height, viewport.width, viewport.height],
  );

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
