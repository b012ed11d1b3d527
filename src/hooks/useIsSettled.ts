import { useDeferredValue } from 'react';

/**
 * False in the first render, and in the first after `subject` changes. What is out of view can wait
 * for the next, which React does in slices and puts off for any tap.
 */
export function useIsSettled(subject: string | boolean = true): boolean {
  return useDeferredValue<string | boolean | null>(subject, null) === subject;
}
