import { boqApi } from '../../core/contracts/boq';
import { projectApi } from '../../core/contracts/projects';
import { addDays, daysOf } from '../../core/domain/calendar';
import type { Client } from '../client';
import {
  SAMPLE_TIME_ZONE,
  sampleToday,
  type SampleSite,
  type Trade,
} from './sample';

type Line = [
  section: string,
  code: string,
  description: string,
  unit: string,
  qty: number,
  rate: string,
  trade: Trade,
];

/** In the order that the work is done. */
const BILL: Line[] = [
  [
    'Substructure',
    '1.1',
    'Excavation in ordinary soil up to 3 m deep',
    'm³',
    900,
    '320',
    'civil',
  ],
  [
    'Substructure',
    '1.2',
    'Plain concrete M10 under footings',
    'm³',
    60,
    '5200',
    'civil',
  ],
  [
    'Substructure',
    '1.3',
    'RCC M25 in footings and plinth beams',
    'm³',
    180,
    '7800',
    'civil',
  ],
  [
    'Frame',
    '2.1',
    'TMT reinforcement Fe 500D, cut, bent and placed',
    't',
    48,
    '74000',
    'civil',
  ],
  [
    'Frame',
    '2.2',
    'Formwork to columns, beams and slabs',
    'm²',
    3200,
    '480',
    'civil',
  ],
  [
    'Frame',
    '2.3',
    'RCC M25 in columns, beams and slabs',
    'm³',
    360,
    '8400',
    'civil',
  ],
  ['Walls', '3.1', 'AAC block masonry, 200 mm', 'm³', 310, '5900', 'masonry'],
  [
    'Walls',
    '3.2',
    'Cement plaster 12 mm, inside and out',
    'm²',
    5400,
    '290',
    'masonry',
  ],
  [
    'Services',
    '4.1',
    'Concealed wiring points with modular switches',
    'nos',
    720,
    '1150',
    'services',
  ],
  [
    'Services',
    '4.2',
    'CPVC water supply lines with fittings',
    'm',
    1100,
    '410',
    'services',
  ],
  [
    'Finishes',
    '5.1',
    'Vitrified tile flooring, 600 × 600',
    'm²',
    1500,
    '1240',
    'finishes',
  ],
  [
    'Finishes',
    '5.2',
    'Acrylic emulsion, two coats over putty',
    'm²',
    5400,
    '165',
    'finishes',
  ],
];

const SITES = [
  {
    name: 'Riverside Apartments',
    lat: 18.5679,
    lng: 73.7714,
    daysIn: 130,
    daysLong: 230,
    size: 1,
    budget: '16800000',
    pace: 0.92,
  },
  {
    name: 'Talegaon School Block',
    lat: 18.7351,
    lng: 73.6756,
    daysIn: 150,
    daysLong: 170,
    size: 0.4,
    budget: '6800000',
    pace: 1.02,
  },
  {
    name: 'Chakan Warehouse',
    lat: 18.7606,
    lng: 73.8636,
    daysIn: 28,
    daysLong: 240,
    size: 1.5,
    budget: '24000000',
    pace: 1,
  },
];

export async function addSites(admin: Client): Promise<SampleSite[]> {
  const today = sampleToday();
  const sites: SampleSite[] = [];
  for (const { daysIn, daysLong, size, pace, ...site } of SITES) {
    const startDate = addDays(today, -daysIn);
    const project = await admin.call(projectApi.create, {
      ...site,
      startDate,
      plannedEnd: addDays(startDate, daysLong),
      timeZone: SAMPLE_TIME_ZONE,
    });
    const items: SampleSite['items'] = [];
    for (const [section, code, description, unit, qty, rate, trade] of BILL) {
      const plannedQty = String(Math.round(qty * size));
      items.push({
        ...(await admin.call(boqApi.create, {
          projectId: project.id,
          section,
          code,
          description,
          unit,
          plannedQty,
          rate,
        })),
        trade,
      });
    }
    const workingDays = daysOf({ from: startDate, to: today }).filter(
      day => new Date(day).getUTCDay() !== 0,
    );
    sites.push({ project, items, workingDays, pace });
  }
  return sites;
}
