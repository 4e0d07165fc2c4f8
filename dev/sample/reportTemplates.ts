import { reportTemplateApi } from '../../core/contracts/reportTemplates';
import type { Sample } from './sample';

export async function addReportTemplates({
  admin,
  engineer,
}: Sample): Promise<void> {
  await engineer.call(reportTemplateApi.create, {
    name: 'Snag list by contractor',
    source: 'quality',
    columns: ['party', 'description', 'dueDate', 'noteState', 'photos'],
    filters: [{ column: 'noteState', test: 'isNot', value: 'closed' }],
    groupBy: 'party',
    sortBy: 'dueDate',
  });
  await admin.call(reportTemplateApi.create, {
    name: 'Paid to each party',
    source: 'ledger',
    columns: ['party', 'debit', 'credit'],
    filters: [{ column: 'entryKind', test: 'is', value: 'payout' }],
    groupBy: 'party',
    totals: ['debit', 'credit'],
    isSummary: true,
  });
}
