/** The study rules kept by hand, on numbered days, with no code in common with the app. */
export function createNotebook() {
  const questions = new Map();
  const all = () => [...questions.values()];
  const dueOn = (day) => all().filter(({ due }) => due !== null && due <= day);
  let lastId = 0;

  function nextState({ stage, misses }, mode, isSolved, day) {
    if (mode === 'free') return {};
    if (stage === 'closed')
      return isSolved ? { stage: 'check', due: null } : { stage: 'revisited', due: day + 1 };
    if (isSolved) return { stage: 'closed', due: day + 14 };
    return { stage: 'revisited', misses: misses + 1, due: day + (misses === 0 ? 3 : 7) };
  }

  return {
    ids: () => [...questions.keys()],
    get: (id) => questions.get(id),
    put: (question) => questions.set(question.id, question),
    remove: (id) => questions.delete(id),
    queueOn: (day) =>
      dueOn(day)
        .sort((one, other) => one.due - other.due || one.id - other.id)
        .map(({ id }) => id),

    add(day, labels) {
      lastId += 1;
      questions.set(lastId, {
        id: lastId,
        ...labels,
        added: day,
        stage: 'wrong',
        misses: 0,
        due: day + 1,
        attempts: [],
        oldPhotos: 0,
        hasInkOnPhoto: false,
      });
    },

    /** An edit replaces the photo. The old one is kept if ink was drawn on it. */
    edit(id, labels) {
      const question = questions.get(id);
      const oldPhotos = question.oldPhotos + Number(question.hasInkOnPhoto);
      questions.set(id, { ...question, ...labels, oldPhotos, hasInkOnPhoto: false });
    },

    attempt(id, day, { isFree, isSolved, hasInk }) {
      const question = questions.get(id);
      const scheduledMode = question.stage === 'closed' ? 'check' : 'review';
      const mode = isFree ? 'free' : scheduledMode;
      const attempts = [...question.attempts, { day, mode, isSolved, hasInk }];
      const hasInkOnPhoto = question.hasInkOnPhoto || hasInk;
      questions.set(id, {
        ...question,
        ...nextState(question, mode, isSolved, day),
        attempts,
        hasInkOnPhoto,
      });
    },

    /** Day 0 is a Monday. */
    recount(today) {
      const isThisWeek = (day) => day >= today - (today % 7);
      const thisWeek = ({ attempts }) => attempts.filter(({ day }) => isThisWeek(day));
      const touched = all().filter(
        (question) => isThisWeek(question.added) || thisWeek(question).length > 0,
      );
      const isClosing = ({ mode, isSolved }) => mode === 'review' && isSolved;
      const inks = all().flatMap(({ attempts }) => attempts.filter(({ hasInk }) => hasInk));

      return {
        dueCount: dueOn(today).length,
        dueByReason: countBy(dueOn(today), 'reasonId'),
        ring: {
          completed: all().filter(({ stage }) => ['closed', 'check'].includes(stage)).length,
          total: questions.size,
        },
        week: {
          added: all().filter(({ added }) => isThisWeek(added)).length,
          reviews: all()
            .flatMap(thisWeek)
            .filter(({ mode }) => mode !== 'free').length,
          freeAttempts: all()
            .flatMap(thisWeek)
            .filter(({ mode }) => mode === 'free').length,
          closed: all().filter((question) => thisWeek(question).some(isClosing)).length,
        },
        weekBySubject: countBy(touched, 'subject'),
        fileCount: all().reduce((sum, { oldPhotos }) => sum + 2 + oldPhotos, inks.length),
      };
    },
  };
}

export function countBy(items, field) {
  const counts = {};
  for (const item of items) counts[item[field]] = (counts[item[field]] ?? 0) + (item.count ?? 1);
  return counts;
}
