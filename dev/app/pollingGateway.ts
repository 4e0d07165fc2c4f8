import {
  ALERT_SOCKET,
  alertApi,
  type AlertPage,
} from '../../core/contracts/alerts';
import type {
  CreatePushGateway,
  PushMessage,
} from '../../src/shared/application/ports/push';
import { createClient } from '../client';

const POLL_MS = 3_000;

/** A push gateway that needs no socket: it asks `GET /alerts` every few seconds. */
export const createPollingGateway: CreatePushGateway = ({ url, language }) => {
  const handlers: ((message: PushMessage) => void)[] = [];
  const server = createClient(url, { 'accept-language': language });
  let registration = new AbortController();

  async function ask(token: string): Promise<PushMessage | null> {
    const response = await server
      .as({ accessToken: token })
      .send(alertApi.list, ALERT_SOCKET.query);
    if (response.status === 401) {
      return { type: 'tokenRefused', token };
    }
    return response.ok
      ? { type: 'alerts', ...((await response.json()) as AlertPage) }
      : null;
  }

  async function poll(token: string, signal: AbortSignal): Promise<void> {
    let lastTold = '';
    while (!signal.aborted) {
      const message = await ask(token).catch(() => null);
      if (message && !signal.aborted && JSON.stringify(message) !== lastTold) {
        lastTold = JSON.stringify(message);
        handlers.forEach(handler => handler(message));
      }
      await new Promise<void>(resolve => setTimeout(resolve, POLL_MS));
    }
  }

  return {
    onMessage: handler => void handlers.push(handler),
    register(token) {
      registration.abort();
      registration = new AbortController();
      if (token) {
        void poll(token, registration.signal);
      }
    },
  };
};
