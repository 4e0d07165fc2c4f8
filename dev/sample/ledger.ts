import { advanceApi } from '../../core/contracts/advances';
import { debitNoteApi, type DebitNote } from '../../core/contracts/debitNotes';
import { ledgerApi } from '../../core/contracts/ledger';
import { openingBalanceApi } from '../../core/contracts/openingBalances';
import type { InputOf } from '../../core/contracts/operation';
import { addDays } from '../../core/domain/calendar';
import {
  siteTime,
  type Happening,
  type Sample,
  type SampleFirm,
  type SampleSite,
} from './sample';

type Figures = Omit<InputOf<typeof openingBalanceApi.update>, 'id'>;

const OPENINGS: [SampleFirm, Figures][] = [
  [
    'civil',
    {
      owed: '380000',
      retentionHeld: '20000',
      note: 'Site clearing and hoarding, from the old register',
    },
  ],
  ['cementVendor', { owed: '146500', note: 'Their statement of account' }],
  ['steelVendor', { owed: '412800', note: 'Invoices 2214 and 2231' }],
  [
    'masonry',
    {
      owed: '95000',
      retentionHeld: '5000',
      advance: '30000',
      note: 'Site office and store',
    },
  ],
];

const DEBITS: [
  SampleFirm,
  dayOfProject: number,
  amount: string,
  reason: string,
][] = [
  ['civil', 16, '18500', 'Tower crane, 10 hours for unloading shuttering'],
  ['masonry', 21, '6400', 'Scaffold pipes and couplers not returned'],
  ['civil', 25, '12000', 'Water tankers for curing'],
];

async function openAccounts(
  { admin, engineer, firms }: Sample,
  { project }: SampleSite,
): Promise<void> {
  const { id: projectId, startDate: date } = project;
  for (const [firm, figures] of OPENINGS) {
    const { id } = await admin
      .at(siteTime(date, '10:15'))
      .call(openingBalanceApi.create, {
        ...figures,
        projectId,
        partyId: firms[firm].id,
      });
    await engineer
      .at(siteTime(date, '12:40'))
      .call(openingBalanceApi.verify, { id });
    await admin
      .at(siteTime(date, '16:05'))
      .call(openingBalanceApi.approve, { id });
  }
  await admin.at(siteTime(date, '16:30')).call(advanceApi.give, {
    projectId,
    date,
    partyId: firms.civil.id,
    amount: '500000',
    recoveryPct: '10',
    note: 'Mobilisation advance',
  });
}

async function addDebits(
  { admin, engineer, firms }: Sample,
  { project: { id: projectId, startDate } }: SampleSite,
): Promise<void> {
  let last: DebitNote | undefined;
  for (const [firm, dayOfProject, amount, reason] of DEBITS) {
    const day = addDays(startDate, dayOfProject);
    const { id } = await engineer
      .at(siteTime(day, '11:20'))
      .call(debitNoteApi.create, {
        projectId,
        partyId: firms[firm].id,
        amount,
        reason,
      });
    last = await admin
      .at(siteTime(day, '17:45'))
      .call(debitNoteApi.approve, { id });
  }
  await admin
    .at(siteTime(addDays(startDate, 28), '10:30'))
    .call(ledgerApi.offset, {
      id: last!.ledgerEntryId!,
      amount: '3000',
      reason: 'Two tankers were for our own labour camp',
    });
  await engineer.call(debitNoteApi.create, {
    projectId,
    partyId: firms.services.id,
    amount: '4200',
    reason: 'Making good the chases cut in finished plaster',
  });
}

export const planLedger = (sample: Sample): Happening[] => [
  ...sample.sites.map(site => ({
    date: site.project.startDate,
    act: () => openAccounts(sample, site),
  })),
  {
    date: addDays(sample.sites[0]!.project.startDate, 16),
    act: () => addDebits(sample, sample.sites[0]!),
  },
];
