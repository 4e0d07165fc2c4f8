import type { Indent } from '../../../core/contracts/indents';
import {
  INDENT_WORKFLOW,
  type IndentAction,
} from '../../../core/domain/indents';
import { nextState } from '../../../core/domain/workflow';
import type { MemberContext } from '../../shared/context';
import { findOwned, updateOwned } from '../../shared/database/records';
import { readIndent } from './queries';
import { indents } from './tables';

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
  return readIndent(context, id);
}
