import { v7 as newId } from 'uuid';
import { createStore, type StoreApi } from 'zustand';
import { Refusal } from '../../../../core/domain/refusal';
import type { Ports } from '../../application/ports';
import { serviceToken } from '../../application/services';
import { ITEM_FORMAT, isUntold, photosOf, type OutboxItem } from './items';
import {
  areAsStored,
  ownersOf,
  readItems,
  removeItems,
  writeItems,
} from './itemStorage';

const POSITIONS_A_MILLISECOND = 1000;

interface OutboxState {
  /** The user and company whose items these are. */
  owner: string;
  /** Oldest first. */
  items: OutboxItem[];
}

/** Every change reaches storage before it reaches `state`. */
export interface Outbox {
  state: StoreApi<OutboxState>;
  /** Reads an owner's items from storage, which another browser tab may have changed. */
  load(owner: string): Promise<void>;
  /** False once another tab has changed them. Far quicker than `load`. */
  isCurrent(): Promise<boolean>;
  /** The first op takes the place of `mended`, a refused item, if one is given. */
  add(
    projectId: string,
    ops: OutboxItem['op'][],
    mended?: OutboxItem,
  ): Promise<string[]>;
  /** Puts refused items back in their places in the queue. */
  requeue(items: OutboxItem[]): Promise<void>;
  markTold(): Promise<void>;
  save(owner: string, items: OutboxItem[]): Promise<void>;
  /** Frees their photos too. */
  remove(owner: string, items: OutboxItem[]): Promise<void>;
  erase(userId: string): Promise<void>;
}

export const OUTBOX = serviceToken<Outbox>('outbox');

interface Needs extends Pick<Ports, 'storage' | 'device'> {
  forgetPhotos(ids: string[]): Promise<void>;
  /** Gives up something that can be fetched again. False when nothing is left to give. */
  makeRoom(): Promise<boolean>;
}

const indexById = (items: OutboxItem[]): Map<string, OutboxItem> =>
  new Map(items.map(item => [item.id, item]));

const byPosition = (a: OutboxItem, b: OutboxItem): number =>
  a.position - b.position;

const backInQueue = (item: OutboxItem): OutboxItem => ({
  ...item,
  verdict: undefined,
  faults: 0,
  revision: item.revision + 1,
});

export function createOutbox({
  storage,
  device,
  forgetPhotos,
  makeRoom,
}: Needs): Outbox {
  const state = createStore<OutboxState>(() => ({ owner: '', items: [] }));
  // The clock orders items across browser tabs; this keeps their order when it is set back.
  let nextPosition = 0;

  function show(owner: string, saved: OutboxItem[], gone: OutboxItem[]): void {
    if (owner !== state.getState().owner || saved.length + gone.length === 0) {
      return;
    }
    const { items } = state.getState();
    const last = items.at(-1);
    const inOrder = [...saved].sort(byPosition);
    // An item keeps its position, so those past the end are new and the rest need no look.
    if (gone.length === 0 && (!last || byPosition(last, inOrder[0]!) < 0)) {
      state.setState({ items: items.concat(inOrder) });
      return;
    }
    const changed = indexById([...saved, ...gone]);
    state.setState({
      items: items
        .filter(({ id }) => !changed.has(id))
        .concat(inOrder)
        .sort(byPosition),
    });
  }

  async function save(owner: string, items: OutboxItem[]): Promise<void> {
    try {
      await writeItems(storage, owner, items);
    } catch {
      if (await makeRoom()) {
        return save(owner, items);
      }
      throw new Refusal('deviceFull');
    }
    show(owner, items, []);
  }

  async function remove(owner: string, items: OutboxItem[]): Promise<void> {
    if (items.length > 0) {
      await removeItems(storage, owner, items);
      show(owner, [], items);
      await forgetPhotos(items.flatMap(photosOf));
    }
  }

  return {
    state,
    save,
    remove,
    async load(owner) {
      if (owner !== state.getState().owner) {
        state.setState({ owner, items: [] });
      }
      const before = indexById(state.getState().items);
      const stored = indexById(await readItems(storage, owner));
      const after = indexById(state.getState().items);
      // What changed here during the read is newer than what was read.
      const isOutdated = ({ id }: OutboxItem): boolean =>
        before.get(id) === after.get(id) &&
        (!before.has(id) ||
          JSON.stringify(before.get(id)) !== JSON.stringify(stored.get(id)));
      show(
        owner,
        [...stored.values()].filter(isOutdated),
        [...before.values()].filter(
          item => !stored.has(item.id) && isOutdated(item),
        ),
      );
    },
    isCurrent() {
      const { owner, items } = state.getState();
      return areAsStored(storage, owner, items);
    },
    async add(projectId, ops, mended) {
      const { owner, items: queued } = state.getState();
      const createdAt = device.now();
      const first = Math.max(
        Date.parse(createdAt) * POSITIONS_A_MILLISECOND,
        (queued.at(-1)?.position ?? 0) + 1,
        nextPosition,
      );
      nextPosition = first + ops.length;
      const items = ops.map((op, index): OutboxItem =>
        mended && index === 0
          ? backInQueue({ ...mended, op })
          : {
              format: ITEM_FORMAT,
              id: newId(),
              position: first + index,
              projectId,
              op,
              createdAt,
              attempts: 0,
              faults: 0,
              revision: 0,
            },
      );
      await save(owner, items);
      return items.map(({ id }) => id);
    },
    requeue: items => save(state.getState().owner, items.map(backInQueue)),
    markTold() {
      const { owner, items } = state.getState();
      return save(
        owner,
        items.filter(isUntold).map(({ verdict, ...item }) => ({
          ...item,
          verdict: verdict && { ...verdict, isTold: true },
        })),
      );
    },
    async erase(userId) {
      for (const owner of await ownersOf(storage, userId)) {
        await remove(owner, await readItems(storage, owner));
      }
    },
  };
}
