import Big from 'big.js';

export interface BankAccount {
  accountName: string;
  accountNumber: string;
  bankCode: string;
}

export const isIfsc = (code: string): boolean =>
  /^[A-Z]{4}0[A-Z\d]{6}$/.test(code);

export const isBic = (code: string): boolean =>
  /^[A-Z\d]{4}[A-Z]{2}[A-Z\d]{2}([A-Z\d]{3})?$/.test(code);

/** Sort codes, routing numbers and the like are all digits. */
export const isBankCode = (code: string): boolean =>
  isIfsc(code) || isBic(code) || /^\d{3,12}$/.test(code);

export const isIbanShaped = (number: string): boolean =>
  /^[A-Z]{2}\d{2}[A-Z\d]{11,30}$/.test(number);

/** The check of ISO 13616, which catches a wrong digit or two that changed places. */
export function hasRightCheckDigits(iban: string): boolean {
  const digits = (iban.slice(4) + iban.slice(0, 4)).replace(/[A-Z]/g, letter =>
    String(parseInt(letter, 36)),
  );
  return Big(digits).mod(97).eq(1);
}

/** Shows the last four characters of the number, and never more than half. */
export function maskAccount(account: BankAccount): BankAccount {
  const shown = Math.min(4, Math.floor(account.accountNumber.length / 2));
  return {
    ...account,
    accountNumber: `•••• ${account.accountNumber.slice(-shown)}`,
  };
}
