import Big from 'big.js';
import { billingApi } from '../../core/contracts/billing';
import { billApi } from '../../core/contracts/bills';
import type { InputOf } from '../../core/contracts/operation';
import { progressApi } from '../../core/contracts/progress';
import { workOrderApi } from '../../core/contracts/workOrders';
import { addDays, type Day } from '../../core/domain/calendar';
import { sum } from '../../core/domain/decimal';
import { groupBy } from '../../core/domain/groupBy';
import {
  sampleToday,
  siteTime,
  type Happening,
  type Sample,
  type SampleFirm,
  type SampleSite,
  type Trade,
} from './sample';

/** These are labour contracts: the company buys the material. */
const SHARE_OF_BOQ_RATE = 0.3;

const ORDERS: [Trade, title: string][] = [
  ['civil', 'Structure'],
  ['masonry', 'Blockwork and plaster'],
  ['services', 'Wiring and plumbing'],
  ['finishes', 'Tiling and painting'],
];

const VENDORS: [SampleFirm, invoicePrefix: string, taxPct: string][] = [
  ['cementVendor', 'BCD', '18'],
  ['steelVendor', 'CST', '18'],
  ['quarryVendor', 'MSS', '5'],
];

/** Where the latest bills stand. The rest are posted. */
const WAITING: Partial<Record<SampleFirm, 'draft' | 'verified'>> = {
  civil: 'draft',
  masonry: 'verified',
  cementVendor: 'verified',
  quarryVendor: 'draft',
};

interface Planned {
  firm: SampleFirm;
  input: InputOf<typeof billApi.create> & { date: Day };
}

const latestBillDay = (): Day => addDays(sampleToday(), -6);

/** By the day of the monthly bill that takes them. What came after the latest stays unbilled. */
function byBillDay<Item extends { date: Day }>(items: Item[]): [Day, Item[]][] {
  const days = [150, 120, 90, 60, 30, 0].map(before =>
    addDays(latestBillDay(), -before),
  );
  const billed = items.filter(({ date }) => date < latestBillDay());
  return [...groupBy(billed, ({ date }) => days.find(day => date < day)!)];
}

async function orderWork(
  { admin, firms }: Sample,
  { project, items }: SampleSite,
  [firm, title]: (typeof ORDERS)[number],
): Promise<Planned[]> {
  const account = { projectId: project.id, partyId: firms[firm].id };
  const order = await admin
    .at(siteTime(project.startDate, '09:30'))
    .call(workOrderApi.create, {
      ...account,
      title,
      lines: items
        .filter(item => item.trade === firm)
        .map(({ id, plannedQty, rate }) => ({
          boqItemId: id,
          qty: plannedQty!,
          rate: Big(rate!).times(SHARE_OF_BOQ_RATE).toFixed(0),
        })),
    });
  const logged = await admin.call(progressApi.list, { ...account, limit: 500 });
  return byBillDay(logged.items).map(([date, entries]) => ({
    firm,
    input: {
      ...account,
      date,
      workOrderId: order.id,
      taxPct: '18',
      withholdingPct: '2',
      lines: [...groupBy(entries, entry => entry.boqItemId)].map(
        ([boqItemId, ofItem]) => ({
          boqItemId,
          qty: sum(ofItem.map(entry => entry.qty)).toFixed(),
        }),
      ),
    },
  }));
}

async function planInvoices(
  { admin, firms, sites }: Sample,
  site: SampleSite,
  [firm, prefix, taxPct]: (typeof VENDORS)[number],
): Promise<Planned[]> {
  const account = { projectId: site.project.id, partyId: firms[firm].id };
  const { items } = await admin.call(billingApi.receipts, {
    ...account,
    limit: 500,
  });
  return byBillDay(items).map(([date, receipts], month) => ({
    firm,
    input: {
      ...account,
      date,
      taxPct,
      invoiceNumber: `${prefix}/${2240 + month * 37 + sites.indexOf(site)}`,
      receiptIds: receipts.map(receipt => receipt.id),
    },
  }));
}

async function raise(
  { admin, engineer, contractor }: Sample,
  { firm, input }: Planned,
): Promise<void> {
  const { date } = input;
  const stop = date === latestBillDay() && WAITING[firm];
  const { id, lines } = await (firm === 'civil' ? contractor : engineer)
    .at(siteTime(date, '10:20'))
    .call(billApi.create, input);
  if (stop === 'draft') {
    return;
  }
  const verifier = engineer.at(siteTime(addDays(date, 1), '15:10'));
  if (stop && lines[0]) {
    await verifier.call(billApi.certify, {
      id,
      lines: [{ ...lines[0], qty: Big(lines[0].qty).times(0.9).toFixed() }],
      reason: 'The east stair wall is out of plumb. Bill it once it is redone.',
    });
  }
  await verifier.call(billApi.verify, { id });
  if (!stop) {
    await admin
      .at(siteTime(addDays(date, 2), '11:45'))
      .call(billApi.approve, { id });
  }
}

/** An order that never started is closed by a final bill of nothing. */
async function dropOrder({
  admin,
  engineer,
  firms,
  sites,
}: Sample): Promise<void> {
  const { project, items } = sites[0]!;
  const account = { projectId: project.id, partyId: firms.finishes.id };
  const date = project.startDate;
  const time = siteTime(date, '09:00');
  const order = await admin.at(time).call(workOrderApi.create, {
    ...account,
    title: 'Sample flat, not taken up',
    lines: [{ boqItemId: items.at(-1)!.id, qty: '1', rate: '100' }],
  });
  const { id } = await engineer.at(time).call(billApi.create, {
    ...account,
    date,
    workOrderId: order.id,
    isFinal: true,
  });
  await engineer.at(time).call(billApi.verify, { id });
  await admin.at(time).call(billApi.approve, { id });
}

export async function planBills(sample: Sample): Promise<Happening[]> {
  const { sites, firms } = sample;
  await dropOrder(sample);
  const planned: Planned[] = [
    {
      firm: 'masonry',
      input: {
        projectId: sites[0]!.project.id,
        partyId: firms.masonry.id,
        date: addDays(latestBillDay(), -14),
        amount: '25000',
        description: 'Towards the gang’s wages before the festival',
      },
    },
  ];
  for (const site of sites) {
    for (const order of ORDERS) {
      planned.push(...(await orderWork(sample, site, order)));
    }
    for (const vendor of VENDORS) {
      planned.push(...(await planInvoices(sample, site, vendor)));
    }
  }
  return [...groupBy(planned, bill => bill.input.date)].map(
    ([day, sameDay]) => ({
      date: addDays(day, 2),
      act: () => Promise.all(sameDay.map(bill => raise(sample, bill))),
    }),
  );
}
