import type { ServerSlice } from '../../shared/slice';
import { routes } from './handlers';

export { readBalance, readBalances, reservationsWanted } from './balances';
export { entriesOffset, type Offset } from './offsetEntry';
export { lockLedger, postEntries, type NewEntry } from './postEntries';
export { ledgerEntries, ledgerReasons, type EntryRow } from './tables';

export const ledgerSlice: ServerSlice = { routes };
