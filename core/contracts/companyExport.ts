import * as z from 'zod';
import { ADMINS } from '../domain/roles';
import { proofSchema } from './accounts';
import { defineOperation } from './operation';

export const EXPORT_LINK_MINUTES = 5;

export const companyExportApi = {
  create: defineOperation({
    summary:
      'Get a path from which a plain GET downloads all of the company’s data as a zip. It works once, within minutes.',
    method: 'POST',
    path: '/company-exports',
    access: ADMINS,
    input: proofSchema,
    output: z.object({ path: z.string() }),
    ignoresIdempotencyKey: true,
  }),
};
