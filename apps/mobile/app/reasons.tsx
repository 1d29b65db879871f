export { ReasonsScreen as default } from '@/features/profile/labels/reasons-screen';
