import { phrases } from '../phrases';

export const errorLog = phrases(
  {
    title: 'Error log',
    count: { one: '1 error recorded', other: '%{count} errors recorded' },
    privacy:
      'The log says where the app failed. It holds none of your photos, answers or names, and leaves this phone only if you share it.',
    latest: 'Latest first',
    emptyTitle: 'No errors recorded',
    empty: 'If something goes wrong, a technical note is kept here for you to share.',
    share: 'Share log',
    clear: 'Clear',
  },
  {
    title: 'Hata kaydı',
    count: '%{count} hata kaydedildi',
    privacy:
      'Bu kayıt, uygulamanın nerede hata verdiğini gösterir. İçinde fotoğrafların, cevapların ya da adın yok. Sen paylaşmadıkça telefonundan çıkmaz.',
    latest: 'Yeniden eskiye',
    emptyTitle: 'Kayıtlı hata yok',
    empty: 'Bir sorun çıkarsa teknik kaydı burada tutulur, istersen paylaşırsın.',
    share: 'Kaydı paylaş',
    clear: 'Temizle',
  },
);
