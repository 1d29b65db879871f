import { AS_TAKEN } from '@/shared/core/question';

/** A local time, such as `at('2027-03-01 10:00')`. */
export function at(localTime) {
  return new Date(localTime.replace(' ', 'T'));
}

export function instant(localTime) {
  return at(localTime).toISOString();
}

/** Tests take place on this Monday unless they say otherwise. */
export const NOW = '2027-03-01 10:00';

export const REASONS = { careless: 1, topic: 2, misread: 3, time: 4, blank: 5 };

/** A question that was added the day before `NOW`, and so is due. */
export function aQuestion(fields = {}) {
  return {
    id: 1,
    subjectId: 1,
    topic: null,
    errorReasonId: null,
    photo: {
      path: 'photos/question.jpg',
      width: 1200,
      height: 900,
      covers: [],
      ...AS_TAKEN,
      textHeight: null,
    },
    correctAnswer: null,
    solutionPhoto: null,
    source: null,
    note: null,
    isToAsk: false,
    stage: 'wrong',
    intervalStep: 0,
    dueDate: '2027-03-01',
    closedAt: null,
    checkedAt: null,
    createdAt: instant('2027-02-28 10:00'),
    updatedAt: instant('2027-02-28 10:00'),
    ...fields,
  };
}
