import TextRecognition from '@react-native-ml-kit/text-recognition';
import { scanFromURLAsync, type BarcodeScanningResult } from 'expo-camera';
import { Platform } from 'react-native';

import { createDeviceImageAnalyzer } from '@/services/image-analyzer';

const mockVision = { recognizeText: jest.fn() };
jest.mock('@/modules/image-analysis', () => ({ getImageAnalysisModule: () => mockVision }));
jest.mock('expo-camera', () => ({ scanFromURLAsync: jest.fn() }));

const URI = 'file:///images/1.png';

function createAnalyzer(platform: 'ios' | 'android') {
  jest.replaceProperty(Platform, 'OS', platform);
  return createDeviceImageAnalyzer();
}

it('converts a Vision box to pixels with the origin at the top left', async () => {
  mockVision.recognizeText.mockResolvedValue({
    imageWidth: 1000,
    imageHeight: 2000,
    lines: [{ text: 'Gate B22', x: 0.1, y: 0.85, width: 0.5, height: 0.05 }],
  });

  expect(await createAnalyzer('ios').recognizeText(URI)).toEqual([
    { text: 'Gate B22', frame: { left: 100, top: 200, width: 500, height: 100 } },
  ]);
});

it('flattens ML Kit blocks into the lines that have a frame', async () => {
  const frame = { left: 1, top: 2, width: 3, height: 4 };
  const emptyNode = { text: '', elements: [], recognizedLanguages: [] };
  jest.spyOn(TextRecognition, 'recognize').mockResolvedValue({
    text: '',
    blocks: [
      { ...emptyNode, lines: [{ ...emptyNode, text: 'Gate', frame }, emptyNode] },
      { ...emptyNode, lines: [{ ...emptyNode, text: 'B22', frame }] },
    ],
  });

  expect(await createAnalyzer('android').recognizeText(URI)).toEqual([
    { text: 'Gate', frame },
    { text: 'B22', frame },
  ]);
});

it("returns a barcode's raw payload instead of ML Kit's display value", async () => {
  const barcode = { data: 'Cafe secret', raw: 'WIFI:S:Cafe;P:secret;;' };
  jest.mocked(scanFromURLAsync).mockResolvedValue([barcode as BarcodeScanningResult]);

  expect(await createAnalyzer('android').detectBarcodes(URI)).toMatchObject([
    { payload: barcode.raw },
  ]);
});

it.each([
  [256, true],
  [4096, false],
])("reads ML Kit's format %i as isQrCode %s", async (type, isQrCode) => {
  const barcode: unknown = { data: 'A1', type };
  jest.mocked(scanFromURLAsync).mockResolvedValue([barcode as BarcodeScanningResult]);

  expect(await createAnalyzer('android').detectBarcodes(URI)).toEqual([
    { payload: 'A1', isQrCode },
  ]);
});
