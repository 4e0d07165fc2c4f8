import Big from 'big.js';
import * as z from 'zod';
import { NUMBER_LIMIT, QUANTITY_DECIMALS, roundTo } from '../domain/decimal';
import type { ProblemCode } from '../locales/catalogue';

/** Names the catalogue's message for a check that fails. */
export const because = (
  code: ProblemCode,
  ...path: string[]
): { error: string; path: string[] } => ({
  error: code,
  path,
});

/** For a field that another makes necessary. It is told together with the other faults, not after them. */
export const becauseMissing = (
  code: ProblemCode,
  field: string,
): z.core.$ZodCustomParams => ({
  ...because(code, field),
  when: ({ value }) => typeof value === 'object' && value !== null,
});

export const id = z.guid().toLowerCase();
export const byId = z.object({ id });
export const nothing = z.object({});
export const noContent = z.void();

// PostgreSQL stores neither NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\uD800-\uDFFF]/u;

/** Trimmed text that may be empty. */
export const text = (maxLength: number): z.ZodString =>
  z
    .string()
    .trim()
    .max(maxLength)
    .refine(value => !UNSTORABLE.test(value), because('unreadableText'));

export const requiredText = (maxLength: number): z.ZodString =>
  text(maxLength).min(1);

export const name = requiredText(200);
export const reason = requiredText(1000);

/** Any decimal in an answer. Inputs use the checked forms below. */
export const decimal = z.string();

export const signedDecimal = z
  .string()
  .regex(/^-?\d{1,40}(\.\d{1,40})?$/, { error: 'notANumber', abort: true })
  .refine(value => Big(value).abs().lt(NUMBER_LIMIT), because('numberTooLarge'))
  .refine(
    value => roundTo(value, QUANTITY_DECIMALS).eq(value),
    because('tooManyDecimals'),
  );

export const zeroOrMore = signedDecimal.refine(
  value => Big(value).gte(0),
  because('belowZero'),
);
export const aboveZero = signedDecimal.refine(
  value => Big(value).gt(0),
  because('notAboveZero'),
);
export const percent = zeroOrMore.refine(
  value => Big(value).lte(100),
  because('aboveHundredPercent'),
);

const isInOurEra = (value: string): boolean =>
  value >= '1970' && value < '2200';

export const day = z.iso
  .date({ abort: true })
  .refine(isInOurEra, because('notADate'));

/** A time in an answer. */
export const instant = z.string();
/** A time that a caller sends, with any offset; handlers get it in UTC. */
export const sentInstant = z.iso
  .datetime({ offset: true, abort: true })
  .refine(isInOurEra, because('notADate'))
  .transform(value => new Date(value).toISOString());

export const latitude = z.number().min(-90).max(90);
export const longitude = z.number().min(-180).max(180);

/** A yes or no in a query string. */
export const queryFlag = z.union([z.boolean(), z.stringbool()]);

export const USUAL_PAGE = 50;
export const LARGEST_PAGE = 500;

export const pageInput = z.object({
  limit: z.coerce
    .number<number>()
    .int()
    .min(1)
    .max(LARGEST_PAGE)
    .default(USUAL_PAGE),
  cursor: z.string().max(2000).optional(),
});

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export const pageOf = <Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{
  items: z.ZodArray<Item>;
  nextCursor: z.ZodNullable<z.ZodString>;
}> => z.object({ items: z.array(item), nextCursor: z.string().nullable() });

/** What FormData takes as a file: a Blob, or on a phone the place where one is stored. */
export type FilePart = Blob | { uri: string; name: string; type: string };

export const uploadedFile = z.file() as unknown as z.ZodType<File, FilePart>;

export interface FileAnswer {
  fileName: string;
  mediaType: string;
  content: Uint8Array | string | AsyncIterable<Uint8Array | string>;
}

/** The output of an operation that answers with a file in place of JSON. */
export const fileAnswer = z.custom<FileAnswer>();
