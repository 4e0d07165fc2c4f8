import type { ParsedInputOf } from '../../../core/contracts/operation';
import type { workerApi } from '../../../core/contracts/workers';
import { Refusal } from '../../../core/domain/refusal';
import type { MemberContext } from '../../shared/context';
import { findOwned, updateOwned } from '../../shared/database/records';
import { lockLedger } from '../ledger';
import { parties } from '../parties';
import { findProject, todayOn } from '../projects';
import { changePay } from './changePay';
import { changeStints } from './changeStints';
import { refuseUnlessContractor } from './checks';
import { readWorker } from './queries';
import { workers } from './tables';

export async function updateWorker(
  context: MemberContext,
  input: ParsedInputOf<typeof workerApi.update>,
): Promise<void> {
  const { id, name, phone, trade, contractorId, joinedAt, leftAt } = input;
  if (leftAt) {
    await lockLedger(context);
  }
  const worker = await findOwned(context, workers, id, 'lock');
  if (worker.isErased) {
    throw new Refusal('workerErased');
  }
  if (contractorId) {
    await refuseUnlessContractor(context, contractorId);
  }
  await updateOwned(context, parties, worker.partyId, { name, phone });
  await updateOwned(context, workers, id, { trade, contractorId });
  if (joinedAt || leftAt !== undefined) {
    await changeStints(context, worker, { joinedAt, leftAt });
  }
  const startsOn =
    input.startsOn ??
    todayOn(context, await findProject(context, worker.projectId));
  await changePay(context, await readWorker(context, id), input, startsOn);
}
