import { reconcile } from '../../reconciliation';
import { chartOfTopMaterials } from './charts';
import { allAtOnce, type Source } from './source';

export const readReconciliation: Source = async (context, { project, to }) => {
  const { t } = context;
  const reconciled = await reconcile(context, {
    projectId: project.id,
    lastDay: to,
    isOverallOnly: true,
  });
  const rows = reconciled.map(each => ({
    material: each.materialName,
    unit: each.unit,
    received: each.receivedQty,
    issued: each.issuedQty,
    wastedInStore: each.wastedInStoreQty,
    unexplained: each.unexplainedQty,
    closing: each.onHand,
    outsideNorms: each.outsideNormsQty,
    byNorm: each.expectedQty,
    allowedWaste: each.allowedWasteQty,
    overNorm: each.excessQty,
    overNormPct: each.excessPct,
    lossCost: each.lossCost,
  }));
  return {
    note: t('reports.notes.reconciliation'),
    chart: chartOfTopMaterials(t, rows, 'overNormPct'),
    readMore: allAtOnce(rows),
  };
};
