import {
  createElement,
  use,
  type ComponentType,
  type FunctionComponent,
} from 'react';
import { awaited } from './awaiting';

const unloaded = new Map<unknown, () => Promise<unknown>>();

/** Keeps a component out of the browser's first download. Unlike `lazy`, it doesn't suspend once its code is here. */
export function onDemand<Name extends string, Props extends object>(
  importModule: () => Promise<Record<Name, ComponentType<Props>>>,
  name: Name,
): FunctionComponent<Props> {
  let loaded: ComponentType<Props> | undefined;
  let wanted: Promise<ComponentType<Props>> | undefined;

  const OnDemand: FunctionComponent<Props> = props =>
    createElement(loaded ?? use((wanted ??= awaited(load()))), props);

  async function load(): Promise<ComponentType<Props>> {
    unloaded.delete(OnDemand);
    return (loaded = (await importModule())[name]);
  }

  unloaded.set(OnDemand, load);
  return OnDemand;
}

/** A failure is met again, and shown, when the component is drawn. */
export async function loadCodeOf(components: unknown[]): Promise<void> {
  await Promise.allSettled(components.map(each => unloaded.get(each)?.()));
}

/** After this, no screen or sheet waits for its code. */
export async function loadAhead(): Promise<void> {
  // Code that arrives can name more.
  while (unloaded.size > 0) {
    await loadCodeOf([...unloaded.keys()]);
  }
}
