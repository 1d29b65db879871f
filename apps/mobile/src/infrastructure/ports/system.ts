import type { ComponentType } from 'react';
import type { Language } from '@/shared/core/profile';

export interface Clock {
  now: () => Date;
}

export interface System {
  /** The language of the first launch. */
  language: Language;
  appVersion: string;
  openSettings: () => Promise<void>;
  openInBrowser: (url: string) => Promise<unknown>;
}

export interface WheelProps<Value> {
  value: Value;
  onChange: (value: Value) => void;
}

/** Android's picker is a dialog of its own, and iOS's a view for the app to place. */
export type Picker<Value> =
  | { kind: 'dialog'; ask: (value: Value) => Promise<Value | null> }
  | { kind: 'wheel'; Wheel: ComponentType<WheelProps<Value>> };
