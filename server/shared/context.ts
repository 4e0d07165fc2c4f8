import type { FastifyBaseLogger } from 'fastify';
import type { i18n, TFunction } from 'i18next';
import type { Instant } from '../../core/domain/calendar';
import type { Role } from '../../core/domain/roles';
import type { Database, Transaction } from './database/connect';
import type { ServerPorts } from './ports';
import type { Settings } from './settings';

export interface Listener {
  event: symbol;
  react(context: never, payload: never): Promise<unknown>;
}

/** What lives as long as the process. */
export interface Services {
  settings: Settings;
  ports: ServerPorts;
  database: Database;
  translator: i18n;
  listeners: readonly Listener[];
  log: FastifyBaseLogger;
}

/** One transaction, at one moment, in one language. */
export interface Context {
  services: Services;
  tx: Transaction;
  now: Instant;
  t: TFunction;
}

/** A transaction that can reach one company's rows only. */
export interface CompanyContext extends Context {
  companyId: string;
  currency: string;
}

export interface AccountContext extends Context {
  userId: string;
  sessionId: string;
  /** The company that the token names, whether or not the user still belongs to it. */
  companyId: string | null;
}

export interface MemberContext extends CompanyContext, AccountContext {
  companyId: string;
  role: Role;
  /** A contractor's own party. */
  partyId: string | null;
}
