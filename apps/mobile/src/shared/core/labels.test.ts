import { reasonLabels, sortedByName } from './labels';

test('Turkish sorts Ç after every C', () => {
  const subjects = [
    { id: 1, name: 'Çevre' },
    { id: 2, name: 'Coğrafya' },
  ];

  expect(sortedByName(subjects, 'tr').map(({ name }) => name)).toEqual(['Coğrafya', 'Çevre']);
});

test('built-in reasons come before the student’s own', () => {
  const reasons = [
    { id: 6, labelTr: 'Acele', labelEn: 'Acele', isBuiltIn: false },
    { id: 1, labelTr: 'Dikkatsizlik', labelEn: 'Careless', isBuiltIn: true },
  ];

  expect(reasonLabels(reasons, 'tr').map(({ name }) => name)).toEqual(['Dikkatsizlik', 'Acele']);
});
