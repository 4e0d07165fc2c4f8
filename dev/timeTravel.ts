import { AsyncLocalStorage } from 'node:async_hooks';
import fastify from 'fastify';
import type { ServerPorts } from '../server/shared/ports';
import { PRETENDED_TIME_HEADER } from './client';

/** Plain HTTP, with a clock that a request can set, so that samples and tests can have a past. */
export function timeTravelPorts(): Pick<ServerPorts, 'clock' | 'transport'> {
  const pretendedTime = new AsyncLocalStorage<string | undefined>();
  return {
    clock: {
      now: () => new Date(pretendedTime.getStore() ?? Date.now()).toISOString(),
    },
    transport: options =>
      fastify(options).addHook('preHandler', (request, _reply, next) =>
        pretendedTime.run(
          request.headers[PRETENDED_TIME_HEADER]?.toString(),
          next,
        ),
      ),
  };
}
