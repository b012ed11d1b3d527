import type { FocusEvent } from 'react';

/** react-native-web selects only a turn later, which turns a quickly typed 275 into 5. */
export const SELECT_ON_FOCUS = {
  onFocus({ target: input }: FocusEvent<HTMLInputElement>): void {
    input.select();
    // A tap may place the caret after the focus event.
    const again = setTimeout(() => document.activeElement === input && input.select());
    input.addEventListener('input', () => clearTimeout(again), { once: true });
  },
};
