import type { AlertPage } from '../../../../core/contracts/alerts';
import type { Language } from '../../../../core/locales/catalogue';

export type PushMessage =
  /** The user's newest unread alerts, as they stand now. */
  | ({ type: 'alerts' } & AlertPage)
  /** Nothing more comes until a fresh token is registered. */
  | { type: 'tokenRefused'; token: string };

/** Brings alerts to a running app. While it can't reach the server it says nothing, and keeps trying. */
export interface PushGateway {
  /** Starts delivery to the holder of an access token. Null stops it. */
  register(token: string | null): void;
  onMessage(handler: (message: PushMessage) => void): void;
}

export type CreatePushGateway = (server: {
  url: string;
  language: Language;
}) => PushGateway;
