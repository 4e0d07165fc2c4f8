import Big from 'big.js';
import { v7 as newId } from 'uuid';
import type { ledgerApi, LedgerEntry } from '../../../core/contracts/ledger';
import type { ParsedInputOf } from '../../../core/contracts/operation';
import type { Decimal } from '../../../core/domain/decimal';
import {
  isOffsettableInPart,
  leftToOffset,
  type EntrySource,
} from '../../../core/domain/ledger';
import { exactMoney, toMoney } from '../../../core/domain/money';
import { conflict, Refusal } from '../../../core/domain/refusal';
import type { MemberContext } from '../../shared/context';
import { defineEvent, emit } from '../../shared/events';
import type { Account } from './accounts';
import { readBalance } from './balances';
import { readEntry, readPostedWith } from './entries';
import { lockLedger, postEntries } from './postEntries';
import type { EntryRow } from './tables';

export interface Offset extends Account {
  source: EntrySource;
  refId: string;
  /** The entry that was chosen, then what was posted with it. */
  originals: EntryRow[];
  /** How much of the chosen entry was taken back now, as a positive figure. */
  amount: Decimal;
  /** False while part of a penalty or a debit note still stands. */
  isWhole: boolean;
  reason: string;
}

/** Told after the offsets are posted, with the ledger locked. A listener updates its record, or refuses by throwing. */
export const entriesOffset = defineEvent<Offset>('entriesOffset');

function amountToOffset(
  entry: LedgerEntry,
  typed: Decimal | undefined,
  currency: string,
): Decimal {
  const left = leftToOffset(entry);
  if (entry.reversesId) {
    throw new Refusal('offsetIsFinal');
  }
  if (left.eq(0)) {
    throw conflict(entry, 'alreadyOffset');
  }
  const amount = exactMoney(typed ?? left.toFixed(), currency);
  const options = {
    field: 'amount',
    params: { left: left.toFixed(), currency },
  };
  if (left.lt(amount)) {
    throw new Refusal('offsetTooLarge', options);
  }
  if (left.gt(amount) && !isOffsettableInPart(entry)) {
    throw new Refusal('offsetMustBeWhole', options);
  }
  return amount;
}

export async function offsetEntry(
  context: MemberContext,
  { id, reason, ...input }: ParsedInputOf<typeof ledgerApi.offset>,
): Promise<LedgerEntry> {
  await lockLedger(context);
  const chosen = await readEntry(context, id);
  const amount = amountToOffset(chosen, input.amount, context.currency);
  const { source, refId, partyId, projectId } = chosen;
  const originals = [chosen, ...(await readPostedWith(context, chosen))];
  const offsetId = newId();
  await postEntries(
    context,
    originals.map(original => ({
      ...original,
      id: original === chosen ? offsetId : undefined,
      amount: toMoney(
        Big(
          original === chosen && isOffsettableInPart(chosen)
            ? amount
            : original.amount,
        ).neg(),
        context.currency,
      ),
      reversesId: original.id,
      reason,
    })),
  );
  const { retentionHeld } = await readBalance(context, partyId, projectId);
  if (Big(retentionHeld).lt(0)) {
    throw new Refusal('retentionAlreadyReleased');
  }
  if (source && refId) {
    const isWhole = leftToOffset(chosen).eq(amount);
    await emit(context, entriesOffset, {
      source,
      refId,
      partyId,
      projectId,
      originals,
      amount,
      isWhole,
      reason,
    });
  }
  return readEntry(context, offsetId);
}
