import { phrases } from '../phrases';

export const freeStudy = phrases(
  {
    emptyTitle: 'No questions yet',
    empty: 'Add a question and you can practise it here any time.',
    topics: 'Topics (optional)',
    size: 'How many questions?',
    shuffle: 'Shuffle',
    usualOrder: 'When off, what you tried longest ago comes first',
    summary: {
      one: '%{count} question · no review date moves',
      other: '%{count} questions · no review date moves',
    },
    exam: 'Mock exam from my mistakes',
    examTitle: 'Mock exam',
    examRule: 'The questions you missed most and have not seen for longest. No review date moves.',
    examTakesAll: {
      one: 'You have one question so far, and the exam takes it.',
      other: 'You have %{count} questions so far, and the exam takes them all.',
    },
    startExam: 'Start the exam',
  },
  {
    emptyTitle: 'Henüz soru yok',
    empty: 'Bir soru ekle, burada istediğin zaman çöz.',
    topics: 'Konular (isteğe bağlı)',
    size: 'Kaç soru?',
    shuffle: 'Karıştır',
    usualOrder: 'Kapalıysa uzun süredir çözmediklerin önce gelir',
    summary: '%{count} soru · tekrar planını etkilemez',
    exam: 'Yanlışlarımdan deneme',
    examTitle: 'Deneme',
    examRule: 'En çok takıldığın ve en uzun süredir görmediğin sorular. Tekrar planını etkilemez.',
    examTakesAll: {
      one: 'Şimdilik tek soru ekledin, denemede o çıkacak.',
      other: 'Şimdilik %{count} soru ekledin, tümü denemede çıkacak.',
    },
    startExam: 'Denemeye başla',
  },
);
