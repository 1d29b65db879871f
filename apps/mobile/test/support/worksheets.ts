import { createWorksheet } from '@/application/worksheets/worksheets';
import { listWorksheets } from '@/infrastructure/database/tables/worksheets';
import { createJob } from '@/shared/core/async/job';

export function makeWorksheet(app, questions, title = 'Practice', job = createJob()) {
  return createWorksheet(app, { title, questions, layout: 'twoPerPage' }, job);
}

export async function spendFreeWorksheets(app, question) {
  for (const title of ['First', 'Second', 'Third']) await makeWorksheet(app, [question], title);
}

export function storedWorksheets(app) {
  return listWorksheets(app.database);
}

export function printedHtml(app) {
  return app.printer.printToFile.mock.lastCall[0];
}

export function printedAnswerKey(app) {
  const entries = printedHtml(app).matchAll(/<p class="entry">(.*?)<\/p>/g);
  return Array.from(entries, ([, entry]) => entry.replace(/<\/?span>/g, ''));
}
