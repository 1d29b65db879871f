import { phrases } from '../phrases';

export const home = phrases(
  {
    todaysReview: 'Today’s review',
    due: { one: 'question due', other: 'questions due' },
    startReview: 'Start review',
    empty: 'Add your first missed question.',
    howItWorks: 'How it works',
    stepPhotograph: 'Photograph it today',
    stepSolve: 'Solve it again tomorrow',
    stepCheck: 'Check it two weeks later',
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
    howItWorks: 'Nasıl çalışır?',
    stepPhotograph: 'Bugün fotoğrafını çek',
    stepSolve: 'Yarın yeniden çöz',
    stepCheck: 'İki hafta sonra kontrol et',
    allDone: 'Bugünlük bu kadar',
    nextDue: 'Sıradaki tekrar: %{day}',
    thisWeek: 'Bu hafta',
    weeklyReport: 'Haftalık rapor',
  },
);
