import { phrases } from '../phrases';

export const home = phrases(
  {
    todaysReview: 'Today’s review',
    due: { one: 'question due', other: 'questions due' },
    startReview: 'Start review',
    empty: 'Add your first missed question.',
    allDone: 'All done for today',
    nextDue: 'Next review: %{day}',
    thisWeek: 'This week',
    weeklyReport: 'Weekly report',
  },
  {
    todaysReview: 'Bugünün tekrarı',
    due: 'tekrar edilecek soru',
    startReview: 'Tekrara başla',
    empty: 'Yapamadığın ilk soruyu ekle.',
    allDone: 'Bugünlük bu kadar',
    nextDue: 'Sıradaki tekrar: %{day}',
    thisWeek: 'Bu hafta',
    weeklyReport: 'Haftalık rapor',
  },
);
