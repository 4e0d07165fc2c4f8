import * as z from 'zod';
import { CURRENCIES } from '../domain/money';
import { tokensSchema } from './accounts';
import { because, name } from './fields';
import { defineOperation } from './operation';

const currency = z
  .string()
  .trim()
  .toUpperCase()
  .refine(code => CURRENCIES.has(code), because('unknownCurrency'));

export const companyApi = {
  create: defineOperation({
    summary: 'Create a company, as its first admin',
    method: 'POST',
    path: '/companies',
    access: 'account',
    input: z.object({ name, currency }),
    output: tokensSchema,
  }),
};
