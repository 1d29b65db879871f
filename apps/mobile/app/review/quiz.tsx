export { SessionScreen as default } from '@/features/review/quiz/quiz-screen';
