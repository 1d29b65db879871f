export { HomeRedirect as default } from '@/shared/components/home-redirect';
