import Big from 'big.js';
import * as z from 'zod';
import { CURRENCIES } from '../domain/money';
import { ADMINS, ROLES } from '../domain/roles';
import { tokensSchema } from './accounts';
import {
  aboveZero,
  because,
  byId,
  decimal,
  id,
  instant,
  name,
  nothing,
  pageInput,
  pageOf,
  percent,
  requiredText,
  zeroOrMore,
} from './fields';
import { defineOperation } from './operation';

const currency = z
  .string()
  .trim()
  .toUpperCase()
  .refine(code => CURRENCIES.has(code), because('unknownCurrency'));

const payoutFeeSchema = z.object({
  flat: decimal,
  pct: decimal,
  cap: decimal.nullable(),
});
export type PayoutFee = z.infer<typeof payoutFeeSchema>;

const companySchema = z.object({
  id,
  name: z.string(),
  currency: z.string(),
  isCurrencyLocked: z.boolean(),
  overtimeFactor: decimal,
  dayHours: decimal,
  /** The most of a run's earnings that recovering advances may take. */
  recoveryCapPct: decimal,
  taxName: z.string().nullable(),
  withholdingName: z.string().nullable(),
  /** Null until it is set, and for all but admins. */
  payoutFee: payoutFeeSchema.nullable(),
  createdAt: instant,
});
export type Company = z.infer<typeof companySchema>;

const companyFields = z.object({
  name,
  currency,
  overtimeFactor: aboveZero.refine(
    factor => Big(factor).gte(1) && Big(factor).lte(10),
    because('oddOvertimeFactor'),
  ),
  dayHours: aboveZero.refine(
    hours => Big(hours).gte(1) && Big(hours).lte(24),
    because('oddDayHours'),
  ),
  recoveryCapPct: percent,
  taxName: requiredText(40).nullable(),
  withholdingName: requiredText(40).nullable(),
  payoutFee: z.object({
    flat: zeroOrMore,
    pct: percent,
    cap: zeroOrMore.nullish(),
  }),
});

const membershipSchema = z.object({
  id,
  name: z.string(),
  role: z.enum(ROLES),
});
export type Membership = z.infer<typeof membershipSchema>;

export const companyApi = {
  create: defineOperation({
    summary: 'Create a company, as its first admin',
    method: 'POST',
    path: '/companies',
    access: 'account',
    input: z.object({ name, currency }),
    output: tokensSchema,
  }),
  list: defineOperation({
    summary: 'List the companies that one belongs to',
    method: 'GET',
    path: '/companies',
    access: 'account',
    input: pageInput,
    output: pageOf(membershipSchema),
    reads: ['account', 'company'],
  }),
  open: defineOperation({
    summary: 'Switch this sign-in to another of one’s companies',
    method: 'POST',
    path: '/companies/:id/switch',
    access: 'account',
    input: byId,
    output: tokensSchema,
  }),
  read: defineOperation({
    summary: 'Read the company and its settings',
    method: 'GET',
    path: '/company',
    access: ROLES,
    input: nothing,
    output: companySchema,
    reads: ['company', 'projects'],
  }),
  update: defineOperation({
    summary: 'Change the company’s settings',
    method: 'PATCH',
    path: '/company',
    access: ADMINS,
    input: companyFields.partial(),
    output: companySchema,
    changes: ['company'],
  }),
};
