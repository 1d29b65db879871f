import {
  deleteWorksheetRow,
  insertWorksheet,
  readQuotaUsed,
  spendQuota,
} from '@/infrastructure/database/worksheets';
import type { SqlReader } from '@/infrastructure/ports/connection';
import type { Job } from '@/shared/core/async/job';
import { dayOf, monthOf, type Day } from '@/shared/core/days';
import type { Question } from '@/shared/core/question';
import { freeWorksheetsLeft, type Worksheet } from '@/shared/core/worksheet';
import type { App } from '../app';
import { Failure, failWith } from '../errors/failure';
import { discardFiles, removeFiles, withNewFiles } from '../files/stored-files';
import { makePrintCopies } from '../printing/print-copies';
import { printDocument } from '../printing/print-document';
import { worksheetDocument } from '../printing/worksheet-document';

/** Android can report success for a blank PDF, which is smaller than this. */
const MIN_PDF_BYTES = 5000;

export interface WorksheetRequest {
  title: string;
  questions: Question[];
}

export async function readFreeWorksheetsLeft(sql: SqlReader, today: Day): Promise<number> {
  return freeWorksheetsLeft(await readQuotaUsed(sql, monthOf(today)));
}

export async function createWorksheet(
  app: App,
  { title, questions }: WorksheetRequest,
  job: Job,
): Promise<'created' | 'quotaUsedUp'> {
  const { isPro, language } = app.profile.getState();
  const now = app.clock.now();
  const left = await readFreeWorksheetsLeft(app.database, dayOf(now));
  if (!isPro && left === 0) return 'quotaUsedUp';

  const printed = await makePrintCopies(app, questions, job);
  const pdfUri = await printDocument(app, worksheetDocument(title, printed, language)).catch(
    failWith('worksheets.notPrinted'),
  );

  await withNewFiles(app, async (newPath) => {
    const filePath = newPath('worksheets');
    await app.files.copyIn(pdfUri, filePath).finally(() => discardFiles(app, [pdfUri]));
    if (((await app.files.sizeOf(filePath)) ?? 0) < MIN_PDF_BYTES)
      throw new Failure('worksheets.notPrinted');

    await app.database.write(async (sql) => {
      const questionIds = questions.map(({ id }) => id);
      await insertWorksheet(sql, { title, filePath, questionIds, createdAt: now.toISOString() });
      if (!isPro) await spendQuota(sql, monthOf(dayOf(now)));
    });
  });
  return 'created';
}

/** A deleted worksheet still counts against the monthly quota. */
export async function deleteWorksheet(app: App, { id, filePath }: Worksheet): Promise<void> {
  await app.database.write((sql) => deleteWorksheetRow(sql, id));
  await removeFiles(app, [filePath]);
}
