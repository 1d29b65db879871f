import {
  deleteWorksheetRow,
  insertWorksheet,
  readQuotaUsed,
  spendQuota,
} from '@/infrastructure/database/tables/worksheets';
import type { SqlReader } from '@/infrastructure/ports/connection';
import { logAs } from '@/infrastructure/ports/error-log';
import { Cancellation, type Job } from '@/shared/core/async/job';
import { dayOf, monthOf, type Day } from '@/shared/core/days';
import type { Question } from '@/shared/core/question';
import { freeWorksheetsLeft, type Worksheet, type WorksheetLayout } from '@/shared/core/worksheet';
import type { App } from '../app';
import { Failure } from '../errors/failure';
import { discardFiles, removeFiles, withNewFiles } from '../files/stored-files';
import { layOutWorksheet } from '../printing/layout/lay-out-worksheet';
import { measureQuestions } from '../printing/measure-questions';
import { makePrintCopies } from '../printing/print-copies';
import { printDocument, type PrintDocument } from '../printing/print-document';
import { worksheetDocument } from '../printing/worksheet-document';

/** Android can report success for a blank PDF, which is smaller than this. */
const MIN_PDF_BYTES = 5000;

export interface WorksheetRequest {
  title: string;
  questions: Question[];
  layout: WorksheetLayout;
}

export async function readFreeWorksheetsLeft(sql: SqlReader, today: Day): Promise<number> {
  return freeWorksheetsLeft(await readQuotaUsed(sql, monthOf(today)));
}

export async function createWorksheet(
  app: App,
  { title, questions, layout }: WorksheetRequest,
  job: Job,
): Promise<'created' | 'quotaUsedUp'> {
  const { isPro, language } = app.profile.getState();
  const now = app.clock.now();
  const left = await readFreeWorksheetsLeft(app.database, dayOf(now));
  if (!isPro && left === 0) return 'quotaUsedUp';

  const pages = layOutWorksheet(await measureQuestions(app, questions, job), layout);
  const copies = await makePrintCopies(app, pages, job);
  const pdfUri = await printUnlessCancelled(
    app,
    worksheetDocument({ title, pages, copies }, language),
    job,
  );

  await withNewFiles(app, async (newPath) => {
    const filePath = newPath('worksheets');
    await app.files.copyIn(pdfUri, filePath).finally(() => discardFiles(app, [pdfUri]));
    if (((await app.files.sizeOf(filePath)) ?? 0) < MIN_PDF_BYTES)
      throw new Failure('worksheets.notPrinted');

    await job.checkpoint();
    await app.database.write(async (sql) => {
      const questionIds = questions.map(({ id }) => id);
      await insertWorksheet(sql, { title, filePath, questionIds, createdAt: now.toISOString() });
      if (!isPro) await spendQuota(sql, monthOf(dayOf(now)));
    });
  });
  return 'created';
}

/** The printer cannot be stopped, so after a cancel its PDF is discarded when it arrives. */
async function printUnlessCancelled(app: App, document: PrintDocument, job: Job): Promise<string> {
  await job.checkpoint();
  const printing = printDocument(app, document);
  try {
    return await job.waitFor(printing);
  } catch (error) {
    if (!(error instanceof Cancellation))
      throw new Failure('worksheets.notPrinted', { cause: error });
    printing.then((uri) => discardFiles(app, [uri]), logAs(app.errorLog, 'print after a cancel'));
    throw error;
  }
}

/** A deleted worksheet still counts against the monthly quota. */
export async function deleteWorksheet(app: App, { id, filePath }: Worksheet): Promise<void> {
  await app.database.write((sql) => deleteWorksheetRow(sql, id));
  await removeFiles(app, [filePath]);
}
