export { ErrorLogScreen as default } from '@/features/profile/error-log-screen';
