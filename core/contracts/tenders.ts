import * as z from 'zod';
import { ADMINS, SITE_MANAGERS } from '../domain/roles';
import {
  aboveZero,
  byId,
  decimal,
  fileAnswer,
  id,
  instant,
  name,
  noContent,
  pageInput,
  pageOf,
  reason,
  signedDecimal,
  zeroOrMore,
} from './fields';
import { defineOperation } from './operation';
import {
  IMPORT_LIMITS,
  sheetCommit,
  sheetImported,
  sheetPreview,
  sheetUpload,
} from './sheets';
import { itemLines, pricedItemSchema } from './workOrders';

const tenderSummarySchema = z.object({
  id,
  projectId: id,
  number: z.number(),
  title: z.string(),
  state: z.enum(['open', 'awarded']),
  itemCount: z.number(),
  bidCount: z.number(),
  createdAt: instant,
  /** The rest are null until the award. */
  workOrderId: id.nullable(),
  awardedTo: id.nullable(),
  awardedToName: z.string().nullable(),
  awardedByName: z.string().nullable(),
  awardedAt: instant.nullable(),
  awardReason: z.string().nullable(),
});
export type TenderSummary = z.infer<typeof tenderSummarySchema>;

const tenderLineSchema = pricedItemSchema
  .omit({ rate: true, amount: true })
  .extend({
    boqRate: decimal.nullable(),
    boqAmount: decimal.nullable(),
    /** In the order of `bids`. Null where the bidder gave no rate. */
    offers: z.array(
      z
        .object({ rate: decimal, amount: decimal, isLowest: z.boolean() })
        .nullable(),
    ),
  });
export type TenderLine = z.infer<typeof tenderLineSchema>;

const bidSchema = z.object({
  partyId: id,
  partyName: z.string(),
  total: decimal,
  unpricedCount: z.number(),
  /** 1 is the lowest. Null for a bid that leaves items out. */
  rank: z.number().nullable(),
  aboveLowest: decimal.nullable(),
  margin: decimal.nullable(),
  marginPct: decimal.nullable(),
});
export type Bid = z.infer<typeof bidSchema>;

const tenderSchema = tenderSummarySchema.extend({
  lines: z.array(tenderLineSchema),
  bids: z.array(bidSchema),
  boqTotal: decimal,
  lowestByLine: decimal.nullable(),
});
export type Tender = z.infer<typeof tenderSchema>;

export type ImportedRate = z.infer<typeof pricedItemSchema>;

const bidPreviewSchema = sheetPreview.extend({
  items: z.array(pricedItemSchema),
  total: decimal,
  unpricedCount: z.number(),
});
export type BidPreview = z.infer<typeof bidPreviewSchema>;

const tenderFields = z.object({
  title: name,
  lines: itemLines(z.object({ boqItemId: id, qty: aboveZero })),
});
const byBidder = byId.extend({ partyId: id });

const write = {
  access: SITE_MANAGERS,
  output: tenderSchema,
  changes: ['tenders'],
} as const;

export const tenderApi = {
  list: defineOperation({
    summary: 'List tenders, newest first',
    method: 'GET',
    path: '/tenders',
    access: SITE_MANAGERS,
    input: pageInput.extend({ projectId: id.optional() }),
    output: pageOf(tenderSummarySchema),
    reads: ['tenders', 'parties'],
  }),
  read: defineOperation({
    summary: 'Read a tender with its bids side by side',
    method: 'GET',
    path: '/tenders/:id',
    access: SITE_MANAGERS,
    input: byId,
    output: tenderSchema,
    reads: ['tenders', 'boq', 'parties'],
  }),
  create: defineOperation({
    ...write,
    summary: 'Put BOQ items out to tender',
    method: 'POST',
    path: '/tenders',
    input: tenderFields.extend({ projectId: id }),
  }),
  update: defineOperation({
    ...write,
    summary: 'Change an open tender. Its bids keep their rates.',
    method: 'PATCH',
    path: '/tenders/:id',
    input: tenderFields.partial().extend({ id }),
  }),
  remove: defineOperation({
    ...write,
    summary: 'Delete an open tender with its bids',
    method: 'DELETE',
    path: '/tenders/:id',
    input: byId,
    output: noContent,
  }),
  form: defineOperation({
    summary:
      'Download a workbook of the items for bidders to price. It holds no rates.',
    method: 'GET',
    path: '/tenders/:id/form',
    access: SITE_MANAGERS,
    input: byId,
    output: fileAnswer,
  }),
  putBid: defineOperation({
    ...write,
    summary: 'Enter a bidder’s rates, in place of any that they gave before',
    method: 'PUT',
    path: '/tenders/:id/bids/:partyId',
    input: byBidder.extend({
      rates: itemLines(z.object({ boqItemId: id, rate: zeroOrMore.nullish() })),
    }),
  }),
  removeBid: defineOperation({
    ...write,
    summary: 'Withdraw a bid',
    method: 'DELETE',
    path: '/tenders/:id/bids/:partyId',
    input: byBidder,
    output: noContent,
  }),
  previewBid: defineOperation({
    summary:
      'Match a bidder’s XLSX or CSV rates to a tender’s items, and change nothing',
    method: 'POST',
    path: '/bid-imports',
    access: SITE_MANAGERS,
    input: sheetUpload.extend({ tenderId: id, partyId: id }),
    output: bidPreviewSchema,
    uploadMegabytes: IMPORT_LIMITS.megabytes,
  }),
  commitBid: defineOperation({
    ...write,
    summary:
      'Put previewed rates on the bid. Items that the sheet leaves out keep theirs.',
    method: 'POST',
    path: '/bid-imports/:id/commit',
    input: sheetCommit,
    output: sheetImported,
  }),
  award: defineOperation({
    summary:
      'Award a tender, which orders the items that the bidder priced. Any but the lowest complete bid needs a reason.',
    method: 'POST',
    path: '/tenders/:id/award',
    access: ADMINS,
    input: byBidder.extend({
      reason: reason.nullish(),
      /** The bid's total as the caller saw it. If it has changed since, the answer is 409. */
      total: signedDecimal.optional(),
    }),
    output: tenderSchema,
    changes: ['tenders', 'orders'],
  }),
  reopen: defineOperation({
    summary:
      'Undo an award and delete its order, unless that has bills or variations',
    method: 'POST',
    path: '/tenders/:id/reopen',
    access: ADMINS,
    input: byId,
    output: tenderSchema,
    changes: ['tenders', 'orders'],
  }),
};
