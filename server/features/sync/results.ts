import type { Problem } from '../../../core/contracts/problem';
import type { SyncResult } from '../../../core/contracts/sync';
import type { Identified } from '../../shared/http/queuedRoute';
import type { CheckedItem } from './checkItem';

export interface Result extends SyncResult {
  record?: Identified;
}

export const refusedResult = (id: string, problem: Problem): Result => ({
  id,
  status: 'refused',
  problem,
});

export function resultOf(
  { id, route }: CheckedItem,
  row: unknown,
  problem?: Problem | null,
): Result {
  // Parsing drops every field that the contract does not name.
  const record = row
    ? (route.operation.output.parse(row) as Identified)
    : undefined;
  if (!problem) {
    return { id, status: 'applied', record };
  }
  return problem.status === 409
    ? { id, status: 'conflict', record, problem }
    : refusedResult(id, problem);
}
