import type { Indent } from '../../../core/contracts/indents';
import {
  INDENT_WORKFLOW,
  type IndentAction,
} from '../../../core/domain/indents';
import { ADMINS } from '../../../core/domain/roles';
import { nextState } from '../../../core/domain/workflow';
import type { MemberContext } from '../../shared/context';
import { findOwned, updateOwned } from '../../shared/database/records';
import { raiseAlert, withdrawAlert } from '../alerts';
import { readIndent } from './queries';
import { indents } from './tables';

/** Admins hear that it waits for them, and its author that it was turned down. */
async function alertWhoIsNext(
  context: MemberContext,
  { id, projectId, state, number, requestedBy, neededBy }: Indent,
): Promise<void> {
  const about = {
    refId: id,
    projectId,
    seenBy: context.userId,
    params: { number, userId: requestedBy, date: neededBy },
  };
  await withdrawAlert(context, ['indentToApprove', 'indentRejected'], id);
  if (state === 'submitted') {
    await raiseAlert(context, {
      ...about,
      kind: 'indentToApprove',
      to: { roles: ADMINS },
    });
  } else if (state === 'rejected') {
    await raiseAlert(context, {
      ...about,
      kind: 'indentRejected',
      to: { userIds: [requestedBy] },
    });
  }
}

export async function moveIndent(
  context: MemberContext,
  id: string,
  action: IndentAction,
  changes: Partial<typeof indents.$inferSelect>,
): Promise<Indent> {
  await findOwned(context, indents, id, 'lock');
  const before = await readIndent(context, id);
  const state = nextState(INDENT_WORKFLOW, before, action, context.role);
  await updateOwned(context, indents, id, { ...changes, state });
  const after = await readIndent(context, id);
  await alertWhoIsNext(context, after);
  return after;
}
