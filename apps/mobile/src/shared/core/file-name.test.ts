import { fileNameFor } from './file-name';

test.each([
  ['Üçgenler: Çıkmış sorular', 'Üçgenler Çıkmış sorular.pdf'],
  ['../TYT [1|2] %50', 'TYT 1 2 50.pdf'],
  ['📐📐', 'Ramak.pdf'],
  ['ş'.repeat(80), `${'ş'.repeat(60)}.pdf`],
])('the title "%s" gives the file name "%s"', (title, name) => {
  expect(fileNameFor(title, 'pdf')).toBe(name);
});
