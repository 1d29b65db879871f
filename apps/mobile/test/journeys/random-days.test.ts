/** A student's random days, played on the app and in a notebook side by side. */
import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';
import { renameTopic } from '@/application/labels/rename-topic';
import { saveSubject } from '@/application/labels/save-labels';
import {
  addQuestions,
  deleteQuestions,
  editQuestion,
} from '@/application/questions/save-questions';
import { readQuizQuestion } from '@/features/review/quiz/quiz-question';
import { createQuizStore } from '@/features/review/quiz/quiz-store';
import { EVERYTHING_DUE, listDueIds } from '@/infrastructure/database/queries/due-questions';
import { dayOf } from '@/shared/core/days';
import { referencedPaths } from '../support/archive';
import { at } from '../support/builders';
import { anEntry } from '../support/entries';
import { anApp } from '../support/launch';
import { seededRandom } from '../support/random';
import { createNotebook } from './notebook';
import { recount } from './recount';
import { shownFigures } from './shown-figures';

// These days take in a clock change and New Year.
const FIRST_MONDAY = at('2027-10-18 12:00');
const DAYS = 90;
const SUBJECTS = ['History', 'Math', 'Physics'];
const TOPICS = ['Limits', 'Optics', 'Waves'];
const INK = { pngBase64: btoa('ink'), page: { x: 0, y: 0, width: 10, height: 20 } };

function someLabels(random) {
  return {
    subject: random.pick(SUBJECTS),
    topic: random.pick([null, ...TOPICS]),
    reasonId: random.pick([null, 1, 2, 3]),
  };
}

function entryWith(app, { subject, topic, reasonId }) {
  return anEntry(app, { subject, topic: topic ?? '', errorReasonId: reasonId });
}

async function add({ app, notebook, random, day }) {
  const labels = someLabels(random);
  await addQuestions(app, [entryWith(app, labels)]);
  notebook.add(day, labels);
}

async function edit({ app, notebook, random }) {
  const id = random.pick(notebook.ids());
  const labels = someLabels(random);
  await editQuestion(app, id, entryWith(app, labels));
  notebook.edit(id, labels);
}

async function rename({ app, notebook, random }) {
  const [subject, from, to] = [random.pick(SUBJECTS), random.pick(TOPICS), random.pick(TOPICS)];
  await renameTopic(app, SUBJECTS.indexOf(subject) + 1, from, to);
  notebook.renameTopic(subject, from, to);
}

async function remove({ app, notebook, random }) {
  const id = random.pick(notebook.ids());
  await deleteQuestions(app, [id]);
  notebook.remove(id);
}

async function review(play) {
  const { app, notebook, day } = play;
  const queue = await listDueIds(app.database, dayOf(app.clock.now()), EVERYTHING_DUE);
  expect(queue).toEqual(notebook.queueOn(day));
  await playQuiz(play, { kind: 'due', filter: EVERYTHING_DUE }, queue);
}

function studyFreely(play) {
  const ids = play.notebook.ids().slice(-3);
  return playQuiz(play, { kind: 'free', ids }, ids);
}

async function playQuiz({ app, notebook, random, day }, plan, ids) {
  const store = createQuizStore(app, plan, ids);
  const isFree = plan.kind === 'free';
  const earlierPages = [];

  for (let quiz = store.getState(); quiz.position < ids.length; quiz = store.getState()) {
    const id = ids[quiz.position];
    const move = random.pick(['solved', 'solved', 'unsolved', 'unsolved', 'skip', 'undo']);
    if (move === 'skip') {
      quiz.skip();
    } else if (move === 'undo') {
      await quiz.undo();
      if (earlierPages.length > 0) notebook.put(earlierPages.pop());
    } else {
      const hasInk = random.below(4) === 0;
      const step = await readQuizQuestion(app.database, id, plan.kind, dayOf(app.clock.now()));
      await quiz.record(step, move, hasInk ? async () => INK : undefined);
      earlierPages.push(notebook.get(id));
      notebook.attempt(id, day, { isFree, isSolved: move === 'solved', hasInk });
    }
  }
}

test.each([1, 2, 3, 4, 5])(
  'every figure agrees with a plain recount on each day of seed %i',
  async (seed) => {
    const app = await anApp();
    const notebook = createNotebook();
    const random = seededRandom(seed);
    for (const subject of SUBJECTS) await saveSubject(app, null, subject);

    for (let day = 0; day < DAYS; day += 1) {
      const date = lightFormat(addDays(FIRST_MONDAY, day), 'yyyy-MM-dd');
      for (const time of ['00:00', '15:30', '23:59']) {
        app.clock.set(`${date} ${time}`);
        const doing =
          notebook.ids().length === 0
            ? add
            : random.pick([add, add, add, review, review, studyFreely, edit, rename, remove]);
        await doing({ app, notebook, random, day });
      }

      expect(await shownFigures(app)).toEqual(recount(notebook.all(), day));
      expect(app.files.paths()).toEqual(await referencedPaths(app));
    }
  },
);
