import { setTimeout as wait } from 'node:timers/promises';
import type {
  BankAnswer,
  BankLink,
  Transfer,
} from '../server/shared/ports/payoutRail';

/** The end of an account number tells the bank what to do. It pays any other account. */
export const ACCOUNT_ENDINGS = {
  refused: '0002',
  silent: '0003',
  byFile: '0004',
};

interface Timing {
  answerAfterMs: number;
  /** How long it keeps quiet about a payment to a silent account. */
  silenceMs: number;
}

/** A bank that settles by itself. Its answer to a reference is always the same, as a real one's must be. */
export function createBank({ answerAfterMs, silenceMs }: Timing): BankLink {
  const firstSeenAt = new Map<string, number>();

  function answer({
    reference,
    beneficiary: { accountNumber },
  }: Transfer): BankAnswer[] {
    const seenAt = firstSeenAt.get(reference) ?? Date.now();
    firstSeenAt.set(reference, seenAt);
    if (accountNumber.endsWith(ACCOUNT_ENDINGS.refused)) {
      return [
        { reference, outcome: 'failed', reason: 'The account is closed.' },
      ];
    }
    const isSilent =
      accountNumber.endsWith(ACCOUNT_ENDINGS.silent) &&
      Date.now() - seenAt < silenceMs;
    return isSilent
      ? []
      : [
          {
            reference,
            outcome: 'paid',
            providerRef: `UTR${reference.slice(2)}`,
          },
        ];
  }

  return {
    isInReach: ({ accountNumber }) =>
      !accountNumber.endsWith(ACCOUNT_ENDINGS.byFile),
    async send({ transfers }, signal) {
      await wait(answerAfterMs, undefined, { signal });
      return transfers.flatMap(answer);
    },
  };
}
