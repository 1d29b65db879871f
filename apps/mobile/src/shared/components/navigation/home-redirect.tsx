import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

export function HomeRedirect(): ReactNode {
  return <Redirect href="/" />;
}
