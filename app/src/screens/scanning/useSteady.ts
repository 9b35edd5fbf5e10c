import {useCallback, useLayoutEffect, useRef} from 'react';

/** A handler that keeps its identity, and always runs as it was last rendered. */
export function useSteady<Input, Result>(handler: (input: Input) => Result) {
  const latest = useRef(handler);
  useLayoutEffect(() => {
    latest.current = handler;
  });
  return useCallback((input: Input) => latest.current(input), []);
}
