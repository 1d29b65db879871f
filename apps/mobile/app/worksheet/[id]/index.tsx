export { WorksheetScreen as default } from '@/features/worksheets/list/worksheet-screen';
