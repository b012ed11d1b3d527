import type { TextInput, TextInputProps } from 'react-native';

/** Android needs this to keep a selection past the tap that focused. iOS may ignore it. */
export const KEEPS_SELECTION: TextInputProps = { selectTextOnFocus: true };

export function selectText(input: TextInput, start: number, end: number): void {
  input.setSelection(start, end);
}
