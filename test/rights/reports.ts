import { randomUUID } from 'node:crypto';
import { reportApi } from '../../core/contracts/reports';
import { reportTemplateApi } from '../../core/contracts/reportTemplates';
import { today } from '../support/company';
import { right } from '../support/rights/right';

const MANAGERS = ['admin', 'engineer'];
const STAFF = [...MANAGERS, 'storekeeper', 'supervisor'];
const READERS = {
  progress: MANAGERS,
  materials: [...MANAGERS, 'storekeeper'],
  attendance: [...MANAGERS, 'supervisor'],
  payroll: [...MANAGERS, 'supervisor'],
  ledger: ['admin', 'contractor'],
  quality: [...MANAGERS, 'contractor'],
  cashFlow: ['admin'],
  productivity: MANAGERS,
  turnover: MANAGERS,
  variations: ['admin', 'contractor'],
  reconciliation: [...MANAGERS, 'storekeeper'],
  daily: MANAGERS,
};
const BY_PARTY = ['attendance', 'ledger', 'quality', 'variations'];

const asking =
  template =>
  async ({ projectId, partyId }) => ({
    template,
    projectId,
    from: today(),
    to: today(),
    format: 'csv',
    ...(BY_PARTY.includes(template) && { partyId }),
  });

const newTemplate = async ({ role, partyId }) => ({
  name: `Template ${randomUUID().slice(0, 8)}`,
  ...(role === 'storekeeper'
    ? { source: 'materials', columns: ['material'] }
    : {
        source: 'attendance',
        columns: ['worker'],
        filters: [{ column: 'gang', test: 'is', value: partyId }],
      }),
});
const saved = async world => ({
  id: (
    await world.caller.call(reportTemplateApi.create, await newTemplate(world))
  ).id,
});

export const rights = [
  ...Object.entries(READERS).flatMap(([template, roles]) =>
    [reportApi.file, reportApi.preview].map(operation =>
      right(operation, roles, asking(template)),
    ),
  ),
  right(reportApi.preview, STAFF, async world =>
    asking((await saved(world)).id)(world),
  ),
  right(reportTemplateApi.list, STAFF, async () => ({})),
  right(reportTemplateApi.create, STAFF, newTemplate),
  right(reportTemplateApi.read, STAFF, saved),
  right(reportTemplateApi.update, STAFF, saved),
  right(reportTemplateApi.remove, STAFF, saved),
];
