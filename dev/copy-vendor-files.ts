import { cpSync } from 'node:fs';
import path from 'node:path';

const VENDOR_FILES = [
  '@expo-google-fonts/ibm-plex-sans/400Regular/IBMPlexSans_400Regular.ttf',
  '@expo-google-fonts/ibm-plex-sans/600SemiBold/IBMPlexSans_600SemiBold.ttf',
  '@lottiefiles/dotlottie-web/dist/dotlottie-player.wasm',
  '@sqlite.org/sqlite-wasm/dist/index.mjs',
  '@sqlite.org/sqlite-wasm/dist/sqlite3.wasm',
  '@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz',
  'tesseract.js-core/tesseract-core-simd-lstm.wasm.js',
  'tesseract.js/dist/worker.min.js',
  'zxing-wasm/dist/full/zxing_full.wasm',
];

/** Serves under /vendor the files that these libraries would otherwise fetch from a CDN. */
export function copyVendorFiles(): void {
  for (const file of VENDOR_FILES) {
    cpSync(
      path.join(__dirname, '../node_modules', file),
      path.join(__dirname, 'public/vendor', path.basename(file)),
    );
  }
}
