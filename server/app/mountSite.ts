import { resolve } from 'node:path';
import staticFiles from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import type { Operation } from '../../core/contracts/operation';
import { notFound } from '../../core/domain/refusal';
import type { Services } from '../shared/context';
import { isHealthy } from './health';
import { openApiDocument } from './openApi';

/** What the server offers beside its operations: the browser app, its health and its description. */
export async function mountSite(
  app: FastifyInstance,
  services: Services,
  operations: Operation[],
): Promise<void> {
  const { ports, settings } = services;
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

  app.get('/health', async (_, reply) => {
    const isOk = await isHealthy(services);
    return reply
      .status(isOk ? 200 : 503)
      .header('cache-control', 'no-store')
      .send({ ok: isOk });
  });

  let description: object | undefined;
  app.get(
    '/openapi.json',
    async () =>
      (description ??= openApiDocument(operations, settings.PUBLIC_URL)),
  );
}
