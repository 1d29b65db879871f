export { SessionScreen as default } from '@/features/review/session/session-screen';
