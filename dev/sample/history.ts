import { planBills } from './bills';
import { planChangeOrders } from './changeOrders';
import { addBudgets } from './budget';
import { planFieldNotes } from './fieldNotes';
import { planLedger } from './ledger';
import { planPayouts } from './payouts';
import { planPayroll } from './payroll';
import { addMaterials } from './materials';
import { addProgress } from './progress';
import { addReportSchedules } from './reportSchedules';
import { addReportTemplates } from './reportTemplates';
import type { Happening, Sample } from './sample';
import { addWorkforce } from './workforce';
import { addTeamSettings } from './team';
import { addTender } from './tenders';

/** In order: each step may build on those before it. */
const SITE_RECORDS = [
  addTeamSettings,
  addProgress,
  addMaterials,
  addTender,
  addWorkforce,
  addBudgets,
  addReportTemplates,
  addReportSchedules,
];

const MONEY_PLANS = [
  planLedger,
  planFieldNotes,
  planBills,
  planChangeOrders,
  planPayroll,
  planPayouts,
];

export async function addHistory(sample: Sample): Promise<void> {
  for (const add of SITE_RECORDS) {
    await add(sample);
  }
  const happenings: Happening[] = [];
  for (const plan of MONEY_PLANS) {
    happenings.push(...(await plan(sample)));
  }
  for (const { act } of happenings.sort((a, b) =>
    a.date.localeCompare(b.date),
  )) {
    await act();
  }
}
