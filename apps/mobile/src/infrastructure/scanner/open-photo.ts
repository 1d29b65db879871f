import { isCutShort, isJpeg } from '@/shared/core/scan/photo-file';
import { yieldToScreen, type Engine } from './engine';
import { withWorkspace, type Bitmap, type Workspace } from './workspace';

/** A usual camera photo is just under this. It takes 52 MB once decoded. */
const MAX_PHOTO_PIXELS = 13_000_000;

/** Skia would decode a large file again for each draw, so it is drawn once, on white. */
export function openPhoto(engine: Engine, workspace: Workspace, uri: string): Promise<Bitmap> {
  return withWorkspace(engine.graphics, async (decoding) => {
    const photo = await decodeFile(engine, decoding, uri);
    const onWhite = workspace.copy(photo, photo).snapshot();
    await yieldToScreen();
    return onWhite;
  });
}

export async function decodeFile(
  engine: Engine,
  workspace: Workspace,
  uri: string,
): Promise<Bitmap> {
  const file = await engine.cache.read(uri);
  if (isCutShort(file)) throw new Error('The photo’s file is cut short.');

  // On a phone this reads only the header. The pixels are decoded when they are first drawn.
  const photo = workspace.decode(file);
  if (photo && photo.width * photo.height <= MAX_PHOTO_PIXELS) return photo;

  // The system reads HEIC, and shrinks a huge photo off the JavaScript thread.
  const mayBeTransparent = photo !== null && !isJpeg(file);
  const copyUri = await engine.convertPhoto(
    uri,
    MAX_PHOTO_PIXELS,
    mayBeTransparent ? 'png' : 'jpeg',
  );
  try {
    const copy = workspace.decode(await engine.cache.read(copyUri));
    if (!copy) throw new Error('The photo could not be decoded.');
    return copy;
  } finally {
    await engine.cache.discard(copyUri);
  }
}
