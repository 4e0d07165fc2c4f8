import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import type { FastifyInstance } from 'fastify';
import { LANGUAGES } from '../../core/locales/catalogue';
import { addLanguage, createTranslator } from '../../core/locales/translator';
import type { Services } from '../shared/context';
import { connect } from '../shared/database/connect';
import { migrateDatabase } from '../shared/database/migrate';
import { expireIdempotencyKeys } from '../shared/http/idempotency';
import { mountRoute } from '../shared/http/mountRoute';
import {
  problemFor,
  sendProblem,
  translatorFor,
} from '../shared/http/problems';
import { MEGABYTE } from '../shared/http/readInput';
import { scrubError } from '../shared/logging';
import type { ServerPorts } from '../shared/ports';
import { blame, type Settings } from '../shared/settings';
import { mountSite } from './mountSite';
import { runJobs } from './runJobs';
import { SLICES } from './slices';

const LONGEST_UPLOAD_MS = 300_000;

export interface RunningServer {
  url: string;
  /** Finishes the calls and jobs under way, then lets go of the database. */
  stop(): Promise<void>;
}

/** Closing ends only the connections that are idle at that moment. The rest would be kept alive after their answer. */
async function drain(app: FastifyInstance): Promise<void> {
  const sweep = setInterval(() => app.server.closeIdleConnections(), 100);
  await app.close().finally(() => clearInterval(sweep));
}

export async function startServer(
  settings: Settings,
  ports: ServerPorts,
): Promise<RunningServer> {
  const app = ports.transport({
    bodyLimit: MEGABYTE,
    requestTimeout: LONGEST_UPLOAD_MS,
    logger: {
      level: settings.LOG_LEVEL,
      // A query string can hold what someone searched for.
      serializers: {
        err: scrubError,
        req: ({ method, url }) => ({ method, url: url.split('?')[0] }),
      },
    },
  });
  const database = connect(settings.DATABASE_URL, err =>
    app.log.warn({ err }, 'Lost a database connection'),
  );
  await migrateDatabase(database.pool).catch(blame('DATABASE_URL'));

  const translator = createTranslator();
  await Promise.all(
    LANGUAGES.map(language => addLanguage(translator, language)),
  );
  const listeners = SLICES.flatMap(slice => slice.listeners ?? []);
  const services: Services = {
    settings,
    ports,
    database,
    translator,
    listeners,
    log: app.log,
  };

  app.setErrorHandler((err, request, reply) => {
    const problem = problemFor(err, translatorFor(translator, request));
    if (problem.status >= 500) {
      request.log.error(
        { err },
        `${request.method} ${request.routeOptions.url} failed`,
      );
    }
    return sendProblem(reply, problem);
  });
  await app.register(helmet, {
    contentSecurityPolicy: {
      directives: {
        imgSrc: ["'self'", 'data:', 'blob:'],
        connectSrc: ["'self'", 'blob:'],
        upgradeInsecureRequests: null,
      },
    },
  });
  await app.register(multipart);
  for (const slice of SLICES) {
    await slice.extend?.(app, services);
  }
  const routes = SLICES.flatMap(slice => slice.routes);
  routes.forEach(route => mountRoute(app, services, route));
  await mountSite(
    app,
    services,
    routes.map(route => route.operation),
  );

  await app.ready();
  const url = await app
    .listen({ host: settings.HOST, port: settings.PORT })
    .catch(blame('HOST and PORT'));
  const stopJobs = runJobs(services, [
    expireIdempotencyKeys,
    ...SLICES.flatMap(slice => slice.jobs ?? []),
  ]);
  return {
    url,
    async stop() {
      await Promise.all([drain(app), stopJobs()]);
      await database.pool.end();
    },
  };
}
