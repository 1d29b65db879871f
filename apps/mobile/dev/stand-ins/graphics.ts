import * as enums from '@shopify/react-native-skia/lib/commonjs/skia/types';
import { JsiSkApi } from '@shopify/react-native-skia/lib/commonjs/skia/web';
import startCanvasKit from 'canvaskit-wasm/bin/full/canvaskit';
import type { Graphics } from '@/infrastructure/scanner/workspace';

/** The package's own API over Skia's WebAssembly build, for the preview, tests and benchmarks. */
export async function startGraphics(wasmUri: string): Promise<Graphics> {
  return { ...enums, Skia: JsiSkApi(await startCanvasKit({ locateFile: () => wasmUri })) };
}
