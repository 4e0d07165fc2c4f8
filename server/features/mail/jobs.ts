import { eq, lt, sql } from 'drizzle-orm';
import { inTransaction } from '../../shared/database/tenancy';
import type { Job } from '../../shared/jobs';
import { unseal } from './seal';
import { letters } from './tables';

export const sendLetter: Job<{ id: string }> = {
  name: 'sendLetter',
  async run(services, { id }) {
    const isThisLetter = eq(letters.id, id);
    const [letter] = await inTransaction(services, ({ tx }) =>
      tx.select().from(letters).where(isThisLetter),
    );
    if (!letter) {
      return;
    }
    const mail = await unseal(services, letter.sealed);
    if ((await services.ports.mailer.send(mail)) === 'rejected') {
      services.log.warn({ id }, 'The mail server rejected a letter');
    }
    await inTransaction(services, ({ tx }) =>
      tx.delete(letters).where(isThisLetter),
    );
  },
};

export const dropStaleLetters: Job<unknown> = {
  name: 'dropStaleLetters',
  schedule: '23 * * * *',
  run: services =>
    inTransaction(services, async ({ tx }) => {
      const { rowCount } = await tx
        .delete(letters)
        .where(lt(letters.queuedAt, sql`now() - interval '3 days'`));
      if (rowCount) {
        services.log.error(
          { count: rowCount },
          'Gave up on letters that could not be sent',
        );
      }
    }),
};
