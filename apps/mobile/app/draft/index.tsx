export { QuestionFormScreen as default } from '@/features/add-question/form/question-form-screen';
