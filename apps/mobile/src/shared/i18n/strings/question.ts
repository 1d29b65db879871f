import { phrases } from '../phrases';

/** What the solving screen and a question's page both say. */
export const question = phrases(
  {
    previous: 'Previous question',
    next: 'Next question',
    timeAndLast: '%{time}, last time %{last}',
    chose: 'You chose %{letter}',
    behindAnswer: 'The options you chose and your saved ink show with the answer.',
    uncleaned: 'Original photo',
    uncleanedDetail: 'It may show your old marks',
    askTeacher: 'Ask the teacher',
    toAskDetail: 'Find it with the archive’s filter',
    share: 'Share the question',
    shareWithInk: 'Share with my ink',
    showAnswerFirst: 'Show the answer first',
    pictureFailed: 'The picture could not be made. Try again.',
  },
  {
    previous: 'Önceki soru',
    next: 'Sonraki soru',
    timeAndLast: '%{time}, geçen sefer %{last}',
    chose: '%{letter} şıkkını seçtin',
    behindAnswer: 'Seçtiğin şıklar ve yazdıkların cevapla birlikte görünür.',
    uncleaned: 'Orijinal fotoğraf',
    uncleanedDetail: 'Eski işaretlerin görünebilir',
    askTeacher: 'Öğretmene sor',
    toAskDetail: 'Arşivde filtreyle bulursun',
    share: 'Soruyu paylaş',
    shareWithInk: 'Yazdıklarımla paylaş',
    showAnswerFirst: 'Önce cevabı gör',
    pictureFailed: 'Görsel oluşturulamadı. Yeniden dene.',
  },
);
