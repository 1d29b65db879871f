export { GuideScreen as default } from '@/features/onboarding/guide-screen';
