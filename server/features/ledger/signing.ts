import {
  createPrivateKey,
  createPublicKey,
  hkdfSync,
  sign,
  verify,
  type KeyObject,
} from 'node:crypto';
import {
  FIRST_PREV_HASH,
  headTextToSign,
  type Head,
} from '../../../core/domain/chain';
import type { CompanyContext } from '../../shared/context';

export interface SignedHead extends Head {
  signature: string | null;
}

type Signer = Pick<CompanyContext, 'services' | 'companyId'>;

/** What RFC 8410 puts before an Ed25519 seed to make it a PKCS #8 key. */
const PKCS8_PREFIX = Buffer.from('302e020100300506032b657004220420', 'hex');

const keysBySecret = new WeakMap<Buffer, Map<string, KeyObject>>();

/** Each company has its own key, so that a fingerprint tells firms on one server apart. */
function keyOf({ services, companyId }: Signer): KeyObject {
  const secret = services.settings.LEDGER_KEY;
  const keys = keysBySecret.get(secret) ?? new Map<string, KeyObject>();
  const key =
    keys.get(companyId) ??
    createPrivateKey({
      key: Buffer.concat([
        PKCS8_PREFIX,
        Buffer.from(hkdfSync('sha256', secret, '', `ledger ${companyId}`, 32)),
      ]),
      format: 'der',
      type: 'pkcs8',
    });
  keysBySecret.set(secret, keys.set(companyId, key));
  return key;
}

export const publicKeyOf = (signer: Signer): string =>
  createPublicKey(keyOf(signer))
    .export({ format: 'der', type: 'spki' })
    .subarray(-32)
    .toString('hex');

export const signText = (signer: Signer, text: string): string =>
  sign(null, Buffer.from(text), keyOf(signer)).toString('hex');

export const signHead = (signer: Signer, head: Head): SignedHead => ({
  seq: head.seq,
  hash: head.hash,
  signature: signText(signer, headTextToSign(signer.companyId, head)),
});

export const isGenuineHead = (signer: Signer, head: SignedHead): boolean =>
  head.seq === 0
    ? head.hash === FIRST_PREV_HASH
    : verify(
        null,
        Buffer.from(headTextToSign(signer.companyId, head)),
        keyOf(signer),
        Buffer.from(head.signature ?? '', 'hex'),
      );
