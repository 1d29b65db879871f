/** A mock exam of 11 pages with 30 misses in six subjects, from Home to saved. */
import { listSubjects } from '@/infrastructure/database/tables/subjects';
import { nameOf } from '@/shared/core/labels';
import { LETTERS } from '@/shared/core/question';
import { renderApp } from '../support/app';
import { storedQuestions } from '../support/archive';
import { REASONS } from '../support/builders';
import { cell } from '../support/drafts';
import { anApp } from '../support/launch';
import { countTaps, tap } from '../support/student';
import { aPage, choose, layOutPage, pickWholePages, tapFrame } from '../support/whole-pages';

const CELLS = [cell(0, 1), cell(0, 2), cell(1, 1), cell(1, 2)];
const PASSAGE = cell(0, 0);
const CONTINUATION = cell(1, 0);

const PAGES = [
  { subject: 'Turkish', topic: 'Main idea', misses: 3 },
  { misses: 3 },
  { subject: 'Math', topic: 'Equations', misses: 2 },
  { misses: 3 },
  { misses: 3 },
  { subject: 'Geometry', topic: 'Circles', misses: 1 },
  { misses: 4 },
  { subject: 'Physics', topic: 'Motion', misses: 2 },
  { misses: 3 },
  { subject: 'Chemistry', topic: 'Gases', misses: 3 },
  { subject: 'History', topic: 'The Seljuks', misses: 3 },
];

const MISSES = PAGES.flatMap(({ misses }, index) =>
  Array(misses).fill(PAGES.slice(0, index + 1).findLast(({ subject }) => subject)),
).map(({ subject, topic }, index) => ({ subject, topic, answer: LETTERS[index % LETTERS.length] }));

let app;
let frameTaps;

async function take(frame) {
  frameTaps += 1;
  await tapFrame(frame);
}

/** The first page has a passage for two of its misses, and on the second a question runs on. */
async function goThroughPages() {
  await pickWholePages(app, ...PAGES.map(() => aPage('page', PASSAGE, CONTINUATION, ...CELLS)));
  for (const [index, { subject, misses }] of PAGES.entries()) {
    await layOutPage();
    if (subject) await choose('Subject', subject);
    if (index === 0) {
      await take(PASSAGE);
      await tap('Shared passage');
    }
    for (const frame of CELLS.slice(0, misses)) await take(frame);
    if (index === 0) await tap('With passage');
    if (index === 1) {
      await take(CONTINUATION);
      await tap('Joins previous');
    }
    await tap(/^(Next page|Continue with 30 questions)$/);
  }
}

async function enterExam(fillIn) {
  app = await anApp();
  frameTaps = 0;
  await renderApp(app, '/', { width: 390, height: 844 });
  const taps = await countTaps(async () => {
    await goThroughPages();
    for (const miss of MISSES) await fillIn(miss);
    await tap('Save 30 questions');
  });
  return taps + frameTaps;
}

async function storedMisses() {
  const subjects = await listSubjects(app.database);
  return (await storedQuestions(app)).map((question) => ({
    subject: nameOf(subjects, question.subjectId),
    topic: question.topic,
    answer: question.correctAnswer,
    reasonId: question.errorReasonId,
  }));
}

// The exam is entered once for both limits, since it is the longest journey of all.
test('it takes at most 190 taps, or 110 without the topics and reasons', async () => {
  let optionalTaps = 0;

  const taps = await enterExam(async ({ topic, answer }) => {
    optionalTaps += await countTaps(async () => {
      await choose('Topic', topic);
      await tap('Misread');
    });
    await tap(answer);
  });

  expect(await storedMisses()).toEqual(
    MISSES.map((miss) => ({ ...miss, reasonId: REASONS.misread })),
  );
  expect(taps).toBeLessThanOrEqual(190);
  expect(taps - optionalTaps).toBeLessThanOrEqual(110);
});
