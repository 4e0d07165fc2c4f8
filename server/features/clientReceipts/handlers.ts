import {
  clientReceiptApi,
  type ClientReceipt,
} from '../../../core/contracts/clientReceipts';
import { refuseFutureDay } from '../../../core/domain/calendar';
import { exactMoney } from '../../../core/domain/money';
import type { CompanyContext } from '../../shared/context';
import { readPage } from '../../shared/database/paging';
import {
  deleteOwned,
  eqIfGiven,
  one,
  owned,
  updateOwned,
} from '../../shared/database/records';
import { handle, type Route } from '../../shared/http/route';
import { findProject, todayOn } from '../projects';
import { clientReceipts } from './tables';

async function unlessInFuture(
  context: CompanyContext,
  receipt: ClientReceipt,
): Promise<ClientReceipt> {
  refuseFutureDay(
    receipt.date,
    todayOn(context, await findProject(context, receipt.projectId)),
  );
  return receipt;
}

export const routes: Route[] = [
  handle(clientReceiptApi.list, (context, { projectId, ...page }) =>
    readPage(context.tx.select().from(clientReceipts), {
      where: owned(
        context,
        clientReceipts,
        eqIfGiven(clientReceipts.projectId, projectId),
      ),
      by: { date: clientReceipts.date, id: clientReceipts.id },
      isDescending: true,
      page,
    }),
  ),

  handle(clientReceiptApi.create, async (context, input) => {
    const amount = exactMoney(input.amount, context.currency);
    return unlessInFuture(
      context,
      await one(
        context.tx
          .insert(clientReceipts)
          .values({ ...input, amount })
          .returning(),
      ),
    );
  }),

  handle(clientReceiptApi.update, async (context, { id, ...changes }) => {
    const amount =
      changes.amount && exactMoney(changes.amount, context.currency);
    return unlessInFuture(
      context,
      await updateOwned(context, clientReceipts, id, { ...changes, amount }),
    );
  }),

  handle(clientReceiptApi.remove, (context, { id }) =>
    deleteOwned(context, clientReceipts, id),
  ),
];
