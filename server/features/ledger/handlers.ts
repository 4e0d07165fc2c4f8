import { ledgerApi } from '../../../core/contracts/ledger';
import { handle, type Route } from '../../shared/http/route';
import { refuseOtherParty } from '../parties';
import { findProject } from '../projects';
import { listBalances, readBalance, readTotals } from './balances';
import { listEntries, readEntryDetail } from './entries';
import { offsetEntry } from './offsetEntry';

export const routes: Route[] = [
  handle(ledgerApi.balance, async (context, { id, projectId }) => {
    refuseOtherParty(context, id);
    if (projectId) {
      await findProject(context, projectId);
    }
    return readBalance(context, id, projectId);
  }),
  handle(ledgerApi.balances, async (context, input) => {
    if (input.projectId) {
      await findProject(context, input.projectId);
    }
    return listBalances(context, input);
  }),
  handle(ledgerApi.totals, readTotals),
  handle(ledgerApi.entries, listEntries),
  handle(ledgerApi.entry, readEntryDetail),
  handle(ledgerApi.offset, offsetEntry),
];
