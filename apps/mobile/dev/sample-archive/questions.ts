import type { Language } from '@/shared/core/profile';
import type { Result } from '@/shared/core/question';
import { photos as en } from './en/photos';
import { photos as tr } from './tr/photos';

export interface SampleQuestion {
  photo: keyof typeof en;
  subject: Record<Language, string>;
  topic: Record<Language, string>;
  reasonId: number | null;
  answer: string | null;
  addedDaysAgo: number;
  /** Past results, each recorded on the day that the question was due. */
  results: Result[];
}

export const samplePhotos = { en, tr };

export const SAMPLE_PHOTO_SIZE = { width: 1200, height: 900 };

export const sampleQuestions: SampleQuestion[] = [
  {
    photo: 'spelling',
    subject: { en: 'English', tr: 'Türkçe' },
    topic: { en: 'Spelling', tr: 'Yazım kuralları' },
    reasonId: 1,
    answer: 'D',
    addedDaysAgo: 24,
    results: ['solved', 'solved'],
  },
  {
    photo: 'mole',
    subject: { en: 'Chemistry', tr: 'Kimya' },
    topic: { en: 'Moles', tr: 'Mol kavramı' },
    reasonId: 2,
    answer: 'B',
    addedDaysAgo: 18,
    results: ['unsolved', 'solved'],
  },
  {
    photo: 'triangle',
    subject: { en: 'Geometry', tr: 'Geometri' },
    topic: { en: 'Angles in a triangle', tr: 'Üçgende açı' },
    reasonId: 1,
    answer: 'C',
    addedDaysAgo: 5,
    results: ['unsolved'],
  },
  {
    photo: 'composition',
    subject: { en: 'Math', tr: 'Matematik' },
    topic: { en: 'Functions', tr: 'Fonksiyonlar' },
    reasonId: 3,
    answer: 'E',
    addedDaysAgo: 4,
    results: ['unsolved', 'solved'],
  },
  {
    photo: 'circuit',
    subject: { en: 'Physics', tr: 'Fizik' },
    topic: { en: 'Electric circuits', tr: 'Elektrik devreleri' },
    reasonId: 2,
    answer: 'B',
    addedDaysAgo: 1,
    results: ['unsolved'],
  },
  {
    photo: 'cell',
    subject: { en: 'Biology', tr: 'Biyoloji' },
    topic: { en: 'Cells', tr: 'Hücre' },
    reasonId: 5,
    answer: null,
    addedDaysAgo: 1,
    results: ['solved'],
  },
  {
    photo: 'motion',
    subject: { en: 'Physics', tr: 'Fizik' },
    topic: { en: 'Motion', tr: 'Hareket' },
    reasonId: 3,
    answer: 'D',
    addedDaysAgo: 1,
    results: [],
  },
  {
    photo: 'probability',
    subject: { en: 'Math', tr: 'Matematik' },
    topic: { en: 'Probability', tr: 'Olasılık' },
    reasonId: null,
    answer: 'A',
    addedDaysAgo: 1,
    results: [],
  },
  {
    photo: 'parabola',
    subject: { en: 'Math', tr: 'Matematik' },
    topic: { en: 'Functions', tr: 'Fonksiyonlar' },
    reasonId: 4,
    answer: 'A',
    addedDaysAgo: 1,
    results: [],
  },
  {
    photo: 'rightTriangle',
    subject: { en: 'Geometry', tr: 'Geometri' },
    topic: { en: 'Right triangles', tr: 'Dik üçgen' },
    reasonId: 1,
    answer: 'C',
    addedDaysAgo: 0,
    results: [],
  },
];
