import {
  ALERT_SOCKET,
  type SocketMessage,
} from '../../../../core/contracts/alerts';
import type {
  CreatePushGateway,
  PushMessage,
} from '../../application/ports/push';

const FIRST_RETRY_MS = 1_000;
const LONGEST_RETRY_MS = 60_000;
const LONGEST_SILENCE_MS = ALERT_SOCKET.heartbeatMs * 2.5;
const NOT_SIGNED_IN = ALERT_SOCKET.refusalCodeBase + 401;
const NOT_A_MEMBER = ALERT_SOCKET.refusalCodeBase + 403;

/** A socket to our own server. The token goes in its first message, since addresses end up in logs. */
export const createSocketGateway: CreatePushGateway = ({ url, language }) => {
  const handlers: ((message: PushMessage) => void)[] = [];
  const tell = (message: PushMessage): void =>
    handlers.forEach(handler => handler(message));
  let socket: WebSocket | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;

  function hangUp(): void {
    clearTimeout(timer);
    if (socket) {
      socket.onopen = socket.onmessage = socket.onclose = null;
      socket.close();
      socket = undefined;
    }
  }

  function retry(token: string): void {
    hangUp();
    const longest = Math.min(
      FIRST_RETRY_MS * 2 ** failures++,
      LONGEST_RETRY_MS,
    );
    // Spread out, so that a restarted server isn't met by every device at once.
    timer = setTimeout(
      () => connect(token),
      (longest * (1 + Math.random())) / 2,
    );
  }

  function connect(token: string): void {
    const expectMore = (): void => {
      clearTimeout(timer);
      timer = setTimeout(() => retry(token), LONGEST_SILENCE_MS);
    };
    expectMore();
    socket = new WebSocket(url.replace(/^http/i, 'ws') + ALERT_SOCKET.path);
    socket.onopen = () => socket?.send(JSON.stringify({ token, language }));
    socket.onmessage = ({ data }) => {
      const message: SocketMessage = JSON.parse(data);
      failures = 0;
      expectMore();
      if (message.type === 'alerts') {
        tell(message);
      }
    };
    socket.onclose = ({ code }) => {
      if (code === NOT_A_MEMBER) {
        hangUp();
        return;
      }
      retry(token);
      if (code === NOT_SIGNED_IN) {
        tell({ type: 'tokenRefused', token });
      }
    };
  }

  return {
    onMessage: handler => void handlers.push(handler),
    register(token) {
      hangUp();
      if (token) {
        connect(token);
      }
    },
  };
};
