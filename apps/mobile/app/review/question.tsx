export { QuestionScreen as default } from '@/features/archive/detail/question-screen';
