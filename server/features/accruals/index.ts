import { payrollApi } from '../../../core/contracts/payroll';
import { handle } from '../../shared/http/route';
import type { ServerSlice } from '../../shared/slice';
import { readUnrunWages } from '../payroll';
import { readAccruedWages } from './readAccrued';
import { refreshStaleAccruals } from './refresh';

export { readAccrued, readUnbilled } from './readAccrued';

export const accrualsSlice: ServerSlice = {
  routes: [
    handle(payrollApi.unrun, (context, scope) =>
      scope.to
        ? readUnrunWages(context, scope)
        : readAccruedWages(context, scope.projectId),
    ),
  ],
  jobs: [refreshStaleAccruals],
};
