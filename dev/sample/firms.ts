import type { InputOf } from '../../core/contracts/operation';
import { partyApi } from '../../core/contracts/parties';
import type { Client } from '../client';
import type { Sample, SampleFirm } from './sample';

const FIRMS: Record<SampleFirm, InputOf<typeof partyApi.create>> = {
  civil: { type: 'contractor', name: 'Patil Civil Works', retentionPct: '5' },
  masonry: { type: 'contractor', name: 'Shaikh Masonry', retentionPct: '5' },
  finishes: {
    type: 'subcontractor',
    name: 'Rangoli Finishes',
    retentionPct: '10',
  },
  services: {
    type: 'subcontractor',
    name: 'Deccan Plumbing & Electrical',
    retentionPct: '5',
  },
  cementVendor: { type: 'vendor', name: 'Bhima Cement Depot' },
  steelVendor: { type: 'vendor', name: 'Chakan Steel Traders' },
  quarryVendor: { type: 'vendor', name: 'Maval Sand & Stone' },
};

export async function addFirms(admin: Client): Promise<Sample['firms']> {
  const added = Object.entries(FIRMS).map(async ([key, firm]) => [
    key,
    await admin.call(partyApi.create, firm),
  ]);
  return Object.fromEntries(await Promise.all(added));
}
