import * as z from 'zod';
import { REPORT_KEYS } from '../domain/reportSources';
import { ROLES } from '../domain/roles';
import { because, day, fileAnswer, id } from './fields';
import { defineOperation } from './operation';
import { chartSchema, factSchema, tableSchema } from './table';

export const REPORT_FORMATS = ['pdf', 'csv', 'xlsx'] as const;
export type ReportFormat = (typeof REPORT_FORMATS)[number];

/** A built-in report's key, or a saved template's id. */
export const templateKey = z
  .string()
  .refine(
    key => z.union([z.enum(REPORT_KEYS), id]).safeParse(key).success,
    because('unknownReport'),
  )
  .describe(`${REPORT_KEYS.join(', ')}, or the id of a saved template`);

const reportInput = z
  .object({
    template: templateKey,
    projectId: id,
    from: day,
    to: day,
    partyId: id.nullish(),
  })
  .refine(({ from, to }) => from <= to, because('endsBeforeStart', 'to'));
export type ReportRequest = z.output<typeof reportInput>;

const previewSchema = tableSchema.extend({
  title: z.string(),
  facts: z.array(factSchema),
  note: z.string().optional(),
  chart: chartSchema.optional(),
  /** The total line counts these too. */
  linesLeftOut: z.int(),
});
export type ReportPreview = z.infer<typeof previewSchema>;

export const reportApi = {
  file: defineOperation({
    summary: 'Make a report as a PDF, CSV or XLSX file',
    method: 'POST',
    path: '/reports',
    access: ROLES,
    input: reportInput.safeExtend({ format: z.enum(REPORT_FORMATS) }),
    output: fileAnswer,
    ignoresIdempotencyKey: true,
  }),
  preview: defineOperation({
    summary: 'Read a report’s first lines and its totals',
    method: 'GET',
    path: '/reports/preview',
    access: ROLES,
    input: reportInput,
    output: previewSchema,
    reads: [
      'reports',
      'attendance',
      'boq',
      'clientReceipts',
      'fieldNotes',
      'ledger',
      'orders',
      'parties',
      'payouts',
      'payroll',
      'progress',
      'stock',
      'workers',
    ],
  }),
};
