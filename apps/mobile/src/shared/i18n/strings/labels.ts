import { phrases } from '../phrases';

export const labels = phrases(
  {
    subjectList: 'Subjects',
    subjectAdd: 'Add subject',
    reasonList: 'Error reasons',
    reasonAdd: 'Add reason',
    name: 'Name',
    noSubjectsTitle: 'No subjects yet',
    noSubjects: 'Add one here, or pick one when you add a question.',
    moveFirstTitle: 'Move questions first',
    moveFirst: 'Choose the subject that gets the questions of %{name}. Then %{name} is deleted.',
    nowhereToMove:
      '%{name} still has questions. Add another subject to move them to, or delete them in the archive.',
    moveAndDelete: 'Move and delete',
    builtInNote: 'The reasons with a lock come with the app and cannot be changed.',
    deleteReasonTitle: 'Delete this reason?',
    deleteReasonMessage: 'Its questions stay in your archive, with no reason.',
    deleteReason: 'Delete reason',
  },
  {
    subjectList: 'Dersler',
    subjectAdd: 'Ders ekle',
    reasonList: 'Hata nedenleri',
    reasonAdd: 'Hata nedeni ekle',
    name: 'Ad',
    noSubjectsTitle: 'Henüz ders yok',
    noSubjects: 'Buradan ekle ya da soru eklerken seç.',
    moveFirstTitle: 'Önce soruları taşı',
    moveFirst: '%{name} dersindeki sorular hangi derse geçsin? Sonra %{name} silinir.',
    nowhereToMove:
      '%{name} dersinde hâlâ soru var. Taşımak için başka bir ders ekle ya da soruları arşivden sil.',
    moveAndDelete: 'Taşı ve sil',
    builtInNote: 'Kilitli olanlar hazır nedenlerdir, değiştirilemez.',
    deleteReasonTitle: 'Bu hata nedeni silinsin mi?',
    deleteReasonMessage: 'Sorular arşivinde kalır, yalnızca hata nedeni kaldırılır.',
    deleteReason: 'Nedeni sil',
  },
);
