import type { TextInputProps } from 'react-native';

/** The props of a field whose text is replaced by whatever is typed first. */
export const SELECT_ON_FOCUS: TextInputProps = { selectTextOnFocus: true };
