import * as z from 'zod';
import { id } from './fields';

const valueKind = z.enum([
  'text',
  'day',
  'month',
  'money',
  'rate',
  'quantity',
  'percent',
  'serial',
  'mark',
  'signature',
]);
export type ValueKind = z.infer<typeof valueKind>;

/** Plain and exact, as in any answer. Each format dresses it by its column's kind. */
const cell = z.string().nullable();
export type Cell = z.infer<typeof cell>;

const column = z.object({ label: z.string(), kind: valueKind });
/** A `mark` column is one day of a muster roll, and that day is its label. */
export type TableColumn = z.infer<typeof column>;

const line = z.object({
  /** Left out, an ordinary row. */
  role: z.enum(['heading', 'subtotal', 'total']).optional(),
  /** Stands in the first empty cell. */
  label: z.string().optional(),
  cells: z.array(cell),
  photoIds: z.array(id).optional(),
});
export type TableLine = z.infer<typeof line>;

export const tableSchema = z.object({
  columns: z.array(column),
  lines: z.array(line),
});
export type Table = z.infer<typeof tableSchema>;

export const factSchema = z.object({
  label: z.string(),
  value: cell,
  /** Left out, text. */
  kind: valueKind.optional(),
});
export type Fact = z.infer<typeof factSchema>;

export const chartSchema = z.object({
  label: z.string(),
  categoryKind: valueKind,
  categories: z.array(z.string()),
  valueKind,
  series: z.array(
    z.object({
      label: z.string(),

      values: z.array(cell),
    }),
  ),
});
export type TableChart = z.infer<typeof chartSchema>;
