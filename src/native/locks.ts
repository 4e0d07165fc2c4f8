import type { Locks } from '../shared/application/ports/network';

const lastInLine = new Map<string, Promise<unknown>>();

/** A phone runs one copy of the app, so a queue in memory is enough. */
export const locks: Locks = {
  hold(name, work) {
    const turn = Promise.allSettled([lastInLine.get(name)]).then(() => work());
    lastInLine.set(name, turn);
    return turn;
  },
};
