import type { AssetOptions, AssetSource } from '@/dev/fakes/fake-photo-library';
import type { RecognizedLine } from '@/domain/images/screenshot';
import type { TestServices } from '@/test/create-test-services';
import { encodeRecordedImage } from '@/test/recorded-image';

const DEFAULT_WIDTH = 1170;
const DEFAULT_HEIGHT = 2532;
const HORIZONTAL_MARGIN = 48;
/** Keeps text clear of the status bar and the navigation bar, which extraction discards. */
const VERTICAL_MARGIN = 360;
const CHARACTER_WIDTH = 24;
const TEXT_HEIGHT = 48;
const LINE_HEIGHT = 84;

interface ScreenshotOptions extends AssetOptions {
  /** Strings are laid out in one left-aligned column. */
  lines: RecognizedLine[] | string[];
  barcodes?: string[];
  nonQrBarcodes?: string[];
  width?: number;
  /** Defaults to a phone's height, or more when the lines need it. */
  height?: number;
}

function layOutLine(text: string, index: number, imageWidth: number): RecognizedLine {
  const top = VERTICAL_MARGIN + index * LINE_HEIGHT;
  const width = Math.min(text.length * CHARACTER_WIDTH, imageWidth - 2 * HORIZONTAL_MARGIN);
  return { text, frame: { left: HORIZONTAL_MARGIN, top, width, height: TEXT_HEIGHT } };
}

/** Adds a recorded image to the photo library. Each call gives a different content hash. */
export function addScreenshot(services: TestServices, options: ScreenshotOptions): AssetSource {
  const { barcodes = [], nonQrBarcodes, width = DEFAULT_WIDTH } = options;
  const lines = options.lines.map((line, index) =>
    typeof line === 'string' ? layOutLine(line, index, width) : line,
  );
  const contentHeight = Math.max(...lines.map(({ frame }) => Math.ceil(frame.top + frame.height)));
  const height =
    options.height ??
    (contentHeight > DEFAULT_HEIGHT ? contentHeight + VERTICAL_MARGIN : DEFAULT_HEIGHT);
  const id = services.createUuid();
  const bytes = encodeRecordedImage({ id, width, height, lines, barcodes, nonQrBarcodes });
  return services.photoLibrary.addAsset(bytes, options);
}
