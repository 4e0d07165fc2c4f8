import * as z from 'zod';
import { SITE_MANAGERS } from '../domain/roles';
import { STORE_ROLES } from '../domain/stock';
import {
  aboveZero,
  byId,
  decimal,
  id,
  noContent,
  pageInput,
  pageOf,
  percent,
} from './fields';
import { namedMaterial } from './materials';
import { defineOperation } from './operation';

export const USE_GROUPS = ['vendor', 'contractor', 'boqItem'] as const;
export type UseGroup = (typeof USE_GROUPS)[number];

const materialUseSchema = namedMaterial.extend({
  /** The vendor, contractor or BOQ item. */
  groupId: id,
  groupName: z.string(),
  /** Accepted from a vendor; otherwise issued and not returned. */
  qty: decimal,
  cost: decimal,
  averageRate: decimal.nullable(),
  rejectedQty: decimal,
  rejectionPct: decimal.nullable(),
});
export type MaterialUse = z.infer<typeof materialUseSchema>;

const againstNorm = z.object({
  /** Less returns, and with what was wasted on site. */
  issuedQty: decimal,
  outsideNormsQty: decimal,
  expectedQty: decimal,
  allowedWasteQty: decimal,
  excessQty: decimal,
  excessPct: decimal.nullable(),
  excessCost: decimal,
  chargedQty: decimal,
  chargeableQty: decimal,
  chargeableCost: decimal,
});

const contractorUse = againstNorm.extend({
  partyId: id,
  partyName: z.string(),
});
export type ContractorUse = z.infer<typeof contractorUse>;

const reconciledMaterial = namedMaterial.extend({
  ...againstNorm.shape,
  receivedQty: decimal,
  wastedInStoreQty: decimal,
  wastedInStoreCost: decimal,
  /** What approved counts found short. A surplus is negative. */
  unexplainedQty: decimal,
  unexplainedCost: decimal,
  onHand: decimal,
  /** Excess, wastage in the store and the unexplained, together. */
  lossCost: decimal,
  contractors: z.array(contractorUse),
});
export type ReconciledMaterial = z.infer<typeof reconciledMaterial>;

export const reconciliationApi = {
  use: defineOperation({
    summary: 'List each material’s use by vendor, contractor or BOQ item',
    method: 'GET',
    path: '/material-use',
    access: STORE_ROLES,
    input: pageInput.extend({
      projectId: id,
      by: z.enum(USE_GROUPS),
      materialId: id.nullish(),
    }),
    output: pageOf(materialUseSchema),
    reads: ['stock', 'parties', 'boq'],
  }),
  read: defineOperation({
    summary: 'Reconcile a project’s materials with its progress',
    method: 'GET',
    path: '/projects/:id/reconciliation',
    access: STORE_ROLES,
    input: byId,
    output: z.object({
      materials: z.array(reconciledMaterial),
      lossCost: decimal,
    }),
    reads: ['stock', 'progress', 'parties', 'ledger'],
  }),
  chargeExcess: defineOperation({
    summary:
      'Draft a debit note for a contractor’s excess that is not yet charged',
    method: 'POST',
    path: '/excess-charges',
    access: SITE_MANAGERS,
    input: z.object({ materialId: id, partyId: id }),
    output: z.object({ id, debitNoteId: id, qty: decimal, amount: decimal }),
    changes: ['stock', 'ledger'],
  }),
};

const normSchema = namedMaterial.extend({
  id,
  boqItemId: id,
  qtyPerUnit: decimal,
  allowedWastePct: decimal,
});
export type Norm = z.infer<typeof normSchema>;

export const normApi = {
  list: defineOperation({
    summary: 'List norms',
    method: 'GET',
    path: '/norms',
    access: STORE_ROLES,
    input: pageInput.extend({
      projectId: id.optional(),
      boqItemId: id.optional(),
    }),
    output: pageOf(normSchema),
    reads: ['stock', 'boq'],
  }),
  set: defineOperation({
    summary: 'Set how much of a material one unit of a BOQ item takes',
    method: 'PUT',
    path: '/norms',
    access: SITE_MANAGERS,
    input: z.object({
      boqItemId: id,
      materialId: id,
      qtyPerUnit: aboveZero,
      allowedWastePct: percent.nullish(),
    }),
    output: normSchema,
    changes: ['stock'],
  }),
  remove: defineOperation({
    summary: 'Delete a norm',
    method: 'DELETE',
    path: '/norms/:id',
    access: SITE_MANAGERS,
    input: byId,
    output: noContent,
    changes: ['stock'],
  }),
};
