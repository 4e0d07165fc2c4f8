import { useCallback, useContext } from 'react';
import type { InputOf, Operation } from '../../../../core/contracts/operation';
import type { SyncKind } from '../../../../core/contracts/sync';
import { MendingContext } from '../../application/queuedKinds';
import { useService } from '../../application/services';
import { useProject } from '../../application/workspace';
import { isSetAside } from './items';
import { OUTBOX } from './outbox';

type QueuedWrite<Op extends Operation> = (
  input: InputOf<Op> | InputOf<Op>[],
) => Promise<string[]>;

/** A write that works with no signal. It gives the items' ids as soon as the device has stored them. */
export function useQueuedWrite<Op extends Operation>({
  name,
}: SyncKind<Op>): QueuedWrite<Op> {
  const outbox = useService(OUTBOX);
  const projectId = useProject().id;
  const mendedId = useContext(MendingContext);
  return useCallback(
    async input => {
      const payloads: InputOf<Op>[] = Array.isArray(input) ? input : [input];
      const ops = payloads.map(payload => ({ kind: name, payload }));
      const mended = outbox.state
        .getState()
        .items.find(
          item =>
            item.id === mendedId && item.op.kind === name && isSetAside(item),
        );
      return outbox.add(projectId, ops, mended);
    },
    [outbox, projectId, mendedId, name],
  );
}
