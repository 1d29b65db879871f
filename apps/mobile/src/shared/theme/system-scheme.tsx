import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { SchemeContext } from './colors';

export function SystemScheme({ children }: { children: ReactNode }): ReactNode {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return <SchemeContext value={scheme}>{children}</SchemeContext>;
}
