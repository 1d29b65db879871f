/** One student's way through the preview, with real JPEGs, real touches and a real PDF. Each test goes on from the last. */
import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { readPdf } from './pdf.mts';
import { photographOf, sampleQuestionFiles, storedPhotos } from './photos.mts';
import { pickFiles, pressInPanel, startPreview, tap } from './preview.mts';

const TITLE = 'Üçgenler <1> & "İkinci" deneme';

describe('from photo to worksheet', () => {
  let preview;
  let page;

  before(async () => {
    preview = await startPreview();
    page = await preview.open();
    await tap(page, 'Skip');
  });

  after(() => preview?.stop());

  async function swipe(...fingers) {
    const session = await page.context().newCDPSession(page);
    const pointsAt = (step) =>
      fingers.map((path, id) => ({ id, x: path[step][0], y: path[step][1] }));
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchStart',
      touchPoints: pointsAt(0),
    });
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: pointsAt(1) });
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    await page.evaluate(() => new Promise(requestIdleCallback));
  }

  test('only a photo above 1600 px is made smaller', async () => {
    const photos = [];
    for (const [index, width] of [2400, 1200, 800, 400].entries()) {
      photos.push(
        await photographOf(page, sampleQuestionFiles[index], { width, height: width * 0.75 }),
      );
    }
    await tap(page, 'Add new question');
    await pickFiles(page, 'Gallery', photos);
    await tap(page, 'Math');
    await tap(page, 'C', 3);
    await page.getByLabel('Correct answer (optional)').nth(1).fill('x<y & ş');

    await tap(page, 'Save 4 questions');
    await page.getByText('0/4').waitFor();

    const widths = (await storedPhotos(page)).map(({ width }) => width);
    assert.deepEqual(new Set(widths), new Set([1600, 1200, 800, 400]));
  });

  test('the questions are due a day on, also after a reload', async () => {
    await pressInPanel(page, '+1 day');

    await page.reload();

    assert.equal(
      await page.getByLabel(/questions due/).getAttribute('aria-label'),
      '4 questions due',
    );
  });

  test('a stroke grows with the photo under a pinch', async () => {
    await tap(page, 'Start review');
    await tap(page, 'Start');
    const widthOf = async (testId) => (await page.getByTestId(testId).boundingBox()).width;
    const photoBefore = await widthOf('image-layer');
    await swipe([
      [100, 200],
      [260, 200],
    ]);
    const strokeBefore = await widthOf('stroke');

    await swipe(
      [
        [150, 260],
        [120, 260],
      ],
      [
        [210, 260],
        [240, 260],
      ],
    );

    const growth = [
      (await widthOf('image-layer')) / photoBefore,
      (await widthOf('stroke')) / strokeBefore,
    ];
    assert.deepEqual(
      growth.map((factor) => factor.toFixed(1)),
      ['2.0', '2.0'],
    );
  });

  test('the results of the review reach the archive', async () => {
    for (const [index, result] of ['Solved', 'Not solved', 'Solved', 'Solved'].entries()) {
      await page.getByText(`${index + 1} / 4`).waitFor();
      await tap(page, result);
    }
    await tap(page, 'Done');

    await tap(page, 'Archive');
    await page.getByLabel('Math, Revisited').waitFor();

    assert.equal(await page.getByLabel('Math, Closed').count(), 3);
  });

  describe('the worksheet', () => {
    let pdfPages;

    before(async () => {
      for (const name of ['Select', 'Select all', 'Create PDF']) await tap(page, name);
      await page.getByLabel('Title').fill(TITLE);
      await tap(page, 'Create PDF');
      await tap(page, `Options for ${TITLE}`);

      const [download] = await Promise.all([page.waitForEvent('download'), tap(page, 'Share')]);
      pdfPages = await readPdf(await download.path());
    });

    test('has two A4 pages of questions with a third for the key', () => {
      assert.deepEqual(
        pdfPages.map(({ width, height }) => [width, height]),
        Array(3).fill([595, 842]),
      );
    });

    test('prints the title as it was typed', () => {
      assert.equal(pdfPages[0].text.slice(0, TITLE.length), TITLE);
    });

    test('numbers the questions 1 to 4', () => {
      assert.match(pdfPages[0].text, / 1 2 Ramak 1 \/ 3$/);
      assert.equal(pdfPages[1].text, '3 4 Ramak 2 / 3');
    });

    test('lists two answers among two dashes in its key', () => {
      assert.equal(pdfPages[2].text, 'Answer key 1. — 2. x<y & ş 3. — 4. C Ramak 3 / 3');
    });
  });
});
