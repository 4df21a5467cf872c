import type { ImageAnalyzer } from '@/services/image-analyzer';

export interface FakeImageAnalyzer extends ImageAnalyzer {
  /** `empty` finds no text, `failed` rejects and `stalled` never settles. */
  recognitionResult: 'recognized' | 'empty' | 'failed' | 'stalled';
}

/** Adds failure injection to `baseAnalyzer`. */
export function createFakeImageAnalyzer(baseAnalyzer: ImageAnalyzer): FakeImageAnalyzer {
  const analyzer: FakeImageAnalyzer = {
    recognitionResult: 'recognized',
    async recognizeText(uri) {
      switch (analyzer.recognitionResult) {
        case 'recognized':
          return baseAnalyzer.recognizeText(uri);
        case 'empty':
          return [];
        case 'failed':
          throw new Error(`Text recognition failed for ${uri}`);
        case 'stalled':
          return new Promise(() => {});
      }
    },
    detectBarcodes: (uri) => baseAnalyzer.detectBarcodes(uri),
  };
  return analyzer;
}
