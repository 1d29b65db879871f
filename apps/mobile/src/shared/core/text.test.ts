import {
  findNameProblem,
  isTooLong,
  nameKey,
  normalizeLines,
  normalizeOrNull,
  normalizeText,
  searchKey,
} from './text';

test.each(['FİZİK', 'FIZIK', 'fızık', '  Fizik '])('"%s" is the same name as "fizik"', (name) => {
  expect(nameKey(name)).toBe('fizik');
});

test('a name typed with combining accents is the same name', () => {
  expect(nameKey('Tu\u0308rkc\u0327e')).toBe('türkçe');
});

test('search ignores accents', () => {
  expect(searchKey('Üçgende Açı')).toBe(' ucgende aci');
});

test('search treats the curly apostrophe of an iPhone as a straight one', () => {
  expect(searchKey('Newton’un')).toBe(searchKey("newton'un"));
});

test('pasted line breaks and invisible characters are tidied away', () => {
  expect(normalizeText('\u200BLimit\r\n ve\u00A0süreklilik\t')).toBe('Limit ve süreklilik');
});

test('blank optional text becomes null', () => {
  expect(normalizeOrNull('   ')).toBeNull();
});

test('a limit counts code points, not UTF-16 units', () => {
  expect(isTooLong('📐'.repeat(40), 40)).toBe(false);
});

test.each([
  [' ', 'blank'],
  ['a'.repeat(41), 'tooLong'],
  ['KİMYA', 'taken'],
  ['Fizik', null],
])('the problem with the name "%s" is %s', (name, problem) => {
  expect(findNameProblem(name, 40, ['Kimya'])).toBe(problem);
});

test('a note keeps its lines, however they were typed', () => {
  expect(normalizeLines(' Önce  türev al\r\n\r\n\r\nSonra eşitle \n')).toBe(
    'Önce türev al\n\nSonra eşitle',
  );
});
