import { advanceApi } from '../../core/contracts/advances';
import { ledgerApi } from '../../core/contracts/ledger';
import { ledgerAuditApi } from '../../core/contracts/ledgerAudit';
import { statementApi } from '../../core/contracts/statements';
import { today } from '../support/company';
import { right } from '../support/rights/right';

const READERS = ['admin', 'contractor'];

/** Posts an advance for the contractor, and makes the input from it. */
const afterPosting =
  toInput =>
  async ({ admin, projectId, partyId }) =>
    toInput(
      await admin.call(advanceApi.give, {
        projectId,
        partyId,
        amount: '100',
        date: today(),
      }),
    );

const onProject = afterPosting(({ projectId }) => ({ projectId }));

export const rights = [
  right(
    ledgerApi.balance,
    READERS,
    afterPosting(({ partyId, projectId }) => ({ id: partyId, projectId })),
  ),
  right(ledgerApi.balances, ['admin'], onProject),
  right(ledgerApi.totals, ['admin'], onProject),
  right(
    ledgerApi.entries,
    READERS,
    afterPosting(({ id, partyId, projectId }) => ({
      refId: id,
      partyId,
      projectId,
    })),
  ),
  right(
    ledgerApi.entry,
    READERS,
    afterPosting(advance => ({ id: advance.ledgerEntryId })),
  ),
  right(
    ledgerApi.offset,
    ['admin'],
    afterPosting(advance => ({
      id: advance.ledgerEntryId,
      reason: 'A mistake',
    })),
  ),
  right(ledgerAuditApi.run, ['admin']),
  right(ledgerAuditApi.start, ['admin']),
  right(ledgerAuditApi.list, ['admin']),
  right(ledgerAuditApi.seal, READERS, () => ({}), {
    isSharedByContractors: true,
  }),
  right(
    statementApi.download,
    READERS,
    afterPosting(advance => ({ id: advance.partyId })),
  ),
];
