import { eq } from 'drizzle-orm';
import type { Worker } from '../../../core/contracts/workers';
import type { Day } from '../../../core/domain/calendar';
import { firstJoined } from '../../../core/domain/stints';
import {
  areSameTerms,
  companyRate,
  RATE_FIELDS,
  termsOn,
  withTerms,
  WORKER_KINDS,
} from '../../../core/domain/wages';
import { recordActivity } from '../../shared/activity/recordActivity';
import type { MemberContext } from '../../shared/context';
import { insertMany } from '../../shared/database/bulk';
import { owned } from '../../shared/database/records';
import { defineEvent, emit } from '../../shared/events';
import { askedTerms, refusePayerMissing, type PayFields } from './checks';
import { payTerms } from './tables';

/** Told with the worker locked, after days from `startsOn` on may have got another price. */
export const payChanged = defineEvent<{ worker: Worker; startsOn: Day }>(
  'payChanged',
);

export async function changePay(
  context: MemberContext,
  worker: Worker,
  fields: PayFields,
  startsOn: Day,
): Promise<void> {
  const before = termsOn(worker.terms, startsOn);
  const after = askedTerms(fields, before);
  refusePayerMissing(after, !!worker.contractorId);
  if (areSameTerms(before, after)) {
    return;
  }
  const history = withTerms(worker.terms, {
    ...after,
    startsOn: startsOn > firstJoined(worker) ? startsOn : before.startsOn,
  });
  await context.tx
    .delete(payTerms)
    .where(owned(context, payTerms, eq(payTerms.workerId, worker.id)));
  await insertMany(
    context,
    payTerms,
    history.map((terms, index) => ({
      ...terms,
      workerId: worker.id,
      endsBefore: history[index + 1]?.startsOn,
    })),
  );
  for (const kind of WORKER_KINDS) {
    await recordActivity(context, {
      kind: RATE_FIELDS[kind],
      subjectId: worker.partyId,
      before: companyRate(before, kind),
      after: companyRate(after, kind),
    });
  }
  await emit(context, payChanged, { worker, startsOn });
}
