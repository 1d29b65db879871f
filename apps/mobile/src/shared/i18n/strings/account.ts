import { phrases } from '../phrases';

export const account = phrases(
  { title: 'Account', signIn: 'Sign in', privacy: 'Privacy' },
  { title: 'Hesap', signIn: 'Giriş yap', privacy: 'Gizlilik' },
);
