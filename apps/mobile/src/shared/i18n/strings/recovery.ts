import { phrases } from '../phrases';

export const recovery = phrases(
  {
    overline: 'Recovery',
    title: 'Get your archive back',
    explanation:
      'The file that lists your questions is damaged or missing. Ramak has deleted none of your photos or backups.',
    chooseDetail: 'A zip that you saved elsewhere',
    later: 'You can also do this later, under Backup in Profile.',
    skip: 'Continue with an empty archive',

    straysTitle: 'Files set aside',
    straysDetail: 'On this phone, but not in your archive: %{files}.',
    photos: { one: '%{count} photo', other: '%{count} photos' },
    ink: { one: '%{count} page of ink', other: '%{count} pages of ink' },
    worksheets: { one: '%{count} PDF', other: '%{count} PDFs' },

    bringBack: 'Bring the photos back',
    bringBackTitle: 'Bring the photos back?',
    bringBackMessage:
      'Each photo becomes a new question in “%{subject}”, without its answer, history or ink. PDFs return to your list.',
    bringBackConfirm: 'Bring back',
    bringingBack: 'Bringing your photos back',
    broughtBack: {
      one: '%{count} question brought back.',
      other: '%{count} questions brought back.',
    },
    unreadable: {
      one: '%{count} photo could not be opened.',
      other: '%{count} photos could not be opened.',
    },
    subject: 'Recovered',
    worksheet: 'Recovered PDF %{number}',

    delete: 'Delete these files',
    deleteTitle: 'Delete the files set aside?',
    deleteMessage: '%{files} will be deleted for good. Your archive stays as it is.',
    deleteConfirm: 'Delete files',
    notDeleted: 'Some of the files could not be deleted. Try again.',
  },
  {
    overline: 'Kurtarma',
    title: 'Arşivini geri getir',
    explanation:
      'Sorularının kayıtlı olduğu dosya bozulmuş ya da kaybolmuş. Ramak hiçbir fotoğrafını ya da yedeğini silmedi.',
    chooseDetail: 'Başka bir yerde sakladığın zip',
    later: 'Bunu daha sonra Profil’deki Yedek bölümünden de yapabilirsin.',
    skip: 'Boş arşivle devam et',

    straysTitle: 'Kenara ayrılan dosyalar',
    straysDetail: 'Telefonunda olup arşivinde olmayanlar: %{files}.',
    photos: '%{count} fotoğraf',
    ink: '%{count} sayfa el yazısı',
    worksheets: '%{count} PDF',

    bringBack: 'Fotoğrafları geri getir',
    bringBackTitle: 'Fotoğraflar geri getirilsin mi?',
    bringBackMessage:
      'Her fotoğraf “%{subject}” dersinde yeni bir soru olur. Cevabı, sonuçların ve yazdıkların geri gelmez. PDF’ler listene döner.',
    bringBackConfirm: 'Geri getir',
    bringingBack: 'Fotoğrafların geri getiriliyor',
    broughtBack: '%{count} soru geri geldi.',
    unreadable: '%{count} fotoğraf açılamadı.',
    subject: 'Kurtarılanlar',
    worksheet: 'Kurtarılan PDF %{number}',

    delete: 'Bu dosyaları sil',
    deleteTitle: 'Kenara ayrılan dosyalar silinsin mi?',
    deleteMessage: '%{files} kalıcı olarak silinecek. Arşivin olduğu gibi kalır.',
    deleteConfirm: 'Dosyaları sil',
    notDeleted: 'Bazı dosyalar silinemedi. Yeniden dene.',
  },
);
