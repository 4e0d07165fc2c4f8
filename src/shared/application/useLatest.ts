import { useCallback, useLayoutEffect, useRef } from 'react';

/** A handler that keeps its identity and runs the one last given, so that a memoised child isn't drawn again for it. */
export function useLatest<Given extends unknown[], Result>(
  handler: (...given: Given) => Result,
): (...given: Given) => Result {
  const latest = useRef(handler);
  useLayoutEffect(() => {
    latest.current = handler;
  });
  return useCallback((...given) => latest.current(...given), []);
}
