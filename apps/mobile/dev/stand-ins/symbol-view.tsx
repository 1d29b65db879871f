import { SymbolView as ExpoSymbolView, type SymbolViewProps } from 'expo-symbols';
import type { ReactElement } from 'react';

/** In a browser, expo-symbols draws only a symbol that has a `web` name. It gets Android's. */
export function SymbolView({ name, ...rest }: SymbolViewProps): ReactElement {
  const names = typeof name === 'string' ? name : { ...name, web: name.android };
  return <ExpoSymbolView name={names} {...rest} />;
}
