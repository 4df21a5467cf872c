import type { Frame } from '@/domain/images/screenshot';

function overlapsHorizontally(first: Frame, second: Frame): boolean {
  return first.left < second.left + second.width && second.left < first.left + first.width;
}

/** Grows `frame` towards `minSize`, but at most half-way to a frame above or below it. */
export function expandFrame(frame: Frame, allFrames: Frame[], minSize: number): Frame {
  const width = Math.max(frame.width, minSize);
  const widenedFrame = { ...frame, left: frame.left - (width - frame.width) / 2, width };
  const neighbors = allFrames.filter((other) => overlapsHorizontally(widenedFrame, other));
  const getPadding = (gaps: number[]): number =>
    Math.max(0, Math.min(minSize - frame.height, ...gaps)) / 2;
  const centerY = frame.top + frame.height / 2;
  const paddingTop = getPadding(
    neighbors
      .filter(({ top, height }) => top + height < centerY)
      .map(({ top, height }) => frame.top - top - height),
  );
  const paddingBottom = getPadding(
    neighbors.filter(({ top }) => top > centerY).map(({ top }) => top - frame.top - frame.height),
  );
  return {
    ...widenedFrame,
    top: frame.top - paddingTop,
    height: paddingTop + frame.height + paddingBottom,
  };
}
