import { addBills } from './bills';
import { addChangeOrders } from './changeOrders';
import { addBudgets } from './budget';
import { addFieldNotes } from './fieldNotes';
import { addLedger } from './ledger';
import { addPayouts } from './payouts';
import { addPayroll } from './payroll';
import { addMaterials } from './materials';
import { addProgress } from './progress';
import { addReportSchedules } from './reportSchedules';
import { addReportTemplates } from './reportTemplates';
import type { Sample } from './sample';
import { addWorkforce } from './workforce';
import { addTeamSettings } from './team';
import { addTender } from './tenders';

/** In order: each step may build on those before it. */
export const HISTORY: ((sample: Sample) => Promise<void>)[] = [
  addTeamSettings,
  addProgress,
  addLedger,
  addFieldNotes,
  addMaterials,
  addBills,
  addChangeOrders,
  addTender,
  addWorkforce,
  addPayroll,
  addPayouts,
  addBudgets,
  addReportTemplates,
  addReportSchedules,
];
