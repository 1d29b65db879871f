import { STORED_PHOTO_QUALITY } from '@/shared/core/canvas/photo-sizing';
import { logAs } from '../ports/error-log';
import type { Picture } from '../ports/photos';
import type { ScannedPicture } from '../ports/scanner';
import type { DrawnLook } from './draw-page';
import { yieldToScreen, type Engine } from './engine';
import type { Bitmap } from './workspace';

export type Save = (bitmap: Bitmap, quality?: number) => Promise<Picture>;

/** `work` saves JPEGs to the cache. If it fails, none of them is left there. */
export async function withSaving<Value>(
  { cache, errorLog }: Engine,
  work: (save: Save) => Promise<Value>,
): Promise<Value> {
  const uris: string[] = [];
  const save: Save = async (bitmap, quality = STORED_PHOTO_QUALITY) => {
    const uri = await cache.writeJpeg(bitmap.toJpeg(quality));
    uris.push(uri);
    await yieldToScreen();
    return { uri, width: bitmap.width, height: bitmap.height };
  };
  try {
    return await work(save);
  } catch (error) {
    for (const uri of uris) await cache.discard(uri).catch(logAs(errorLog, 'discard file'));
    throw error;
  }
}

export async function saveLook(
  save: Save,
  { look, original, shown }: DrawnLook,
  textHeight: number | null,
): Promise<ScannedPicture> {
  const uncleaned = await save(original);
  if (!shown) return { ...uncleaned, look: 'original', originalUri: null, textHeight };
  return { ...(await save(shown)), look, originalUri: uncleaned.uri, textHeight };
}
