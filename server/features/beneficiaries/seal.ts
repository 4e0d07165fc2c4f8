import {
  createCipheriv,
  createDecipheriv,
  hkdfSync,
  randomBytes,
} from 'node:crypto';
import type { BankAccount } from '../../../core/domain/bankAccount';
import type { CompanyContext } from '../../shared/context';

const CIPHER = 'aes-256-gcm';
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

/** Each holder has a key of their own, so details that are copied onto another party won't open. */
const keyOf = (
  { services, companyId }: CompanyContext,
  holderId: string,
): Buffer =>
  Buffer.from(
    hkdfSync(
      'sha256',
      services.settings.LEDGER_KEY,
      '',
      `bank account ${companyId} ${holderId}`,
      32,
    ),
  );

export function sealAccount(
  context: CompanyContext,
  holderId: string,
  { accountName, accountNumber, bankCode }: BankAccount,
): string {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv(CIPHER, keyOf(context, holderId), nonce);
  return Buffer.concat([
    nonce,
    cipher.update(JSON.stringify({ accountName, accountNumber, bankCode })),
    cipher.final(),
    cipher.getAuthTag(),
  ]).toString('base64');
}

export function openAccount(
  context: CompanyContext,
  holderId: string,
  sealed: string,
): BankAccount {
  const bytes = Buffer.from(sealed, 'base64');
  const decipher = createDecipheriv(
    CIPHER,
    keyOf(context, holderId),
    bytes.subarray(0, NONCE_BYTES),
    {
      authTagLength: TAG_BYTES,
    },
  ).setAuthTag(bytes.subarray(-TAG_BYTES));
  return JSON.parse(
    Buffer.concat([
      decipher.update(bytes.subarray(NONCE_BYTES, -TAG_BYTES)),
      decipher.final(),
    ]).toString(),
  ) as BankAccount;
}
