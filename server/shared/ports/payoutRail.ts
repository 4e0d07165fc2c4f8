import type { FileAnswer } from '../../../core/contracts/fields';
import type { BankFileFormat } from '../../../core/contracts/payoutBatches';
import type { BankAccount } from '../../../core/domain/bankAccount';
import type { Day, Instant } from '../../../core/domain/calendar';
import type { Decimal } from '../../../core/domain/decimal';
import type { Outcome } from '../../../core/domain/payouts';

export interface Transfer {
  reference: string;
  amount: Decimal;
  beneficiary: BankAccount;
}

export interface PaymentOrder {
  companyName: string;
  payingAccount: BankAccount | null;
  currency: string;
  transfers: Transfer[];
}

export interface BankBatch extends PaymentOrder {
  reference: string;
  date: Day;
  createdAt: Instant;
}

/** The bank's last word on a transfer. */
export interface BankAnswer {
  reference: string;
  outcome: Outcome;
  providerRef?: string | null;
  reason?: string | null;
}

export interface BankLink {
  /** A payout to any other account waits for a batch. */
  isInReach(beneficiary: BankAccount): boolean;
  /**
   * Answers for the transfers whose outcome is final. The rest are sent again later, and so are
   * all if this throws or the server stops. So the bank must pay a reference once at most.
   */
  send(order: PaymentOrder, deadline: AbortSignal): Promise<BankAnswer[]>;
}

/** How payouts reach the bank. */
export interface PayoutRail {
  /** The file that an admin takes to the bank. The same batch gives the same bytes. */
  writeFile(batch: BankBatch, format: BankFileFormat): FileAnswer;
  /** For a bank that takes payouts directly, and settles them by itself. */
  link?: BankLink;
}
