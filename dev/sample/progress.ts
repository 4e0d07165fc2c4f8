import { progressApi } from '../../core/contracts/progress';
import { daysBetween } from '../../core/domain/calendar';
import { siteTime, type Sample, type SampleSite } from './sample';

/** The share of a project's length that one item takes. Items overlap, each starting after the last. */
const ITEM_SPAN = 0.34;

async function logSite(
  { admin, random, firms }: Sample,
  { project, items, workingDays, pace }: SampleSite,
): Promise<void> {
  const length = daysBetween(project.startDate, project.plannedEnd);
  for (const [index, item] of items.entries()) {
    const start = (index / (items.length - 1)) * (1 - ITEM_SPAN);
    let installed = 0;
    for (const date of workingDays.filter(() => random.chance(0.3))) {
      const share = Math.min(
        1,
        ((daysBetween(project.startDate, date) / length) * pace - start) /
          ITEM_SPAN,
      );
      const qty = Math.floor(share * Number(item.plannedQty)) - installed;
      if (qty > 0) {
        installed += qty;
        await admin.at(siteTime(date, '17:30')).call(progressApi.log, {
          boqItemId: item.id,
          qty: String(qty),
          date,
          partyId: firms[item.trade].id,
        });
      }
    }
  }
}

export async function addProgress(sample: Sample): Promise<void> {
  for (const site of sample.sites) {
    await logSite(sample, site);
  }
}
