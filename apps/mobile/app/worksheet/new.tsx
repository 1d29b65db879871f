export { CreateWorksheetScreen as default } from '@/features/worksheets/create/create-worksheet-screen';
