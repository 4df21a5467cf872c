import type { Box } from '@/extraction/layout/screen-document';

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

/** Returns the shared width. A negative result is the gap between the boxes. */
export function getHorizontalOverlap(first: Box, second: Box): number {
  return Math.min(first.right, second.right) - Math.max(first.left, second.left);
}

/** Returns how far the boxes are from sharing a left edge, a centre or a right edge. */
export function getAlignmentOffset(first: Box, second: Box): number {
  return Math.min(
    Math.abs(first.left - second.left),
    Math.abs(getCenterX(first) - getCenterX(second)),
    Math.abs(first.right - second.right),
  );
}
