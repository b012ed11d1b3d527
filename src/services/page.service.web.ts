/** Makes the browser ask before Back, a reload or closing, until the returned function is called. */
export function holdPage(): (() => void) | undefined {
  const ask = (event: BeforeUnloadEvent): void => event.preventDefault();
  window.addEventListener('beforeunload', ask);
  return () => window.removeEventListener('beforeunload', ask);
}
