import * as z from 'zod';
import { because, id, instant, uploadedFile } from './fields';

export const IMPORT_LIMITS = {
  megabytes: 10,
  unpackedMegabytes: 100,
  rows: 20_000,
  /** How far down a sheet its header may stand. */
  headerRow: 200,
} as const;

/** A column's letter, or several whose numbers are added: `E+F`. */
const columnLetters = z
  .string()
  .max(40)
  .toUpperCase()
  .regex(/^ *[A-Z]{1,3}( *\+ *[A-Z]{1,3})* *$/, because('notAColumn'));

const decimalMark = z.enum(['.', ',']);
const dateOrder = z.enum(['dayFirst', 'monthFirst']);

/** What the user says about a file. Whatever is left out is found from the file itself. */
export const sheetOptions = z.object({
  sheet: z.string().max(200).nullish(),
  /** 0 for a table with no header. */
  headerRow: z.number().int().min(0).max(IMPORT_LIMITS.rows).nullish(),
  decimalMark: decimalMark.nullish(),
  dateOrder: dateOrder.nullish(),
  /** Null leaves a column out. */
  columns: z.record(z.string().max(40), columnLetters.nullable()).nullish(),
});

/** How a file was read. */
const sheetLayout = z.object({
  /** Empty for CSV. */
  sheets: z.array(z.string()),
  sheet: z.string().nullable(),
  headerRow: z.number(),
  columns: z.record(z.string(), z.string()),
  decimalMark,
  dateOrder: dateOrder.nullable(),
  /** The sheet's own columns, to choose from. */
  headings: z.array(
    z.object({ letter: z.string(), title: z.string(), sample: z.string() }),
  ),
});

const rowProblem = z.object({
  row: z.number(),
  /** A skipped row can't be imported; a doubtful one deserves a look; an ignored one is no record. */
  outcome: z.enum(['skipped', 'doubtful', 'ignored']),
  code: z.string(),
  detail: z.string(),
  /** The start of the row's text. */
  excerpt: z.string(),
});

function fromJson(value: SheetOptions | string | undefined): unknown {
  try {
    return typeof value === 'string' ? JSON.parse(value || '{}') : value;
  } catch {
    return value;
  }
}

/** Each import adds what the rows go into, such as `projectId`. */
export const sheetUpload = z.object({
  options: z.preprocess(fromJson, sheetOptions).optional(),
  file: uploadedFile,
});

/** Each import adds `items`: its first records, in its own shape. */
export const sheetPreview = sheetLayout.extend({
  id,
  itemCount: z.number(),
  /** Skipped and doubtful rows. */
  problems: z.array(rowProblem),
  /** Totals, notes and the like. */
  ignored: z.array(rowProblem),
  /** When the same sheet, or the same rows, last went to the same place. */
  importedAt: instant.nullable(),
});

export const sheetCommit = z.object({
  id,
  skipProblems: z.boolean().optional(),
  confirmDuplicate: z.boolean().optional(),
});

export const sheetImported = z.object({
  id,
  itemCount: z.number(),
  committedAt: instant,
});

export type SheetUpload = z.input<typeof sheetUpload>;
export type SheetPreview<Item = unknown> = z.infer<typeof sheetPreview> & {
  items: Item[];
};
export type SheetCommit = z.infer<typeof sheetCommit>;
export type SheetImported = z.infer<typeof sheetImported>;
export type SheetOptions = z.infer<typeof sheetOptions>;
export type SheetLayout = z.infer<typeof sheetLayout>;
export type RowProblem = z.infer<typeof rowProblem>;
export type DateOrder = z.infer<typeof dateOrder>;
