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
    all,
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

    renameTopic(subject, from, to) {
      for (const question of all()) {
        if (question.subject === subject && question.topic === from)
          questions.set(question.id, { ...question, topic: to });
      }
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
  };
}
