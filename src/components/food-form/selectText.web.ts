/** react-native-web's own selects a turn later, which turns a quickly typed 275 into 5. */
export const KEEPS_SELECTION = {};

export function selectText(input: HTMLInputElement, start: number, end: number): void {
  input.setSelectionRange(start, end);
  // A tap may place the caret after the focus event.
  const again = setTimeout(
    () => document.activeElement === input && input.setSelectionRange(start, end),
  );
  input.addEventListener('input', () => clearTimeout(again), { once: true });
}
