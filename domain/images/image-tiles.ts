import type { Frame, RecognizedLine } from '@/domain/images/screenshot';

// Recognition engines shrink a large image to a fixed size, which makes a long one unreadable.
const MAX_TILE_ASPECT_RATIO = 2.5;
const MIN_TILE_HEIGHT = 2000;
const OVERLAP_FRACTION = 0.2;

export interface ImageTile {
  crop: Frame;
  /** A line belongs to the tile whose range holds its centre, so no overlap yields it twice. */
  rangeStart: number;
  rangeEnd: number;
}

/** Splits a scrolling screenshot into overlapping tiles. An ordinary screenshot is one tile. */
export function planTiles(width: number, height: number): ImageTile[] {
  const tileHeight = Math.max(Math.round(width * MAX_TILE_ASPECT_RATIO), MIN_TILE_HEIGHT);
  const overlap = Math.round(tileHeight * OVERLAP_FRACTION);
  const stride = tileHeight - overlap;
  const tileCount = Math.max(Math.ceil((height - overlap) / stride), 1);
  return Array.from({ length: tileCount }, (_, index) => {
    const top = index * stride;
    return {
      crop: { left: 0, top, width, height: Math.min(tileHeight, height - top) },
      rangeStart: index === 0 ? 0 : top + overlap / 2,
      rangeEnd: index === tileCount - 1 ? height : top + stride + overlap / 2,
    };
  });
}

/** Converts frames from tile to image coordinates, and drops the lines of neighbouring tiles. */
export function translateTileLines(tile: ImageTile, lines: RecognizedLine[]): RecognizedLine[] {
  return lines
    .map(({ text, frame }) => ({ text, frame: { ...frame, top: frame.top + tile.crop.top } }))
    .filter(({ frame }) => {
      const centerY = frame.top + frame.height / 2;
      return tile.rangeStart <= centerY && centerY < tile.rangeEnd;
    });
}
