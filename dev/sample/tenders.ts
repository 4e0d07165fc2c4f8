import { boqApi } from '../../core/contracts/boq';
import { partyApi } from '../../core/contracts/parties';
import { tenderApi } from '../../core/contracts/tenders';
import { addDays } from '../../core/domain/calendar';
import { sampleToday, siteTime, type Sample } from './sample';

const EXTERNAL_WORKS = [
  ['Compound wall in stone masonry, 1.8 m high', 'm', '140', '2150'],
  ['Paver blocks 80 mm on a sand bed', 'm²', '320', '780'],
  ['Storm drain with precast covers', 'm', '90', '1350'],
  ['Steel sliding gate, painted', 'nos', '1', '68000'],
] as const;

const BIDS = {
  'Indrayani Infra': ['1940', '705', '1290', '61500'],
  'Gaikwad & Sons': ['2080', '690', '1215', '66000'],
  'Mulshi Pavers': ['2110', '655', '1340', null],
};

/** Every item of the sample's bills is on order, so the tender is for work that is added now. */
export async function addTender({
  engineer,
  admin,
  sites,
}: Sample): Promise<void> {
  const projectId = sites[0]!.project.id;
  const lines = [];
  for (const [
    place,
    [description, unit, qty, rate],
  ] of EXTERNAL_WORKS.entries()) {
    const item = await admin.call(boqApi.create, {
      projectId,
      section: 'External works',
      code: `6.${place + 1}`,
      description,
      unit,
      plannedQty: qty,
      rate,
    });
    lines.push({ boqItemId: item.id, qty });
  }
  const { id } = await engineer
    .at(siteTime(addDays(sampleToday(), -12), '11:00'))
    .call(tenderApi.create, { projectId, title: 'External works', lines });
  for (const [name, rates] of Object.entries(BIDS)) {
    const bidder = await admin.call(partyApi.create, {
      type: 'contractor',
      name,
      retentionPct: '5',
    });
    await engineer.call(tenderApi.putBid, {
      id,
      partyId: bidder.id,
      rates: lines.map((line, place) => ({ ...line, rate: rates[place] })),
    });
  }
}
