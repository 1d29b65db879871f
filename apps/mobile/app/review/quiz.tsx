export { QuizScreen as default } from '@/features/review/quiz/quiz-screen';
