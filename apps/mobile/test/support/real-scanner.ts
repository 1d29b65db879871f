import { TextDecoder } from 'node:util';
import { createScanner } from '@/infrastructure/scanner/scanner';
import { withWorkspace } from '@/infrastructure/scanner/workspace';
import { startGraphics } from '../../dev/stand-ins/graphics';

export const AS_QUESTION = {
  quarterTurns: 0,
  look: 'clean',
  content: 'question',
  shouldStraighten: true,
};

/** The app's scanner on real Skia, with its files in memory. */
export async function startRealScanner() {
  // CanvasKit asks for UTF-16, which the decoder that Expo installs does not know.
  globalThis.TextDecoder = TextDecoder;
  const graphics = await startGraphics(require.resolve('canvaskit-wasm/bin/full/canvaskit.wasm'));
  const files = new Map();
  let filesNamed = 0;

  function addFile(bytes) {
    filesNamed += 1;
    files.set(`file:///${filesNamed}`, bytes);
    return `file:///${filesNamed}`;
  }

  const engine = {
    graphics,
    cache: {
      read: async (uri) => files.get(uri),
      writeJpeg: async (bytes) => addFile(bytes),
      discard: async (uri) => void files.delete(uri),
    },
    convertPhoto: () => Promise.reject(new Error('The system cannot read the photo.')),
    errorLog: {
      record(_, error) {
        throw error;
      },
    },
  };

  return {
    engine,
    files,
    addFile,
    scanner: createScanner(engine),
    addPhoto: (pixels) =>
      withWorkspace(graphics, async ({ bitmapOf }) => addFile(bitmapOf(pixels).toJpeg(0.95))),
    readPixels: (uri) =>
      withWorkspace(graphics, async ({ decode, copy }) => {
        const bitmap = decode(files.get(uri));
        return copy(bitmap, bitmap).read();
      }),
  };
}
