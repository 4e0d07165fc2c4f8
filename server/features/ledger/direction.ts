import { inArray, sql, type SQL } from 'drizzle-orm';
import { EARNING_KINDS } from '../../../core/domain/ledger';
import { ledgerEntries } from './tables';

export const isEarning: SQL = inArray(ledgerEntries.kind, EARNING_KINDS);

/** `effectOnBalance`, for sums over more entries than are worth reading. */
export const signedAmount: SQL = sql`case when ${isEarning} then ${ledgerEntries.amount} else -${ledgerEntries.amount} end`;
