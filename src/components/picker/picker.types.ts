import type { ReactNode } from 'react';

export interface PickerField {
  mode: 'date' | 'time';
  /** The name that a screen reader gives it. */
  label: string;
  /** A day key or `HH:mm`. A picker never sees or changes the other half. */
  value: string;
  onPick: (value: string) => void;
}

/** A line of picker buttons, with other content before and after them. */
export interface PickerRowProps {
  fields: PickerField[];
  isOnCard?: boolean;
  before?: ReactNode;
  after?: ReactNode;
}
