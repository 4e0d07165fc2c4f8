import { eq } from 'drizzle-orm';
import { activity } from '../../shared/activity/tables';
import type { CompanyContext } from '../../shared/context';
import { findOwned, owned, updateOwned } from '../../shared/database/records';
import { companies, idempotencyKeys } from '../../shared/database/tables';
import { emit } from '../../shared/events';
import { eraseAnswersMentioning } from '../../shared/http/idempotency';
import { sheetImports } from '../../shared/sheets/tables';
import { boqItems } from '../boq';
import { invites } from '../members';
import { parties } from '../parties';
import { projects } from '../projects';
import { companyClosed, partyAnonymised } from './events';

/** The end of an id is its random part, which tells one erased record from another. */
const referenceFor = ({ t }: CompanyContext, id: string): string =>
  t('accounts.anonymous', { reference: id.slice(-6).toUpperCase() });

export async function anonymiseParty(
  context: CompanyContext,
  partyId: string,
): Promise<void> {
  const { name } = await findOwned(context, parties, partyId, 'lock');
  await updateOwned(context, parties, partyId, {
    name: referenceFor(context, partyId),
    phone: null,
    payoutBeneficiaryId: null,
  });
  await eraseAnswersMentioning(context, [partyId, name]);
  await emit(context, partyAnonymised, { partyId });
}

export async function closeCompany(context: CompanyContext): Promise<void> {
  const { tx, companyId, now } = context;
  const name = referenceFor(context, companyId);
  for (const table of [invites, activity, idempotencyKeys, sheetImports]) {
    await tx.delete(table).where(owned(context, table));
  }
  await tx
    .update(companies)
    .set({ name, closedAt: now })
    .where(eq(companies.id, companyId));
  await tx
    .update(projects)
    .set({ name, lat: 0, lng: 0, status: 'closed', closedAt: now })
    .where(owned(context, projects));
  await tx
    .update(boqItems)
    .set({ section: null, description: name })
    .where(owned(context, boqItems));
  for (const { id } of await tx
    .select({ id: parties.id })
    .from(parties)
    .where(owned(context, parties))) {
    await anonymiseParty(context, id);
  }
  await emit(context, companyClosed, undefined);
}
