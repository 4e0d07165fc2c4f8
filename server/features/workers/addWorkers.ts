import { v7 as newId } from 'uuid';
import type { ParsedInputOf } from '../../../core/contracts/operation';
import type { workerApi } from '../../../core/contracts/workers';
import type { MemberContext } from '../../shared/context';
import { insertMany } from '../../shared/database/bulk';
import { parties } from '../parties';
import { findProject, refuseIfClosed, todayOn } from '../projects';
import { checkNewWorker, refuseUnlessContractor } from './checks';
import { payTerms, workers } from './tables';

export type NewWorker = Omit<
  ParsedInputOf<typeof workerApi.create>,
  'projectId'
> & { id: string };

export async function addWorkers(
  context: MemberContext,
  projectId: string,
  given: readonly NewWorker[],
): Promise<void> {
  const project = await findProject(context, projectId);
  const today = todayOn(context, project);
  refuseIfClosed(project, context.now);
  for (const contractorId of new Set(
    given.flatMap(worker => worker.contractorId ?? []),
  )) {
    await refuseUnlessContractor(context, contractorId);
  }
  const added = given.map(worker => {
    const terms = checkNewWorker(worker, {
      today,
      isInGang: !!worker.contractorId,
    });
    return { ...worker, terms, projectId, partyId: newId() };
  });
  await insertMany(
    context,
    parties,
    added.map(({ partyId, name, phone }) => ({
      id: partyId,
      type: 'worker' as const,
      name,
      phone,
    })),
  );
  await insertMany(context, workers, added);
  await insertMany(
    context,
    payTerms,
    added.map(({ id, terms }) => ({ ...terms, workerId: id })),
  );
}
