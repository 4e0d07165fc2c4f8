import { eq, sql, type Placeholder, type SQL } from 'drizzle-orm';
import type { CompanyContext, Context, Services } from '../context';
import { one } from './records';
import { companies } from './tables';

/** An expression that confines the rest of the transaction to one company, as the restricted role. */
export const enterCompany = (companyId: string | Placeholder): SQL =>
  sql`set_config('plinthbook.company_id', ${companyId}, true) || set_config('role', session_user || '_tenant', true)`;

export const inTransaction = <Result>(
  services: Services,
  work: (context: Context) => Promise<Result>,
): Promise<Result> =>
  services.database.transact(tx =>
    work({
      services,
      tx,
      now: services.ports.clock.now(),
      t: services.translator.t,
    }),
  );

async function confine(
  context: Context,
  companyId: string,
): Promise<CompanyContext> {
  const { currency } = await one(
    context.tx
      .select({
        currency: companies.currency,
        entered: enterCompany(companyId),
      })
      .from(companies)
      .where(eq(companies.id, companyId)),
  );
  return { ...context, companyId, currency };
}

/** A company's transaction outside a request, for jobs and streamed files. */
export const inCompany = <Result>(
  services: Services,
  companyId: string,
  work: (context: CompanyContext) => Promise<Result>,
): Promise<Result> =>
  inTransaction(services, async context =>
    work(await confine(context, companyId)),
  );

/** Steps inside one company's wall, from a transaction that is about an account. */
export async function insideCompany(
  context: Context,
  companyId: string,
  work: (context: CompanyContext) => Promise<void>,
): Promise<void> {
  await work(await confine(context, companyId));
  await context.tx.execute(sql`set local role none`);
}

/** Steps outside the company's wall for account-wide tables, such as credentials. */
export async function outsideCompany<Result>(
  { tx, companyId }: CompanyContext,
  work: () => Promise<Result>,
): Promise<Result> {
  await tx.execute(sql`set local role none`);
  const [outcome] = await Promise.allSettled([work()]);
  // If the work broke the transaction this fails too, and the first error is the one to report.
  const [reentry] = await Promise.allSettled([
    tx.execute(sql`select ${enterCompany(companyId)}`),
  ]);
  if (outcome.status === 'rejected') {
    throw outcome.reason;
  }
  if (reentry.status === 'rejected') {
    throw reentry.reason;
  }
  return outcome.value;
}
