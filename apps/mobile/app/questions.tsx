export { QuestionListScreen as default } from '@/features/archive/list/question-list-screen';
