import type { LedgerAudit } from '../../../core/contracts/ledgerAudit';
import { ADMINS } from '../../../core/domain/roles';
import type { CompanyContext } from '../../shared/context';
import { findOwned, one, updateOwned } from '../../shared/database/records';
import { companies } from '../../shared/database/tables';
import { inCompany, inTransaction } from '../../shared/database/tenancy';
import { enqueue, type Job } from '../../shared/jobs';
import { raiseAlert } from '../alerts';
import { readHead } from '../ledger';
import { auditChain } from './auditChain';
import { ledgerAudits } from './tables';

const MOST_ENTRIES_WITHOUT_A_JOB = 2000;

async function finishAudit(
  context: CompanyContext,
  { id, keptHead }: LedgerAudit,
  onProgress?: (checked: number) => Promise<unknown>,
): Promise<LedgerAudit> {
  const findings = await auditChain(context, { keptHead, onProgress });
  if (!findings.ok) {
    await raiseAlert(context, {
      kind: 'auditFailed',
      refId: context.companyId,
      to: { roles: ADMINS },
    });
  }
  return updateOwned(context, ledgerAudits, id, {
    findings,
    checked: findings.checked,
  });
}

export const longAudit: Job<{ companyId: string; id: string }> = {
  name: 'auditLedger',
  run: (services, { companyId, id }) =>
    inCompany(services, companyId, async context => {
      // Progress is written in transactions of its own, so that it shows while this one runs.
      await finishAudit(
        context,
        await findOwned(context, ledgerAudits, id),
        checked =>
          inCompany(services, companyId, other =>
            updateOwned(other, ledgerAudits, id, { checked }),
          ),
      );
    }),
};

export async function startAudit(
  context: CompanyContext,
  terms: Pick<LedgerAudit, 'keptHead' | 'isNightly'>,
): Promise<LedgerAudit> {
  const { seq: total } = await readHead(context);
  const audit = await one(
    context.tx
      .insert(ledgerAudits)
      .values({ ...terms, total, startedAt: context.now })
      .returning(),
  );
  if (total <= MOST_ENTRIES_WITHOUT_A_JOB) {
    return finishAudit(context, audit);
  }
  await enqueue(context, longAudit, {
    companyId: context.companyId,
    id: audit.id,
  });
  return audit;
}

/** A job for each company, so that one which fails holds up no other. */
export const nightlyAudit: Job<{ companyId: string }> = {
  name: 'auditLedgerNightly',
  async run(services, { companyId }) {
    await inCompany(services, companyId, context =>
      startAudit(context, { keptHead: null, isNightly: true }),
    );
  },
};

export const nightlyAudits: Job<unknown> = {
  name: 'queueNightlyLedgerAudits',
  schedule: '40 21 * * *',
  run: services =>
    inTransaction(services, async context => {
      for (const { id } of await context.tx
        .select({ id: companies.id })
        .from(companies)) {
        await enqueue(
          context,
          nightlyAudit,
          { companyId: id },
          { key: `nightly audit ${id}` },
        );
      }
    }),
};
