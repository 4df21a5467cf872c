import type { Box } from '@/extraction/layout/screen-document';

export const ALIGNMENT_TOLERANCE = 0.015;
const CENTER_TOLERANCE = 0.04;
/** A wider line is near the centre whatever its alignment. */
const MAX_CENTERED_WIDTH = 0.6;

export function getWidth(box: Box): number {
  return box.right - box.left;
}

export function getHeight(box: Box): number {
  return box.bottom - box.top;
}

export function getCenterX(box: Box): number {
  return (box.left + box.right) / 2;
}

export function getCenterY(box: Box): number {
  return (box.top + box.bottom) / 2;
}

export function isCentered(box: Box): boolean {
  return Math.abs(getCenterX(box) - 0.5) < CENTER_TOLERANCE && getWidth(box) < MAX_CENTERED_WIDTH;
}

/** Returns the shared width. A negative result is the gap between the boxes. */
export function getHorizontalOverlap(first: Box, second: Box): number {
  return Math.min(first.right, second.right) - Math.max(first.left, second.left);
}

/** A negative result is the shared height. */
export function getVerticalGap(first: Box, second: Box): number {
  return Math.max(first.top, second.top) - Math.min(first.bottom, second.bottom);
}

/** Returns the shortest distance between the edges of two boxes, or 0 when they overlap. */
export function getDistance(first: Box, second: Box): number {
  return Math.hypot(
    Math.max(0, getVerticalGap(first, second)),
    Math.min(0, getHorizontalOverlap(first, second)),
  );
}

/** Returns how far the boxes are from sharing a left edge, a centre or a right edge. */
export function getAlignmentOffset(first: Box, second: Box): number {
  return Math.min(
    Math.abs(first.left - second.left),
    Math.abs(getCenterX(first) - getCenterX(second)),
    Math.abs(first.right - second.right),
  );
}

/** Returns the larger size divided by the smaller. */
export function getSizeRatio(first: number, second: number): number {
  return Math.max(first, second) / Math.min(first, second);
}
