import { createStore } from 'zustand';

export interface LastTap {
  control: unknown;
  /** NaN for a keyboard or a screen reader, which press no spot. */
  x: number;
  y: number;
  at: number;
}

export const lastTap = createStore<LastTap>(() => ({
  control: null,
  x: NaN,
  y: NaN,
  at: -Infinity,
}));
