import { ADMINS } from '../../../core/domain/roles';
import { onDemand, type AppSlice } from '../../shared/application/slice';

declare module '../../shared/application/slice' {
  interface Routes {
    LedgerAudit: undefined;
  }
}

export const ledgerAuditSlice: AppSlice = {
  screens: [
    {
      name: 'LedgerAudit',
      path: 'ledger/audit',
      roles: ADMINS,
      component: onDemand(() => import('./screens/AuditScreen'), 'AuditScreen'),
    },
  ],
  alertLinks: { auditFailed: 'LedgerAudit' },
};
