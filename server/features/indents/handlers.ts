import { indentApi } from '../../../core/contracts/indents';
import { conflict } from '../../../core/domain/refusal';
import { deleteOwned, findOwned } from '../../shared/database/records';
import { handle, type Route } from '../../shared/http/route';
import { draftIndent, editIndent, reorder } from './draftIndent';
import { moveIndent } from './moveIndent';
import { listIndents, readIndent, readReceipts } from './queries';
import { indents } from './tables';

export const routes: Route[] = [
  handle(indentApi.list, listIndents),
  handle(indentApi.read, async (context, { id }) => ({
    ...(await readIndent(context, id)),
    receipts: await readReceipts(context, id),
  })),
  handle(indentApi.create, draftIndent),
  handle(indentApi.reorder, reorder),
  handle(indentApi.update, editIndent),
  handle(indentApi.remove, async (context, { id }) => {
    const indent = await findOwned(context, indents, id, 'lock');
    if (indent.state !== 'draft') {
      throw conflict(indent);
    }
    await deleteOwned(context, indents, id);
  }),
  handle(indentApi.submit, (context, { id }) =>
    moveIndent(context, id, 'submit', { submittedAt: context.now }),
  ),
  handle(indentApi.approve, (context, { id }) =>
    moveIndent(context, id, 'approve', {
      decidedBy: context.userId,
      decidedAt: context.now,
    }),
  ),
  handle(indentApi.reject, (context, { id, reason }) =>
    moveIndent(context, id, 'reject', {
      decidedBy: context.userId,
      decidedAt: context.now,
      reason,
    }),
  ),
  handle(indentApi.close, (context, { id, reason }) =>
    moveIndent(context, id, 'close', {
      isClosedShort: true,
      fulfilledAt: context.now,
      reason,
    }),
  ),
];
