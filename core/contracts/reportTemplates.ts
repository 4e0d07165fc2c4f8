import * as z from 'zod';
import {
  COLUMNS,
  hasValue,
  isSummable,
  type ColumnKey,
} from '../domain/reportColumns';
import {
  FILTER_TESTS,
  steeringColumns,
  testsFor,
  type Filter,
} from '../domain/reportLayout';
import { columnsFor, REPORT_KEYS } from '../domain/reportSources';
import { STAFF } from '../domain/roles';
import { isFigure } from '../domain/table';
import {
  because,
  byId,
  day,
  id,
  noContent,
  pageInput,
  pageOf,
  requiredText,
  signedDecimal,
} from './fields';
import { defineOperation } from './operation';

const COLUMN_KEYS = Object.keys(COLUMNS) as ColumnKey[];
const columnKeys = z
  .array(z.enum(COLUMN_KEYS))
  .overwrite(keys => [...new Set(keys)]);
const valueKey = z.enum(COLUMN_KEYS.filter(hasValue));

function isFitForColumn({ column, value }: Filter): boolean {
  const { kind, choices } = COLUMNS[column];
  if (choices || kind === 'text') {
    return !choices || Object.hasOwn(choices, value);
  }
  const rule = isFigure(kind) ? signedDecimal : day;
  return (kind === 'party' ? id : rule).safeParse(value).success;
}

const filter = z
  .object({
    column: valueKey,
    test: z.enum(FILTER_TESTS),
    value: requiredText(200),
  })
  .refine(
    ({ column, test }) => testsFor(column).includes(test),
    because('filterDoesNotFit', 'test'),
  )
  .refine(isFitForColumn, because('filterDoesNotFit', 'value'));

const fields = {
  name: requiredText(80),
  source: z.enum(REPORT_KEYS),
  columns: columnKeys,
  filters: z.array(filter).max(20),
  groupBy: valueKey.nullable(),
  totals: columnKeys,
  sortBy: valueKey.nullable(),
  isDescending: z.boolean(),
  isSummary: z.boolean(),
};

export const templateInput = z
  .object({
    ...fields,
    filters: fields.filters.default([]),
    groupBy: fields.groupBy.default(null),
    totals: fields.totals.default([]),
    sortBy: fields.sortBy.default(null),
    isDescending: fields.isDescending.default(false),
    isSummary: fields.isSummary.default(false),
  })
  .refine(
    ({ columns }) => columns.some(hasValue),
    because('noColumns', 'columns'),
  )
  .refine(
    layout =>
      [...layout.columns, ...steeringColumns(layout)].every(key =>
        columnsFor('admin', layout.source).includes(key),
      ),
    because('columnNotInSource', 'columns'),
  )
  .refine(
    ({ totals, columns }) =>
      totals.every(key => isSummable(key) && columns.includes(key)),
    because('cannotBeTotalled', 'totals'),
  )
  .refine(
    ({ groupBy, columns, totals }) =>
      !groupBy || (columns.includes(groupBy) && !totals.includes(groupBy)),
    because('groupNotShown', 'groupBy'),
  )
  .refine(
    ({ isSummary, groupBy, totals }) =>
      !isSummary || (groupBy !== null && totals.length > 0),
    because('summaryNeedsTotals', 'totals'),
  );

const templateSchema = z.object({ ...fields, id, createdBy: id });
export type ReportTemplate = z.infer<typeof templateSchema>;

export const reportTemplateApi = {
  list: defineOperation({
    summary: 'List the saved report templates that the caller’s role may use',
    method: 'GET',
    path: '/report-templates',
    access: STAFF,
    input: pageInput,
    output: pageOf(templateSchema),
    reads: ['reports'],
  }),
  read: defineOperation({
    summary: 'Read a report template',
    method: 'GET',
    path: '/report-templates/:id',
    access: STAFF,
    input: byId,
    output: templateSchema,
    reads: ['reports'],
  }),
  create: defineOperation({
    summary: 'Save a report template for the company',
    method: 'POST',
    path: '/report-templates',
    access: STAFF,
    input: templateInput,
    output: templateSchema,
    changes: ['reports'],
  }),
  update: defineOperation({
    summary: 'Change a report template, as its maker or an admin',
    method: 'PATCH',
    path: '/report-templates/:id',
    access: STAFF,
    input: z.object(fields).omit({ source: true }).partial().extend({ id }),
    output: templateSchema,
    changes: ['reports'],
  }),
  remove: defineOperation({
    summary: 'Delete a report template, as its maker or an admin',
    method: 'DELETE',
    path: '/report-templates/:id',
    access: STAFF,
    input: byId,
    output: noContent,
    changes: ['reports'],
  }),
};
