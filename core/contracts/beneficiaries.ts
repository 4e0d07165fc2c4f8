import * as z from 'zod';
import {
  hasRightCheckDigits,
  isBankCode,
  isIbanShaped,
} from '../domain/bankAccount';
import { ADMINS } from '../domain/roles';
import { pin } from './accounts';
import { because, byId, id, instant, nothing, requiredText } from './fields';
import { defineOperation } from './operation';

/** As printed on a cheque or a passbook: spaces and hyphens don't count. */
const printedCode = z
  .string()
  .max(60)
  .overwrite(value => value.replace(/[\s-]/g, '').toUpperCase());

export const bankAccountInput = z.object({
  accountName: requiredText(140).refine(
    value => !/[\p{Cc}\uFFFE\uFFFF]/u.test(value),
    because('unreadableText'),
  ),
  accountNumber: printedCode
    .regex(/^(?=(.*\d){4})[A-Z\d]{4,34}$/, because('notAnAccountNumber'))
    .refine(
      value => !isIbanShaped(value) || hasRightCheckDigits(value),
      because('ibanMistyped'),
    ),
  bankCode: printedCode.refine(isBankCode, because('notABankCode')),
  pin,
});

/** Only a bank file holds the whole number. */
export const maskedAccount = z.object({
  accountName: z.string(),
  accountNumber: z.string(),
  bankCode: z.string(),
});

const bankDetailsSchema = z.object({
  account: maskedAccount.extend({ id, changedAt: instant }).nullable(),
});
export type BankDetails = z.infer<typeof bankDetailsSchema>;

const ofParty = {
  path: '/parties/:id/beneficiary',
  access: ADMINS,
  output: bankDetailsSchema,
} as const;
const ofCompany = { ...ofParty, path: '/company/paying-account' } as const;

export const beneficiaryApi = {
  read: defineOperation({
    ...ofParty,
    summary: 'Read a party’s bank details, masked',
    method: 'GET',
    input: byId,
    reads: ['parties'],
  }),
  set: defineOperation({
    ...ofParty,
    summary:
      'Set a party’s bank details. This voids open quotes and alerts every admin.',
    method: 'PUT',
    input: bankAccountInput.extend({ id }),
    changes: ['parties', 'alerts'],
  }),
  readPayingAccount: defineOperation({
    ...ofCompany,
    summary: 'Read the account that the company pays from, masked',
    method: 'GET',
    input: nothing,
    reads: ['company'],
  }),
  setPayingAccount: defineOperation({
    ...ofCompany,
    summary: 'Set the account that the company pays from',
    method: 'PUT',
    input: bankAccountInput,
    changes: ['company'],
  }),
};
