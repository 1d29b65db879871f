/** Android may close the app behind the camera or gallery, and hand the photo to the next launch. */
import { upsertDraft } from '@/infrastructure/database/tables/drafts';
import {
  deleteSolutionPick,
  findSolutionPick,
  writeSolutionPick,
} from '@/infrastructure/database/tables/solution-pick';
import { logAs } from '@/infrastructure/ports/error-log';
import type { App } from '../app';
import { findInterruptedDraft } from '../draft/open-draft';

/** Stores which question the photo is for, as long as the picker is open. */
export async function pickSolution<Picked>(
  app: App,
  questionId: number,
  openPicker: () => Promise<Picked>,
): Promise<Picked> {
  await app.database.write(async (sql) => {
    await writeSolutionPick(sql, questionId);
    // A form that still waits for an earlier pick would take this photo for its own.
    const draft = await findInterruptedDraft(sql);
    if (draft) await upsertDraft(sql, { ...draft, pickTarget: null });
  });
  return openPicker().finally(() => forgetPick(app));
}

/** The id of the question whose picker was open when the app was closed. It is given once. */
export async function takeInterruptedSolution(app: App): Promise<number | null> {
  const questionId = await findSolutionPick(app.database);
  if (questionId !== null) await forgetPick(app);
  return questionId;
}

async function forgetPick({ database, errorLog }: App): Promise<void> {
  await database.write(deleteSolutionPick).catch(logAs(errorLog, 'forget solution pick'));
}
