import { companyApi } from '../../../core/contracts/companies';
import { one } from '../../shared/database/records';
import { companies, members } from '../../shared/database/tables';
import { handle, type Route } from '../../shared/http/route';
import { moveSession } from '../accounts';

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
];
