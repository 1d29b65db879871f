import type { CurriculumSubject } from './names';

export const HISTORY: CurriculumSubject = {
  names: ['Tarih', 'History'],
  topics: [
    ['Tarih Bilimi', 'Studying history'],
    ['İlk Çağ Uygarlıkları', 'Ancient civilisations'],
    ['İlk Türk Devletleri', 'Early Turkic states'],
    ['İslam Tarihi', 'Islamic history'],
    ['Türk-İslam Devletleri', 'Turkic Islamic states'],
    ['Selçuklular', 'The Seljuks'],
    ['Osmanlı Kuruluş ve Yükselme', 'Rise of the Ottomans'],
    ['Osmanlı Kültür ve Medeniyeti', 'Ottoman culture'],
    ['Osmanlı Duraklama ve Gerileme', 'Ottoman decline'],
    ['Avrupa Tarihi', 'European history'],
    ['Osmanlı’nın Son Yüzyılı', 'The last Ottoman century'],
    ['I. Dünya Savaşı', 'First World War'],
    ['Millî Mücadele', 'War of Independence'],
    ['Atatürk İlke ve İnkılapları', 'Atatürk’s reforms'],
    ['Türk Dış Politikası', 'Turkish foreign policy'],
    ['Çağdaş Dünya Tarihi', 'Modern world history'],
  ],
};

export const GEOGRAPHY: CurriculumSubject = {
  names: ['Coğrafya', 'Geography'],
  topics: [
    ['Doğa ve İnsan', 'Nature and people'],
    ['Dünya’nın Hareketleri', 'Earth’s movements'],
    ['Coğrafi Konum', 'Location'],
    ['Harita Bilgisi', 'Maps'],
    ['İklim', 'Climate'],
    ['İç ve Dış Kuvvetler', 'Forces that shape the land'],
    ['Su, Toprak ve Bitki', 'Water, soil and plants'],
    ['Nüfus', 'Population'],
    ['Göç ve Yerleşme', 'Migration and settlement'],
    ['Türkiye’nin Yer Şekilleri', 'Landforms of Türkiye'],
    ['Ekonomik Faaliyetler', 'Economic activity'],
    ['Ulaşım ve Ticaret', 'Transport and trade'],
    ['Bölgeler ve Ülkeler', 'Regions and countries'],
    ['Doğal Afetler', 'Natural disasters'],
    ['Çevre', 'Environment'],
  ],
};

export const PHILOSOPHY: CurriculumSubject = {
  names: ['Felsefe', 'Philosophy'],
  topics: [
    ['Felsefeye Giriş', 'Basics of philosophy'],
    ['Bilgi Felsefesi', 'Knowledge'],
    ['Varlık Felsefesi', 'Being'],
    ['Ahlak Felsefesi', 'Ethics'],
    ['Sanat Felsefesi', 'Aesthetics'],
    ['Din Felsefesi', 'Philosophy of religion'],
    ['Siyaset Felsefesi', 'Political philosophy'],
    ['Bilim Felsefesi', 'Philosophy of science'],
    ['Felsefe Tarihi', 'History of philosophy'],
    ['Mantık', 'Logic'],
    ['Psikoloji', 'Psychology'],
    ['Sosyoloji', 'Sociology'],
  ],
};

export const RELIGION: CurriculumSubject = {
  names: ['Din Kültürü', 'Religious studies'],
  topics: [
    ['Bilgi ve İnanç', 'Knowledge and belief'],
    ['Allah ve İnsan', 'God and humankind'],
    ['İbadetler', 'Worship'],
    ['Kader', 'Destiny'],
    ['Zekât ve Sadaka', 'Almsgiving'],
    ['Ahlak ve Değerler', 'Morals and values'],
    ['Hz. Muhammed', 'The Prophet Muhammad'],
    ['Kur’an', 'The Quran'],
    ['Dünya ve Ahiret', 'This life and the next'],
    ['Din ve Hayat', 'Religion and life'],
    ['İslam ve Bilim', 'Islam and science'],
    ['Mezhepler ve Yorumlar', 'Schools of thought'],
    ['Dünya Dinleri', 'World religions'],
  ],
};
