import type { CurriculumSubject } from './names';

export const TURKISH: CurriculumSubject = {
  names: ['Türkçe', 'Turkish'],
  topics: [
    ['Sözcükte Anlam', 'Word meaning'],
    ['Deyimler ve Atasözleri', 'Idioms and proverbs'],
    ['Cümlede Anlam', 'Sentence meaning'],
    ['Paragrafta Ana Düşünce', 'Main idea'],
    ['Paragrafta Yardımcı Düşünce', 'Supporting ideas'],
    ['Paragrafta Yapı', 'Paragraph structure'],
    ['Anlatım Biçimleri', 'Modes of writing'],
    ['Ses Bilgisi', 'Sound changes'],
    ['Yazım Kuralları', 'Spelling'],
    ['Noktalama', 'Punctuation'],
    ['Sözcükte Yapı', 'Word formation'],
    ['Sözcük Türleri', 'Parts of speech'],
    ['Fiiller', 'Verbs'],
    ['Fiilimsiler', 'Verbals'],
    ['Cümlenin Ögeleri', 'Parts of a sentence'],
    ['Cümle Türleri', 'Sentence types'],
    ['Anlatım Bozuklukları', 'Faulty sentences'],
    ['Sözel Mantık', 'Verbal reasoning'],
  ],
};

export const LITERATURE: CurriculumSubject = {
  names: ['Edebiyat', 'Literature'],
  topics: [
    ['Şiir Bilgisi', 'Poetry'],
    ['Söz Sanatları', 'Figures of speech'],
    ['Metin Türleri', 'Genres'],
    ['İslamiyet Öncesi Edebiyat', 'Pre-Islamic literature'],
    ['Halk Edebiyatı', 'Folk literature'],
    ['Divan Edebiyatı', 'Divan literature'],
    ['Tanzimat', 'Tanzimat'],
    ['Servetifünun ve Fecriati', 'Servetifünun and Fecriati'],
    ['Millî Edebiyat', 'National literature'],
    ['Cumhuriyet Şiiri', 'Poetry of the Republic'],
    ['Cumhuriyet Romanı', 'Novels of the Republic'],
    ['Tiyatro', 'Drama'],
    ['Edebî Akımlar', 'Literary movements'],
  ],
};

export const ENGLISH: CurriculumSubject = {
  names: ['İngilizce', 'English'],
  topics: [
    ['Kelime Bilgisi', 'Vocabulary'],
    ['Zamanlar', 'Tenses'],
    ['Kipler', 'Modals'],
    ['Edilgen Yapı', 'Passive voice'],
    ['Koşul Cümleleri', 'Conditionals'],
    ['Yan Cümleler', 'Clauses'],
    ['Bağlaçlar', 'Conjunctions'],
    ['Edatlar', 'Prepositions'],
    ['Boşluk Doldurma', 'Cloze tests'],
    ['Cümle Tamamlama', 'Sentence completion'],
    ['Okuduğunu Anlama', 'Reading'],
    ['Diyalog', 'Dialogues'],
    ['Yakın Anlam', 'Restatement'],
    ['Çeviri', 'Translation'],
  ],
};
