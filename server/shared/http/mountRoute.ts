import { Readable } from 'node:stream';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import pLimit from 'p-limit';
import { fileAnswer, type FileAnswer } from '../../../core/contracts/fields';
import { successStatus } from '../../../core/contracts/operation';
import { Refusal } from '../../../core/domain/refusal';
import type { MemberContext, Services } from '../context';
import type { Database } from '../database/connect';
import { readAccessToken } from './accessTokens';
import { admit } from './admit';
import { onceForKey } from './idempotency';
import { translatorFor } from './problems';
import { readInput } from './readInput';
import type { Route } from './route';

const UPLOADS_AT_ONCE = 2;

function transactorFor(
  { database }: Services,
  { operation, mayWrite }: Route,
): Database['transact'] {
  const isPage =
    operation.method === 'GET' && 'cursor' in operation.input.shape;
  if (isPage && !mayWrite) {
    return database.read;
  }
  // Reading a file takes long, so uploads queue for their turn before they take a connection.
  const inTurn = operation.uploadMegabytes && pLimit(UPLOADS_AT_ONCE);
  return inTurn
    ? work => inTurn(() => database.transact(work))
    : database.transact;
}

async function answer(
  services: Services,
  transact: Database['transact'],
  { operation, handler }: Route,
  request: FastifyRequest,
): Promise<unknown> {
  const { access, output } = operation;
  const t = translatorFor(services.translator, request);
  const now = services.ports.clock.now();
  const token = request.headers.authorization?.replace(/^Bearer /i, '') ?? '';
  const bearer =
    access === 'public'
      ? null
      : await readAccessToken(services.settings, token);
  const isKeyed =
    operation.method === 'POST' &&
    typeof access !== 'string' &&
    !operation.ignoresIdempotencyKey;
  const key = isKeyed && request.headers['idempotency-key']?.toString();
  // Read before a connection is taken, but judged after the role: a refused caller learns nothing more.
  const [parsed] = await Promise.allSettled([readInput(request, operation, t)]);

  return transact(async tx => {
    const opened = { services, tx, now, t };
    const context = bearer ? await admit(opened, bearer, access) : opened;
    if (parsed.status === 'rejected') {
      throw parsed.reason;
    }
    const input = parsed.value;
    // Parsing the output drops every field that the contract does not name.
    const run = async (): Promise<unknown> =>
      output.parse(await handler(context as never, input as never));
    try {
      return await (key
        ? onceForKey(context as MemberContext, { operation, key, input }, run)
        : run());
    } catch (error) {
      if (error instanceof Refusal) {
        error.options.current &&= output.safeParse(error.options.current).data;
        if (error.options.shouldCommit) {
          return error;
        }
      }
      throw error;
    }
  });
}

const encodeFileName = (name: string): string =>
  encodeURIComponent(name).replace(
    /['()*]/g,
    mark => `%${mark.charCodeAt(0).toString(16)}`,
  );

const sendFile = (
  reply: FastifyReply,
  { fileName, mediaType, content }: FileAnswer,
): FastifyReply =>
  reply
    .type(mediaType)
    .header(
      'content-disposition',
      `attachment; filename*=UTF-8''${encodeFileName(fileName)}`,
    )
    .send(
      typeof content === 'string' || content instanceof Uint8Array
        ? content
        : Readable.from(content, { objectMode: false }),
    );

/** The one way in: authenticate, check the role, parse, transact, and answer a write only after its commit. */
export function mountRoute(
  app: FastifyInstance,
  services: Services,
  route: Route,
): void {
  const { operation } = route;
  const transact = transactorFor(services, route);
  app.route({
    method: operation.method,
    url: operation.path,
    handler: async (request, reply) => {
      const outcome = await answer(services, transact, route, request);
      if (outcome instanceof Refusal) {
        throw outcome;
      }
      reply
        .status(successStatus(operation))
        .header('cache-control', 'no-store');
      return operation.output === fileAnswer
        ? sendFile(reply, outcome as FileAnswer)
        : reply.send(outcome);
    },
  });
}
