import { changeOrderApi } from '../../core/contracts/changeOrders';
import { addDays } from '../../core/domain/calendar';
import {
  sampleToday,
  siteTime,
  type Happening,
  type Sample,
  type Trade,
} from './sample';

interface Story {
  site: number;
  firm: Trade;
  daysAgo: number;
  reason: string;
  amount?: string;
  /** By BOQ code. */
  quantities?: Record<string, string>;
  extraDays?: number;
  stopsAt?: 'draft' | 'verified';
}

const STORIES: Story[] = [
  {
    site: 0,
    firm: 'civil',
    daysAgo: 104,
    reason: 'Footings on grid D taken down to hard strata',
    quantities: { '1.1': '110', '1.3': '14' },
    extraDays: 6,
  },
  {
    site: 0,
    firm: 'civil',
    daysAgo: 88,
    reason: 'Dewatering after the water main burst',
    amount: '42000',
    extraDays: 3,
  },
  {
    site: 1,
    firm: 'finishes',
    daysAgo: 33,
    reason: 'The school will paint its own store rooms',
    quantities: { '5.2': '-120' },
  },
  {
    site: 0,
    firm: 'masonry',
    daysAgo: 19,
    reason: 'Outer scaffolding supplied by the company',
    amount: '-12000',
  },
  {
    site: 0,
    firm: 'services',
    daysAgo: 4,
    reason: 'Air-conditioner points in every second bedroom',
    quantities: { '4.1': '48' },
    extraDays: 2,
    stopsAt: 'verified',
  },
  {
    site: 0,
    firm: 'civil',
    daysAgo: 1,
    reason: 'Night pour of the terrace slab',
    amount: '18500',
    stopsAt: 'draft',
  },
];

async function tell(
  { admin, engineer, firms, sites }: Sample,
  { site, firm, daysAgo, quantities, stopsAt, ...terms }: Story,
): Promise<void> {
  const { project, items } = sites[site]!;
  const day = addDays(sampleToday(), -daysAgo);
  const { id } = await engineer
    .at(siteTime(day, '10:40'))
    .call(changeOrderApi.create, {
      ...terms,
      projectId: project.id,
      partyId: firms[firm].id,
      lines:
        quantities &&
        items
          .filter(({ code }) => code in quantities)
          .map(item => ({ boqItemId: item.id, qty: quantities[item.code]! })),
    });
  if (stopsAt !== 'draft') {
    await engineer
      .at(siteTime(day, '16:15'))
      .call(changeOrderApi.verify, { id });
  }
  if (!stopsAt) {
    await admin
      .at(siteTime(addDays(day, 1), '09:50'))
      .call(changeOrderApi.approve, { id });
  }
}

export const planChangeOrders = (sample: Sample): Happening[] =>
  STORIES.map(story => ({
    date: addDays(sampleToday(), 1 - story.daysAgo),
    act: () => tell(sample, story),
  }));
