/** Every figure that the app shows, counted from the notebook's questions. Day 0 is a Monday. */
const isOpen = ({ stage }) => stage === 'wrong' || stage === 'revisited';
const isClosing = ({ mode, isSolved }) => mode === 'review' && isSolved;
const topicName = ({ subject, topic }) => `${subject} · ${topic}`;
const numbers = (count) => [...Array(count).keys()];

export function countBy(items, field) {
  const counts = {};
  for (const item of items) counts[item[field]] = (counts[item[field]] ?? 0) + (item.count ?? 1);
  return counts;
}

function groupsOf(questions, nameOf) {
  const names = [...new Set(questions.map(nameOf))];
  return names.map((name) => questions.filter((question) => nameOf(question) === name));
}

/** By topic and then by subject, which is how the app breaks a tie. */
function topicsOf(questions) {
  const named = questions.filter(({ topic }) => topic !== null);
  return groupsOf(named, topicName).sort(
    ([one], [other]) =>
      one.topic.localeCompare(other.topic) || one.subject.localeCompare(other.subject),
  );
}

/** The questions that were added or attempted on these days, with only those days' attempts. */
function workedOn(questions, first, last) {
  const isInside = (day) => day >= first && day <= last;
  return questions
    .map((question) => ({
      ...question,
      isNew: isInside(question.added),
      attempts: question.attempts.filter(({ day }) => isInside(day)),
    }))
    .filter(({ isNew, attempts }) => isNew || attempts.length > 0);
}

function figuresOf(worked) {
  const attempts = worked.flatMap((question) => question.attempts);
  return {
    added: worked.filter(({ isNew }) => isNew).length,
    reviews: attempts.filter(({ mode }) => mode !== 'free').length,
    freeAttempts: attempts.filter(({ mode }) => mode === 'free').length,
    closed: worked.filter((question) => question.attempts.some(isClosing)).length,
  };
}

function rowOf(questions) {
  const counts = [1, 2, 3].map((id) => questions.filter(({ reasonId }) => reasonId === id).length);
  const most = Math.max(...counts);
  const hasLeader = most > 1 && counts.indexOf(most) === counts.lastIndexOf(most);
  return {
    stages: { wrong: 0, revisited: 0, closed: 0, check: 0, ...countBy(questions, 'stage') },
    open: questions.filter(isOpen).length,
    total: questions.length,
    reasonId: hasLeader ? counts.indexOf(most) + 1 : null,
    ids: questions.map(({ id }) => id),
  };
}

function weakTopics(questions) {
  return topicsOf(questions)
    .map((group) => ({
      name: topicName(group[0]),
      ...rowOf(group),
      ids: rowOf(group.filter(isOpen)).ids,
    }))
    .filter(({ open }) => open >= 3)
    .sort((one, other) => other.open - one.open || one.total - other.total)
    .slice(0, 3);
}

function report(questions, monday, today) {
  const worked = workedOn(questions, monday, today);
  const figures = figuresOf(worked);
  const before = figuresOf(workedOn(questions, monday - 7, today - 7));
  const named = ['closed', 'reviews', 'added', 'freeAttempts'].find((name) => figures[name] > 0);
  const missesOf = (group) =>
    figuresOf(group).added +
    group.flatMap(({ attempts }) => attempts).filter(({ isSolved }) => !isSolved).length;

  return {
    figures,
    change: named ? figures[named] - before[named] : null,
    days: numbers(7).map((day) => workedOn(questions, monday + day, monday + day).length),
    bySubject: countBy(worked, 'subject'),
    topics: topicsOf(worked)
      .map((group) => ({
        name: topicName(group[0]),
        count: missesOf(group),
        questionCount: group.length,
        ids: rowOf(group).ids,
      }))
      .filter(({ count }) => count > 0)
      .sort((one, other) => other.count - one.count)
      .slice(0, 5),
  };
}

function progress(questions, firstMonday, today) {
  const rows = {};
  for (const subject of groupsOf(workedOn(questions, firstMonday, today), (one) => one.subject)) {
    rows[subject[0].subject] = rowOf(subject);
    if (topicsOf(subject).length === 0) continue;
    for (const topic of groupsOf(subject, topicName)) rows[topicName(topic[0])] = rowOf(topic);
  }

  const weeks = [];
  for (let monday = firstMonday; monday <= today; monday += 7) {
    const { added, closed } = figuresOf(workedOn(questions, monday, monday + 6));
    weeks.push({ added, closed });
  }
  return { rows, weeks };
}

export function recount(questions, today) {
  const dueOn = (day) => questions.filter(({ due }) => due !== null && due <= day);
  const monday = today - (today % 7);
  const firstMonday = Math.min(monday - 21, ...questions.map(({ added }) => added - (added % 7)));
  const inks = questions.flatMap(({ attempts }) => attempts.filter(({ hasInk }) => hasInk));

  return {
    dueCount: dueOn(today).length,
    overdueCount: dueOn(today - 1).length,
    dueByReason: countBy(dueOn(today), 'reasonId'),
    weekAhead: numbers(7).map((day) => dueOn(today + day + 1).length - dueOn(today + day).length),
    reminders: numbers(7)
      .map((day) => dueOn(today + day).length)
      .filter((count) => count > 0),
    ring: {
      completed: questions.length - questions.filter(isOpen).length,
      total: questions.length,
    },
    inNoBackup: questions.length >= 20 ? questions.length : null,
    weakTopics: weakTopics(questions),
    report: report(questions, monday, today),
    recent: progress(questions, monday - 21, today),
    allTime: progress(questions, firstMonday, today),
    fileCount: questions.reduce((sum, { oldPhotos }) => sum + 2 + oldPhotos, inks.length),
  };
}
