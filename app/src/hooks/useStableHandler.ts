import {useCallback, useLayoutEffect, useRef} from 'react';

/** A handler that keeps its identity, and always calls the function of the latest render. */
export function useStableHandler<Inputs extends unknown[], Result>(
  handler: (...inputs: Inputs) => Result,
) {
  const latest = useRef(handler);
  useLayoutEffect(() => {
    latest.current = handler;
  });
  return useCallback((...inputs: Inputs) => latest.current(...inputs), []);
}
