import type { ServerSlice } from '../../shared/slice';
import { listeners } from './erasure';
import { routes } from './handlers';

export { accountKey, type Account } from './accounts';
export {
  readAvailable,
  readBalance,
  readBalances,
  reservationsWanted,
} from './balances';
export { isEarning, signedAmount } from './direction';
export { entriesOffset, type Offset } from './offsetEntry';
export { lockLedger, postEntries, type NewEntry } from './postEntries';
export { readChain } from './readChain';
export { isGenuineHead, publicKeyOf, signText } from './signing';
export { readHead, readSnapshot, type Snapshot } from './snapshot';
export {
  ledgerBalances,
  ledgerEntries,
  ledgerReasons,
  ledgerSums,
  type EntryRow,
} from './tables';

export const ledgerSlice: ServerSlice = { routes, listeners };
