import type { Language } from '@/shared/core/profile';

export type Words = Record<Language, string>;

const math = { en: 'Math', tr: 'Matematik' };
const geometry = { en: 'Geometry', tr: 'Geometri' };
const physics = { en: 'Physics', tr: 'Fizik' };

export const topics = {
  derivatives: { subject: math, en: 'Derivatives', tr: 'Türev' },
  functions: { subject: math, en: 'Functions', tr: 'Fonksiyonlar' },
  probability: { subject: math, en: 'Probability', tr: 'Olasılık' },
  angles: { subject: geometry, en: 'Angles', tr: 'Açılar' },
  rightTriangles: { subject: geometry, en: 'Right triangles', tr: 'Dik üçgen' },
  motion: { subject: physics, en: 'Motion', tr: 'Hareket' },
  circuits: { subject: physics, en: 'Electric circuits', tr: 'Elektrik devreleri' },
  moles: { subject: { en: 'Chemistry', tr: 'Kimya' }, en: 'Moles', tr: 'Mol kavramı' },
  cells: { subject: { en: 'Biology', tr: 'Biyoloji' }, en: 'Cells', tr: 'Hücre' },
  spelling: {
    subject: { en: 'English', tr: 'Türk Dili ve Edebiyatı' },
    en: 'Spelling',
    tr: 'Yazım kuralları',
  },
};

export const sources = {
  firstMock: { en: 'Mock exam 1', tr: 'TYT deneme 1' },
  secondMock: { en: 'Mock exam 2', tr: 'AYT deneme 2' },
  book: { en: 'Practice book', tr: 'Soru bankası' },
};
