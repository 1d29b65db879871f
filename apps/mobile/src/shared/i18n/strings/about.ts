import { phrases } from '../phrases';

export const about = phrases(
  {
    title: 'About',
    version: 'Version %{version}',
    tagline: 'For the questions you so nearly got right.',
    privacyPolicy: 'Privacy policy',
    opensInBrowser: 'Opens in your browser',
    noBrowser: 'This phone could not open the page. Check that it has a browser.',
    licences: 'Licences',
    fonts: 'Fonts',
    libraries: 'Libraries',
  },
  {
    title: 'Hakkında',
    version: 'Sürüm %{version}',
    tagline: 'Çözmene ramak kalan sorular için.',
    privacyPolicy: 'Gizlilik politikası',
    opensInBrowser: 'Tarayıcında açılır',
    noBrowser: 'Sayfa açılamadı. Telefonunda bir tarayıcı olduğundan emin ol.',
    licences: 'Lisanslar',
    fonts: 'Yazı tipleri',
    libraries: 'Kütüphaneler',
  },
);
