import type {
  Operation,
  OutputOf,
  ParsedInputOf,
} from '../../../core/contracts/operation';
import type { AccountContext, Context, MemberContext } from '../context';

type ContextFor<Op extends Operation> = Op['access'] extends 'public'
  ? Context
  : Op['access'] extends 'account'
    ? AccountContext
    : MemberContext;

export interface Route {
  operation: Operation;
  handler(context: never, input: never): Promise<unknown>;
  /** For a page that first brings stored figures up to date. Other pages are read-only. */
  mayWrite?: boolean;
}

/** The handler runs signed in, in its role, with parsed input, inside one transaction. */
export const handle = <Op extends Operation>(
  operation: Op,
  handler: (
    context: ContextFor<Op>,
    input: ParsedInputOf<Op>,
  ) => Promise<OutputOf<Op>>,
): Route => ({ operation, handler });
