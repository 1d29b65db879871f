import { addDays } from 'date-fns/addDays';
import { Asset } from 'expo-asset';
import type { App } from '@/application/app';
import { withNewFiles } from '@/application/files/stored-files';
import { insertAttempt } from '@/infrastructure/database/attempts';
import { insertQuestion, updateSchedule } from '@/infrastructure/database/questions';
import { findOrAddSubject } from '@/infrastructure/database/subjects';
import type { Connection } from '@/infrastructure/ports/connection';
import { dayOf, daysBetween } from '@/shared/core/days';
import type { Language } from '@/shared/core/profile';
import { AS_TAKEN } from '@/shared/core/question';
import { afterAttempt, firstSchedule, modeOn } from '@/shared/core/schedule';
import { SAMPLE_PHOTO_SIZE, samplePhotos, sampleQuestions, type SampleQuestion } from './questions';

/** Adds the sample questions, in the language that the app is set to. */
export function loadSampleArchive(app: App): Promise<void> {
  const { language } = app.profile.getState();

  return withNewFiles(app, async (newPath) => {
    const paths = new Map<SampleQuestion, string>();
    for (const sample of sampleQuestions) {
      const path = newPath('photos');
      const asset = await Asset.fromModule(samplePhotos[language][sample.photo]).downloadAsync();
      await app.files.copyIn(asset.localUri ?? asset.uri, path);
      paths.set(sample, path);
    }

    await app.database.write(async (sql) => {
      for (const [sample, path] of paths) {
        const added = addDays(app.clock.now(), -sample.addedDaysAgo);
        await insertWithHistory(sql, sample, language, path, added);
      }
    });
  });
}

async function insertWithHistory(
  sql: Connection,
  sample: SampleQuestion,
  language: Language,
  path: string,
  added: Date,
): Promise<void> {
  let now = added;
  let schedule = firstSchedule(dayOf(now));
  const questionId = await insertQuestion(sql, {
    ...schedule,
    subjectId: await findOrAddSubject(sql, sample.subject[language], now.toISOString()),
    topic: sample.topic[language],
    errorReasonId: sample.reasonId,
    correctAnswer: sample.answer,
    photo: { path, ...SAMPLE_PHOTO_SIZE, covers: [], ...AS_TAKEN, textHeight: null },
    solutionPhoto: null,
    source: null,
    note: null,
    isToAsk: false,
    createdAt: now.toISOString(),
    updatedAt: now.toISOString(),
  });

  for (const result of sample.results) {
    if (schedule.dueDate) now = addDays(now, daysBetween(dayOf(now), schedule.dueDate));
    const mode = modeOn(schedule, dayOf(now));
    schedule = afterAttempt(schedule, mode, result, now);
    await insertAttempt(sql, {
      questionId,
      at: now.toISOString(),
      result,
      mode,
      letter: null,
      seconds: null,
      ink: null,
    });
    await updateSchedule(sql, questionId, schedule, now.toISOString());
  }
}
