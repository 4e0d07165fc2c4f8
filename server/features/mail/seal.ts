import { EncryptJWT, jwtDecrypt } from 'jose';
import type { Services } from '../../shared/context';
import { digestOf } from '../../shared/digest';
import type { Mail } from '../../shared/ports/mailer';

const keyOf = (services: Services): Uint8Array =>
  Buffer.from(digestOf(services, 'letter key'), 'base64url');

export const seal = (services: Services, mail: Mail): Promise<string> =>
  new EncryptJWT({ mail })
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .encrypt(keyOf(services));

export async function unseal(
  services: Services,
  sealed: string,
): Promise<Mail> {
  const { payload } = await jwtDecrypt<{ mail: Mail }>(sealed, keyOf(services));
  return payload.mail;
}
