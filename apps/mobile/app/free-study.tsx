export { FreeStudyScreen as default } from '@/features/review/setup/free-study-screen';
