import type { Result } from '@/shared/core/question';
import cell from './cell.jpg';
import circuit from './circuit.jpg';
import composition from './composition.jpg';
import mole from './mole.jpg';
import motion from './motion.jpg';
import parabola from './parabola.jpg';
import probability from './probability.jpg';
import rightTriangle from './right-triangle.jpg';
import spelling from './spelling.jpg';
import triangle from './triangle.jpg';

export interface SampleQuestion {
  image: number;
  subject: string;
  topic: string;
  reasonId: number | null;
  answer: string | null;
  addedDaysAgo: number;
  /** Each is given on the day that the question came due. */
  results: Result[];
}

export const SAMPLE_PHOTO_SIZE = { width: 1200, height: 900 };

export const sampleQuestions: SampleQuestion[] = [
  {
    image: spelling,
    subject: 'Türkçe',
    topic: 'Yazım kuralları',
    reasonId: 1,
    answer: 'D',
    addedDaysAgo: 24,
    results: ['solved', 'solved'],
  },
  {
    image: mole,
    subject: 'Kimya',
    topic: 'Mol kavramı',
    reasonId: 2,
    answer: 'B',
    addedDaysAgo: 18,
    results: ['unsolved', 'solved'],
  },
  {
    image: triangle,
    subject: 'Geometri',
    topic: 'Üçgende açı',
    reasonId: 1,
    answer: 'C',
    addedDaysAgo: 5,
    results: ['unsolved'],
  },
  {
    image: composition,
    subject: 'Matematik',
    topic: 'Fonksiyonlar',
    reasonId: 3,
    answer: 'E',
    addedDaysAgo: 4,
    results: ['unsolved', 'solved'],
  },
  {
    image: circuit,
    subject: 'Fizik',
    topic: 'Elektrik devreleri',
    reasonId: 2,
    answer: 'B',
    addedDaysAgo: 1,
    results: ['unsolved'],
  },
  {
    image: cell,
    subject: 'Biyoloji',
    topic: 'Hücre',
    reasonId: 5,
    answer: null,
    addedDaysAgo: 1,
    results: ['solved'],
  },
  {
    image: motion,
    subject: 'Fizik',
    topic: 'Hareket',
    reasonId: 3,
    answer: 'D',
    addedDaysAgo: 1,
    results: [],
  },
  {
    image: probability,
    subject: 'Matematik',
    topic: 'Olasılık',
    reasonId: null,
    answer: 'A',
    addedDaysAgo: 1,
    results: [],
  },
  {
    image: parabola,
    subject: 'Matematik',
    topic: 'Fonksiyonlar',
    reasonId: 4,
    answer: 'A',
    addedDaysAgo: 1,
    results: [],
  },
  {
    image: rightTriangle,
    subject: 'Geometri',
    topic: 'Dik üçgen',
    reasonId: 1,
    answer: 'C',
    addedDaysAgo: 0,
    results: [],
  },
];
