import type { ReactNode } from 'react';

export interface PickerField {
  mode: 'date' | 'time';
  /** The name that a screen reader gives it. */
  label: string;
  /** A day key or `HH:mm`. A picker never sees or changes the other half. */
  value: string;
  /** What the button shows, if not the value's usual label. */
  text?: string;
  /** Fills the button with the accent colour, for a value that the user should notice. */
  isAccented?: boolean;
  /** In a browser, a typed date may be out of range. */
  onPick: (value: string) => void;
}

/** A form's pill, a button on a card, or bare text in a header. */
export type PickerLook = 'field' | 'card' | 'bare';

/** A line of picker buttons, with other content before and after them. */
export interface PickerRowProps {
  fields: PickerField[];
  look?: PickerLook;
  before?: ReactNode;
  /** In a form it may fill the rest of the line, and it goes below when text is large. */
  after?: ReactNode;
}
