import { createSerialQueue } from '@/shared/core/async/serial-queue';
import { scaleToFit, WHOLE_PHOTO } from '@/shared/core/canvas/geometry';
import { STORED_PHOTO_BOX } from '@/shared/core/canvas/photo-sizing';
import type { Look } from '@/shared/core/question';
import { scanAsTaken } from '@/shared/core/scan/page-scan';
import { shrunkBy } from '@/shared/core/scan/pixels';
import { layOutStack, type PagePart } from '@/shared/core/scan/stack-layout';
import { logAs } from '../ports/error-log';
import type { ScannedPicture, Scanner, ScanOptions } from '../ports/scanner';
import { drawPart, inLook } from './draw-page';
import type { Engine } from './engine';
import { flatten } from './flatten';
import { decodeFile, openPhoto } from './open-photo';
import { saveLook, withSaving, type Save } from './save-pictures';
import { drawPage, scanPage, scanPaper } from './scan-page';
import { stackParts } from './stack-parts';
import { withWorkspace, type Bitmap, type Workspace } from './workspace';

const IN_PLACE = { quarterTurns: 0, shouldStraighten: false };
const AS_QUESTION = { quarterTurns: 0, shouldStraighten: true, content: 'question' } as const;

/** A solution is all marks, so hiding them would leave nothing. */
function lookFor({ look, content }: Pick<ScanOptions, 'look' | 'content'>): Look {
  return content === 'solution' && look === 'noMarks' ? 'clean' : look;
}

export function createScanner(engine: Engine): Scanner {
  const { graphics, errorLog } = engine;
  const queue = createSerialQueue();

  function run<Value>(work: (workspace: Workspace, save: Save) => Promise<Value>): Promise<Value> {
    return queue(() =>
      withSaving(engine, (save) => withWorkspace(graphics, (workspace) => work(workspace, save))),
    );
  }

  function cropFrame(
    photo: Bitmap,
    part: PagePart,
    look: Look,
    save: Save,
  ): Promise<ScannedPicture> {
    return withWorkspace(graphics, async (workspace) => {
      const layout = layOutStack([part]);
      const drawn = await drawPart(workspace, photo, part, layout, look);
      return saveLook(save, await inLook(workspace, drawn, look), layout.textHeight);
    });
  }

  return {
    scan: (uri, options) =>
      run(async (workspace, save) => {
        const photo = await openPhoto(engine, workspace, uri);
        const page =
          (await scanPage(workspace, photo, options).catch(logAs(errorLog, 'scan photo'))) ??
          (await drawPage(workspace, photo, scanAsTaken(photo, options.quarterTurns)));
        const { textHeight } = layOutStack([{ scan: page.scan, frame: WHOLE_PHOTO }]);
        const preview = await saveLook(
          save,
          await inLook(workspace, page, lookFor(options)),
          textHeight,
        );
        return { scan: page.scan, preview };
      }),

    crop: (uri, scan, frames, look) =>
      run(async (workspace, save) => {
        const photo = await openPhoto(engine, workspace, uri);
        const pictures: ScannedPicture[] = [];
        for (const frame of frames)
          pictures.push(await cropFrame(photo, { scan, frame }, look, save));
        return pictures;
      }),

    stack: (parts, look) =>
      run(async (workspace, save) => {
        const stack = await stackParts(engine, workspace, parts, look);
        return saveLook(save, stack, layOutStack(parts).textHeight);
      }),

    clean: (uri, look, content) =>
      run(async (workspace, save) => {
        const photo = await openPhoto(engine, workspace, uri);
        const scan = await scanPaper(workspace, photo, { ...IN_PLACE, content }).catch(
          logAs(errorLog, 'clean photo'),
        );
        if (!scan) return null;
        const page = await drawPage(workspace, photo, scan);
        const { shown } = await inLook(workspace, page, lookFor({ look, content }));
        return shown && save(shown);
      }),

    resize: (uri) =>
      run(async (workspace, save) => {
        const photo = await decodeFile(engine, workspace, uri);
        const size = shrunkBy(photo, scaleToFit(photo, STORED_PHOTO_BOX));
        return save(workspace.copy(photo, size).snapshot());
      }),

    measureText: (uri) =>
      run(async (workspace) => {
        const photo = await openPhoto(engine, workspace, uri);
        const page = await scanPage(workspace, photo, AS_QUESTION).catch(
          logAs(errorLog, 'measure text'),
        );
        return page?.scan.textHeight ?? null;
      }),

    flatten: (photo, box, quality) =>
      run(async (workspace) =>
        (await flatten(engine, workspace, photo, box)).toJpegBase64(quality),
      ),

    flattenToFile: (photo, box, quality) =>
      run(async (workspace, save) => save(await flatten(engine, workspace, photo, box), quality)),
  };
}
