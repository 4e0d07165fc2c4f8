import { materialApi, materialImportApi } from '../../core/contracts/materials';
import { stockApi } from '../../core/contracts/stock';
import { stockCountApi } from '../../core/contracts/stockCounts';
import { today } from '../support/company';
import { right } from '../support/rights/right';
import {
  aMaterial,
  anIssue,
  aReceipt,
  issued,
  newMaterialId,
  received,
  STORE_USERS,
} from '../support/rights/stock';
import { csv } from '../support/sheetFiles';

const reason = 'Mistyped';
const byMaterial = async world => ({ id: await newMaterialId(world) });
const anUpload = world => ({
  projectId: world.projectId,
  file: new File(
    [csv('Material,Unit', `${aMaterial(world).name},bags`)],
    'stock.csv',
  ),
});
const aCount = async world => ({
  projectId: world.projectId,
  date: today(),
  lines: [{ materialId: await newMaterialId(world), countedQty: '3' }],
});
const byCount = async world => ({
  id: (await world.admin.call(stockCountApi.submit, await aCount(world))).id,
});

export const rights = [
  right(materialApi.list, STORE_USERS, async world => ({
    projectId: (await received(world)).projectId,
  })),
  right(materialApi.read, STORE_USERS, byMaterial),
  right(materialApi.create, STORE_USERS, aMaterial),
  right(materialApi.update, STORE_USERS, byMaterial),
  right(materialApi.remove, STORE_USERS, byMaterial),
  right(materialImportApi.preview, STORE_USERS, anUpload),
  right(materialImportApi.commit, STORE_USERS, async world => ({
    id: (await world.caller.call(materialImportApi.preview, anUpload(world)))
      .id,
  })),
  right(stockApi.list, STORE_USERS, async world => {
    const { projectId, materialId } = await received(world);
    return { projectId, materialId };
  }),
  right(stockApi.read, STORE_USERS, async world => ({
    id: (await received(world)).id,
  })),
  right(stockApi.record, STORE_USERS, aReceipt),
  right(stockApi.record, STORE_USERS, anIssue),
  right(stockApi.correct, STORE_USERS, async world => {
    const { id, toPartyId, boqItemId } = await issued(world);
    return { id, toPartyId, boqItemId, qty: '5', reason };
  }),
  right(stockApi.cancel, STORE_USERS, async world => ({
    id: (await received(world)).id,
    reason,
  })),
  right(stockCountApi.list, STORE_USERS, async world => {
    await byCount(world);
    return { projectId: world.projectId };
  }),
  right(stockCountApi.read, STORE_USERS, byCount),
  right(stockCountApi.submit, STORE_USERS, aCount),
  right(stockCountApi.withdraw, STORE_USERS, byCount),
  right(stockCountApi.approve, ['admin'], byCount),
  right(stockCountApi.reject, ['admin'], async world => ({
    ...(await byCount(world)),
    reason,
  })),
];
