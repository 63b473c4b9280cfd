import { prepareZXingModule } from 'barcode-detector';
import wasmUrl from 'zxing-wasm/reader/zxing_reader.wasm';

/** Makes expo-camera's browser decoder load its wasm from this app's server instead of a CDN. */
export function prepareBarcodeDecoder() {
  prepareZXingModule({ overrides: { locateFile: () => wasmUrl } });
}
