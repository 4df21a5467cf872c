import TextRecognition from '@react-native-ml-kit/text-recognition';
import { scanFromURLAsync } from 'expo-camera';
import { Platform } from 'react-native';

import type { DetectedBarcode, RecognizedLine } from '@/domain/images/screenshot';
import { getImageAnalysisModule } from '@/modules/image-analysis';

export interface ImageAnalyzer {
  /** Returns lines in no particular order, with frames in the image's pixels. */
  recognizeText(uri: string): Promise<RecognizedLine[]>;
  /** Returns each QR, Aztec, PDF417 and Data Matrix code. */
  detectBarcodes(uri: string): Promise<DetectedBarcode[]>;
}

/** ML Kit's `Barcode.FORMAT_QR_CODE`. `scanFromURLAsync` returns that number, despite its type. */
const ML_KIT_QR_FORMAT = 256;

const visionAnalyzer: ImageAnalyzer = {
  async recognizeText(uri) {
    const { imageWidth, imageHeight, lines } = await getImageAnalysisModule().recognizeText(uri);
    return lines.map(({ text, x, y, width, height }) => ({
      text,
      frame: {
        left: Math.round(x * imageWidth),
        top: Math.round((1 - y - height) * imageHeight),
        width: Math.round(width * imageWidth),
        height: Math.round(height * imageHeight),
      },
    }));
  },
  detectBarcodes: async (uri) => getImageAnalysisModule().detectBarcodes(uri),
};

const mlKitAnalyzer: ImageAnalyzer = {
  async recognizeText(uri) {
    const { blocks } = await TextRecognition.recognize(uri);
    return blocks
      .flatMap((block) => block.lines)
      .flatMap(({ text, frame }) => (frame === undefined ? [] : { text, frame }));
  },
  async detectBarcodes(uri) {
    const barcodes = await scanFromURLAsync(uri, ['qr', 'aztec', 'pdf417', 'datamatrix']);
    // `data` is ML Kit's display value, which drops the structure of a payload such as "WIFI:".
    return barcodes
      .map(({ raw, data, type }) => ({
        payload: raw ?? data,
        isQrCode: Number(type) === ML_KIT_QR_FORMAT,
      }))
      .filter(({ payload }) => payload);
  },
};

export function createDeviceImageAnalyzer(): ImageAnalyzer {
  return Platform.OS === 'ios' ? visionAnalyzer : mlKitAnalyzer;
}
