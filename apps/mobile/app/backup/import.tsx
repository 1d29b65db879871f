export { ImportScreen as default } from '@/features/backup/import-screen';
