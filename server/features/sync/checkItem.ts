import * as z from 'zod';
import { sentInstant } from '../../../core/contracts/fields';
import {
  checkInput,
  describeRefusal,
  invalidInput,
  type Problem,
} from '../../../core/contracts/problem';
import { SYNC_KIND_NAMES, type SyncItem } from '../../../core/contracts/sync';
import { settleCaptureTime } from '../../../core/domain/calendar';
import { notAllowed } from '../../../core/domain/refusal';
import type { MemberContext } from '../../shared/context';
import type { Captured, QueuedRoute } from '../../shared/http/queuedRoute';

export interface CheckedItem extends Captured {
  route: QueuedRoute;
  revision: number | undefined;
}

const envelope = z.object({
  createdAt: sentInstant,
  kind: z.enum(SYNC_KIND_NAMES),
});

/** Holds an item to the role and the input of its resource's own POST. */
export function checkItem(
  { role, now, t }: MemberContext,
  routes: QueuedRoute[],
  { id, createdAt, revision, op }: SyncItem,
): CheckedItem | Problem {
  const sent = checkInput(envelope, { createdAt, kind: op.kind }, t);
  if (sent.errors) {
    return invalidInput(sent.errors, t);
  }
  const route = routes.find(({ kind }) => kind === op.kind);
  if (!route?.operation.access.includes(role)) {
    return describeRefusal(notAllowed(), t);
  }
  const payload = checkInput(route.operation.input, op.payload, t);
  if (payload.errors) {
    return invalidInput(payload.errors, t);
  }
  return {
    id,
    route,
    revision,
    input: payload.value,
    isQueued: true,
    ...settleCaptureTime(sent.value.createdAt, now),
  };
}
