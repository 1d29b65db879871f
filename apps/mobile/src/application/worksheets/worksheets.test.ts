import { createJob } from '@/shared/core/async/job';
import { readPicture } from '@test/fakes/photos';
import { aProApp } from '@test/support/accounts';
import { seedQuestion, seedQuestions, storedQuestions } from '@test/support/archive';
import { cancelledAt } from '@test/support/backup';
import { anApp } from '@test/support/launch';
import {
  makeWorksheet,
  printedAnswerKey,
  printedHtml,
  spendFreeWorksheets,
  storedWorksheets,
} from '@test/support/worksheets';
import { deleteWorksheet, readFreeWorksheetsLeft } from './worksheets';

const freeLeft = (app) => readFreeWorksheetsLeft(app.database, '2027-03-01');

async function printedLooks(app, question) {
  const looks = [];
  app.scanner.flatten.mockImplementation(async ({ uri }) => {
    looks.push(readPicture(app.files, uri).look ?? 'original');
    return '';
  });
  await makeWorksheet(app, [question]);
  return looks;
}

describe('the quota', () => {
  test('comes back at local midnight on the first of the month', async () => {
    const app = await anApp({ now: '2027-03-31 23:59' });
    const question = await seedQuestion(app);
    await spendFreeWorksheets(app, question);

    app.clock.set('2027-04-01 00:00');

    expect(await makeWorksheet(app, [question])).toBe('created');
  });

  test('is not refunded by deleting a worksheet', async () => {
    const app = await anApp();
    await makeWorksheet(app, [await seedQuestion(app)]);

    await deleteWorksheet(app, (await storedWorksheets(app))[0]);

    expect(await freeLeft(app)).toBe(2);
  });

  test('is not spent by a student with Pro', async () => {
    const app = await aProApp();

    await makeWorksheet(app, [await seedQuestion(app)]);

    expect(await freeLeft(app)).toBe(3);
  });

  test('is not spent on a blank PDF', async () => {
    const app = await anApp();
    app.printer.printToFile.mockResolvedValue(app.files.addToCache(new Uint8Array(900)));

    await expect(makeWorksheet(app, [await seedQuestion(app)])).rejects.toThrow(
      'worksheets.notPrinted',
    );

    expect(await freeLeft(app)).toBe(3);
  });
});

describe('printing', () => {
  test('treats a title as text, not HTML', async () => {
    const app = await anApp();

    await makeWorksheet(app, [await seedQuestion(app)], '<b>$& "TYT"');

    expect(printedHtml(app)).toContain('>&lt;b&gt;$&amp; &quot;TYT&quot;</h1>');
  });

  test('treats an answer as text, not HTML', async () => {
    const app = await anApp();

    await makeWorksheet(app, [await seedQuestion(app, { correctAnswer: 'a<b' })]);

    expect(printedAnswerKey(app)).toEqual(['1. a&lt;b']);
  });

  test('has the covers of a photo drawn into its pixels', async () => {
    const app = await anApp();
    const covers = [{ x: 0.1, y: 0.8, width: 0.2, height: 0.05 }];

    await makeWorksheet(app, [await seedQuestion(app, { covers })]);

    expect(app.scanner.flatten.mock.lastCall[0].covers).toEqual(covers);
  });

  test('shrinks 60 grainy photos until the page is under 12 MiB', async () => {
    const app = await anApp();
    app.scanner.flatten.mockImplementation(async (_, box) =>
      'A'.repeat((box.width * box.height) / 2),
    );

    await makeWorksheet(app, await seedQuestions(app, 60));

    expect(printedHtml(app).length).toBeLessThan(12 * 1024 * 1024);
  });

  test('cleans a photo from before the scanner', async () => {
    const app = await anApp();

    const looks = await printedLooks(app, await seedQuestion(app, { textHeight: null }));

    expect(looks).toEqual(['clean']);
  });

  test('does not clean a photo that the student left as Original', async () => {
    const app = await anApp();

    const looks = await printedLooks(app, await seedQuestion(app, { textHeight: 40 }));

    expect(looks).toEqual(['original']);
  });

  test('leaves a photo from before the scanner stored as it was', async () => {
    const app = await anApp();
    const question = await seedQuestion(app, { textHeight: null });

    await makeWorksheet(app, [question]);

    expect(await storedQuestions(app)).toEqual([question]);
  });
});

describe('a cancel', () => {
  test('stops before the next photo', async () => {
    const app = await anApp();

    await Promise.allSettled([
      makeWorksheet(app, await seedQuestions(app, 3, { textHeight: 40 }), 'A', cancelledAt(1)),
    ]);

    expect(app.scanner.flatten).toHaveBeenCalledTimes(1);
  });

  test('discards the PDF that the printer still makes', async () => {
    const app = await anApp();
    const job = createJob();
    const pdfUri = app.files.addToCache(new Uint8Array(9000));
    const discarded = new Promise((resolve) => {
      app.files.discard = async (uri) => resolve(uri);
    });
    app.printer.printToFile.mockImplementation(async () => {
      job.cancel();
      return pdfUri;
    });

    await Promise.allSettled([
      makeWorksheet(app, [await seedQuestion(app, { textHeight: 40 })], 'A', job),
    ]);

    expect(await discarded).toBe(pdfUri);
  });
});
