import { createStore } from 'zustand';

/** Its numbers are NaN for a keyboard or a screen reader, which press no spot. */
export interface LastTap {
  control: unknown;
  /** From the top of the window that was tapped. */
  y: number;
  /** The same in every window, so a sheet and a dialog over it agree. */
  screenX: number;
  screenY: number;
  at: number;
}

export const lastTap = createStore<LastTap>(() => ({
  control: null,
  y: NaN,
  screenX: NaN,
  screenY: NaN,
  at: -Infinity,
}));
