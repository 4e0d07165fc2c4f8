import { and, eq, isNull } from 'drizzle-orm';
import { companyApi, type Company } from '../../../core/contracts/companies';
import { notFound } from '../../../core/domain/refusal';
import type { MemberContext } from '../../shared/context';
import { readPage } from '../../shared/database/paging';
import { one } from '../../shared/database/records';
import { companies, members } from '../../shared/database/tables';
import { handle, type Route } from '../../shared/http/route';
import { moveSession } from '../accounts';
import { readCompany, type CompanyRow } from './readCompany';
import { isCurrencyLocked, updateCompany } from './updateCompany';

const present = async (
  context: MemberContext,
  company: CompanyRow,
): Promise<Company> => ({
  ...company,
  isCurrencyLocked: await isCurrencyLocked(context),
  payoutFee: context.role === 'admin' ? company.payoutFee : null,
});

export const routes: Route[] = [
  handle(companyApi.create, async (context, input) => {
    const { tx, now, userId } = context;
    const company = await one(
      tx
        .insert(companies)
        .values({ ...input, createdAt: now })
        .returning(),
    );
    await tx.insert(members).values({
      companyId: company.id,
      id: userId,
      role: 'admin',
      joinedAt: now,
    });
    return moveSession(context, company.id);
  }),

  handle(companyApi.list, ({ tx, userId }, page) =>
    readPage(
      tx
        .select({ id: companies.id, name: companies.name, role: members.role })
        .from(members)
        .innerJoin(companies, eq(companies.id, members.companyId)),
      {
        where: and(eq(members.id, userId), isNull(members.removedAt)),
        by: { name: companies.name, id: companies.id },
        page,
      },
    ),
  ),

  handle(companyApi.open, async (context, { id }) => {
    const tokens = await moveSession(context, id);
    if (tokens.user.companyId !== id) {
      throw notFound();
    }
    return tokens;
  }),

  handle(companyApi.read, async context =>
    present(context, await readCompany(context)),
  ),

  handle(companyApi.update, async (context, changes) =>
    present(context, await updateCompany(context, changes)),
  ),
];
