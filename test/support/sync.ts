import { v7 as newId } from 'uuid';
import { syncApi } from '../../core/contracts/sync';

export const queued = (kind, payload, fields = {}) => ({
  id: newId(),
  createdAt: new Date().toISOString(),
  op: { kind: kind.name ?? kind, payload },
  ...fields,
});

export const sync = async (client, items) =>
  (await client.call(syncApi.send, { deviceId: 'a test phone', items }))
    .results;
