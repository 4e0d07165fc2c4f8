import { eq } from 'drizzle-orm';
import type { companyApi, PayoutFee } from '../../../core/contracts/companies';
import type { ParsedInputOf } from '../../../core/contracts/operation';
import { exactMoney } from '../../../core/domain/money';
import { Refusal } from '../../../core/domain/refusal';
import { recordActivity } from '../../shared/activity/recordActivity';
import type { MemberContext } from '../../shared/context';
import { one, owned } from '../../shared/database/records';
import { companies } from '../../shared/database/tables';
import { projects } from '../projects';
import { readCompany, type CompanyRow } from './readCompany';

type Changes = ParsedInputOf<typeof companyApi.update>;

const LOGGED_SETTINGS = [
  'currency',
  'overtimeFactor',
  'dayHours',
  'recoveryCapPct',
  'taxName',
  'withholdingName',
] as const;
const LOGGED_FEE_PARTS = [
  ['payoutFeeFlat', 'flat'],
  ['payoutFeePct', 'pct'],
  ['payoutFeeCap', 'cap'],
] as const;

export const isCurrencyLocked = async (
  context: MemberContext,
): Promise<boolean> =>
  (await context.tx.$count(projects, owned(context, projects))) > 0;

const feeIn = (
  currency: string,
  { flat, pct, cap }: NonNullable<Changes['payoutFee']>,
): PayoutFee => ({
  flat: exactMoney(flat, currency, 'payoutFee.flat'),
  pct,
  cap: cap ? exactMoney(cap, currency, 'payoutFee.cap') : null,
});

async function logChanges(
  context: MemberContext,
  was: CompanyRow,
  is: CompanyRow,
): Promise<void> {
  if (was.name !== is.name) {
    await recordActivity(context, { kind: 'companyName' });
  }
  for (const kind of LOGGED_SETTINGS) {
    await recordActivity(context, { kind, before: was[kind], after: is[kind] });
  }
  for (const [kind, part] of LOGGED_FEE_PARTS) {
    await recordActivity(context, {
      kind,
      before: was.payoutFee?.[part] ?? null,
      after: is.payoutFee?.[part] ?? null,
    });
  }
}

export async function updateCompany(
  context: MemberContext,
  changes: Changes,
): Promise<CompanyRow> {
  const was = await readCompany(context, 'lock');
  const { currency = was.currency } = changes;
  const isNewCurrency = currency !== was.currency;
  if (isNewCurrency && (await isCurrencyLocked(context))) {
    throw new Refusal('currencyLocked', { field: 'currency' });
  }
  // A fee in the old currency means nothing in the new one.
  const keptFee = isNewCurrency ? null : was.payoutFee;
  const payoutFee = changes.payoutFee
    ? feeIn(currency, changes.payoutFee)
    : keptFee;
  const company = await one(
    context.tx
      .update(companies)
      .set({ ...changes, payoutFee })
      .where(eq(companies.id, was.id))
      .returning(),
  );
  await logChanges(context, was, company);
  return company;
}
