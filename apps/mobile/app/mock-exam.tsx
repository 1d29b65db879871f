export { MockExamScreen as default } from '@/features/free-study/mock-exam-screen';
