import type { Letter, Result } from '@/shared/core/question';
import { photos as en } from './en/photos';
import type { sources, topics, Words } from './labels';
import { photos as tr } from './tr/photos';

type PhotoName = keyof typeof en;

/** Each of the past results was recorded on the day that the question was due. */
export type SampleQuestion = [
  photo: PhotoName,
  topic: keyof typeof topics,
  source: keyof typeof sources | null,
  reasonId: number | null,
  answer: Letter | null,
  addedDaysAgo: number,
  results: Result[],
];

export const samplePhotos = { en, tr };

export const SAMPLE_PHOTO = { width: 1200, height: 900, textHeight: 44 };

export const sampleQuestions: SampleQuestion[] = [
  ['powerRule', 'derivatives', 'book', 2, 'C', 48, ['unsolved', 'solved', 'solved']],
  ['water', 'moles', 'book', 1, 'C', 41, ['solved', 'unsolved', 'solved', 'solved']],
  ['inverse', 'functions', 'firstMock', 1, 'C', 36, ['solved', 'solved']],
  ['freeFall', 'motion', 'firstMock', 3, 'C', 36, ['unsolved', 'solved', 'solved']],
  ['molarMass', 'moles', 'book', 1, 'D', 26, ['solved', 'unsolved', 'unsolved', 'unsolved']],
  ['spelling', 'spelling', null, 1, 'D', 24, ['solved', 'solved']],
  ['dice', 'probability', 'book', 2, 'D', 22, ['unsolved', 'unsolved', 'solved']],
  ['tangent', 'derivatives', 'book', 2, 'D', 19, ['unsolved', 'unsolved', 'unsolved']],
  ['mole', 'moles', null, 2, 'B', 18, ['unsolved', 'solved']],
  ['gasVolume', 'moles', 'book', 1, 'B', 16, ['unsolved', 'unsolved', 'unsolved']],
  ['octagon', 'angles', null, 1, 'D', 15, ['solved']],
  ['minimum', 'derivatives', 'secondMock', 4, 'A', 11, ['unsolved', 'solved']],
  ['productRule', 'derivatives', 'secondMock', 2, 'B', 11, ['unsolved', 'unsolved']],
  ['meanSpeed', 'motion', 'secondMock', 2, 'A', 10, ['unsolved', 'unsolved']],
  ['derivativeChain', 'derivatives', 'book', 2, 'E', 9, ['unsolved', 'unsolved']],
  ['triangle', 'angles', 'book', 1, 'C', 5, ['unsolved']],
  ['composition', 'functions', 'book', 3, 'E', 4, ['unsolved', 'solved']],
  ['countAtoms', 'moles', 'book', 3, 'E', 4, ['unsolved']],
  ['stopping', 'motion', null, 3, 'B', 3, ['unsolved']],
  ['secondDerivative', 'derivatives', 'book', 1, 'C', 2, ['unsolved']],
  ['circuit', 'circuits', 'book', 2, 'B', 1, ['unsolved']],
  ['cell', 'cells', null, 5, null, 1, ['solved']],
  ['motion', 'motion', 'book', 3, 'D', 1, []],
  ['probability', 'probability', 'book', null, 'A', 1, []],
  ['parabola', 'functions', 'book', 4, 'A', 1, []],
  ['rightTriangle', 'rightTriangles', null, 1, 'C', 0, []],
];

export const sampleNotes: Partial<Record<PhotoName, Words>> = {
  tangent: { en: 'The slope is f′(4), not f(4).', tr: 'Eğim f(4) değil, f′(4).' },
  derivativeChain: {
    en: 'Multiply by the derivative of the inside.',
    tr: 'İçinin türeviyle çarpmayı unutma.',
  },
  gasVolume: { en: 'O₂ is 32 g/mol.', tr: 'O₂ 32 g/mol.' },
  meanSpeed: { en: 'Total distance over total time.', tr: 'Toplam yol bölü toplam zaman.' },
};

export const samplesToAsk: PhotoName[] = ['tangent', 'molarMass'];
