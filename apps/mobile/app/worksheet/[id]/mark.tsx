export { MarkingScreen as default } from '@/features/worksheets/marking/marking-screen';
