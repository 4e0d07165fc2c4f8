import { eq, ne } from 'drizzle-orm';
import { partyApi, type Party } from '../../../core/contracts/parties';
import { toQuantity } from '../../../core/domain/decimal';
import { notAllowed, Refusal } from '../../../core/domain/refusal';
import { recordActivity } from '../../shared/activity/recordActivity';
import type { MemberContext } from '../../shared/context';
import { readPage } from '../../shared/database/paging';
import {
  deleteOwned,
  eqIfGiven,
  findOwned,
  one,
  owned,
  updateOwned,
  visibleParty,
} from '../../shared/database/records';
import { members } from '../../shared/database/tables';
import { emit } from '../../shared/events';
import { handle, type Route } from '../../shared/http/route';
import { becomingVendor } from './checks';
import { parties, type PartyRow } from './tables';

const present = ({ role }: MemberContext, party: PartyRow): Party =>
  role === 'storekeeper' || role === 'supervisor'
    ? { ...party, phone: null, retentionPct: null, payoutBeneficiaryId: null }
    : party;

export const routes: Route[] = [
  handle(partyApi.list, async (context, { type, firmsOnly, ...page }) => {
    const { items, nextCursor } = await readPage(
      context.tx.select().from(parties),
      {
        where: owned(
          context,
          parties,
          visibleParty(context, parties.id),
          eqIfGiven(parties.type, type),
          firmsOnly ? ne(parties.type, 'worker') : undefined,
        ),
        by: { name: parties.name, id: parties.id },
        page,
      },
    );
    return { items: items.map(party => present(context, party)), nextCursor };
  }),

  handle(partyApi.read, async (context, { id }) => {
    const isVisible = owned(
      context,
      parties,
      eq(parties.id, id),
      visibleParty(context, parties.id),
    );
    return present(
      context,
      await one(context.tx.select().from(parties).where(isVisible)),
    );
  }),

  handle(partyApi.create, async (context, input) => {
    const retentionPct = toQuantity(input.retentionPct ?? '0');
    if (retentionPct !== '0' && context.role !== 'admin') {
      throw notAllowed();
    }
    return present(
      context,
      await one(
        context.tx
          .insert(parties)
          .values({ ...input, retentionPct })
          .returning(),
      ),
    );
  }),

  handle(partyApi.update, async (context, { id, retentionPct, ...changes }) => {
    const party = await findOwned(context, parties, id, 'lock');
    if (party.type === 'worker') {
      throw new Refusal('partyIsWorker');
    }
    if (changes.type === 'vendor' && party.type !== 'vendor') {
      await emit(context, becomingVendor, { partyId: id });
    }
    const changed = await updateOwned(context, parties, id, {
      ...changes,
      retentionPct:
        retentionPct === undefined
          ? undefined
          : toQuantity(retentionPct ?? '0'),
    });
    await recordActivity(context, {
      kind: 'retention',
      subjectId: id,
      before: party.retentionPct,
      after: changed.retentionPct,
    });
    return changed;
  }),

  handle(partyApi.remove, async (context, { id }) => {
    const logins = await context.tx
      .update(members)
      .set({ partyId: null })
      .where(owned(context, members, eq(members.partyId, id)))
      .returning();
    if (logins.some(login => !login.removedAt)) {
      throw new Refusal('inUse');
    }
    await deleteOwned(context, parties, id);
  }),
];
