import { randomUUID } from 'node:crypto';
import { jwtVerify, SignJWT } from 'jose';
import {
  companyExportApi,
  EXPORT_LINK_MINUTES,
} from '../../../core/contracts/companyExport';
import { Refusal } from '../../../core/domain/refusal';
import type { MemberContext, Services } from '../../shared/context';
import { inTransaction } from '../../shared/database/tenancy';
import { digestOf } from '../../shared/digest';
import { admit } from '../../shared/http/admit';
import { spendAttempt, type Limit } from '../accounts';

type Ticket = Pick<MemberContext, 'userId' | 'sessionId' | 'companyId'> & {
  jti: string;
};

const ONE_USE: Limit = {
  name: 'export',
  most: 1,
  minutes: EXPORT_LINK_MINUTES,
};

const keyOf = (services: Services): Uint8Array =>
  Buffer.from(digestOf(services, 'export key'), 'base64url');

function refuseLink(): never {
  throw new Refusal('exportLinkSpent', { status: 403 });
}

export const issueTicket = ({
  services,
  userId,
  sessionId,
  companyId,
}: MemberContext): Promise<string> =>
  new SignJWT({
    userId,
    sessionId,
    companyId,
    jti: randomUUID(),
  } satisfies Ticket)
    .setProtectedHeader({ alg: 'HS256' })
    .setExpirationTime(`${EXPORT_LINK_MINUTES} minutes`)
    .sign(keyOf(services));

/** The company's id, if whoever got the ticket is still signed in as its admin. */
export async function redeemTicket(
  services: Services,
  ticket: string,
): Promise<string> {
  const { payload } = await jwtVerify<Ticket>(ticket, keyOf(services), {
    algorithms: ['HS256'],
  }).catch(refuseLink);
  await inTransaction(services, async context => {
    await spendAttempt(context, ONE_USE, payload.jti).catch(error =>
      error instanceof Refusal ? refuseLink() : Promise.reject(error),
    );
    await admit(context, payload, companyExportApi.create.access);
  });
  return payload.companyId;
}
