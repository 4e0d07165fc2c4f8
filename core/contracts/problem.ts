import type { TFunction } from 'i18next';
import * as z from 'zod';
import type { Refusal } from '../domain/refusal';
import { isProblemCode } from '../locales/catalogue';

/** An error as the API gives it (RFC 9457). */
export const problemSchema = z.object({
  status: z.number(),
  code: z.string(),
  detail: z.string(),
  errors: z.record(z.string(), z.string()).optional(),
  current: z.unknown().optional(),
});

export type Problem = z.infer<typeof problemSchema>;

export function describeRefusal(
  { code, options }: Refusal,
  t: TFunction,
): Problem {
  const detail = t(`problems.${code}`, {
    replace: options.params ?? {},
    count: options.params?.count as number | undefined,
  });
  return {
    status: options.status ?? 422,
    code,
    detail,
    errors: options.field ? { [options.field]: detail } : undefined,
    current: options.current,
  };
}

function describeIssue(issue: z.core.$ZodIssue, t: TFunction): string {
  if (isProblemCode(issue.message)) {
    return t(`problems.${issue.message}`);
  }
  if (issue.input === undefined || issue.input === null || issue.input === '') {
    return t('validation.required');
  }
  switch (issue.code) {
    case 'too_small':
      return t(`validation.tooSmall.${sizeKind(issue.origin)}`, {
        limit: issue.minimum,
      });
    case 'too_big':
      return t(`validation.tooBig.${sizeKind(issue.origin)}`, {
        limit: issue.maximum,
      });
    case 'invalid_value':
      return t('validation.oneOf', { choices: issue.values.join(', ') });
    case 'invalid_type':
      return t('validation.wrongType', { expected: issue.expected });
    case 'invalid_format':
      return t(
        issue.format.startsWith('date')
          ? 'problems.notADate'
          : 'validation.invalid',
      );
    default:
      return t('validation.invalid');
  }
}

const sizeKind = (origin: string): 'string' | 'array' | 'number' =>
  origin === 'string' || origin === 'array' ? origin : 'number';

export type Checked<Value> =
  | { value: Value; errors?: undefined }
  | { value?: undefined; errors: Record<string, string> };

/** Checks input for form and server alike. Errors are keyed by dotted path, such as `lines.0.qty`. */
export function checkInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
  t: TFunction,
): Checked<z.output<Schema>> {
  const result = schema.safeParse(input, { reportInput: true });
  if (result.success) {
    return { value: result.data };
  }
  const errors: Record<string, string> = {};
  for (const issue of result.error.issues) {
    errors[issue.path.join('.')] ??= describeIssue(issue, t);
  }
  return { errors };
}

export const invalidInput = (
  errors: Record<string, string>,
  t: TFunction,
): Problem => ({
  status: 400,
  code: 'invalidInput',
  detail: t('problems.invalidInput'),
  errors,
});

/** A problem on its way to whoever shows or sends it. */
export class ProblemError extends Error {
  readonly problem: Problem;

  constructor(problem: Problem) {
    super(problem.detail);
    this.problem = problem;
  }
}
