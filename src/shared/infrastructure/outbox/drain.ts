import { ProblemError, type Problem } from '../../../../core/contracts/problem';
import {
  LARGEST_BATCH,
  syncApi,
  type SyncResult,
} from '../../../../core/contracts/sync';
import { notSignedIn } from '../../../../core/domain/refusal';
import type { Ports } from '../../application/ports';
import { isRetryable } from '../../application/toProblem';
import type { Api } from '../http/api';
import { isApplied, isWaiting, photosOf, type OutboxItem } from './items';
import type { Outbox } from './outbox';

// At three bytes a character this stays under the server's 1 MB.
const MOST_CHARACTERS = 280_000;
const MOST_FAULTS = 5;
const BATCH_GROWTH = 8;
const NOT_THE_ITEMS_FAULT = [401, 429, 503];

export interface DrainNeeds extends Pick<Ports, 'device' | 'locks'> {
  api: Api;
  outbox: Outbox;
  uploadPhoto(id: string): Promise<void>;
}

interface DrainWatcher {
  onUpload(): void;
  onPost(batch: OutboxItem[]): void;
}

/** Only the first item may have photos, so that no upload delays what was queued before it. */
function nextBatch(items: OutboxItem[], size: number): OutboxItem[] {
  const oldest = items.filter(isWaiting).slice(0, size);
  let characters = 0;
  const end = oldest.findIndex((item, index) => {
    characters += JSON.stringify(item.op).length;
    return (
      index > 0 && (characters > MOST_CHARACTERS || photosOf(item).length > 0)
    );
  });
  return end < 0 ? oldest : oldest.slice(0, end);
}

/** A fault is tried again a few times before the item is set aside. */
function afterAnswer(
  item: OutboxItem,
  { status, record, problem }: Omit<SyncResult, 'id'>,
): OutboxItem {
  const faults = item.faults + 1;
  return problem && isRetryable(problem) && faults < MOST_FAULTS
    ? { ...afterFailure(item), faults, revision: item.revision + 1 }
    : { ...item, verdict: { status, record, problem, answeredAt: Date.now() } };
}

const afterFailure = (item: OutboxItem): OutboxItem => ({
  ...item,
  attempts: item.attempts + 1,
});

/** Makes the function that sends all that is waiting. It throws when it is time to back off. */
export function createDrain(
  { api, outbox, device, locks, uploadPhoto }: DrainNeeds,
  watcher: DrainWatcher,
): () => Promise<void> {
  let batchSize = LARGEST_BATCH;

  function checkStillSignedIn(owner: string): void {
    if (owner !== outbox.state.getState().owner) {
      throw notSignedIn();
    }
  }

  async function post(
    owner: string,
    batch: OutboxItem[],
  ): Promise<SyncResult[]> {
    const deviceId = await device.id();
    checkStillSignedIn(owner);
    watcher.onPost(batch);
    const items = batch.map(({ id, createdAt, revision, op }) => ({
      id,
      createdAt,
      revision,
      op,
    }));
    return (await api.call(syncApi.send, { deviceId, items })).results;
  }

  /** If an empty batch gets through, the trouble lies in the items, and none may block the queue for good. */
  const isItemsFault = async (
    owner: string,
    { status }: Problem,
  ): Promise<boolean> =>
    !NOT_THE_ITEMS_FAULT.includes(status) &&
    post(owner, []).then(
      () => true,
      () => false,
    );

  async function exchange(
    owner: string,
    batch: OutboxItem[],
  ): Promise<SyncResult[]> {
    let suspects = batch.slice(0, 1);
    try {
      for (const photoId of suspects.flatMap(photosOf)) {
        checkStillSignedIn(owner);
        watcher.onUpload();
        await uploadPhoto(photoId);
      }
      suspects = batch;
      const results = await post(owner, batch);
      batchSize = Math.min(batchSize * BATCH_GROWTH, LARGEST_BATCH);
      return results;
    } catch (error) {
      const problem = error instanceof ProblemError && error.problem;
      // One item finds out whether the line is back, or which item is at fault.
      batchSize = 1;
      if (
        problem &&
        suspects.length === 1 &&
        (await isItemsFault(owner, problem))
      ) {
        return suspects.map(({ id }) => ({ id, status: 'refused', problem }));
      }
      await outbox.save(owner, suspects.map(afterFailure));
      throw error;
    }
  }

  async function send(owner: string, batch: OutboxItem[]): Promise<void> {
    const results = await exchange(owner, batch);
    const answered = batch.flatMap((item, index) =>
      results[index] ? afterAnswer(item, results[index]) : [],
    );
    await outbox.save(owner, answered).catch(async () => {
      // With no room for the server's rows, the queue must still get shorter.
      await outbox.remove(owner, answered.filter(isApplied));
      await outbox.save(
        owner,
        answered.filter(item => !isApplied(item)),
      );
    });
    const fault = results[answered.findIndex(isWaiting)]?.problem;
    if (fault) {
      throw new ProblemError(fault);
    }
  }

  return () =>
    locks.hold('outbox', async () => {
      const { owner } = outbox.state.getState();
      if (!(await outbox.isCurrent())) {
        checkStillSignedIn(owner);
        await outbox.load(owner);
      }
      for (;;) {
        const now = outbox.state.getState();
        const batch = nextBatch(now.items, batchSize);
        if (now.owner !== owner || batch.length === 0) {
          return;
        }
        await send(owner, batch);
      }
    });
}
