import type { Tokens } from '../core/contracts/accounts';
import type { InputOf, Operation, OutputOf } from '../core/contracts/operation';
import type { Problem } from '../core/contracts/problem';
import { encodeRequest } from '../core/contracts/request';
import type { Instant } from '../core/domain/calendar';

export const PRETENDED_TIME_HEADER = 'x-pretended-time';

/** Calls a running server over HTTP, for samples, tests and benchmarks. */
export interface Client {
  url: string;
  headers: Record<string, string>;
  send<Op extends Operation>(
    operation: Op,
    input: InputOf<Op>,
  ): Promise<Response>;
  /** The answer. It throws if the call is refused. */
  call<Op extends Operation>(
    operation: Op,
    input: InputOf<Op>,
  ): Promise<OutputOf<Op>>;
  /** The problem. It throws if the call succeeds. */
  refused<Op extends Operation>(
    operation: Op,
    input: InputOf<Op>,
  ): Promise<Problem>;
  with(headers: Record<string, string>): Client;
  as(tokens: Pick<Tokens, 'accessToken'>): Client;
  /** The same caller at another time. Only a local server listens to this. */
  at(time: Instant): Client;
}

export function createClient(
  url: string,
  headers: Record<string, string> = {},
): Client {
  const send: Client['send'] = (operation, input) => {
    const request = encodeRequest(operation, input);
    return fetch(url + request.url, {
      ...request,
      headers: { ...request.headers, ...headers },
    });
  };

  async function expecting(
    isOk: boolean,
    operation: Operation,
    input: InputOf<Operation>,
  ): Promise<never> {
    const response = await send(operation, input);
    const body = await response.text();
    if (response.ok !== isOk) {
      throw new Error(
        `${operation.method} ${operation.path} answered ${response.status}: ${body.slice(0, 1000)}`,
      );
    }
    return (body ? JSON.parse(body) : undefined) as never;
  }

  const withHeaders: Client['with'] = more =>
    createClient(url, { ...headers, ...more });
  return {
    url,
    headers,
    send,
    call: (operation, input) => expecting(true, operation, input),
    refused: (operation, input) => expecting(false, operation, input),
    with: withHeaders,
    as: ({ accessToken }) =>
      withHeaders({ authorization: `Bearer ${accessToken}` }),
    at: time => withHeaders({ [PRETENDED_TIME_HEADER]: time }),
  };
}
