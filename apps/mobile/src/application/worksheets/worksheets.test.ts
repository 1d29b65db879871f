import { aProApp } from '@test/support/accounts';
import { seedQuestion, seedQuestions } from '@test/support/archive';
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

  test('draws the covers of a photo', async () => {
    const app = await anApp();
    const covers = [{ x: 0.1, y: 0.8, width: 0.2, height: 0.05 }];

    await makeWorksheet(app, [await seedQuestion(app, { covers })]);

    expect(printedHtml(app)).toContain('<rect x="0.1" y="0.8" width="0.2" height="0.05"/>');
  });

  test('shrinks 60 grainy photos until the page is under 12 MiB', async () => {
    const app = await anApp();
    app.photoProcessor.shrink.mockImplementation(async (_, box) =>
      'A'.repeat((box.width * box.height) / 2),
    );

    await makeWorksheet(app, await seedQuestions(app, 60));

    expect(printedHtml(app).length).toBeLessThan(12 * 1024 * 1024);
  });
});
