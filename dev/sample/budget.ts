import Big from 'big.js';
import { budgetApi } from '../../core/contracts/budget';
import { clientReceiptApi } from '../../core/contracts/clientReceipts';
import { dashboardApi } from '../../core/contracts/dashboard';
import { trendApi } from '../../core/contracts/trends';
import { addDays } from '../../core/domain/calendar';
import { splitPeriod } from '../../core/domain/periods';
import { sampleToday, type Sample, type SampleSite } from './sample';

const ADVANCE_SHARE = 0.1;
/** Of each month's work, once the client has taken back the advance and held retention. */
const PAID_SHARE = 0.85;

async function addReceipts(
  { admin, random }: Sample,
  { project }: SampleSite,
): Promise<void> {
  const { id, startDate } = project;
  const today = sampleToday();
  const { plannedValue } = await admin.call(dashboardApi.read, { id });
  const { points } = await admin.call(trendApi.progress, { id });
  const shareBy = (day: string): number =>
    Number(points.findLast(({ date }) => date <= day)?.actual ?? 0) / 100;
  const receipts = [
    {
      date: addDays(startDate, 3),
      share: ADVANCE_SHARE,
      note: 'Mobilisation advance',
    },
    ...splitPeriod({ from: startDate, to: today }, 'month').map(
      ({ from, to }, index) => ({
        date: addDays(to, random.between(5, 18)),
        share: (shareBy(to) - shareBy(addDays(from, -1))) * PAID_SHARE,
        note: `Running bill ${index + 1}`,
      }),
    ),
  ];
  for (const { share, ...receipt } of receipts.filter(
    each => each.date <= today && each.share > 0,
  )) {
    await admin.call(clientReceiptApi.create, {
      ...receipt,
      projectId: id,
      amount: Big(plannedValue).times(share).toFixed(0),
      reference: `HDFCR5${random.between(10_000_000, 99_999_999)}`,
    });
  }
}

export async function addBudgets(sample: Sample): Promise<void> {
  for (const site of sample.sites) {
    const part = (share: number): string =>
      Big(site.project.budget!).times(share).toFixed(0);
    await sample.admin.call(budgetApi.split, {
      id: site.project.id,
      contracts: part(0.36),
      materials: part(0.53),
      labour: part(0.09),
    });
    await addReceipts(sample, site);
  }
}
