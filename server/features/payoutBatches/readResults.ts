import Big from 'big.js';
import type { BankResult } from '../../../core/contracts/payoutBatches';
import {
  LONGEST_REFERENCE,
  type Payout,
} from '../../../core/contracts/payouts';
import type { SheetLayout, SheetOptions } from '../../../core/contracts/sheets';
import { groupBy } from '../../../core/domain/groupBy';
import type { Outcome } from '../../../core/domain/payouts';
import { readRecords } from '../../shared/sheets/readRecords';
import {
  findingAt,
  type Fault,
  type Finding,
  type TableSpec,
} from '../../shared/sheets/tableSpec';
import { toWords } from '../../shared/sheets/titles';
import { PAYOUT_REFERENCE } from '../payouts';

export type BatchedPayout = Pick<
  Payout,
  'reference' | 'state' | 'amount' | 'partyId' | 'partyName'
>;

const RESULT_TABLE = {
  columns: {
    reference: {
      kind: 'text',
      isRequired: true,
      typicalValues: PAYOUT_REFERENCE,
      headers: [
        'reference',
        'customer reference',
        'customer ref no',
        'end to end id',
        'payment reference',
        'client reference',
        'your reference',
        'our reference',
        'reference no',
        'ref',
        'संदर्भ',
      ],
    },
    status: {
      kind: 'text',
      isRequired: true,
      headers: [
        'status',
        'payment status',
        'transaction status',
        'txn status',
        'tx sts',
        'outcome',
        'result',
        'state',
        'स्थिति',
      ],
    },
    providerRef: {
      kind: 'text',
      maxLength: LONGEST_REFERENCE,
      blankWords: /^(n\/?a|nil|null)$/i,
      headers: [
        'bank reference',
        'utr',
        'utr no',
        'utr number',
        'bank ref',
        'bank ref no',
        'bank reference no',
        'provider ref',
        'transaction id',
        'transaction reference',
        'txn id',
        'rrn',
        'बैंक संदर्भ',
      ],
    },
    amount: {
      kind: 'decimal',
      isSigned: true,
      headers: [
        'amount',
        'payment amount',
        'transaction amount',
        'amt',
        'राशि',
        'रकम',
      ],
    },
    reason: {
      kind: 'text',
      maxLength: 1000,
      headers: [
        'reason',
        'failure reason',
        'reject reason',
        'rejection reason',
        'status reason',
        'status description',
        'error',
        'remarks',
        'कारण',
      ],
    },
  },
} as const satisfies TableSpec;

type Status = Outcome | 'open';

/** A status must be one of these as a whole: "not paid" holds "paid". */
const STATUS_WORDS: Record<Status, string> = {
  paid: 'paid, success, successful, completed, processed, executed, settled, credited, ACSC, ACCC, सफल',
  failed:
    'failed, failure, unsuccessful, rejected, declined, returned, reversed, cancelled, canceled, RJCT, CANC, असफल, विफल',
  open: 'pending, processing, in process, in progress, initiated, accepted, scheduled, on hold, PDNG, RCVD, ACTC, ACCP, ACSP, लंबित',
};

const STATUSES = new Map(
  Object.entries(STATUS_WORDS).flatMap(([status, words]) =>
    words.split(',').map(word => [toWords(word), status as Status]),
  ),
);

const REFUSED_AS_DUPLICATE =
  /duplicat|already (paid|processed)|\b(DUPL?|AM05|DU0\d)\b/i;

interface Row {
  status: string;
  providerRef: string | null;
  amount: string | null;
  reason: string | null;
}

type Objection = Fault & Pick<Finding, 'outcome'>;

function judge(
  row: Row,
  { state, ...payout }: BatchedPayout,
  currency: string,
): BankResult | Objection {
  const { providerRef, reason } = row;
  const status = STATUSES.get(toWords(row.status));
  if (!status) {
    return {
      outcome: 'skipped',
      code: 'resultStatusUnknown',
      params: { status: row.status },
    };
  }
  if (status === 'open' || status === state) {
    return {
      outcome: 'ignored',
      code: status === state ? 'resultRecordedBefore' : 'resultNotFinal',
    };
  }
  // A file that was sent twice is refused the second time, though the first may have been paid.
  if (status === 'failed' && REFUSED_AS_DUPLICATE.test(reason ?? '')) {
    return { outcome: 'skipped', code: 'resultIsOfDuplicate' };
  }
  if (state !== 'processing') {
    return {
      outcome: 'skipped',
      code: state === 'paid' ? 'resultAgainstPaid' : 'resultAgainstFailed',
    };
  }
  if (row.amount && !Big(row.amount).abs().eq(payout.amount)) {
    return {
      outcome: 'skipped',
      code: 'resultAmountDiffers',
      params: { amount: payout.amount, currency },
    };
  }
  return status === 'paid' && !providerRef
    ? { outcome: 'skipped', code: 'resultLacksReference' }
    : { ...payout, outcome: status, providerRef, reason };
}

/** Rows are matched by our reference alone, never by name or amount. Whatever is in doubt settles nothing. */
export async function readResults(
  bytes: Uint8Array,
  batched: readonly BatchedPayout[],
  currency: string,
  options?: SheetOptions,
): Promise<{
  layout: SheetLayout;
  results: BankResult[];
  findings: Finding[];
}> {
  const { layout, records, findings } = await readRecords(
    bytes,
    RESULT_TABLE,
    options,
  );
  const payouts = new Map(batched.map(payout => [payout.reference, payout]));
  const byPayout = groupBy(records, ({ values }) =>
    payouts.get(
      PAYOUT_REFERENCE.exec(values.reference)?.[0].toUpperCase() ?? '',
    ),
  );
  const results: BankResult[] = [];
  for (const [payout, rows] of byPayout) {
    for (const record of rows) {
      const verdict: BankResult | Objection =
        payout && rows.length === 1
          ? judge(record.values, payout, currency)
          : {
              outcome: 'skipped',
              code: payout ? 'resultRepeated' : 'resultNotInBatch',
            };
      if ('code' in verdict) {
        findings.push(findingAt(record, verdict.outcome, verdict));
      } else {
        results.push(verdict);
      }
    }
  }
  return { layout, results, findings };
}
