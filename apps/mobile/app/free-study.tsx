export { FreeStudyScreen as default } from '@/features/free-study/free-study-screen';
