import { kindsFor } from '../../core/contracts/alertKinds';
import { alertApi } from '../../core/contracts/alerts';
import { runSql } from '../support/database';
import { EVERY_ROLE, right } from '../support/rights/right';

async function alertOfCaller({ companyId, projectId, partyId, role }) {
  const [alert] = await runSql(
    `insert into alerts (company_id, id, kind, ref_id, project_id, params, to_roles, to_user_ids, to_party_id, read_by, created_at)
     values ($1, gen_random_uuid(), $2, gen_random_uuid(), $3, $4, $5, '{}', $6, '{}', now()) returning id`,
    [
      companyId,
      kindsFor(role)[0],
      projectId,
      { partyId, qty: '1', level: '2', amount: '3', date: '2026-03-02' },
      [role],
      partyId,
    ],
  );
  return alert;
}

export const rights = [
  right(alertApi.list, EVERY_ROLE, async world => {
    await alertOfCaller({ ...world, role: 'contractor' });
    return { projectId: world.projectId };
  }),
  right(
    alertApi.markRead,
    EVERY_ROLE.filter(role => kindsFor(role).length > 0),
    alertOfCaller,
  ),
  right(alertApi.markAllRead, EVERY_ROLE, undefined, {
    isSharedByContractors: true,
  }),
  right(alertApi.choices, EVERY_ROLE, undefined, {
    isSharedByContractors: true,
  }),
  right(
    alertApi.choose,
    EVERY_ROLE,
    () => ({ group: 'notes', shouldMail: false }),
    { isSharedByContractors: true },
  ),
];
