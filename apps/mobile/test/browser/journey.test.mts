/** What only a browser can check: real JPEGs, real touches and a real PDF. */
import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { after, before, describe, test } from 'node:test';
import { readPdf } from './pdf.mts';
import { photographOf, sampleQuestionFiles, storedPhotos } from './photos.mts';
import { pickFiles, pressInPanel, startPreview, swipe, tap } from './preview.mts';

const TITLE = 'Üçgenler <1> & "İkinci" deneme';

const preview = await startPreview();
after(() => preview.stop());

/** A new install with storage of its own, so that no test depends on another. */
async function install(t) {
  const page = await preview.open();
  t.after(() => page.close());
  return page;
}

/** From the first launch to the question form, with Math chosen for these photos. */
async function fillInForm(page, photos) {
  await tap(page, 'Skip');
  await tap(page, 'Add new question');
  await pickFiles(page, 'Gallery', photos);
  await tap(page, 'Math');
}

async function addQuestions(page, photos = sampleQuestionFiles.slice(0, 2)) {
  await fillInForm(page, photos);
  await tap(page, `Save ${photos.length} questions`);
  await page.getByText(`0/${photos.length}`).waitFor();
}

async function startReview(page) {
  await addQuestions(page);
  await pressInPanel(page, '+1 day');
  await tap(page, 'Start review');
  await tap(page, 'Start');
}

test('only a photo above 1600 px is made smaller', async (t) => {
  const page = await install(t);
  const large = await photographOf(page, sampleQuestionFiles[0], { width: 2400, height: 1800 });
  const small = await photographOf(page, sampleQuestionFiles[1], { width: 400, height: 300 });

  await addQuestions(page, [large, small]);

  const widths = (await storedPhotos(page)).map(({ width }) => width);
  assert.equal(Math.max(...widths), 1600);
  // Straightening moves the small photo's edges by a few pixels.
  assert.ok(Math.abs(Math.min(...widths) - 400) <= 20, `The widths are ${widths}.`);
});

test('the questions are due the next day, also after a reload', async (t) => {
  const page = await install(t);
  await addQuestions(page);
  await pressInPanel(page, '+1 day');

  await page.reload();

  assert.equal(
    await page.getByLabel(/questions due/).getAttribute('aria-label'),
    '2 questions due',
  );
});

test('a stroke grows with the photo under a pinch', async (t) => {
  const page = await install(t);
  await startReview(page);
  const widthOf = async (testId) => (await page.getByTestId(testId).boundingBox()).width;
  const photoBefore = await widthOf('image-layer');
  await swipe(page, [
    [100, 200],
    [260, 200],
  ]);
  const strokeBefore = await widthOf('stroke');

  await swipe(
    page,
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

test('the results of a review reach the archive', async (t) => {
  const page = await install(t);
  await startReview(page);
  for (const [index, result] of ['Solved', 'Not solved'].entries()) {
    await page.getByText(`${index + 1} / 2`).waitFor();
    await tap(page, result);
  }
  await tap(page, 'Done');

  await tap(page, 'Archive');
  await page.getByLabel('Math, Revisited').waitFor();

  assert.equal(await page.getByLabel('Math, Closed').count(), 1);
});

describe('a worksheet of four questions', () => {
  let pdfPages;

  before(async () => {
    const page = await preview.open();
    await fillInForm(page, sampleQuestionFiles.slice(0, 4));
    await tap(page, 'Question 2, no answer yet');
    await tap(page, 'Type the answer');
    await page.getByLabel('Correct answer (optional)').fill('x<y & ş');
    await tap(page, 'Question 4, no answer yet');
    await tap(page, 'C');
    await tap(page, 'Save 4 questions');
    for (const name of ['Archive', 'Select', 'Select all', 'Create PDF']) await tap(page, name);
    await page.getByLabel('Title').fill(TITLE);
    await tap(page, 'Create PDF');
    await tap(page, `Options for ${TITLE}`);

    const [download] = await Promise.all([page.waitForEvent('download'), tap(page, 'Share')]);
    pdfPages = await readPdf(await readFile(await download.path()));
    await page.close();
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
