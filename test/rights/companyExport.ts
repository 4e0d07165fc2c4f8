import { companyExportApi } from '../../core/contracts/companyExport';
import { PASSWORD } from '../support/company';
import { right } from '../support/rights/right';

export const rights = [
  right(companyExportApi.create, ['admin'], () => ({ password: PASSWORD })),
];
