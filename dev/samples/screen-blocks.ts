import { encodeBarcode } from '@/dev/browser/barcodes';
import {
  SCREEN_HEIGHT,
  SCREEN_WIDTH,
  type ScreenPainter,
  type TextStyle,
} from '@/dev/samples/screen-painter';

const STATUS_BAR_HEIGHT = 54;
const BARCODE_SIZE = 164;
const BARCODE_QUIET_ZONE = 16;
const BUBBLE = { maxTextWidth: 240, padding: 12, lineHeight: 22 };
const PICTURE_HEIGHT = 180;

/** SVG path data and its fill colour, back to front, in a box as wide as the screen. */
export type Picture = readonly (readonly [pathData: string, color: string])[];

export function drawSystemBars(painter: ScreenPainter, timeText: string): void {
  const { background, text } = painter.palette;
  painter.drawBox({ left: 0, top: 0, width: SCREEN_WIDTH, height: SCREEN_HEIGHT }, background);
  painter.drawLine(timeText, 36, 18, { isBold: true });
  [5, 7, 10, 12].forEach((height, index) => {
    painter.drawBox({ left: 304 + index * 5, top: 31 - height, width: 3, height }, text, 1);
  });
  painter.drawBox({ left: 332, top: 19, width: 24, height: 12 }, text, 4);
  painter.drawBox({ left: 128, top: SCREEN_HEIGHT - 13, width: 134, height: 5 }, text, 3);
  painter.top = STATUS_BAR_HEIGHT;
}

export function drawDivider(painter: ScreenPainter): void {
  const frame = {
    left: painter.margin,
    top: painter.top,
    width: painter.getContentWidth(),
    height: 0.5,
  };
  painter.drawBox(frame, '#8E8E9355');
  painter.top += 14;
}

export function drawNavigationBar(painter: ScreenPainter, title: string): void {
  const { top, palette } = painter;
  painter.addOperation((context) => {
    context.strokeStyle = palette.accent;
    context.lineWidth = 2.5;
    context.stroke(new Path2D(`M29 ${top + 9}l-9 9 9 9`));
  });
  painter.top += 10;
  painter.drawParagraph(title, { size: 17, isBold: true, align: 'center' });
  drawDivider(painter);
}

export function drawMessage(
  painter: ScreenPainter,
  direction: 'sent' | 'received',
  text: string,
): void {
  const { palette, margin, top } = painter;
  const isSent = direction === 'sent';
  const style = { size: 17, color: isSent ? '#FFFFFF' : palette.text };
  const rows = painter.wrapText(text, style, BUBBLE.maxTextWidth);
  const width =
    Math.max(...rows.map((row) => painter.measureText(row, style).width)) + 2 * BUBBLE.padding;
  const height = rows.length * BUBBLE.lineHeight + 1.5 * BUBBLE.padding;
  const left = isSent ? SCREEN_WIDTH - margin - width : margin;
  painter.drawBox({ left, top, width, height }, isSent ? palette.accent : palette.surface, 18);
  rows.forEach((row, index) => {
    painter.drawLine(
      row,
      left + BUBBLE.padding,
      top + BUBBLE.padding + index * BUBBLE.lineHeight,
      style,
    );
  });
  painter.top += height + 14;
}

export function drawRow(
  painter: ScreenPainter,
  leftText: string,
  rightText: string,
  style: TextStyle = {},
): void {
  painter.drawLine(leftText, painter.margin, painter.top, style);
  painter.drawParagraph(rightText, { ...style, align: 'right' });
}

/** Draws equal columns, each with a label above its value. */
export function drawColumns(painter: ScreenPainter, valueByLabel: Record<string, string>): void {
  const entries = Object.entries(valueByLabel);
  entries.forEach(([label, value], index) => {
    const left = painter.margin + (index * painter.getContentWidth()) / entries.length;
    painter.drawLine(label, left, painter.top, { size: 12, color: painter.palette.muted });
    painter.drawLine(value, left, painter.top + 19, { size: 20 });
  });
  painter.top += 62;
}

export function drawButton(painter: ScreenPainter, label: string): void {
  const { margin, top, palette } = painter;
  painter.drawBox(
    { left: margin, top, width: painter.getContentWidth(), height: 48 },
    palette.accent,
    24,
  );
  painter.top += 16;
  painter.drawParagraph(label, { isBold: true, color: palette.background, align: 'center' }, 28);
}

export function drawPicture(painter: ScreenPainter, picture: Picture): void {
  const { top } = painter;
  painter.addOperation((context) => {
    context.translate(0, top);
    for (const [pathData, color] of picture) {
      context.fillStyle = color;
      context.fill(new Path2D(pathData));
    }
  });
  painter.top += PICTURE_HEIGHT + 18;
}

export function drawBarcode(
  painter: ScreenPainter,
  format: 'QRCode' | 'Aztec',
  payload: string,
): void {
  const { top } = painter;
  const size = BARCODE_SIZE + 2 * BARCODE_QUIET_ZONE;
  const left = (SCREEN_WIDTH - size) / 2;
  painter.barcodes.push({ payload, isQrCode: format === 'QRCode' });
  painter.drawBox({ left, top, width: size, height: size }, '#FFFFFF', 8);
  painter.addOperation(async (context) => {
    const image = await encodeBarcode(payload, format);
    context.imageSmoothingEnabled = false;
    context.translate(left + BARCODE_QUIET_ZONE, top + BARCODE_QUIET_ZONE);
    context.drawImage(image, 0, 0, BARCODE_SIZE, BARCODE_SIZE);
  });
  painter.top += size + 20;
}
