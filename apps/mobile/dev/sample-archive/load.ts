import { addDays } from 'date-fns/addDays';
import { Asset } from 'expo-asset';
import type { App } from '@/application/app';
import { withNewFiles } from '@/application/files/stored-files';
import { insertAttempt } from '@/infrastructure/database/tables/attempts';
import { insertQuestion, updateSchedule } from '@/infrastructure/database/tables/questions';
import { findOrAddSubject } from '@/infrastructure/database/tables/subjects';
import type { Connection } from '@/infrastructure/ports/connection';
import { dayOf, daysBetween } from '@/shared/core/days';
import type { Language } from '@/shared/core/profile';
import { AS_TAKEN, type Letter, type Result } from '@/shared/core/question';
import { afterAttempt, firstSchedule, modeOn } from '@/shared/core/schedule';
import { sources, topics } from './labels';
import {
  SAMPLE_PHOTO,
  sampleNotes,
  samplePhotos,
  sampleQuestions,
  samplesToAsk,
  type SampleQuestion,
} from './questions';

/** Adds the sample questions, in the language that the app is set to. */
export function loadSampleArchive(app: App): Promise<void> {
  const { language } = app.profile.getState();

  return withNewFiles(app, async (newPath) => {
    const paths = new Map<SampleQuestion, string>();
    for (const sample of sampleQuestions) {
      const [photo] = sample;
      const path = newPath('photos');
      const asset = await Asset.fromModule(samplePhotos[language][photo]).downloadAsync();
      await app.files.copyIn(asset.localUri ?? asset.uri, path);
      paths.set(sample, path);
    }

    await app.database.write(async (sql) => {
      for (const [sample, path] of paths) {
        await insertWithHistory(sql, sample, language, path, app.clock.now());
      }
    });
  });
}

async function insertWithHistory(
  sql: Connection,
  [photo, topic, source, reasonId, answer, addedDaysAgo, results]: SampleQuestion,
  language: Language,
  path: string,
  today: Date,
): Promise<void> {
  let now = addDays(today, -addedDaysAgo);
  let schedule = firstSchedule(dayOf(now));
  const questionId = await insertQuestion(sql, {
    ...schedule,
    subjectId: await findOrAddSubject(sql, topics[topic].subject[language], now.toISOString()),
    topic: topics[topic][language],
    errorReasonId: reasonId,
    correctAnswer: answer,
    photo: { path, ...SAMPLE_PHOTO, covers: [], ...AS_TAKEN },
    solutionPhoto: null,
    source: source && sources[source][language],
    note: sampleNotes[photo]?.[language] ?? null,
    isToAsk: samplesToAsk.includes(photo),
    createdAt: now.toISOString(),
    updatedAt: now.toISOString(),
  });

  for (const [index, result] of results.entries()) {
    if (schedule.dueDate) now = addDays(now, daysBetween(dayOf(now), schedule.dueDate));
    const mode = modeOn(schedule, dayOf(now));
    schedule = afterAttempt(schedule, mode, result, now);
    await insertAttempt(sql, {
      questionId,
      at: now.toISOString(),
      result,
      mode,
      letter: answer && chosenLetter(answer, result),
      // Each attempt is quicker than the one before.
      seconds: 120 + 2 * addedDaysAgo - 25 * index,
      ink: null,
    });
    await updateSchedule(sql, questionId, schedule, now.toISOString());
  }

  // The checked questions were solved once more today, in free study.
  if (schedule.stage === 'check') {
    await insertAttempt(sql, {
      questionId,
      at: today.toISOString(),
      result: 'solved',
      mode: 'free',
      letter: answer,
      seconds: addedDaysAgo,
      ink: null,
    });
  }
}

function chosenLetter(answer: Letter, result: Result): Letter {
  if (result === 'solved') return answer;
  return answer === 'C' ? 'D' : 'C';
}
