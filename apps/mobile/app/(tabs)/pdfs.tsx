export { WorksheetListScreen as default } from '@/features/worksheets/list/worksheet-list-screen';
