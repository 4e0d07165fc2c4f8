import { tenderApi } from '../../core/contracts/tenders';
import { right } from '../support/rights/right';
import { csv } from '../support/sheetFiles';
import { openTender } from '../support/tenders';

const MANAGERS = ['admin', 'engineer'];

const opened = async world => ({ id: (await openTender(world)).id });
const aBid = async world => {
  const { id, ratesOf } = await openTender(world);
  return { id, partyId: world.partyId, rates: ratesOf('44', '9') };
};
const bidOn = async world => {
  const { id } = await world.admin.call(tenderApi.putBid, await aBid(world));
  return { id, partyId: world.partyId };
};
const anUpload = async world => ({
  tenderId: (await openTender(world)).id,
  partyId: world.partyId,
  file: new File([csv('Code,Rate', 'C1,44', 'P1,9')], 'bid.csv'),
});

export const rights = [
  right(tenderApi.list, MANAGERS, async world => {
    await openTender(world);
    return { projectId: world.projectId };
  }),
  right(tenderApi.read, MANAGERS, opened),
  right(tenderApi.form, MANAGERS, opened),
  right(tenderApi.remove, MANAGERS, opened),
  right(tenderApi.create, MANAGERS, async world => ({
    projectId: world.projectId,
    title: 'Again',
    lines: (await openTender(world)).lines,
  })),
  right(tenderApi.update, MANAGERS, async world => {
    const { id, lines } = await openTender(world);
    return { id, lines };
  }),
  right(tenderApi.putBid, MANAGERS, aBid),
  right(tenderApi.removeBid, MANAGERS, bidOn),
  right(tenderApi.previewBid, MANAGERS, anUpload),
  right(tenderApi.commitBid, MANAGERS, async world => ({
    id: (await world.admin.call(tenderApi.previewBid, await anUpload(world)))
      .id,
  })),
  right(tenderApi.award, ['admin'], bidOn),
  right(tenderApi.reopen, ['admin'], async world => ({
    id: (await world.admin.call(tenderApi.award, await bidOn(world))).id,
  })),
];
