import { setTimeout as wait } from 'node:timers/promises';
import type { Services } from '../shared/context';

const PATIENCE_MS = 5_000;

/** Whether a write could be made now. A standby answers queries too, and a dead link answers nothing. */
export const isHealthy = ({ database }: Services): Promise<boolean> =>
  Promise.race([
    database.pool.query('show transaction_read_only').then(
      ({ rows }) => rows[0].transaction_read_only === 'off',
      () => false,
    ),
    wait(PATIENCE_MS, false, { ref: false }),
  ]);
