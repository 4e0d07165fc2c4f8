import { hash } from 'node:crypto';
import { setTimeout as wait } from 'node:timers/promises';
import { promisify } from 'node:util';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import { Refusal } from '../../../core/domain/refusal';

export type Transaction = NodePgDatabase & { $client: pg.PoolClient };

export interface Database {
  pool: pg.Pool;
  /** Commits what `work` did, or nothing. After a deadlock, `work` runs again. */
  transact<Result>(work: (tx: Transaction) => Promise<Result>): Promise<Result>;
  /** For work that changes nothing, which PostgreSQL enforces. It waits for neither the begin nor the commit. */
  read: Database['transact'];
}

const POOL_SIZE = 16;
const CONNECT_TIMEOUT_MS = 15_000;
const DEADLOCK = '40P01';
const MOST_TRIES = 4;

/**
 * Compiling a plan costs more than any of our queries takes. At the default cost of a
 * page, which is a spinning disk's, a month of attendance is read by scanning every year.
 */
export const SESSION_OPTIONS =
  '-c TimeZone=UTC -c jit=off -c random_page_cost=1.1 -c work_mem=16MB';

/** The PostgreSQL error behind whatever was thrown, if there is one. */
export const databaseError = (error: unknown): pg.DatabaseError | undefined =>
  [error, (error as Error | undefined)?.cause].find(
    each => each instanceof pg.DatabaseError,
  );

export const isDeadlock = (error: unknown): boolean =>
  databaseError(error)?.code === DEADLOCK;

/** In place of a prepared statement's name, for one that is built in several shapes. */
export const NAMED_BY_ITS_TEXT = 'named_by_its_text';

const queryByCallback = promisify(pg.Client.prototype.query);

/**
 * Always asks with a callback. The one that pg makes for a promise is put straight on V8's
 * old heap, where it keeps every row of the answer alive until the next full collection.
 */
class LeanClient extends pg.Client {
  override query(...given: unknown[]): never {
    const config = given[0] as pg.QueryConfig;
    if (config.name === NAMED_BY_ITS_TEXT) {
      config.name = hash('sha256', config.text, 'base64url');
    }
    const hasCallback = given.some(part => typeof part === 'function');
    return Reflect.apply(
      hasCallback ? super.query : queryByCallback,
      this,
      given,
    ) as never;
  }
}

const lastWrites = new WeakMap<pg.PoolClient, () => Promise<unknown>>();

/** Sends one statement together with the commit, so that locks are not held through another round trip. It must be sent as soon as it is called. */
export function withCommit(
  { $client }: Transaction,
  send: () => Promise<unknown>,
): void {
  lastWrites.set($client, send);
}

export function connect(
  url: string,
  onLostConnection: (error: Error) => void,
): Database {
  const pool = new pg.Pool({
    Client: LeanClient,
    connectionString: url,
    max: POOL_SIZE,
    // Queries that are asked together are sent together.
    pipeline: true,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    options: SESSION_OPTIONS,
  });
  pool.on('error', onLostConnection);
  pool.on('connect', client => client.on('error', onLostConnection));
  // A connection keeps its query builder, and with it its prepared statements.
  const builders = new WeakMap<pg.PoolClient, Transaction>();

  function refuseAsAway(cause: Error): never {
    onLostConnection(cause);
    throw new Refusal('databaseAway', { status: 503 });
  }

  function builderFor(client: pg.PoolClient): Transaction {
    const tx =
      builders.get(client) ?? drizzle({ client, casing: 'snake_case' });
    builders.set(client, tx);
    return tx;
  }

  /** `work` ends its transaction and releases the client, unless it throws. */
  async function withClient<Result>(
    work: (client: pg.PoolClient) => Promise<Result>,
  ): Promise<Result> {
    const client = await pool.connect().catch(refuseAsAway);
    try {
      return await work(client);
    } catch (error) {
      await client.query('rollback').then(
        () => client.release(),
        lost => {
          client.release(lost);
          refuseAsAway(lost);
        },
      );
      throw error;
    }
  }

  const transactOnce: Database['transact'] = work =>
    withClient(async client => {
      lastWrites.delete(client);
      await client.query('begin');
      const result = await work(builderFor(client));
      const [, { command }] = await Promise.all([
        lastWrites.get(client)?.(),
        client.query('commit'),
      ]);
      if (command !== 'COMMIT') {
        throw new Error('The transaction had already failed');
      }
      client.release();
      return result;
    });

  return {
    pool,
    read: work =>
      withClient(async client => {
        const [begun, worked] = await Promise.allSettled([
          client.query('begin read only'),
          work(builderFor(client)),
        ]);
        if (begun.status === 'rejected') {
          throw begun.reason;
        }
        if (worked.status === 'rejected') {
          throw worked.reason;
        }
        // After the answer has gone out.
        setImmediate(() =>
          client.query('commit', lost => client.release(lost)),
        );
        return worked.value;
      }),
    async transact(work) {
      for (let tries = 1; ; tries++) {
        try {
          return await transactOnce(work);
        } catch (error) {
          if (tries === MOST_TRIES || !isDeadlock(error)) {
            throw error;
          }
          await wait(tries * 20);
        }
      }
    },
  };
}
