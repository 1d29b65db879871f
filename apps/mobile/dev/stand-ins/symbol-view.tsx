import { SymbolView as ExpoSymbolView, type SymbolViewProps } from 'expo-symbols';
import type { ReactElement } from 'react';

/** In a browser, expo-symbols needs a `web` name, so this passes the Android name as that. */
export function SymbolView({ name, ...rest }: SymbolViewProps): ReactElement {
  const names = typeof name === 'string' ? name : { ...name, web: name.android };
  return <ExpoSymbolView name={names} {...rest} />;
}
