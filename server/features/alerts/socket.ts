import { once } from 'node:events';
import websocket, { type WebSocket } from '@fastify/websocket';
import type { FastifyInstance } from 'fastify';
import type * as z from 'zod';
import {
  ALERT_SOCKET,
  alertApi,
  type SocketMessage,
} from '../../../core/contracts/alerts';
import { notAllowed, notSignedIn, Refusal } from '../../../core/domain/refusal';
import type { Services } from '../../shared/context';
import { inTransaction } from '../../shared/database/tenancy';
import { readAccessToken } from '../../shared/http/accessTokens';
import { admit } from '../../shared/http/admit';
import { hearChanges } from './hearChanges';
import { listAlerts, type ReaderContext } from './inbox';
import { createSubscribers, type Subscribers } from './subscribers';

const GREETING_WAIT_MS = 10_000;
const LARGEST_GREETING_BYTES = 2048;
const SERVER_FAULT = 1011;

type Greeting = z.infer<typeof ALERT_SOCKET.greeting>;

const encode = (message: SocketMessage): string => JSON.stringify(message);

async function awaitGreeting(socket: WebSocket): Promise<Greeting> {
  try {
    const [data] = await once(socket, 'message', {
      signal: AbortSignal.timeout(GREETING_WAIT_MS),
    });
    return ALERT_SOCKET.greeting.parse(JSON.parse(String(data)));
  } catch {
    throw notSignedIn();
  }
}

/** Checks token, sign-in, membership and role anew, as a request would. */
async function readUnread(
  services: Services,
  { token, language }: Greeting,
): Promise<SocketMessage> {
  const bearer = await readAccessToken(services.settings, token);
  const t = services.translator.getFixedT(language);
  return inTransaction(services, async context => {
    const member = await admit({ ...context, t }, bearer, alertApi.list.access);
    return {
      type: 'alerts',
      ...(await listAlerts(member as ReaderContext, ALERT_SOCKET.query)),
    };
  });
}

/** A ping shows us a dead link. Browsers hide pings from the page, so the app gets a message too. */
function keepAlive(socket: WebSocket): void {
  let hasAnswered = true;
  const heartbeat = setInterval(() => {
    if (!hasAnswered) {
      socket.terminate();
      return;
    }
    hasAnswered = false;
    socket.ping();
    socket.send(encode({ type: 'heartbeat' }));
  }, ALERT_SOCKET.heartbeatMs);
  socket.on('pong', () => (hasAnswered = true));
  socket.on('close', () => clearInterval(heartbeat));
}

function closeFor({ log }: Services, socket: WebSocket, err: unknown): void {
  if (err instanceof Refusal && err.options.status) {
    socket.close(ALERT_SOCKET.refusalCodeBase + err.options.status);
    return;
  }
  log.error({ err }, 'Could not deliver alerts');
  socket.close(SERVER_FAULT);
}

async function subscribe(
  services: Services,
  subscribers: Subscribers,
  socket: WebSocket,
): Promise<void> {
  const greeting = await awaitGreeting(socket);
  const { companyId } = await readAccessToken(
    services.settings,
    greeting.token,
  );
  if (!companyId) {
    throw notAllowed();
  }
  let lastSent = '';
  async function sendIfChanged(): Promise<void> {
    const message = encode(await readUnread(services, greeting));
    if (message !== lastSent) {
      lastSent = message;
      socket.send(message);
    }
  }
  if (socket.readyState === socket.OPEN) {
    const leave = subscribers.add(companyId, () =>
      sendIfChanged().catch(err => closeFor(services, socket, err)),
    );
    socket.once('close', leave);
    keepAlive(socket);
  }
}

export async function mountSocket(
  app: FastifyInstance,
  services: Services,
): Promise<void> {
  const subscribers = createSubscribers();
  app.addHook(
    'onClose',
    hearChanges(services, {
      onChange: subscribers.wake,
      onConnected: subscribers.wakeAll,
    }),
  );
  await app.register(websocket, {
    options: { maxPayload: LARGEST_GREETING_BYTES },
    errorHandler: (_error, socket) => socket.terminate(),
    // A polite close would wait for phones that have lost their signal.
    preClose: async () =>
      app.websocketServer.clients.forEach(socket => socket.terminate()),
  });
  app.get(ALERT_SOCKET.path, { websocket: true }, socket =>
    subscribe(services, subscribers, socket).catch(err =>
      closeFor(services, socket, err),
    ),
  );
}
