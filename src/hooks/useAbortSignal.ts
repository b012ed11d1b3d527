import { useEffect, useRef } from 'react';

/** Gives the signal for work that must stop when its screen closes. */
export function useAbortSignal(): () => AbortSignal {
  const controller = useRef<AbortController>(null);
  useEffect(() => () => controller.current?.abort(), []);
  return () => {
    controller.current = new AbortController();
    return controller.current.signal;
  };
}
