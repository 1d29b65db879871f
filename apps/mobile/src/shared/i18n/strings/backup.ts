import { phrases } from '../phrases';

export const backup = phrases(
  {
    title: 'Backup',
    onThisPhone: 'On this phone',
    questions: 'Questions',
    attempts: 'Attempts',
    worksheets: 'PDFs',
    keepOpen: 'Keep Ramak open until this is done.',

    export: 'Export backup',
    exportNote: 'All of it goes into one zip file, with your photos and settings.',
    onlyHere:
      'Your archive is stored only on this phone. Export a backup and keep a copy somewhere else.',
    keepElsewhere: 'If you lose this phone, this backup goes with it. Keep a copy off the phone.',
    exporting: 'Packing your backup',
    exportCancelled: 'Export cancelled. Nothing was changed.',
    notExported: 'The backup could not be written. Check your phone’s free space and try again.',
    missingOnPhone: {
      one: '%{count} photo or file was already missing from this phone. The backup has the rest.',
      other:
        '%{count} photos or files were already missing from this phone. The backup has the rest.',
    },
    latest: 'Latest backup',
    noneKept: 'None on this phone',
    shareAgain: 'Share again',
    delete: 'Delete backup',
    deleteTitle: 'Delete this backup?',
    deleteMessage: 'Your archive stays, and so does any copy that you sent elsewhere.',
    notDeleted: 'The backup could not be deleted. Try again.',

    import: 'Import backup',
    importNote:
      'A backup replaces all of this, and your settings. Pro, sign-in and your free PDFs stay as they are.',
    findTitle: 'Which file?',
    findDetail:
      'Look for a zip named “ramak” and a date. You will see what it holds before anything changes.',
    choose: 'Choose backup file',
    checking: 'Checking the file',
    replaceTitle: 'Replace your archive?',
    replaceMessage: 'The backup of %{date} takes its place. This cannot be undone.',
    now: 'Now',
    inBackup: 'In backup',
    counts: '%{label}: %{now} now, %{inBackup} in the backup',
    missingInBackup: {
      one: '%{count} photo or file was already missing when this backup was made.',
      other: '%{count} photos or files were already missing when this backup was made.',
    },
    replace: 'Replace archive',
    importing: 'Importing your backup',
    importCancelled: 'Import cancelled. Nothing was changed.',
    imported: 'Backup imported',
    importedCount: {
      one: 'Your archive now has %{count} question.',
      other: 'Your archive now has %{count} questions.',
    },

    refused: '%{reason} Nothing was changed.',
    notFetched:
      'The file could not be read. If it is in a cloud drive, download it to your phone first.',
    notZip: 'This is not a zip file. Choose the zip that Ramak exported.',
    foreign: 'This zip is not a Ramak backup. Choose the one that Ramak exported.',
    several: 'This zip holds more than one backup. Zip only the one that you want.',
    damaged: 'This file is cut off or damaged. Download it again, or try another copy.',
    locked:
      'This zip has a password or a compression that Ramak cannot open. Use the original backup.',
    newer: 'This backup was made by a newer Ramak. Update the app to import it.',
    badJson:
      'The file %{name} in this backup is no longer valid UTF-8 JSON. Use the original backup.',
    badRows: 'A record in this backup is not valid (%{place}). Use the original backup.',
    brokenLinks:
      'Some records in this backup point to others that are not in it. Use the original backup.',
    incomplete:
      'Some of this backup’s photos or files are not in the zip. Use the original backup.',
    tooLarge:
      'This is more than a backup can hold: 4 GB in all, 65,000 files, or 64 MB in one file.',
    noSpace: 'Your phone has too little free space. Free %{megabytes} MB and try again.',
    notImported: 'The backup could not be imported. Check your phone’s free space and try again.',
  },
  {
    title: 'Yedek',
    onThisPhone: 'Bu telefonda',
    questions: 'Soru',
    attempts: 'Çözüm',
    worksheets: 'PDF',
    keepOpen: 'Bitene kadar Ramak’ı açık tut.',

    export: 'Yedek al',
    exportNote: 'Hepsi, fotoğrafların ve ayarlarınla birlikte tek bir zip dosyasında toplanır.',
    onlyHere:
      'Arşivin sadece bu telefonda duruyor. Yedek alıp bir kopyasını başka bir yerde sakla.',
    keepElsewhere: 'Telefonun kaybolursa bu yedek de gider. Bir kopyasını telefon dışında sakla.',
    exporting: 'Yedeğin hazırlanıyor',
    exportCancelled: 'Yedek alınmadı. Hiçbir şey değişmedi.',
    notExported: 'Yedek alınamadı. Telefonunda yer olduğundan emin olup tekrar dene.',
    missingOnPhone:
      '%{count} fotoğraf ya da dosya telefonunda bulunamadı. Geri kalan her şey yedekte.',
    latest: 'Son yedek',
    noneKept: 'Bu telefonda yedek yok',
    shareAgain: 'Tekrar paylaş',
    delete: 'Yedeği sil',
    deleteTitle: 'Bu yedek silinsin mi?',
    deleteMessage: 'Arşivin ve başka yere gönderdiğin kopyalar silinmez.',
    notDeleted: 'Yedek silinemedi. Tekrar dene.',

    import: 'Yedekten geri yükle',
    importNote:
      'Yedek, bunların ve ayarlarının yerini alır. Pro, hesabın ve PDF hakların aynı kalır.',
    findTitle: 'Hangi dosya?',
    findDetail:
      'Adında “ramak” ve tarih yazan zip dosyasını seç. Yüklemeden önce içinde ne olduğunu göreceksin.',
    choose: 'Yedek dosyasını seç',
    checking: 'Dosya kontrol ediliyor',
    replaceTitle: 'Arşivin değiştirilsin mi?',
    replaceMessage: 'Arşivinin yerine %{date} tarihli yedek gelecek. Bunu geri alamazsın.',
    now: 'Şu an',
    inBackup: 'Yedekte',
    counts: '%{label}: şu an %{now}, yedekte %{inBackup}',
    missingInBackup: 'Bu yedek alınırken %{count} fotoğraf ya da dosya zaten eksikti.',
    replace: 'Arşivi değiştir',
    importing: 'Yedeğin geri yükleniyor',
    importCancelled: 'Yedek yüklenmedi. Hiçbir şey değişmedi.',
    imported: 'Yedeğin geri yüklendi',
    importedCount: 'Arşivinde artık %{count} soru var.',

    refused: '%{reason} Hiçbir şey değişmedi.',
    notFetched: 'Dosya okunamadı. Buluttaysa önce telefonuna indir.',
    notZip: 'Bu bir zip dosyası değil. Ramak’tan aldığın yedeği seç.',
    foreign: 'Bu zip bir Ramak yedeği değil. Ramak’tan aldığın yedeği seç.',
    several: 'Bu zip’te birden fazla yedek var. Sadece istediğin yedeği sıkıştırıp tekrar dene.',
    damaged: 'Bu dosya yarım kalmış ya da bozulmuş. Yeniden indir ya da başka bir kopyasını dene.',
    locked:
      'Bu zip şifreli ya da Ramak’ın açamadığı bir yöntemle sıkıştırılmış. Yedeğin orijinalini kullan.',
    newer: 'Bu yedek Ramak’ın daha yeni bir sürümüyle alınmış. Yüklemek için uygulamayı güncelle.',
    badJson:
      'Yedekteki %{name} dosyası artık geçerli bir UTF-8 JSON değil. Yedeğin orijinalini kullan.',
    badRows: 'Bu yedekte hatalı bir kayıt var (%{place}). Yedeğin orijinalini kullan.',
    brokenLinks:
      'Bu yedekteki bazı kayıtlar, yedekte olmayan kayıtlara bağlı. Yedeğin orijinalini kullan.',
    incomplete:
      'Bu yedeğin bazı fotoğrafları ya da dosyaları zip’te yok. Yedeğin orijinalini kullan.',
    tooLarge: 'Bu kadarı bir yedeğe sığmaz. Sınır toplam 4 GB, 65.000 dosya ve dosya başına 64 MB.',
    noSpace: 'Telefonunda yeterli yer yok. %{megabytes} MB yer açıp tekrar dene.',
    notImported: 'Yedek geri yüklenemedi. Telefonunda yer olduğundan emin olup tekrar dene.',
  },
);
