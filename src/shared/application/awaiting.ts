import {
  createElement,
  Suspense,
  type ReactElement,
  type SuspenseProps,
} from 'react';
import { createStore, useStore } from 'zustand';

const arrivals = createStore(() => 0);

/** Marks a promise that a component will suspend on. */
export function awaited<Value>(promise: Promise<Value>): Promise<Value> {
  const announce = (): void => arrivals.setState(count => count + 1);
  promise.then(announce, announce);
  return promise;
}

/** Suspense that shows what it awaited at once. Left to itself, React keeps a fallback up for 300 ms. */
export function Awaiting(props: SuspenseProps): ReactElement {
  useStore(arrivals);
  return createElement(Suspense, props);
}
