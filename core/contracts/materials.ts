import * as z from 'zod';
import { STORE_ROLES } from '../domain/stock';
import {
  because,
  byId,
  day,
  decimal,
  id,
  name,
  noContent,
  pageInput,
  pageOf,
  requiredText,
  zeroOrMore,
} from './fields';
import { defineOperation } from './operation';
import {
  IMPORT_LIMITS,
  sheetCommit,
  sheetImported,
  sheetPreview,
  sheetUpload,
} from './sheets';

const materialSchema = z.object({
  id,
  projectId: id,
  name: z.string(),
  unit: z.string(),
  reorderLevel: decimal,
  onHand: decimal,
  stockValue: decimal,
  averageRate: decimal,
  issuedQty: decimal,
  returnedQty: decimal,
  wastedQty: decimal,
  wastagePct: decimal.nullable(),
  /** What left the store for good in the last 14 days. */
  recentUse: decimal,
  daysOfCover: z.number().nullable(),
});
export type Material = z.infer<typeof materialSchema>;

export const namedMaterial = z.object({
  materialId: id,
  materialName: z.string(),
  unit: z.string(),
});

/** The lines of a document, each for a different material. */
export const materialLines = <Line extends z.ZodType<{ materialId: string }>>(
  line: Line,
): z.ZodArray<Line> =>
  z
    .array(line)
    .min(1, 'noMaterialLines')
    .max(500)
    .refine(
      lines =>
        new Set(lines.map(({ materialId }) => materialId)).size ===
        lines.length,
      because('materialRepeated'),
    );

const materialFields = z.object({
  name,
  unit: requiredText(100),
  reorderLevel: zeroOrMore,
});

export const materialApi = {
  list: defineOperation({
    summary: 'List materials by name, with their stock',
    method: 'GET',
    path: '/materials',
    access: STORE_ROLES,
    input: pageInput.extend({ projectId: id.optional() }),
    output: pageOf(materialSchema),
    reads: ['stock'],
  }),
  read: defineOperation({
    summary: 'Read a material',
    method: 'GET',
    path: '/materials/:id',
    access: STORE_ROLES,
    input: byId,
    output: materialSchema,
    reads: ['stock'],
  }),
  create: defineOperation({
    summary: 'Add a material',
    method: 'POST',
    path: '/materials',
    access: STORE_ROLES,
    input: materialFields.extend({ projectId: id }),
    output: materialSchema,
    changes: ['stock'],
  }),
  update: defineOperation({
    summary: 'Change a material',
    method: 'PATCH',
    path: '/materials/:id',
    access: STORE_ROLES,
    input: materialFields.partial().extend({ id }),
    output: materialSchema,
    changes: ['stock', 'alerts'],
  }),
  remove: defineOperation({
    summary: 'Delete a material that nothing refers to',
    method: 'DELETE',
    path: '/materials/:id',
    access: STORE_ROLES,
    input: byId,
    output: noContent,
    changes: ['stock'],
  }),
};

const importedMaterial = z.object({
  name: z.string(),
  unit: z.string(),
  reorderLevel: decimal,
  /** The opening stock. */
  qty: decimal,
  rate: decimal,
});
export type ImportedMaterial = z.infer<typeof importedMaterial>;

export const materialImportApi = {
  preview: defineOperation({
    summary:
      'Read a sheet of materials and opening stock, and show what it holds',
    method: 'POST',
    path: '/material-imports',
    access: STORE_ROLES,
    input: sheetUpload.extend({ projectId: id }),
    output: sheetPreview.extend({
      items: z.array(importedMaterial),
      total: decimal,
    }),
    uploadMegabytes: IMPORT_LIMITS.megabytes,
  }),
  commit: defineOperation({
    summary:
      'Add the previewed materials. Opening stock is dated today unless `date` is given.',
    method: 'POST',
    path: '/material-imports/:id/commit',
    access: STORE_ROLES,
    input: sheetCommit.extend({ date: day.nullish() }),
    output: sheetImported,
    changes: ['stock', 'alerts'],
  }),
};
