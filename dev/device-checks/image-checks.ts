import {
  CHECK_PATHS,
  writeChunks,
  type CheckContext,
  type DeviceChecks,
} from '@/dev/device-checks/device-check';
import type { Frame, RecognizedLine } from '@/domain/images/screenshot';

const FRAME_TOLERANCE_PIXELS = 20;
const TITLE_LINE = {
  text: 'Dinner on Friday at 7:30 PM',
  frame: { left: 60, top: 100, width: 537, height: 41 },
};
const GATE_LINE = { text: 'Gate B22', frame: { left: 500, top: 240, width: 180, height: 32 } };
const PAYLOADS = {
  qr: 'WIFI:T:WPA;S:Guest;P:sample;;',
  aztec: 'AZTEC SAMPLE TICKET 0123456789',
  pdf417: 'PDF417 SAMPLE TICKET',
};

/** The content of dev/phone/sample.png. */
export const SAMPLE_IMAGE = {
  width: 780,
  height: 1400,
  lines: [TITLE_LINE, GATE_LINE],
  barcodes: Object.values(PAYLOADS),
  nonQrBarcodes: [PAYLOADS.aztec, PAYLOADS.pdf417],
};

async function writeSampleImage({ fileStore, loadSampleImage }: CheckContext): Promise<string> {
  return writeChunks(fileStore, CHECK_PATHS.source, await loadSampleImage());
}

function assertLine(lines: RecognizedLine[], expected: RecognizedLine): void {
  const isNear = (frame: Frame): boolean =>
    (['left', 'top', 'width', 'height'] as const).every(
      (key) => Math.abs(frame[key] - expected.frame[key]) <= FRAME_TOLERANCE_PIXELS,
    );
  if (!lines.some(({ text, frame }) => text === expected.text && isNear(frame))) {
    throw new Error(`Expected ${JSON.stringify(expected)} in ${JSON.stringify(lines)}`);
  }
}

async function assertBarcode(context: CheckContext, payload: string): Promise<void> {
  const isQrCode = payload === PAYLOADS.qr;
  const barcodes = await context.imageAnalyzer.detectBarcodes(await writeSampleImage(context));
  if (!barcodes.some((barcode) => barcode.payload === payload && barcode.isQrCode === isQrCode))
    throw new Error(
      `Expected ${JSON.stringify({ payload, isQrCode })} in ${JSON.stringify(barcodes)}`,
    );
}

export const IMAGE_CHECKS: DeviceChecks = {
  'each line is recognised at its position': async (context) => {
    const lines = await context.imageAnalyzer.recognizeText(await writeSampleImage(context));
    SAMPLE_IMAGE.lines.forEach((line) => assertLine(lines, line));
  },
  'a cropped and scaled copy is recognised': async (context) => {
    const { fileStore, imageAnalyzer, imageProcessor } = context;
    const options = { crop: { left: 400, top: 200, width: 360, height: 160 }, width: 270 };
    await imageProcessor.renderImage(
      await writeSampleImage(context),
      CHECK_PATHS.destination,
      options,
    );
    const lines = await imageAnalyzer.recognizeText(fileStore.getUri(CHECK_PATHS.destination));
    assertLine(lines, { ...GATE_LINE, frame: { left: 75, top: 30, width: 135, height: 24 } });
  },
  'a QR code gives its raw payload': (context) => assertBarcode(context, PAYLOADS.qr),
  'an Aztec code is read': (context) => assertBarcode(context, PAYLOADS.aztec),
  'a PDF417 code is read': (context) => assertBarcode(context, PAYLOADS.pdf417),
};
