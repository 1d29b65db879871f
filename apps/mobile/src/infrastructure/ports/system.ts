import type { ComponentType } from 'react';
import type { ClockTime } from '@/shared/core/clock-time';
import type { Language } from '@/shared/core/profile';

export interface Clock {
  now: () => Date;
}

export interface System {
  /** The language of the first launch. */
  language: Language;
  appVersion: string;
  openSettings: () => Promise<void>;
}

export interface TimeWheelProps {
  time: ClockTime;
  onChange: (time: ClockTime) => void;
}

/** Android's picker is a dialog of its own, and iOS's a view for the app to place. */
export type TimePicker =
  | { kind: 'dialog'; ask: (time: ClockTime) => Promise<ClockTime | null> }
  | { kind: 'wheel'; Wheel: ComponentType<TimeWheelProps> };
