export { ArchiveScreen as default } from '@/features/archive/list/archive-screen';
