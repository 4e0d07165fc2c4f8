import type { TFunction } from 'i18next';
import type * as z from 'zod';
import { checkInput, type Checked } from '../../../../core/contracts/problem';
import { Unreadable } from '../inputs/typedDecimal';

const isPlainObject = (value: unknown): value is object =>
  typeof value === 'object' &&
  value !== null &&
  Object.getPrototypeOf(value) === Object.prototype;

/** A copy with null in place of each unreadable number, whose dotted path goes to `onFound`. */
export function withoutUnreadable(
  value: unknown,
  onFound?: (path: string) => void,
  path: string[] = [],
): unknown {
  if (value instanceof Unreadable) {
    onFound?.(path.join('.'));
    return null;
  }
  const visit = (inner: unknown, key: string | number): unknown =>
    withoutUnreadable(inner, onFound, [...path, String(key)]);
  if (Array.isArray(value)) {
    return value.map(visit);
  }
  return isPlainObject(value)
    ? Object.fromEntries(
        Object.entries(value).map(([key, inner]) => [key, visit(inner, key)]),
      )
    : value;
}

interface Rules<Schema, Values> {
  schema: Schema;
  toInput?(values: Values): unknown;
  shownFields: string[];
}

/** An unreadable number on screen fails the form, even where the schema would take an empty one. */
export function checkValues<Schema extends z.ZodType, Values>(
  values: Values,
  { schema, toInput, shownFields }: Rules<Schema, Values>,
  t: TFunction,
): Checked<z.output<Schema>> {
  const unreadable: Record<string, string> = {};
  const readable = withoutUnreadable(values, path => {
    if (shownFields.includes(path)) {
      unreadable[path] = t('problems.notANumber');
    }
  }) as Values;
  const checked = checkInput(schema, toInput ? toInput(readable) : readable, t);
  return Object.keys(unreadable).length > 0
    ? { errors: { ...checked.errors, ...unreadable } }
    : checked;
}

const fingerprint = (values: unknown): string =>
  JSON.stringify(values, (_, value: unknown) =>
    value === null || value === '' ? undefined : value,
  );

/** A field that was typed in and emptied again has not changed. */
export const hasChanged = (values: unknown, initialValues: unknown): boolean =>
  fingerprint(values) !== fingerprint(initialValues);
