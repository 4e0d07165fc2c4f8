import type { ServerSlice } from '../../shared/slice';
import { routes } from './handlers';
import { longAudit, nightlyAudit, nightlyAudits } from './recordedAudits';

export const ledgerAuditSlice: ServerSlice = {
  routes,
  jobs: [longAudit, nightlyAudit, nightlyAudits],
};
