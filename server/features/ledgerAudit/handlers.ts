import { ledgerAuditApi } from '../../../core/contracts/ledgerAudit';
import type { Head } from '../../../core/domain/chain';
import { Refusal } from '../../../core/domain/refusal';
import { readPage } from '../../shared/database/paging';
import { owned } from '../../shared/database/records';
import { handle, type Route } from '../../shared/http/route';
import { isGenuineHead, publicKeyOf, readHead } from '../ledger';
import { auditChain } from './auditChain';
import { startAudit } from './recordedAudits';
import { ledgerAudits } from './tables';

const MOST_ENTRIES_IN_ONE_CALL = 1_000_000;

const toHead = ({ seq, hash }: Partial<Head>): Head | null =>
  seq !== undefined && hash ? { seq, hash } : null;

export const routes: Route[] = [
  handle(ledgerAuditApi.run, async (context, input) => {
    const head = await readHead(context);
    if (head.seq > MOST_ENTRIES_IN_ONE_CALL && isGenuineHead(context, head)) {
      throw new Refusal('chainTooLong');
    }
    return auditChain(context, { keptHead: toHead(input) });
  }),
  handle(ledgerAuditApi.start, (context, input) =>
    startAudit(context, { keptHead: toHead(input), isNightly: false }),
  ),
  handle(ledgerAuditApi.list, (context, page) =>
    readPage(context.tx.select().from(ledgerAudits), {
      where: owned(context, ledgerAudits),
      by: { id: ledgerAudits.id },
      isDescending: true,
      page,
    }),
  ),
  handle(ledgerAuditApi.seal, async context => ({
    ...(await readHead(context)),
    publicKey: publicKeyOf(context),
  })),
];
