import { v7 as newId } from 'uuid';
import type {
  Operation,
  OutputOf,
  ParsedInputOf,
} from '../../../core/contracts/operation';
import type { SyncKind, SyncKindName } from '../../../core/contracts/sync';
import type { Instant } from '../../../core/domain/calendar';
import { notFound, Refusal } from '../../../core/domain/refusal';
import type { MemberContext } from '../context';
import type { Route } from './route';

/** One thing recorded on site, sent at once or through a device's outbox. */
export interface Captured<Op extends Operation = Operation> {
  /** The id of the record that it creates. */
  id: string;
  input: ParsedInputOf<Op>;
  /** Never after the time of receipt. */
  capturedAt: Instant;
  isClockAhead: boolean;
  isQueued: boolean;
}

export interface Identified {
  id: string;
}

interface SetHandler<Op extends Operation, Row> {
  /** Gives an outcome for each item, in their order, and writes nothing for one that it refuses. */
  apply(
    context: MemberContext,
    items: Captured<Op>[],
  ): Promise<(Row | Refusal)[]>;
  /** The records with these ids, in any order. */
  read(context: MemberContext, ids: string[]): Promise<Row[]>;
}

export interface QueuedRoute extends Route, SetHandler<Operation, Identified> {
  kind: SyncKindName;
}

/** Serves a resource's own POST and its items in `/sync` with the same code. */
export function handleQueued<Op extends Operation>(
  { name, operation }: SyncKind<Op>,
  setHandler: NoInfer<SetHandler<Op, OutputOf<Op> & Identified>>,
): QueuedRoute {
  return {
    ...setHandler,
    kind: name,
    operation,
    async handler(context: MemberContext, input: ParsedInputOf<Op>) {
      const [outcome] = await setHandler.apply(context, [
        {
          id: newId(),
          input,
          capturedAt: context.now,
          isClockAhead: false,
          isQueued: false,
        },
      ]);
      if (outcome instanceof Refusal) {
        throw outcome;
      }
      return outcome;
    },
  };
}

/** Lets rules that throw judge one item of many. */
export function orRefusal<Value>(judge: () => Value): Value | Refusal {
  try {
    return judge();
  } catch (error) {
    if (error instanceof Refusal) {
      return error;
    }
    throw error;
  }
}

export const withoutRefusals = <Value>(
  outcomes: (Value | Refusal)[],
): Value[] =>
  outcomes.filter((outcome): outcome is Value => !(outcome instanceof Refusal));

/** Puts each accepted item's whole record in its place, with one read. */
export async function withRecords<Row extends Identified>(
  outcomes: (Identified | Refusal)[],
  read: (ids: string[]) => Promise<Row[]>,
): Promise<(Row | Refusal)[]> {
  const ids = withoutRefusals(outcomes).map(({ id }) => id);
  const rows = ids.length > 0 ? await read(ids) : [];
  const byId = new Map(rows.map(row => [row.id, row]));
  return outcomes.map(outcome =>
    outcome instanceof Refusal ? outcome : (byId.get(outcome.id) ?? notFound()),
  );
}
