import { and, eq, lte } from 'drizzle-orm';
import type { FileAnswer } from '../../../core/contracts/fields';
import {
  STATEMENT_FORMAT,
  type Statement,
} from '../../../core/contracts/statements';
import { dayIn } from '../../../core/domain/calendar';
import type { Decimal } from '../../../core/domain/decimal';
import type { Standing } from '../../../core/domain/ledger';
import { totalOf } from '../../../core/domain/money';
import { Refusal } from '../../../core/domain/refusal';
import { statementTextToSign } from '../../../core/domain/statement';
import type { MemberContext } from '../../shared/context';
import {
  amongIds,
  one,
  owned,
  visibleParty,
} from '../../shared/database/records';
import { readCompany } from '../companies';
import {
  ledgerEntries,
  publicKeyOf,
  readChain,
  readSnapshot,
  signText,
} from '../ledger';
import { parties } from '../parties';
import { projects } from '../projects';

const MOST_ENTRIES = 50_000;

/** Says what is stored, mended or not, so that the party's own check shows any tampering. */
async function draftStatement(
  context: MemberContext,
  partyId: string,
): Promise<Omit<Statement, 'signature'>> {
  const { tx, companyId, currency } = context;
  const party = await one(
    tx
      .select({ id: parties.id, name: parties.name })
      .from(parties)
      .where(
        owned(
          context,
          parties,
          eq(parties.id, partyId),
          visibleParty(context, parties.id),
        ),
      ),
  );
  const { head, lastSeq, balances } = await readSnapshot(context, [partyId]);
  const entries = await readChain(
    context,
    and(eq(ledgerEntries.partyId, partyId), lte(ledgerEntries.seq, lastSeq)),
    MOST_ENTRIES + 1,
  );
  if (entries.length > MOST_ENTRIES) {
    throw new Refusal('statementTooLong');
  }
  const projectIds = [...new Set(entries.map(entry => entry.projectId))];
  const total = (figure: keyof Standing): Decimal =>
    totalOf(
      balances.map(row => row[figure]),
      currency,
    );
  return {
    format: STATEMENT_FORMAT,
    v: 1,
    company: {
      id: companyId,
      name: (await readCompany(context)).name,
      currency,
    },
    party,
    projects: await tx
      .select({ id: projects.id, name: projects.name })
      .from(projects)
      .where(owned(context, projects, amongIds(projects.id, projectIds)))
      .orderBy(projects.id),
    issuedAt: context.now,
    balance: total('balance'),
    retentionHeld: total('retentionHeld'),
    advanceNotYetDue: total('advanceNotYetDue'),
    entries,
    head,
    publicKey: publicKeyOf(context),
  };
}

export async function issueStatement(
  context: MemberContext,
  { id }: { id: string },
): Promise<FileAnswer> {
  const statement = await draftStatement(context, id);
  const signature = signText(context, statementTextToSign(statement));
  return {
    fileName: `${context.t('statements.fileName')} ${statement.party.name} ${dayIn('UTC', context.now)}.json`,
    mediaType: 'application/json',
    content: JSON.stringify({ ...statement, signature }, null, 1),
  };
}
