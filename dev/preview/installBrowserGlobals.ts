import { prepareZXingModule } from 'barcode-detector';
import { Buffer } from 'buffer';
import zxingWasmUrl from 'zxing-wasm/reader/zxing_reader.wasm';

Object.assign(globalThis, { Buffer });

// expo-camera loads its decoder from a CDN unless the page has a BarcodeDetector, which the import
// above installs.
prepareZXingModule({ overrides: { locateFile: () => zxingWasmUrl } });
