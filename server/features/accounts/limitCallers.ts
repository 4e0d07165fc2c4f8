import rateLimit, { type FastifyRateLimitStore } from '@fastify/rate-limit';
import type { FastifyInstance } from 'fastify';
import { accountApi } from '../../../core/contracts/accounts';
import type { Services } from '../../shared/context';
import { inTransaction } from '../../shared/database/tenancy';
import { countAttempt, tooOften } from './limits';

const { requestCode, signUp, signIn, resetPassword } = accountApi;
const ENTRANCES = [requestCode, signUp, signIn, resetPassword];

/** Holds each network address to `AUTH_RATE_LIMIT` calls a minute, over all the ways in. */
export async function limitCallers(
  app: FastifyInstance,
  services: Services,
): Promise<void> {
  const limit = {
    name: 'calls from',
    most: services.settings.AUTH_RATE_LIMIT,
    minutes: 1,
  };

  class SharedCounts implements FastifyRateLimitStore {
    incr: FastifyRateLimitStore['incr'] = (caller, done) =>
      void inTransaction(services, context =>
        countAttempt(context, limit, caller),
      ).then(
        ({ count, waitMs }) => done(null, { current: count, ttl: waitMs }),
        done,
      );

    child = (): this => this;
  }

  await app.register(rateLimit, {
    global: false,
    max: limit.most,
    store: SharedCounts,
    errorResponseBuilder: (_, { ttl }) => tooOften(ttl),
  });
  const enforce = app.rateLimit();
  app.addHook('onRequest', async (request, reply) => {
    if (ENTRANCES.some(({ path }) => path === request.routeOptions.url)) {
      await enforce.call(app, request, reply);
    }
  });
}
