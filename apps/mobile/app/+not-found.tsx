export { HomeRedirect as default } from '@/shared/components/navigation/home-redirect';
