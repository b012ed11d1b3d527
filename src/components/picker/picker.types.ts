import type { ReactNode } from 'react';

export interface PickerField {
  mode: 'date' | 'time';
  /** The name that a screen reader gives it. */
  label: string;
  /** A day key or `HH:mm`. A picker never sees or changes the other half. */
  value: string;
  /** What the button shows, if not the value's usual label. */
  text?: string;
  /** In a browser, a typed date may be out of range. */
  onPick: (value: string) => void;
}

/** A form's field, a button on a card, or bare text in a header. */
export type PickerLook = 'field' | 'card' | 'bare';

/** A line of picker buttons, with other content before and after them. */
export interface PickerRowProps {
  fields: PickerField[];
  look?: PickerLook;
  before?: ReactNode;
  after?: ReactNode;
}
