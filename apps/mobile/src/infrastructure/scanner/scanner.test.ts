import { WHOLE_PHOTO } from '@/shared/core/canvas/geometry';
import { pageScanSchema } from '@/shared/core/scan/page-scan';
import { IDENTITY, turning } from '@/shared/core/scan/transform';
import {
  aBox,
  aPage,
  colorAt,
  EM,
  paint,
  photograph,
  RED_PEN,
  writeLine,
  writeLines,
  writeQuestion,
} from '@test/support/pages';
import { AS_QUESTION, startRealScanner } from '@test/support/real-scanner';
import { withWorkspace } from './workspace';

const TILT = [1, -0.05, 0.025, 0.05, 1, -0.025, 0, 0, 1];
const BOX = { width: 1000, height: 1000 };

let real;
let scanner;
let page;

function twoQuestions() {
  const paper = aPage(400, 400);
  writeQuestion(paper, 70, 60);
  writeQuestion(paper, 70, 220);
  return paper;
}

async function greenAt(uri, x, y) {
  const pixels = await real.readPixels(uri);
  return colorAt(pixels, x * pixels.width, y * pixels.height)[1];
}

/** Black in its top half, and clear below. */
function addClearPng() {
  const pixels = { width: 20, height: 20, data: new Uint8Array(20 * 20 * 4) };
  paint(pixels, aBox(0, 0, 20, 10), [0, 0, 0]);
  return withWorkspace(real.engine.graphics, async ({ bitmapOf }) =>
    real.addFile(bitmapOf(pixels).image.encodeToBytes()),
  );
}

beforeAll(async () => {
  real = await startRealScanner();
  scanner = real.scanner;
  const uri = await real.addPhoto(photograph(twoQuestions(), TILT));
  page = { uri, ...(await scanner.scan(uri, AS_QUESTION)) };
});

afterEach(() => jest.restoreAllMocks());

describe('a tilted page under a lamp', () => {
  test('has a frame for each question', () => {
    expect(page.scan.frames.map(({ role }) => role)).toEqual(['question', 'question']);
  });

  test('is white in the shadow', async () => {
    expect(await greenAt(page.preview.uri, 0.2, 0.85)).toBeGreaterThan(250);
  });

  test('keeps the shadow in its uncleaned picture', async () => {
    expect(await greenAt(page.preview.originalUri, 0.2, 0.85)).toBeLessThan(120);
  });

  test('is cropped from its stored scan as it was previewed', async () => {
    const stored = pageScanSchema.parse(JSON.parse(JSON.stringify(page.scan)));

    const [picture] = await scanner.crop(page.uri, stored, [WHOLE_PHOTO], 'clean');

    expect(Buffer.compare(real.files.get(picture.uri), real.files.get(page.preview.uri))).toBe(0);
  });

  test('is saved once in the original look', async () => {
    const [picture] = await scanner.crop(page.uri, page.scan, [WHOLE_PHOTO], 'original');

    expect(picture).toMatchObject({ look: 'original', originalUri: null });
  });

  test('can be cleaned again from its uncleaned picture', async () => {
    const picture = await scanner.clean(page.preview.originalUri, 'clean', 'question');

    expect(await greenAt(picture.uri, 0.2, 0.85)).toBeGreaterThan(250);
  });

  test('has its text measured within a tenth', async () => {
    const textHeight = await scanner.measureText(page.uri);

    expect(Math.abs(textHeight - EM)).toBeLessThan(EM / 10);
  });
});

test('a sideways page shows its questions once it is turned', async () => {
  const uri = await real.addPhoto(photograph(twoQuestions(), turning(3)));

  const { scan } = await scanner.scan(uri, { ...AS_QUESTION, quarterTurns: 1 });

  expect(scan.frames).toHaveLength(2);
});

test('hiding marks whitens red pen', async () => {
  const paper = aPage(200, 200);
  writeLines(paper, 20, 20, 160, 3);
  paint(paper, aBox(50, 99, 100, 3), RED_PEN);
  const uri = await real.addPhoto(photograph(paper, IDENTITY));

  const picture = await scanner.clean(uri, 'noMarks', 'question');

  expect(await greenAt(picture.uri, 0.6, 0.5)).toBeGreaterThan(245);
});

test('a small picture keeps its bold strokes', async () => {
  const paper = aPage(200, 200);
  paint(paper, aBox(0, 96, 120, 8));
  const uri = await real.addPhoto(photograph(paper, IDENTITY));

  const picture = await scanner.clean(uri, 'clean', 'question');

  expect(await greenAt(picture.uri, 0.5, 0.5)).toBeLessThan(60);
});

test('a solution keeps its faint pencil in any look', async () => {
  const paper = aPage(200, 200);
  writeLines(paper, 20, 20, 160, 3);
  writeLine(paper, 100, 92, 80, { em: 1.7 * EM, color: [190, 190, 190] });
  const uri = await real.addPhoto(photograph(paper, IDENTITY));

  const picture = await scanner.clean(uri, 'noMarks', 'solution');

  expect(await greenAt(picture.uri, 0.5, 0.5)).toBeLessThan(215);
});

test('a photo that shows no paper stays as it was taken', async () => {
  const lightAt = ({ x, y }) =>
    [0.9, 0.7, 0.6].map((share) => share * (0.6 + 0.3 * Math.sin(19 * x) * Math.cos(17 * y)));
  const uri = await real.addPhoto(photograph(aPage(200, 200), IDENTITY, { lightAt }));

  const { preview } = await scanner.scan(uri, AS_QUESTION);

  expect(preview).toMatchObject({ look: 'original', originalUri: null });
});

test('a screenshot keeps its look', async () => {
  const { preview } = await scanner.scan(await real.addPhoto(twoQuestions()), AS_QUESTION);

  expect(preview).toMatchObject({ look: 'original', originalUri: null, width: 400 });
});

test('a dark screenshot has its text measured', async () => {
  const screen = aPage(200, 100, [20, 20, 30]);
  writeLines(screen, 20, 20, 160, 3, { color: [240, 240, 240] });

  const { scan } = await scanner.scan(await real.addPhoto(screen), AS_QUESTION);

  expect(Math.abs(scan.textHeight - EM)).toBeLessThan(EM / 10);
});

test('transparency becomes white', async () => {
  const { preview } = await scanner.scan(await addClearPng(), AS_QUESTION);

  expect(await greenAt(preview.uri, 0.5, 0.9)).toBeGreaterThan(250);
});

test('a long photo is shrunk to 1600 px', async () => {
  expect(await scanner.resize(await real.addPhoto(aPage(3200, 40)))).toMatchObject({
    width: 1600,
    height: 20,
  });
});

test('a part from another photo is stacked under the first', async () => {
  const uri = await real.addPhoto(aPage(400, 400, [0, 0, 0]));
  const black = { uri, ...(await scanner.scan(uri, AS_QUESTION)) };

  const stack = await scanner.stack(
    [page, black].map((part) => ({ ...part, frame: WHOLE_PHOTO })),
    'clean',
  );

  expect(await greenAt(stack.uri, 0.5, 0.75)).toBeLessThan(5);
});

test('a cover becomes part of a flattened copy', async () => {
  const uri = await real.addPhoto(aPage(40, 40, [0, 0, 0]));
  const covers = [{ x: 0.5, y: 0, width: 0.5, height: 1 }];

  const base64 = await scanner.flatten({ uri, width: 40, height: 40, covers }, BOX, 0.8);

  expect(await greenAt(real.addFile(Buffer.from(base64, 'base64')), 0.9, 0.5)).toBeGreaterThan(250);
});

test('ink below the photo becomes part of a flattened copy', async () => {
  const photo = { uri: await real.addPhoto(aPage(40, 40)), width: 40, height: 40, covers: [] };
  const ink = { uri: await addClearPng(), page: { x: 0, y: 40, width: 40, height: 40 } };

  const copy = await scanner.flattenToFile({ ...photo, ink }, BOX, 0.8);

  expect(await greenAt(copy.uri, 0.5, 0.62)).toBeLessThan(10);
});

describe('bad input', () => {
  test('a JPEG that is cut short is refused', async () => {
    const uri = real.addFile(real.files.get(page.uri).slice(0, 5000));

    await expect(scanner.scan(uri, AS_QUESTION)).rejects.toThrow('cut short');
  });

  test('a format that Skia does not read is converted by the system', async () => {
    jest.spyOn(real.engine, 'convertPhoto').mockResolvedValue(await real.addPhoto(aPage(30, 20)));

    expect(await scanner.resize(real.addFile(new Uint8Array(64)))).toMatchObject({
      width: 30,
      height: 20,
    });
  });

  test('a picture of one pixel is scanned', async () => {
    const { preview } = await scanner.scan(await real.addPhoto(aPage(1, 1)), AS_QUESTION);

    expect(preview).toMatchObject({ width: 1, height: 1 });
  });

  test('a picture that cannot be encoded is refused', async () => {
    const prototype = await withWorkspace(real.engine.graphics, async ({ bitmapOf }) =>
      Object.getPrototypeOf(bitmapOf(aPage(1, 1)).image),
    );
    jest.spyOn(prototype, 'encodeToBase64').mockReturnValue(null);

    await expect(scanner.flatten({ ...page.preview, covers: [] }, BOX, 0.8)).rejects.toThrow(
      'memory',
    );
  });

  test('a failed write leaves no file behind', async () => {
    const { cache } = real.engine;
    const { writeJpeg } = cache;
    jest
      .spyOn(cache, 'writeJpeg')
      .mockImplementationOnce(writeJpeg)
      .mockRejectedValueOnce(new Error('No space'));
    const fileCount = real.files.size;

    await expect(scanner.crop(page.uri, page.scan, [WHOLE_PHOTO], 'clean')).rejects.toThrow(
      'No space',
    );

    expect(real.files.size).toBe(fileCount);
  });
});

describe('when cleaning fails', () => {
  beforeEach(() => {
    jest.spyOn(real.engine.graphics.Skia.Image, 'MakeImage').mockReturnValue(null);
    jest.spyOn(real.engine.errorLog, 'record').mockReturnValue();
  });

  test('the photo goes on as it was taken', async () => {
    const { preview } = await scanner.scan(page.uri, AS_QUESTION);

    expect(preview).toMatchObject({ look: 'original', width: 400, height: 400 });
  });

  test('the cause is logged', async () => {
    await scanner.scan(page.uri, AS_QUESTION);

    expect(real.engine.errorLog.record).toHaveBeenCalledWith('scan photo', expect.any(Error));
  });

  test('every surface is still disposed of', async () => {
    const make = jest.spyOn(real.engine.graphics.Skia.Surface, 'Make');

    await scanner.scan(page.uri, AS_QUESTION);

    expect(new Set(make.mock.results.map(({ value }) => value.ref.isDeleted()))).toEqual(
      new Set([true]),
    );
  });
});
