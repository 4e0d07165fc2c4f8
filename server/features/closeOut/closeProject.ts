import type { CloseOut, closeOutApi } from '../../../core/contracts/closeOut';
import type { ParsedInputOf } from '../../../core/contracts/operation';
import { conflict, Refusal } from '../../../core/domain/refusal';
import type { CompanyContext, MemberContext } from '../../shared/context';
import { findProject, setProjectStatus } from '../projects';
import { readChecks } from './checklist';

export const readCloseOut = async (
  context: CompanyContext,
  id: string,
  lock?: 'lock',
): Promise<CloseOut> => ({
  ...(await findProject(context, id, lock)),
  checks: await readChecks(context, id),
});

async function setStatus(
  context: MemberContext,
  closeOut: CloseOut,
  status: CloseOut['status'],
): Promise<CloseOut> {
  if (closeOut.status === status) {
    throw conflict(closeOut);
  }
  return {
    ...closeOut,
    ...(await setProjectStatus(context, closeOut.id, status)),
  };
}

/** Open checks only warn: retention and defects outlive the work on site. */
export async function closeProject(
  context: MemberContext,
  { id, confirmOpenChecks }: ParsedInputOf<typeof closeOutApi.close>,
): Promise<CloseOut> {
  const closeOut = await readCloseOut(context, id, 'lock');
  if (
    closeOut.status === 'active' &&
    !confirmOpenChecks &&
    closeOut.checks.some(check => check.count > 0)
  ) {
    throw new Refusal('checksStillOpen');
  }
  return setStatus(context, closeOut, 'closed');
}

export const reopenProject = async (
  context: MemberContext,
  { id }: { id: string },
): Promise<CloseOut> =>
  setStatus(context, await readCloseOut(context, id, 'lock'), 'active');
