import { resolve } from 'node:path';
import staticFiles from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import type { Operation } from '../../core/contracts/operation';
import { notFound } from '../../core/domain/refusal';
import type { Services } from '../shared/context';
import { openApiDocument } from './openApi';

/** What the server offers beside its operations: the browser app, its health and its description. */
export async function mountSite(
  app: FastifyInstance,
  { ports, database, settings }: Services,
  operations: Operation[],
): Promise<void> {
  await app.register(staticFiles, {
    root: resolve(ports.webRoot),
    prefix: '/app',
    redirect: true,
    preCompressed: true,
    suppressWarning: true,
  });
  app.setNotFoundHandler((request, reply) => {
    const isScreenAddress =
      request.method === 'GET' && /^\/app\/(?!assets\/)/.test(request.url);
    if (!isScreenAddress) {
      throw notFound();
    }
    return reply.sendFile('index.html');
  });
  app.get('/', (_, reply) => reply.redirect('/app/'));

  app.get('/health', (_, reply) =>
    database.pool.query('select 1').then(
      () => reply.send({ ok: true }),
      () => reply.status(503).send({ ok: false }),
    ),
  );

  let description: object | undefined;
  app.get(
    '/openapi.json',
    async () =>
      (description ??= openApiDocument(operations, settings.PUBLIC_URL)),
  );
}
