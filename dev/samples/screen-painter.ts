import { createCanvasContext, type CanvasContext } from '@/dev/browser/canvas';
import type { Frame, DetectedBarcode, RecognizedLine } from '@/domain/images/screenshot';

/** Layout is in points. */
export const SCREEN_WIDTH = 390;
export const SCREEN_HEIGHT = 844;
const PIXEL_RATIO = 2;
const LINE_HEIGHT_RATIO = 1.35;
const CARD_PADDING = 16;

export interface Palette {
  background: string;
  surface: string;
  text: string;
  muted: string;
  accent: string;
}

export interface TextStyle {
  size?: number;
  isBold?: boolean;
  color?: string;
  align?: 'left' | 'center' | 'right';
}

type DrawOperation = (context: CanvasContext) => void | Promise<void>;

function formatFont({ size = 16, isBold = false }: TextStyle): string {
  return `${isBold ? 600 : 400} ${size}px "Preview Sans"`;
}

function createBoxOperation(frame: Frame, color: string, radius: number): DrawOperation {
  return (context) => {
    context.fillStyle = color;
    context.beginPath();
    context.roundRect(frame.left, frame.top, frame.width, frame.height, radius);
    context.fill();
  };
}

export async function loadPainterFonts(): Promise<void> {
  await Promise.all([false, true].map((isBold) => document.fonts.load(formatFont({ isBold }))));
}

/** Lays a phone screen out from top to bottom, and records the text and barcodes that it draws. */
export class ScreenPainter {
  readonly lines: RecognizedLine[] = [];
  readonly barcodes: DetectedBarcode[] = [];
  /** Where the next block starts. */
  top = 0;
  margin = 20;
  private readonly operations: DrawOperation[] = [];
  private readonly context = createCanvasContext(
    SCREEN_WIDTH * PIXEL_RATIO,
    SCREEN_HEIGHT * PIXEL_RATIO,
  );

  constructor(readonly palette: Palette) {}

  getContentWidth(): number {
    return SCREEN_WIDTH - 2 * this.margin;
  }

  measureText(text: string, style: TextStyle): TextMetrics {
    this.context.font = formatFont(style);
    return this.context.measureText(text);
  }

  wrapText(text: string, style: TextStyle, maxWidth: number): string[] {
    const [firstWord, ...words] = text.split(' ');
    const rows = [firstWord];
    for (const word of words) {
      const extendedRow = `${rows[rows.length - 1]} ${word}`;
      if (this.measureText(extendedRow, style).width > maxWidth) rows.push(word);
      else rows[rows.length - 1] = extendedRow;
    }
    return rows;
  }

  addOperation(operation: DrawOperation): void {
    this.operations.push(operation);
  }

  drawBox(frame: Frame, color: string, radius = 0): void {
    this.addOperation(createBoxOperation(frame, color, radius));
  }

  /** Draws one line, aligned to `anchorX`, and leaves `top` unchanged. */
  drawLine(text: string, anchorX: number, top: number, style: TextStyle = {}): void {
    const { size = 16, color = this.palette.text, align = 'left' } = style;
    const { width } = this.measureText(text, style);
    const left = anchorX - width * { left: 0, center: 0.5, right: 1 }[align];
    const [x, y, pixelWidth, height] = [left, top, width, size].map((points) =>
      Math.round(points * PIXEL_RATIO),
    );
    this.lines.push({ text, frame: { left: x, top: y, width: pixelWidth, height } });
    this.addOperation((context) => {
      context.font = formatFont(style);
      context.fillStyle = color;
      context.textBaseline = 'top';
      context.fillText(text, left, top);
    });
  }

  drawParagraph(text: string, style: TextStyle = {}, spaceBelow = 8): void {
    const anchors = {
      left: this.margin,
      center: SCREEN_WIDTH / 2,
      right: SCREEN_WIDTH - this.margin,
    };
    for (const row of this.wrapText(text, style, this.getContentWidth())) {
      this.drawLine(row, anchors[style.align ?? 'left'], this.top, style);
      this.top += (style.size ?? 16) * LINE_HEIGHT_RATIO;
    }
    this.top += spaceBelow;
  }

  /** Draws a rounded surface behind whatever `drawContent` draws. */
  drawCard(drawContent: () => void): void {
    const { top, margin } = this;
    const operationIndex = this.operations.length;
    this.top += CARD_PADDING;
    this.margin += CARD_PADDING;
    drawContent();
    this.margin = margin;
    const frame = { left: margin, top, width: this.getContentWidth(), height: this.top - top };
    this.operations.splice(operationIndex, 0, createBoxOperation(frame, this.palette.surface, 14));
    this.top += CARD_PADDING;
  }

  async renderScreen(): Promise<CanvasContext> {
    this.context.scale(PIXEL_RATIO, PIXEL_RATIO);
    for (const operation of this.operations) {
      this.context.save();
      await operation(this.context);
      this.context.restore();
    }
    return this.context;
  }
}
