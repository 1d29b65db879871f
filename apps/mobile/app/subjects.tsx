export { SubjectsScreen as default } from '@/features/profile/labels/subjects-screen';
