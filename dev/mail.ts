import { setTimeout as wait } from 'node:timers/promises';
import { accountApi } from '../core/contracts/accounts';
import { securityApi } from '../core/contracts/security';
import type { Client } from './client';
import type { ReceivedMail } from './mailbox';

const PATIENCE_MS = 30_000;
const CODE = /^\d{6}$/m;

/** What a local server has mailed to an address, newest first. */
export async function readMail(
  { url }: Client,
  address: string,
): Promise<ReceivedMail[]> {
  const response = await fetch(
    `${url}/inbox/messages?to=${encodeURIComponent(address)}`,
  );
  return (await response.json()) as ReceivedMail[];
}

/** Waits until the address has `count` messages whose text matches. */
export async function waitForMail(
  client: Client,
  address: string,
  count = 1,
  pattern = /^/,
): Promise<ReceivedMail[]> {
  for (const end = Date.now() + PATIENCE_MS; Date.now() < end; await wait(40)) {
    const messages = (await readMail(client, address)).filter(({ text }) =>
      pattern.test(text),
    );
    if (messages.length >= count) {
      return messages;
    }
  }
  throw new Error(`Message ${count} never reached ${address}`);
}

/** The one-time code that `ask` causes to be mailed. */
export async function codeMailedBy(
  client: Client,
  address: string,
  ask: () => Promise<unknown>,
): Promise<string> {
  const earlier = await waitForMail(client, address, 0, CODE);
  await ask();
  const [newest] = await waitForMail(client, address, earlier.length + 1, CODE);
  return CODE.exec(newest!.text)![0];
}

export const requestCode = (client: Client, email: string): Promise<string> =>
  codeMailedBy(client, email, () =>
    client.call(accountApi.requestCode, { email }),
  );

export async function confirmAddress(
  client: Client,
  email: string,
): Promise<void> {
  await client.call(securityApi.confirmAddress, {
    code: await requestCode(client, email),
  });
}
