export { ReviewSetupScreen as default } from '@/features/review/setup/review-setup-screen';
