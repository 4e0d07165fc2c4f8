import type * as z from 'zod';
import type { Role } from '../domain/roles';
import { fileAnswer, noContent } from './fields';

/** A kind of business fact. A write refreshes every cached read that shares a topic with it. */
export type Topic =
  | 'account'
  | 'advances'
  | 'alerts'
  | 'attendance'
  | 'bills'
  | 'boq'
  | 'clientReceipts'
  | 'company'
  | 'fieldNotes'
  | 'indents'
  | 'ledger'
  | 'members'
  | 'orders'
  | 'parties'
  | 'payouts'
  | 'payroll'
  | 'progress'
  | 'projects'
  | 'reports'
  | 'stock'
  | 'tenders'
  | 'workers';

/** Anyone; anyone signed in, with or without a company; or members with one of these roles. */
export type Access = 'public' | 'account' | readonly Role[];

export interface Operation<
  Input extends z.ZodObject = z.ZodObject,
  Output extends z.ZodType = z.ZodType,
  Who extends Access = Access,
> {
  summary: string;
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  access: Who;
  /** Path parameters together with the query or the body. */
  input: Input;
  output: Output;
  /** 201 for a POST to a collection, 204 for no content and 200 for the rest, unless given. */
  status?: 200 | 201 | 202;
  reads?: readonly Topic[];
  changes?: readonly Topic[];
  /** Makes the body multipart, with one `file` of at most this size. */
  uploadMegabytes?: number;
  /** For answers that must never be stored, such as tokens, codes and files. */
  ignoresIdempotencyKey?: boolean;
}

export const defineOperation = <
  Input extends z.ZodObject,
  Output extends z.ZodType,
  Who extends Access,
>(
  operation: Operation<Input, Output, Who>,
): Operation<Input, Output, Who> => operation;

/** What a caller sends. */
export type InputOf<Op extends Operation> = z.input<Op['input']>;
/** What a handler receives. */
export type ParsedInputOf<Op extends Operation> = z.output<Op['input']>;
export type OutputOf<Op extends Operation> = z.output<Op['output']>;

export const pathParameters = ({ path }: Operation): string[] =>
  path
    .split('/')
    .filter(part => part.startsWith(':'))
    .map(part => part.slice(1));

export function successStatus({
  method,
  path,
  output,
  status,
}: Operation): number {
  if (output === noContent) {
    return 204;
  }
  const isCreation =
    method === 'POST' && !path.includes(':') && output !== fileAnswer;
  return status ?? (isCreation ? 201 : 200);
}
