import Big from 'big.js';
import { alertApi } from '../../core/contracts/alerts';
import { beneficiaryApi } from '../../core/contracts/beneficiaries';
import { billApi } from '../../core/contracts/bills';
import { companyApi } from '../../core/contracts/companies';
import { ledgerApi } from '../../core/contracts/ledger';
import { partyApi } from '../../core/contracts/parties';
import { payoutBatchApi } from '../../core/contracts/payoutBatches';
import { payoutApi, type Payout } from '../../core/contracts/payouts';
import { payrollApi } from '../../core/contracts/payroll';
import { securityApi } from '../../core/contracts/security';
import { addDays, daysOf, type Day } from '../../core/domain/calendar';
import { smaller } from '../../core/domain/decimal';
import { payableOf } from '../../core/domain/payouts';
import { ACCOUNT_ENDINGS } from '../bank';
import type { Client } from '../client';
import { SAMPLE_PASSWORD, SAMPLE_PIN as pin } from './people';
import { sampleToday, siteTime, type Happening, type Sample } from './sample';

const BANK_CODES = ['HDFC0000437', 'SBIN0011701', 'ICIC0000321', 'MAHB0000150'];
const BANKED_WORKERS = 12;
const DAYS_OF_CREDIT = 9;

interface Due {
  projectId: string;
  partyId: string;
  net: string;
}

const digits = ({ random }: Sample, length: number): string =>
  Array.from({ length }, () => random.between(1, 9)).join('');

async function openAccounts(sample: Sample): Promise<void> {
  const { firms, sites } = sample;
  const admin = sample.admin.at(siteTime(sites[0]!.project.startDate, '11:00'));
  await sample.admin.call(securityApi.setPin, {
    pin,
    password: SAMPLE_PASSWORD,
  });
  await admin.call(companyApi.update, {
    payoutFee: { flat: '5', pct: '0.01', cap: '50' },
  });
  await admin.call(beneficiaryApi.setPayingAccount, {
    accountName: 'Sahyadri Builders',
    accountNumber: digits(sample, 14),
    bankCode: BANK_CODES[0]!,
    pin,
  });
  const { items: workers } = await admin.call(partyApi.list, {
    type: 'worker',
    limit: BANKED_WORKERS,
  });
  for (const [index, { id, name }] of [
    ...Object.values(firms),
    ...workers,
  ].entries()) {
    await admin.call(beneficiaryApi.set, {
      id,
      accountName: name,
      accountNumber:
        digits(sample, 8) +
        (id === firms.steelVendor.id
          ? ACCOUNT_ENDINGS.byFile
          : digits(sample, 4)),
      bankCode: BANK_CODES[index % BANK_CODES.length]!,
      pin,
    });
  }
  const alerts = await admin.call(alertApi.list, { limit: 500 });
  await Promise.all(
    alerts.items
      .filter(({ kind }) => kind === 'bankDetailsChanged')
      .map(({ id }) => admin.call(alertApi.markRead, { id })),
  );
}

/** Penalties and debit notes leave some bills short of their net. */
async function payBills(admin: Client, bills: Due[]): Promise<Payout[]> {
  const made: Payout[] = [];
  for (const { projectId, partyId, net } of bills) {
    const [here, overall] = await Promise.all([
      admin.call(ledgerApi.balance, { id: partyId, projectId }),
      admin.call(ledgerApi.balance, { id: partyId }),
    ]);
    const amount = smaller(
      net,
      payableOf(here.available, overall.available, 'INR'),
    ).toFixed();
    if (Big(amount).gt(0)) {
      const quote = await admin.call(payoutApi.quote, {
        projectId,
        partyId,
        amount,
      });
      made.push(
        await admin.call(payoutApi.confirm, { quoteId: quote.id, pin }),
      );
    }
  }
  return made;
}

async function payWages(
  admin: Client,
  id: string,
  voucher: string,
): Promise<Payout[]> {
  for (const method of ['bank', 'cash'] as const) {
    const { fingerprint, payoutCount } = await admin.call(payoutApi.quoteRun, {
      id,
      method,
    });
    if (payoutCount > 0) {
      await admin.call(payoutApi.payRun, {
        id,
        method,
        fingerprint,
        providerRef: voucher,
        pin,
      });
    }
  }
  return (
    await admin.call(payoutApi.list, { payrollRunId: id, state: 'pending' })
  ).items;
}

/** The bank answers for the first payouts, one for each of `statuses`. */
async function takeToBank(
  sample: Sample,
  day: Day,
  payouts: Payout[],
  statuses: string[] = payouts.map(() => 'Paid'),
): Promise<void> {
  if (payouts.length === 0) {
    return;
  }
  const batch = await sample.admin
    .at(siteTime(day, '11:30'))
    .call(payoutBatchApi.create, { payoutIds: payouts.map(({ id }) => id) });
  const rows = statuses.map((status, index) => [
    payouts[index]?.reference,
    status,
    ...(status === 'Paid'
      ? [`HDFCN${digits(sample, 11)}`, '']
      : ['', 'The branch has moved to a new IFSC.']),
  ]);
  const admin = sample.admin.at(siteTime(day, '16:45'));
  const { id } = await admin.call(payoutBatchApi.previewResults, {
    batchId: batch.id,
    file: new File(
      [['Reference,Status,UTR,Reason', ...rows].join('\n')],
      'results.csv',
    ),
  });
  await admin.call(payoutBatchApi.commitResults, { id, pin });
}

const adminOn = ({ admin }: Sample, day: Day): Client =>
  admin.at(siteTime(day, '10:40'));

const isOnMainSite = (
  { sites }: Sample,
  { projectId }: { projectId: string },
): boolean => projectId === sites[0]!.project.id;

async function readPostedBills({
  admin,
}: Sample): Promise<(Due & { date: Day })[]> {
  return (await admin.call(billApi.list, { state: 'posted', limit: 500 }))
    .items;
}

/** The main site's latest run is left for the user to pay. */
async function payRuns(sample: Sample, day: Day): Promise<void> {
  const isLatest = addDays(day, 31) > sampleToday();
  const runs = await sample.admin.call(payrollApi.list, { state: 'approved' });
  for (const run of runs.items) {
    if (!isLatest || !isOnMainSite(sample, run)) {
      await takeToBank(
        sample,
        day,
        await payWages(adminOn(sample, day), run.id, `WV-${digits(sample, 4)}`),
      );
    }
  }
}

async function payWhatFallsDue(sample: Sample, day: Day): Promise<void> {
  const due = (await readPostedBills(sample)).filter(
    bill => addDays(bill.date, DAYS_OF_CREDIT) === day,
  );
  await takeToBank(sample, day, await payBills(adminOn(sample, day), due));
  if (day.endsWith('-03')) {
    await payRuns(sample, day);
  }
}

/** Leaves payouts pending, processing and failed. */
async function startLatestPayouts(sample: Sample, today: Day): Promise<void> {
  const yesterday = addDays(today, -1);
  const halves = (await readPostedBills(sample))
    .filter(
      bill =>
        isOnMainSite(sample, bill) &&
        addDays(bill.date, DAYS_OF_CREDIT) >= today,
    )
    .map(bill => ({ ...bill, net: Big(bill.net).div(2).round(-3).toFixed() }));
  await takeToBank(
    sample,
    yesterday,
    await payBills(adminOn(sample, yesterday), halves),
    ['Rejected'],
  );
  await payBills(adminOn(sample, today), halves.slice(0, 2));
}

export async function planPayouts(sample: Sample): Promise<Happening[]> {
  const today = sampleToday();
  const [from = today] = sample.sites
    .map(site => site.project.startDate)
    .sort();
  await openAccounts(sample);
  return daysOf({ from, to: today }).map(date => ({
    date,
    act: () =>
      (date === today ? startLatestPayouts : payWhatFallsDue)(sample, date),
  }));
}
