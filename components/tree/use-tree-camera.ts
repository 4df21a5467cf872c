import { useState } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Point, Size } from '@/domain/tree/geometry';
import type { TreeMetrics } from '@/domain/tree/tree-metrics';
import { usePanZoom, type PanZoom } from '@/hooks/use-pan-zoom';

/** The scale at which leaf titles have their nominal size. */
export const DETAIL_SCALE = 3;
const MIN_DETAIL_SCALE = 2;
const SCALE_TOLERANCE = 0.01;

/** `whole` shows the entire tree, and `detail` shows leaf titles. */
type ZoomLevel = 'whole' | 'partial' | 'detail';

export interface TreeCamera extends Omit<PanZoom, 'focusPoint'> {
  zoomLevel: ZoomLevel;
  zoomIn(point: Point): void;
  zoomOut(): void;
}

function getZoomLevel(scale: number, minScale: number): ZoomLevel {
  'worklet';
  if (scale >= MIN_DETAIL_SCALE) return 'detail';
  return scale > minScale + SCALE_TOLERANCE ? 'partial' : 'whole';
}

/** Gestures stay on the UI thread. React renders only when the zoom level changes. */
export function useTreeCamera(metrics: TreeMetrics, viewport: Size, initialY: number): TreeCamera {
  const { width, height, minScale, initialScale } = metrics;
  const { focusPoint, scale, ...panZoom } = usePanZoom(metrics, viewport, {
    minScale,
    initialScale,
    initialY,
    isDoubleTapEnabled: false,
  });
  const [zoomLevel, setZoomLevel] = useState(getZoomLevel(initialScale, minScale));
  useAnimatedReaction(
    () => getZoomLevel(scale.get(), minScale),
    (level, previousLevel) => {
      if (level !== (previousLevel ?? zoomLevel)) scheduleOnRN(setZoomLevel, level);
    },
  );
  return {
    ...panZoom,
    scale,
    zoomLevel,
    zoomIn: (point) => focusPoint(point, DETAIL_SCALE),
    zoomOut: () => focusPoint({ x: width / 2, y: height / 2 }, minScale),
  };
}
