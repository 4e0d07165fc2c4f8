import {
  ALERT_GROUPS,
  ALERT_KINDS,
  kindsFor,
  type AlertGroup,
} from '../../../core/contracts/alertKinds';
import type { alertApi, AlertChoice } from '../../../core/contracts/alerts';
import type { ParsedInputOf } from '../../../core/contracts/operation';
import type { CompanyContext, MemberContext } from '../../shared/context';
import {
  findOwned,
  ownedById,
  updateOwned,
} from '../../shared/database/records';
import { alertChoices } from './tables';

type SwitchedOff = Record<'withoutPush' | 'withoutMail', AlertGroup[]>;

const NOTHING_OFF: SwitchedOff = { withoutPush: [], withoutMail: [] };

export async function readSwitchedOff(
  context: CompanyContext & { userId: string },
): Promise<SwitchedOff> {
  const [row] = await context.tx
    .select()
    .from(alertChoices)
    .where(ownedById(context, alertChoices, context.userId));
  return row ?? NOTHING_OFF;
}

/** One for each group that can reach the member's role. */
export async function readChoices(
  context: MemberContext,
): Promise<{ choices: AlertChoice[] }> {
  const { withoutPush, withoutMail } = await readSwitchedOff(context);
  const groups = kindsFor(context.role).map(kind => ALERT_KINDS[kind].group);
  return {
    choices: ALERT_GROUPS.filter(group => groups.includes(group)).map(
      group => ({
        group,
        shouldPush: !withoutPush.includes(group),
        shouldMail: !withoutMail.includes(group),
      }),
    ),
  };
}

export async function saveChoice(
  context: MemberContext,
  { group, shouldPush, shouldMail }: ParsedInputOf<typeof alertApi.choose>,
): Promise<void> {
  const { tx, userId } = context;
  const switched = (
    off: AlertGroup[],
    isOn = !off.includes(group),
  ): AlertGroup[] =>
    off.filter(each => each !== group).concat(isOn ? [] : group);

  await tx
    .insert(alertChoices)
    .values({ id: userId, ...NOTHING_OFF })
    .onConflictDoNothing();
  const { withoutPush, withoutMail } = await findOwned(
    context,
    alertChoices,
    userId,
    'lock',
  );
  await updateOwned(context, alertChoices, userId, {
    withoutPush: switched(withoutPush, shouldPush),
    withoutMail: switched(withoutMail, shouldMail),
  });
}
