import * as z from 'zod';
import { SITE_MANAGERS } from '../domain/roles';
import { decimal, id } from './fields';
import { defineOperation } from './operation';
import {
  IMPORT_LIMITS,
  sheetCommit,
  sheetImported,
  sheetPreview,
  sheetUpload,
} from './sheets';

const importedItem = z.object({
  code: z.string(),
  description: z.string(),
  unit: z.string(),
  section: z.string().nullable(),
  plannedQty: decimal.nullable(),
  rate: decimal.nullable(),
});
export type ImportedItem = z.infer<typeof importedItem>;

const boqPreview = sheetPreview.extend({
  items: z.array(importedItem),
  pricedItems: z.number(),
  total: decimal,
});
export type BoqPreview = z.infer<typeof boqPreview>;

export const boqImportApi = {
  preview: defineOperation({
    summary: 'Read a bill of quantities from XLSX or CSV, and add nothing yet',
    method: 'POST',
    path: '/boq-imports',
    access: SITE_MANAGERS,
    input: sheetUpload.extend({ projectId: id }),
    output: boqPreview,
    uploadMegabytes: IMPORT_LIMITS.megabytes,
  }),
  commit: defineOperation({
    summary: 'Add all of a preview’s items to its project',
    method: 'POST',
    path: '/boq-imports/:id/commit',
    access: SITE_MANAGERS,
    input: sheetCommit,
    output: sheetImported,
    changes: ['boq'],
  }),
};
