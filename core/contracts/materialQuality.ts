import * as z from 'zod';
import { CHECK_OUTCOMES, CHECK_STAGES } from '../domain/reconciliation';
import { SITE_MANAGERS } from '../domain/roles';
import {
  MOVEMENT_PURPOSES,
  QUALITY_GRADES,
  STORE_ROLES,
} from '../domain/stock';
import {
  because,
  byId,
  day,
  decimal,
  id,
  instant,
  latitude,
  longitude,
  pageInput,
  pageOf,
  text,
} from './fields';
import { namedMaterial } from './materials';
import { defineOperation } from './operation';

const deliverySchema = namedMaterial.extend({
  receiptId: id,
  date: day,
  vendorName: z.string().nullable(),
  purpose: z.enum(MOVEMENT_PURPOSES).nullable(),
  deliveryNote: z.string().nullable(),
  qualityGrade: z.enum(QUALITY_GRADES).nullable(),
  qty: decimal,
});
export type Delivery = z.infer<typeof deliverySchema>;

export const traceApi = {
  deliveries: defineOperation({
    summary: 'Show which deliveries went into a BOQ item',
    method: 'GET',
    path: '/boq-items/:id/deliveries',
    access: STORE_ROLES,
    input: byId,
    output: z.object({ deliveries: z.array(deliverySchema) }),
    reads: ['stock', 'parties'],
  }),
  destinations: defineOperation({
    summary: 'Show where a delivery went',
    method: 'GET',
    path: '/stock-transactions/:id/destinations',
    access: STORE_ROLES,
    input: byId,
    output: z.object({
      destinations: z.array(
        z.object({
          toPartyId: id.nullable(),
          boqItemId: id.nullable(),
          qty: decimal,
        }),
      ),
      wastedQty: decimal,
      inStoreQty: decimal,
    }),
    reads: ['stock'],
  }),
};

const itemCheckSchema = z.object({
  id,
  projectId: id,
  boqItemId: id,
  stage: z.enum(CHECK_STAGES),
  outcome: z.enum(CHECK_OUTCOMES),
  remarks: z.string().nullable(),
  /** The quality note that a failed check opened. */
  fieldNoteId: id.nullable(),
  checkedByName: z.string().nullable(),
  checkedAt: instant,
});
export type ItemCheck = z.infer<typeof itemCheckSchema>;

export const itemCheckApi = {
  list: defineOperation({
    summary: 'List installation and handover checks, newest first',
    method: 'GET',
    path: '/item-checks',
    access: SITE_MANAGERS,
    input: pageInput.extend({
      projectId: id.optional(),
      boqItemId: id.optional(),
    }),
    output: pageOf(itemCheckSchema),
    reads: ['fieldNotes'],
  }),
  record: defineOperation({
    summary: 'Record a check on a BOQ item. A failed one opens a quality note.',
    method: 'POST',
    path: '/item-checks',
    access: SITE_MANAGERS,
    input: z
      .object({
        boqItemId: id,
        stage: z.enum(CHECK_STAGES),
        outcome: z.enum(CHECK_OUTCOMES),
        remarks: text(1000).nullish(),
        partyId: id.nullish(),
        lat: latitude.nullish(),
        lng: longitude.nullish(),
      })
      .refine(
        check => check.outcome === 'passed' || check.remarks,
        because('faultNotDescribed', 'remarks'),
      ),
    output: itemCheckSchema,
    changes: ['fieldNotes'],
  }),
};
