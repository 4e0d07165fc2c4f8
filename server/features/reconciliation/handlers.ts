import { reconciliationApi } from '../../../core/contracts/reconciliation';
import { totalOf } from '../../../core/domain/money';
import { handle, type Route } from '../../shared/http/route';
import { findProject } from '../projects';
import { chargeExcess } from './chargeExcess';
import { checkRoutes } from './itemChecks';
import { listUse } from './listUse';
import { normRoutes } from './norms';
import { reconcile } from './reconcile';
import { traceRoutes } from './trace';

export const routes: Route[] = [
  handle(reconciliationApi.use, listUse),
  handle(reconciliationApi.read, async (context, { id }) => {
    await findProject(context, id);
    const materials = await reconcile(context, { projectId: id });
    return {
      materials,
      lossCost: totalOf(
        materials.map(material => material.lossCost),
        context.currency,
      ),
    };
  }),
  handle(reconciliationApi.chargeExcess, chargeExcess),
  ...normRoutes,
  ...traceRoutes,
  ...checkRoutes,
];
