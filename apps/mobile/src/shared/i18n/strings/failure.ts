import { phrases } from '../phrases';

export const failure = phrases(
  {
    diskFull: 'Your phone’s storage is full. Free some space and try again.',
    notSaved: 'That could not be saved to your phone’s storage. Nothing was changed.',
    photoNotStored: 'A photo could not be copied into your archive, so nothing was saved yet.',
    notLoaded: 'Your archive could not be read just now.',
    notShared: 'The share sheet could not be opened.',
    needsInternet: 'Needs internet',
    questionChanged: 'This question changed in the meantime, so the result was not counted.',
    questionGone: 'This question is no longer in your archive.',
    title: 'Something went wrong',
    notStarted: 'Ramak could not open your archive. Nothing in it was changed.',
    newerDatabase: 'Your archive was saved by a newer Ramak. Update the app to open it.',
    screenBroke: 'This screen could not be shown. Your archive is as you left it.',
  },
  {
    diskFull: 'Telefonunda yer kalmamış. Biraz yer açıp yeniden dene.',
    notSaved: 'Telefonun hafızasına kaydedilemedi. Hiçbir şey değişmedi.',
    photoNotStored: 'Bir fotoğraf arşivine kopyalanamadığı için henüz hiçbir şey kaydedilmedi.',
    notLoaded: 'Arşivin şu an okunamadı.',
    notShared: 'Paylaşım menüsü açılamadı.',
    needsInternet: 'İnternet gerekiyor',
    questionChanged: 'Soru az önce değiştiği için sonuç sayılmadı.',
    questionGone: 'Bu soru artık arşivinde yok.',
    title: 'Bir şeyler ters gitti',
    notStarted: 'Ramak arşivini açamadı. Arşivinde hiçbir şey değişmedi.',
    newerDatabase:
      'Arşivin Ramak’ın daha yeni bir sürümüyle kaydedilmiş. Açmak için uygulamayı güncelle.',
    screenBroke: 'Bu ekran gösterilemedi. Arşivin bıraktığın gibi duruyor.',
  },
);
