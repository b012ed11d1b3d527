/** A phone has no page to leave: Back goes through the navigator, which asks. */
export function holdPage(): (() => void) | undefined {
  return undefined;
}
