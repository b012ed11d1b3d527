import type { Measure, Unit } from './journal.types';

/** How much of a food, as it was said. */
export type Amount =
  | { kind: 'metric'; value: number; unit: Unit; measure: Measure | null }
  | { kind: 'measure'; count: number; name: string }
  | { kind: 'count'; count: number }
  /** A number with nothing to say what it is: "oats 30". */
  | { kind: 'bare'; value: number };

/** A figure that the user gave for the portion, or for 100 g or ml. */
export interface Energy {
  field: 'calories' | 'per100';
  text: string;
}

/** Where something stands in the line. */
export interface Span {
  start: number;
  end: number;
}

/** What a line, or one part of a list, says about one food. */
export interface Reading extends Span {
  kind: 'reading';
  name: string;
  amount: Amount | null;
  /** `unit` is that of a label's figure, if the line gave it. */
  energy: (Energy & { unit?: Unit }) | null;
  /** Its text without the calories. */
  words: string;
}

export interface Unread extends Span {
  kind: 'unread';
  message: string;
}

export type Line = Reading | Unread | { kind: 'list'; parts: (Reading | Unread)[] };

export type IsKnown = (name: string) => boolean;
